import { memo, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { filterByQuery } from '@/helpers/text/search'
import { useApp } from '@/hooks/useApp'
import { EmptyState } from '../Controls/EmptyState'
import { ScanResults } from './ScanResults'

type LibrarySearchResultsProps = { query: string }

const Results = ({ query }: LibrarySearchResultsProps) => {
	const { t } = useTranslation()
	const { library, librarySearch } = useApp()
	const runScan = useMemo(() => librarySearch.searchTitles(query), [librarySearch, query])
	const podcasts = useMemo(
		() => (query ? filterByQuery(library.listSortedPodcasts(), query, ({ title }) => title) : []),
		[library, query],
	)

	return (
		<ScanResults
			runScan={runScan}
			podcasts={podcasts}
			emptyState={
				<EmptyState
					icon="search"
					title={t(query ? 'library.noMatches' : 'library.findStart')}
					hint={t('library.findHint')}
				/>
			}
		/>
	)
}

export const LibrarySearchResults = memo(Results)
