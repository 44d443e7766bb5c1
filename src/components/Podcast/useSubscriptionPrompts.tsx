import { useApp } from '@/hooks/useApp'
import { useSheet } from '@/hooks/useSheet'
import { t } from '@/locales'
import type { PodcastView } from '@/types/podcast'
import { Form } from '../Sheets/Form'

export const useSubscriptionPrompts = () => {
	const { library, podcasts, notices } = useApp()
	const { openSheet } = useSheet()

	return {
		confirmUnsubscribe: ({ id, title }: PodcastView, onConfirm?: () => void): void => {
			const unsubscribeFromPodcast = () => {
				onConfirm?.()
				return library.unsubscribeFromPodcast(id)
			}
			openSheet(
				t('podcast.unsubscribeTitle', { title }),
				<Form
					message={t('podcast.unsubscribeMessage')}
					submitLabel={t('podcast.unsubscribe')}
					onSubmit={unsubscribeFromPodcast}
				/>,
			)
		},

		/** Runs `runAction`, which stores something; for a preview it first offers to subscribe. */
		runWhenSubscribed: (podcastId: string, runAction: () => Promise<void> | void): void => {
			const podcast = podcasts.getPreview(podcastId)?.podcast
			if (!podcast) return notices.reportFailure(Promise.resolve(runAction()))
			openSheet(
				t('podcast.subscribeFirstTitle', { title: podcast.title }),
				<Form
					message={t('podcast.subscribeFirstMessage')}
					submitLabel={t('podcast.subscribe')}
					onSubmit={() => library.subscribeToPodcast(podcast).then(runAction)}
				/>,
			)
		},
	}
}
