import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '@/constants/tokens'
import { formatDuration } from '@/helpers/format'
import { usePlayerState } from '@/hooks/useApp'
import { usePalette } from '@/hooks/usePalette'
import { usePlayerPosition } from '@/hooks/usePlayerPosition'
import { layoutStyles } from '@/styles'
import type { Episode } from '@/types/episode'
import { PodcastArtwork } from '../Controls/Artwork'
import { ProgressBar } from '../Controls/ProgressBar'
import { Text } from '../Controls/Text'
import { Touchable } from '../Controls/Touchable'
import { PlaybackToggle, SkipButton } from './TransportButtons'

type EpisodeSummaryProps = { episode: Episode }

const EpisodeSummary = ({ episode }: EpisodeSummaryProps) => {
	const { t } = useTranslation()
	const { positionSec, durationSec } = usePlayerPosition()
	const errorCode = usePlayerState((state) => state.errorCode)
	const timeLeft = durationSec
		? t('episode.timeLeft', { duration: formatDuration(Math.max(1, durationSec - positionSec)) })
		: ''
	const status = errorCode ? t(`errors.${errorCode}`) : timeLeft

	return (
		<>
			<Touchable
				aria-label={`${t('player.open')}, ${episode.title}, ${status}`}
				onPress={() => router.navigate('/player')}
				style={styles.summary}
			>
				<PodcastArtwork podcastId={episode.podcastId} size={40} />
				<View style={layoutStyles.fill}>
					<Text variant="label" numberOfLines={1}>
						{episode.title}
					</Text>
					<Text
						variant="caption"
						color={errorCode ? 'accent' : 'quiet'}
						numberOfLines={errorCode ? 2 : 1}
					>
						{status}
					</Text>
				</View>
			</Touchable>
			<ProgressBar fraction={positionSec / (durationSec ?? Infinity)} style={styles.progress} />
		</>
	)
}

export const MiniBar = () => {
	const palette = usePalette()
	const episode = usePlayerState((state) => state.episode)
	if (!episode) return null
	return (
		<View testID="mini-bar" style={[styles.bar, { backgroundColor: palette.raised }]}>
			<EpisodeSummary episode={episode} />
			<PlaybackToggle />
			<SkipButton direction="forward" size={32} />
		</View>
	)
}

const styles = StyleSheet.create({
	bar: {
		...layoutStyles.row,
		...layoutStyles.shadow,
		gap: spacing.xs,
		margin: spacing.sm,
		marginTop: 0,
		paddingRight: spacing.sm,
		borderRadius: radius.large,
	},
	summary: { ...layoutStyles.spacedRow, flex: 1, padding: 10, paddingRight: 0 },
	progress: {
		position: 'absolute',
		left: 10,
		right: 10,
		bottom: 0,
		height: 2,
		backgroundColor: 'transparent',
	},
})
