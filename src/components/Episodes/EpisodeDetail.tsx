import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/tokens'
import { formatClockTime, formatDay, formatDuration, joinLabels } from '@/helpers/format'
import { getEffectiveDate } from '@/helpers/library/sortEpisodes'
import { getDuration } from '@/helpers/playback/progress'
import { useApp } from '@/hooks/useApp'
import { useDownload } from '@/hooks/useDownloads'
import { useIsInPlayer, useProgress } from '@/hooks/useEpisodes'
import { usePodcast } from '@/hooks/usePodcasts'
import { useSheet } from '@/hooks/useSheet'
import { layoutStyles } from '@/styles'
import type { Episode } from '@/types/episode'
import { EpisodeBookmarks } from '../Bookmarks/EpisodeBookmarks'
import { PodcastArtwork } from '../Controls/Artwork'
import { Button } from '../Controls/Button'
import { Separator } from '../Controls/Card'
import { Text } from '../Controls/Text'
import { DownloadStatus } from '../Downloads/DownloadStatus'
import { RowMenuButton } from './CompactEpisodeRow'
import { EpisodeActions } from './EpisodeActions'
import { EpisodeMenu } from './EpisodeMenu'
import { ShowNotes } from './ShowNotes'

type EpisodeDetailProps = { episode: Episode }

export const EpisodeDetail = ({ episode }: EpisodeDetailProps) => {
	const { t } = useTranslation()
	const { player, notices, services } = useApp()
	const { openSheet } = useSheet()
	const { key, podcastId, title } = episode
	const podcast = usePodcast(podcastId)
	const progress = useProgress(key)
	const hasDownload = useDownload(key) !== undefined
	const tailPositionSec = useIsInPlayer(key) ? null : progress.tailPositionSec
	const durationSec = getDuration(episode, progress)
	const playFromPosition = (positionSec: number) =>
		notices.reportFailure(player.playEpisode(key, positionSec))

	return (
		<>
			<View style={layoutStyles.spacedRow}>
				<PodcastArtwork podcastId={podcastId} size={64} />
				<View style={layoutStyles.fill}>
					<Text variant="label" numberOfLines={2}>
						{podcast?.title}
					</Text>
					<Text variant="detail" color="quiet">
						{joinLabels(
							formatDay(getEffectiveDate(episode), services.clock.getTime()),
							durationSec !== null && formatDuration(durationSec),
						)}
					</Text>
				</View>
				<RowMenuButton onPress={() => openSheet(title, <EpisodeMenu episodeKey={key} />)} />
			</View>
			<View style={styles.heading}>
				<Text role="heading" variant="title" selectable>
					{title}
				</Text>
				<EpisodeActions episode={episode} />
				{hasDownload && <DownloadStatus episodeKey={key} />}
				{tailPositionSec !== null && (
					<Button
						icon="play"
						label={t('episode.resumeAt', { time: formatClockTime(tailPositionSec) })}
						onPress={() => playFromPosition(tailPositionSec)}
					/>
				)}
				<Separator />
			</View>
			<EpisodeBookmarks episodeKey={key} onPlay={playFromPosition} />
			<ShowNotes episodeKey={key} durationSec={durationSec} onPlay={playFromPosition} />
		</>
	)
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm } })
