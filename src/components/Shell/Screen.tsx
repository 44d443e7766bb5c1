import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { sizes, spacing } from '@/constants/tokens'
import { layoutStyles } from '@/styles'
import { IconButton } from '../Controls/IconButton'
import { Text } from '../Controls/Text'

export type ScreenProps = {
	title?: string
	hasBackButton?: boolean
	actions?: ReactNode
	children: ReactNode
}

/** A screen opened by a link has no history, so it falls back to the Library. */
export const navigateBack = (): void =>
	router.canGoBack() ? router.back() : router.replace('/library')

export const Screen = ({ title, hasBackButton, actions, children }: ScreenProps) => {
	const { t } = useTranslation()
	const insets = useSafeAreaInsets()
	return (
		<View
			style={[
				layoutStyles.fill,
				layoutStyles.column,
				{ paddingTop: Math.max(insets.top, spacing.lg) },
			]}
		>
			<View style={styles.header}>
				{hasBackButton && (
					<IconButton
						icon="chevron-back"
						label={t('common.back')}
						hasBackground
						onPress={navigateBack}
					/>
				)}
				{title && (
					<Text
						role="heading"
						variant={hasBackButton ? 'title' : 'largeTitle'}
						maxFontSizeMultiplier={1.4}
						style={hasBackButton ? styles.inlineTitle : layoutStyles.shrink}
					>
						{title}
					</Text>
				)}
				<View style={styles.actions}>{actions}</View>
			</View>
			{children}
		</View>
	)
}

const styles = StyleSheet.create({
	header: {
		...layoutStyles.row,
		...layoutStyles.margins,
		flexWrap: 'wrap',
		paddingTop: spacing.sm,
		paddingBottom: spacing.md,
	},
	inlineTitle: { flex: 1, marginLeft: spacing.md },
	actions: {
		...layoutStyles.row,
		gap: spacing.sm,
		minHeight: sizes.touchTarget,
		marginLeft: 'auto',
	},
})
