import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/tokens'
import { usePalette } from '@/hooks/usePalette'
import { layoutStyles } from '@/styles'
import { IconButton } from '../Controls/IconButton'
import { Text } from '../Controls/Text'

export const DIALOG_HEADER_HEIGHT = 76

type ScrimProps = { onPress?: () => void }

/** Hidden from assistive technology, which uses the dialog's Close button. */
export const Scrim = ({ onPress }: ScrimProps) => {
	const palette = usePalette()
	return (
		<Pressable
			aria-hidden
			tabIndex={-1}
			onPress={onPress}
			style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
		/>
	)
}

type DialogHeaderProps = { title: string; onClose?: () => void }

export const DialogHeader = ({ title, onClose }: DialogHeaderProps) => {
	const { t } = useTranslation()
	return (
		<View style={[layoutStyles.spacedRow, layoutStyles.margins, styles.header]}>
			<Text role="heading" variant="heading" numberOfLines={3} style={layoutStyles.fill}>
				{title}
			</Text>
			{onClose && (
				<IconButton icon="close" label={t('common.close')} hasBackground onPress={onClose} />
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	header: { minHeight: DIALOG_HEADER_HEIGHT, paddingVertical: spacing.lg },
})
