import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
	EPISODE_FILTERS,
	useFilteredEpisodes,
	type EpisodeFilter,
} from '@/hooks/useFilteredEpisodes'
import { layoutStyles } from '@/styles'
import type { PodcastView } from '@/types/podcast'
import { EmptyState, ErrorState, LoadingState } from '../Controls/EmptyState'
import { IconButton } from '../Controls/IconButton'
import { SegmentedControl } from '../Controls/SegmentedControl'
import { SearchField } from '../Controls/TextField'
import { EpisodeRow } from '../Episodes/EpisodeRow'
import { DetailScreen } from '../Library/DetailScreen'
import { ScreenList } from '../Shell/ScreenList'
import { FeedBanners } from './FeedBanners'
import { PodcastHeader } from './PodcastHeader'
import { PodcastMenuButton } from './PodcastMenuButton'

type PodcastDetailProps = { podcast: PodcastView }

export const PodcastDetail = ({ podcast }: PodcastDetailProps) => {
	const { t } = useTranslation()
	const [filter, setFilter] = useState<EpisodeFilter>('all')
	/** Null while the search field is closed. */
	const [query, setQuery] = useState<string | null>(null)
	const { episodes, isLoading, errorCode, retryLoad } = useFilteredEpisodes(
		podcast.id,
		filter,
		query ?? '',
	)
	const isSearching = query !== null

	const renderStatus = () => {
		if (isLoading) return <LoadingState />
		if (errorCode) return <ErrorState title={t(`errors.${errorCode}`)} onRetry={retryLoad} />
		if (query) return <EmptyState icon="search" title={t('library.noMatches')} />
		return <EmptyState icon="headset" title={t(`podcast.emptyFilters.${filter}`)} />
	}

	return (
		<DetailScreen
			actions={
				<>
					<IconButton
						hasBackground
						size={20}
						icon={isSearching ? 'close' : 'search'}
						label={t(isSearching ? 'common.close' : 'podcast.search')}
						onPress={() => setQuery(isSearching ? null : '')}
					/>
					{podcast.isSubscribed && <PodcastMenuButton podcast={podcast} />}
				</>
			}
		>
			{isSearching && (
				<SearchField autoFocus label={t('podcast.search')} value={query} onChangeText={setQuery} />
			)}
			<ScreenList
				data={episodes}
				keyExtractor={({ key }) => key}
				renderItem={({ item }) => <EpisodeRow episode={item} />}
				ListEmptyComponent={renderStatus()}
				ListHeaderComponent={
					<View style={layoutStyles.listHeader}>
						{!isSearching && <PodcastHeader podcast={podcast} />}
						{podcast.isSubscribed && <FeedBanners podcast={podcast} />}
						<SegmentedControl
							label={t('podcast.filter')}
							options={EPISODE_FILTERS.map((value) => ({
								value,
								label: t(`podcast.filters.${value}`),
							}))}
							selectedValue={filter}
							onSelect={setFilter}
						/>
					</View>
				}
			/>
		</DetailScreen>
	)
}
