import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/Controls/EmptyState'
import { DetailScreen } from '@/components/Library/DetailScreen'
import { PodcastDetail } from '@/components/Podcast/PodcastDetail'
import { usePodcast } from '@/hooks/usePodcasts'

const PodcastScreen = () => {
	const { t } = useTranslation()
	const podcast = usePodcast(useLocalSearchParams<{ id: string }>().id)
	if (podcast) return <PodcastDetail key={podcast.id} podcast={podcast} />
	return (
		<DetailScreen>
			<EmptyState icon="albums" title={t('podcast.missing')} />
		</DetailScreen>
	)
}

export default PodcastScreen
