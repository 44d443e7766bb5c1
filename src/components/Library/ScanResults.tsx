import { router, useIsFocused } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { sizes, spacing } from '@/constants/tokens'
import { useEpisodeScan, useGradualList } from '@/hooks/useEpisodeScan'
import { MAX_RESULT_COUNT, type EpisodeScan } from '@/store/listening/librarySearch'
import type { EpisodeKey } from '@/types/episode'
import type { Podcast } from '@/types/podcast'
import { PodcastArtwork } from '../Controls/Artwork'
import { LoadingState } from '../Controls/EmptyState'
import { Icon } from '../Controls/Icon'
import { MediaRow, RowDetail } from '../Controls/MediaRow'
import { Text } from '../Controls/Text'
import { CompactEpisodeRow } from '../Episodes/CompactEpisodeRow'
import { BottomSpacer, ScreenList } from '../Shell/ScreenList'

type ScanResultsProps = {
	runScan: EpisodeScan
	/** Listed before the episodes. */
	podcasts?: Podcast[]
	emptyState: ReactElement
}

type PodcastRowProps = { podcast: Podcast }

const PodcastRow = ({ podcast }: PodcastRowProps) => (
	<MediaRow
		artwork={<PodcastArtwork podcastId={podcast.id} size={sizes.rowArtwork} />}
		title={podcast.title}
		detail={<RowDetail text={podcast.author} />}
		indicator={<Icon name="chevron-forward" size={18} color="quiet" />}
		onPress={() => router.push(`/library/podcast/${podcast.id}`)}
	/>
)

const MemoizedPodcastRow = memo(PodcastRow)

const renderItem = ({ item }: { item: Podcast | EpisodeKey }) =>
	typeof item === 'string' ? (
		<CompactEpisodeRow episodeKey={item} />
	) : (
		<MemoizedPodcastRow podcast={item} />
	)

/** The episodes that `runScan` finds. The scan repeats whenever the screen regains focus. */
export const ScanResults = ({ runScan, podcasts = [], emptyState }: ScanResultsProps) => {
	const { t } = useTranslation()
	const { keys, isComplete } = useEpisodeScan(runScan, useIsFocused())
	const items = useGradualList([...podcasts, ...keys])
	return (
		<ScreenList
			data={items}
			drawDistance={100}
			getItemType={(item) => typeof item}
			renderItem={renderItem}
			ListEmptyComponent={isComplete ? emptyState : <LoadingState />}
			ListFooterComponent={
				<>
					{keys.length === MAX_RESULT_COUNT && (
						<Text variant="detail" color="quiet" isCentered style={styles.limit}>
							{t('library.resultLimit', { count: MAX_RESULT_COUNT })}
						</Text>
					)}
					<BottomSpacer />
				</>
			}
		/>
	)
}

const styles = StyleSheet.create({ limit: { padding: spacing.lg } })
