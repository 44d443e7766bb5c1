import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SearchField } from '@/components/Controls/TextField'
import { DetailScreen } from '@/components/Library/DetailScreen'
import { SearchResults } from '@/components/Search/SearchResults'
import { layoutStyles } from '@/styles'

const SearchScreen = () => {
	const { t } = useTranslation()
	const [input, setInput] = useState('')
	return (
		<DetailScreen title={t('search.title')}>
			<View style={layoutStyles.listHeader}>
				<SearchField
					autoFocus
					label={t('search.placeholder')}
					value={input}
					onChangeText={setInput}
				/>
			</View>
			<SearchResults input={input.trim()} />
		</DetailScreen>
	)
}

export default SearchScreen
