import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { EmptyState } from '@/components/Controls/EmptyState'
import { LibraryPane } from '@/components/Library/LibraryPane'
import { useLayout } from '@/hooks/useLayout'
import { layoutStyles } from '@/styles'

const LibraryScreen = () => {
	const { t } = useTranslation()
	const { hasTwoPanes } = useLayout()
	if (!hasTwoPanes) return <LibraryPane />
	return (
		<View style={[layoutStyles.fill, layoutStyles.center]}>
			<EmptyState
				icon="headset"
				title={t('library.selectPodcast')}
				hint={t('library.selectPodcastHint')}
			/>
		</View>
	)
}

export default LibraryScreen
