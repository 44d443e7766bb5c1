import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SearchField } from '@/components/Controls/TextField'
import { DetailScreen } from '@/components/Library/DetailScreen'
import { SearchResults } from '@/components/Search/SearchResults'

const SearchScreen = () => {
	const { t } = useTranslation()
	const [input, setInput] = useState('')
	return (
		<DetailScreen title={t('search.title')}>
			<SearchField
				autoFocus
				label={t('search.placeholder')}
				value={input}
				onChangeText={setInput}
			/>
			<SearchResults input={input.trim()} />
		</DetailScreen>
	)
}

export default SearchScreen
