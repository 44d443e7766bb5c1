import { useTranslation } from 'react-i18next'
import { isUrlLike, parseFeedAddress } from '@/helpers/url/feedUrl'
import { getHostName } from '@/helpers/url/httpUrl'
import { useDirectorySearch } from '@/hooks/useDirectorySearch'
import { EmptyState, ErrorState, LoadingState } from '../Controls/EmptyState'
import { ScreenList } from '../Shell/ScreenList'
import { SearchResultRow } from './SearchResultRow'

type SearchResultsProps = { input: string }

export const SearchResults = ({ input }: SearchResultsProps) => {
	const { t } = useTranslation()
	const feedUrl = parseFeedAddress(input)?.feedUrl
	const { entries, isLoading, errorCode, retryLoad } = useDirectorySearch(
		isUrlLike(input) ? '' : input,
	)

	const renderStatus = () => {
		if (feedUrl) return null
		if (isUrlLike(input)) return <EmptyState icon="link" title={t('errors.invalidUrl')} />
		if (isLoading) return <LoadingState />
		if (errorCode === 'searchOffline')
			return <ErrorState title={t('errors.searchOffline')} onRetry={retryLoad} />
		if (input === '')
			return <EmptyState icon="search" title={t('search.start')} hint={t('search.startHint')} />
		if (errorCode)
			return (
				<ErrorState
					title={t('errors.searchFailed')}
					hint={t('search.pasteHint')}
					onRetry={retryLoad}
				/>
			)
		return <EmptyState icon="search" title={t('search.noResults')} hint={t('search.pasteHint')} />
	}

	return (
		<ScreenList
			data={entries}
			keyExtractor={({ directoryId }) => directoryId}
			renderItem={({ item }) => (
				<SearchResultRow key={item.directoryId} {...item} address={item.feedUrl} />
			)}
			ListHeaderComponent={
				feedUrl ? (
					<SearchResultRow
						key={input}
						address={input}
						feedUrl={feedUrl}
						title={getHostName(feedUrl)}
						author={t('search.feedAddress')}
						artworkUrl={null}
					/>
				) : null
			}
			ListEmptyComponent={renderStatus()}
		/>
	)
}
