import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/Controls/EmptyState'
import { SearchField } from '@/components/Controls/TextField'
import { DetailScreen } from '@/components/Library/DetailScreen'
import { ScanResults } from '@/components/Library/ScanResults'
import { filterByQuery } from '@/helpers/text/search'
import { useApp } from '@/hooks/useApp'
import { useDebouncedValue } from '@/hooks/useAsync'

const DEBOUNCE_MS = 100

const FindScreen = () => {
	const { t } = useTranslation()
	const { library, librarySearch } = useApp()
	const [input, setInput] = useState('')
	const query = useDebouncedValue(input.trim(), DEBOUNCE_MS)
	const runScan = useMemo(() => librarySearch.searchTitles(query), [librarySearch, query])
	const podcasts = useMemo(
		() => (query ? filterByQuery(library.listSortedPodcasts(), query, ({ title }) => title) : []),
		[library, query],
	)

	return (
		<DetailScreen title={t('library.find')}>
			<SearchField
				autoFocus
				label={t('library.findPlaceholder')}
				value={input}
				onChangeText={setInput}
			/>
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
		</DetailScreen>
	)
}

export default FindScreen
