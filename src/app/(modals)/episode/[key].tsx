import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { EmptyState, LoadingState } from '@/components/Controls/EmptyState'
import { EpisodeDetail } from '@/components/Episodes/EpisodeDetail'
import { ModalScreen } from '@/components/Shell/ModalScreen'
import { useEpisode } from '@/hooks/useEpisodes'
import type { EpisodeKey } from '@/types/episode'

const EpisodeScreen = () => {
	const { t } = useTranslation()
	const episode = useEpisode(useLocalSearchParams<{ key: EpisodeKey }>().key)
	return (
		<ModalScreen title={t('episode.title')} isFullHeight>
			{episode === undefined && <LoadingState />}
			{episode === null && <EmptyState icon="headset" title={t('errors.episodeMissing')} />}
			{episode && <EpisodeDetail episode={episode} />}
		</ModalScreen>
	)
}

export default EpisodeScreen
