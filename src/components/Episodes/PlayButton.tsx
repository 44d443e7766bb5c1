import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '@/constants/tokens'
import { formatListeningState } from '@/helpers/format'
import { getPlayedFraction } from '@/helpers/playback/progress'
import { useApp, usePlayerState } from '@/hooks/useApp'
import { useProgress } from '@/hooks/useEpisodes'
import { usePalette } from '@/hooks/usePalette'
import { layoutStyles } from '@/styles'
import type { Episode } from '@/types/episode'
import { Icon } from '../Controls/Icon'
import { ProgressBar } from '../Controls/ProgressBar'
import { Text } from '../Controls/Text'
import { Touchable } from '../Controls/Touchable'

type PlayButtonProps = { episode: Episode }

export const PlayButton = ({ episode }: PlayButtonProps) => {
	const { t } = useTranslation()
	const { player, notices } = useApp()
	const palette = usePalette()
	const { key, title } = episode
	const progress = useProgress(key)
	const isPlaying = usePlayerState((state) => state.isPlaying && state.episode?.key === key)
	const fraction = getPlayedFraction(episode, progress)
	const status = formatListeningState(episode, progress)
	const idleIcon = progress.played ? 'checkmark-circle' : 'play'
	const actionLabel = t(isPlaying ? 'episode.pauseTitle' : 'episode.playTitle', { title })

	return (
		<Touchable
			aria-label={status ? `${actionLabel}, ${status}` : actionLabel}
			onPress={() =>
				isPlaying ? player.pausePlayback() : notices.reportFailure(player.playEpisode(key))
			}
			style={styles.button}
		>
			<View style={[styles.pill, { backgroundColor: palette.card }]}>
				<Icon name={isPlaying ? 'pause' : idleIcon} size={14} color="accent" />
				{fraction !== null && <ProgressBar fraction={fraction} style={styles.progress} />}
				<Text variant="smallLabel" color="accent" style={layoutStyles.shrink}>
					{status || t('player.play')}
				</Text>
			</View>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	button: { flexShrink: 1, justifyContent: 'center' },
	pill: {
		...layoutStyles.row,
		gap: 6,
		paddingHorizontal: spacing.md,
		paddingVertical: 6,
		borderRadius: radius.round,
	},
	progress: { width: 28 },
})
