import { createStore } from 'zustand/vanilla'
import { createEmitter } from '@/helpers/emitter'
import { pickSubscription } from '@/helpers/library/subscription'
import { hashFeedUrl, listFeedUrlHashes } from '@/helpers/url/feedUrl'
import type { Episode, EpisodeDetails, EpisodeKey } from '@/types/episode'
import type { Feed } from '@/types/feed'
import { podcastSchema, type Login, type Podcast, type Subscription } from '@/types/podcast'
import { isEqual } from 'es-toolkit'
import type { Database } from './database'
import { createTable } from './database/table'

/** A fetched podcast that exists only in memory. */
export type Preview = {
	podcast: Podcast
	feed: Feed
	login: Login | null
	episodes: Episode[]
	details: Map<EpisodeKey, EpisodeDetails>
}

/** Podcast records. An unsubscribed podcast keeps its record, for sync and for its progress. */
export const createPodcasts = (database: Database) => {
	const table = createTable(database, {
		name: 'podcasts',
		bucketCount: 32,
		rowSchema: podcastSchema,
	})
	const previewStore = createStore<{ previews: Preview[] }>(() => ({ previews: [] }))
	const subscriptionChanged = createEmitter<string>()
	const urlHashCache = new WeakMap<Podcast, string[]>()

	const listByUrlHashes = (urlHashes: string[]): Podcast[] =>
		table.listRows().filter((podcast) => {
			const ownHashes = urlHashCache.get(podcast) ?? listFeedUrlHashes(podcast)
			urlHashCache.set(podcast, ownHashes)
			return ownHashes.some((hash) => urlHashes.includes(hash))
		})

	const savePodcast = (podcast: Podcast): void => {
		const previous = table.getRow(podcast.id)
		if (isEqual(previous, podcast)) return
		table.setRow(podcast.id, podcast)
		if (!previous || !isEqual(pickSubscription(previous), pickSubscription(podcast))) {
			subscriptionChanged.emitEvent(podcast.id)
		}
	}

	const getPreview = (podcastId: string): Preview | undefined =>
		table.getRow(podcastId)?.isSubscribed
			? undefined
			: previewStore.getState().previews.find(({ podcast }) => podcast.id === podcastId)

	return {
		store: table.store,
		previewStore,
		/** Emits a podcast id when the fields that sync transfers change. */
		subscriptionChanged,
		loadState: table.loadRows,
		listAll: table.listRows,
		listSubscribed: (): Podcast[] => table.listRows().filter(({ isSubscribed }) => isSubscribed),
		getStoredPodcast: table.getRow,
		getPreview,
		getPodcast: (id: string): Podcast | undefined => getPreview(id)?.podcast ?? table.getRow(id),
		/** Matches current and former feed URLs. */
		findByFeedUrl: (url: string): Podcast | undefined => listByUrlHashes([hashFeedUrl(url)])[0],
		/** The podcasts that share a current or former feed URL with `subscription`. */
		listMatches: (subscription: Subscription) => listByUrlHashes(listFeedUrlHashes(subscription)),
		savePodcast,
		updatePodcast: (id: string, changes: Partial<Podcast>): void => {
			const podcast = table.getRow(id)
			if (podcast) savePodcast({ ...podcast, ...changes })
		},
		removePodcast: (id: string): void => table.setRow(id, null),
	}
}

export type Podcasts = ReturnType<typeof createPodcasts>
