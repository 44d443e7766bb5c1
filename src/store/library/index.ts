import { partition } from 'es-toolkit'
import { sortEpisodes } from '@/helpers/library/sortEpisodes'
import { sortPodcasts } from '@/helpers/library/sortPodcasts'
import type { Episode } from '@/types/episode'
import type { Podcast } from '@/types/podcast'
import type { Core } from '../core'
import { createPodcastMerger } from './mergePodcasts'
import { createRefresher } from './refresh'
import { createSubscriptions } from './subscriptions'
import { createUnsubscriber } from './unsubscribe'

export const createLibrary = (core: Core) => {
	const { services, settings, podcasts, episodes, progress, preferences } = core
	const merger = createPodcastMerger(core)

	/** A podcast's episodes in its preferred order, with their progress loaded. */
	const listSortedEpisodes = async (podcastId: string): Promise<Episode[]> => {
		const [unsorted] = await Promise.all([
			episodes.listEpisodes(podcastId),
			progress.loadPodcast(podcastId),
		])
		return sortEpisodes(unsorted, preferences.getPrefs(podcastId).order)
	}

	return {
		...createSubscriptions(core),
		...createUnsubscriber(core),
		...createRefresher(core, merger),
		mergeSubscription: merger.mergeSubscription,
		/** Subscribed podcasts in the order of the current sort mode. */
		listSortedPodcasts: (): Podcast[] =>
			sortPodcasts(
				podcasts.listSubscribed(),
				settings.getSettings().sortMode,
				services.clock.getTime(),
			),
		listSortedEpisodes,
		/** Started, then unplayed, then played episodes, each group in the podcast's order. */
		listEpisodesByProgress: async (podcastId: string): Promise<Episode[]> => {
			const sorted = await listSortedEpisodes(podcastId)
			const [played, unplayed] = partition(sorted, ({ key }) => progress.getProgress(key).played)
			const [started, unstarted] = partition(
				unplayed,
				({ key }) => progress.getProgress(key).positionSec > 0,
			)
			return [...started, ...unstarted, ...played]
		},
	}
}

export type Library = ReturnType<typeof createLibrary>
