import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SearchField } from '@/components/Controls/TextField'
import { DetailScreen } from '@/components/Library/DetailScreen'
import { LibrarySearchResults } from '@/components/Library/LibrarySearchResults'
import { useDebouncedValue } from '@/hooks/useAsync'

const DEBOUNCE_MS = 100

const FindScreen = () => {
	const { t } = useTranslation()
	const [input, setInput] = useState('')
	const query = useDeferredValue(useDebouncedValue(input.trim(), DEBOUNCE_MS))

	return (
		<DetailScreen title={t('library.find')}>
			<SearchField
				autoFocus
				label={t('library.findPlaceholder')}
				value={input}
				onChangeText={setInput}
			/>
			<LibrarySearchResults query={query} />
		</DetailScreen>
	)
}

export default FindScreen
