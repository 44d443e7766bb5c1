import { useTranslation } from 'react-i18next'
import { getHostName } from '@/helpers/url/httpUrl'
import { useApp } from '@/hooks/useApp'
import type { Login, PodcastView } from '@/types/podcast'
import { Banner } from '../Controls/Banner'
import { useLoginPrompt } from './useLoginPrompt'

type FeedBannersProps = { podcast: PodcastView }

/** The podcast's refresh error, and a move that its publisher has announced. */
export const FeedBanners = ({ podcast }: FeedBannersProps) => {
	const { t } = useTranslation()
	const { library, podcasts, notices } = useApp()
	const { runWithLogin } = useLoginPrompt()
	const { id, feedUrl, fetchError, suggestedFeedUrl, declinedFeedUrl } = podcast

	const startRequest = (sendRequest: (login?: Login) => Promise<void>) =>
		notices.reportFailure(runWithLogin(sendRequest))
	const retryRefresh = (login?: Login) =>
		login ? library.changeFeedAddress(id, feedUrl, login) : library.refreshPodcast(id)

	return (
		<>
			{fetchError && (
				<Banner
					icon="alert-circle"
					text={t(`errors.${fetchError}`)}
					actions={[
						{
							label: t(fetchError === 'unauthorized' ? 'login.signIn' : 'common.retry'),
							onPress: () => startRequest(retryRefresh),
						},
					]}
				/>
			)}
			{suggestedFeedUrl && suggestedFeedUrl !== declinedFeedUrl && (
				<Banner
					icon="link"
					text={t('podcast.moveOffer', { host: getHostName(suggestedFeedUrl) })}
					actions={[
						{
							label: t('podcast.stay'),
							onPress: () => podcasts.updatePodcast(id, { declinedFeedUrl: suggestedFeedUrl }),
						},
						{
							label: t('podcast.move'),
							onPress: () =>
								startRequest((login) => library.changeFeedAddress(id, suggestedFeedUrl, login)),
						},
					]}
				/>
			)}
		</>
	)
}
