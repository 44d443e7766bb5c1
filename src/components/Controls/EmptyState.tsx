import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '@/constants/tokens'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { usePalette } from '@/hooks/usePalette'
import { layoutStyles } from '@/styles'
import { Button } from './Button'
import { Icon, type IconName } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'

type EmptyStateProps = { icon: IconName; title: string; hint?: string; children?: ReactNode }

export const EmptyState = ({ icon, title, hint, children }: EmptyStateProps) => {
	const palette = usePalette()
	useAnnouncement(title)
	return (
		<View style={styles.container}>
			<View style={[layoutStyles.center, styles.badge, { backgroundColor: palette.accentTint }]}>
				<Icon name={icon} size={32} color="accent" />
			</View>
			<Text variant="heading" isCentered>
				{title}
			</Text>
			{hint && (
				<Text variant="detail" color="quiet" isCentered>
					{hint}
				</Text>
			)}
			{children && <View style={styles.actions}>{children}</View>}
		</View>
	)
}

export const LoadingState = () => (
	<View style={styles.container}>
		<Spinner />
	</View>
)

type ErrorStateProps = { title: string; hint?: string; onRetry: () => void }

export const ErrorState = ({ onRetry, ...texts }: ErrorStateProps) => {
	const { t } = useTranslation()
	return (
		<EmptyState icon="alert-circle-outline" {...texts}>
			<Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
		</EmptyState>
	)
}

const styles = StyleSheet.create({
	container: {
		alignSelf: 'center',
		width: '100%',
		maxWidth: 380,
		gap: spacing.sm,
		paddingHorizontal: spacing.margin,
		paddingVertical: 56,
	},
	badge: {
		alignSelf: 'center',
		width: 72,
		height: 72,
		marginBottom: spacing.sm,
		borderRadius: radius.round,
	},
	actions: { gap: spacing.md, marginTop: spacing.lg },
})
