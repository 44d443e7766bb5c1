import { UNFETCHED_FIELDS } from '@/helpers/library/subscription'
import { getNextTimestamp } from '@/helpers/time'
import type { Core } from '../core'
import { createEpisodeWriter } from '../episodes/writer'

export const createUnsubscriber = (core: Core) => {
	const { services, podcasts, references, logins, notices, events } = core
	const { updateEpisodes } = createEpisodeWriter(core)

	/** Removes an unsubscribed podcast's unreferenced episodes, and its login with the last one. */
	const prunePodcast = async (podcastId: string): Promise<void> => {
		await updateEpisodes(podcastId, async (storedEpisodes) => {
			if (podcasts.getStoredPodcast(podcastId)?.isSubscribed) return null
			const referencedKeys = references.listKeys()
			return { episodes: storedEpisodes.filter(({ key }) => referencedKeys.has(key)) }
		})
		const podcast = podcasts.getStoredPodcast(podcastId)
		if (podcast?.hasLogin && !podcast.isSubscribed && podcast.episodeCount === 0) {
			await logins.deleteLogin(podcastId)
		}
	}

	return {
		prunePodcast,
		pruneUnsubscribed: async (): Promise<void> => {
			for (const { id, isSubscribed, episodeCount, hasLogin } of podcasts.listAll()) {
				if (!isSubscribed && (episodeCount > 0 || hasLogin)) await prunePodcast(id)
			}
		},
		unsubscribeFromPodcast: async (podcastId: string): Promise<void> => {
			const podcast = podcasts.getStoredPodcast(podcastId)
			if (!podcast?.isSubscribed) return
			const updatedAt = getNextTimestamp(podcast.updatedAt, services.clock.getTime())
			podcasts.updatePodcast(podcastId, { ...UNFETCHED_FIELDS, isSubscribed: false, updatedAt })
			// A pending Undo could restore entries of this podcast.
			notices.dismissNotice()
			events.podcastUnsubscribed.emitEvent({ podcastId, isRemote: false })
			await prunePodcast(podcastId)
		},
	}
}
