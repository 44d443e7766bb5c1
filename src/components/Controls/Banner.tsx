import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '@/constants/tokens'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useIsOnline } from '@/hooks/useApp'
import { usePalette } from '@/hooks/usePalette'
import { layoutStyles } from '@/styles'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

type BannerAction = { label: string; onPress: () => void }

type BannerProps = { text: string; icon?: IconName; actions?: BannerAction[]; isFloating?: boolean }

export const Banner = ({ text, icon, actions = [], isFloating }: BannerProps) => {
	const palette = usePalette()
	useAnnouncement(text)
	const floatingStyle = { backgroundColor: palette.raised, borderColor: palette.track }
	return (
		<View
			role="alert"
			style={[
				styles.banner,
				{ backgroundColor: palette.card },
				isFloating && [styles.floating, floatingStyle],
			]}
		>
			<View style={[styles.message, actions.length > 1 && styles.fullWidth]}>
				{icon && <Icon name={icon} size={18} color="accent" />}
				<Text variant="detail" style={layoutStyles.shrink}>
					{text}
				</Text>
			</View>
			{actions.map(({ label, onPress }) => (
				<Touchable key={label} onPress={() => onPress()} style={layoutStyles.center}>
					<Text variant="smallLabel" color="accent">
						{label}
					</Text>
				</Touchable>
			))}
		</View>
	)
}

export const OfflineBanner = () => {
	const { t } = useTranslation()
	return useIsOnline() ? null : <Banner icon="cloud-offline-outline" text={t('common.offline')} />
}

const styles = StyleSheet.create({
	banner: {
		...layoutStyles.row,
		flexWrap: 'wrap',
		justifyContent: 'flex-end',
		columnGap: spacing.lg,
		paddingHorizontal: spacing.lg,
		borderRadius: radius.large,
	},
	fullWidth: { flexBasis: '100%', paddingBottom: 0 },
	floating: { ...layoutStyles.shadow, borderWidth: StyleSheet.hairlineWidth },
	message: {
		...layoutStyles.row,
		flexGrow: 1,
		flexShrink: 1,
		flexBasis: 180,
		gap: spacing.sm,
		paddingVertical: spacing.md,
	},
})
