import { compact } from 'es-toolkit'
import { createStore } from 'zustand/vanilla'
import { createKeyedMutex } from '@/helpers/async'
import { getPodcastId } from '@/helpers/episodeKey'
import { createRowsGuard } from '@/helpers/json'
import { NO_VALIDATORS } from '@/helpers/library/subscription'
import type { YieldIfBusy } from '@/types/async'
import type { Episode, EpisodeDetails, EpisodeKey } from '@/types/episode'
import type { Database } from '../database'
import type { Podcasts } from '../podcasts'
import { createBuckets, listBucketRows } from './buckets'

type DetailsRow = EpisodeDetails & { key: EpisodeKey }

/** Reads episodes on demand; `createEpisodeWriter` changes them. Previews are served from memory. */
export const createEpisodes = (
	database: Database,
	podcasts: Podcasts,
	yieldIfBusy: YieldIfBusy,
) => {
	/** `revisions` counts the changes of each podcast's episode list. */
	const store = createStore<{ revisions: Record<string, number> }>(() => ({ revisions: {} }))
	const cache = new Map<EpisodeKey, Episode>()
	const runExclusive = createKeyedMutex()
	const episodeBuckets = createBuckets(database, yieldIfBusy, {
		name: 'episodes',
		isBucket: createRowsGuard<Episode>({
			key: 'string',
			title: 'string',
			publishedAt: 'string',
			enclosureUrl: 'string',
		}),
		bucketsPerRead: 64,
	})
	const detailsBuckets = createBuckets(database, yieldIfBusy, {
		name: 'details',
		isBucket: createRowsGuard<DetailsRow>({ key: 'string', notesXml: 'string' }),
		bucketsPerRead: 4,
	})

	const getEpisodeCount = (podcastId: string) =>
		podcasts.getStoredPodcast(podcastId)?.episodeCount ?? 0

	const readStoredEpisodes = async (podcastId: string): Promise<Episode[]> => {
		const episodeCount = getEpisodeCount(podcastId)
		const episodes = listBucketRows(await episodeBuckets.readBuckets(podcastId, episodeCount))
		if (episodes.length < episodeCount) {
			// A bucket is damaged. Without validators, the next refresh rebuilds it.
			podcasts.updatePodcast(podcastId, NO_VALIDATORS)
		}
		return episodes
	}

	const readRow = <Row>(
		buckets: { readRow: (key: EpisodeKey, rowCount: number) => Promise<Row> },
		key: EpisodeKey,
	) =>
		runExclusive(getPodcastId(key), () => buckets.readRow(key, getEpisodeCount(getPodcastId(key))))

	const loadEpisode = async (key: EpisodeKey): Promise<Episode | undefined> => {
		const stored = cache.get(key) ?? (await readRow(episodeBuckets, key))
		if (stored) cache.set(key, stored)
		return stored ?? podcasts.getPreview(getPodcastId(key))?.episodes.find((row) => row.key === key)
	}

	return {
		store,
		episodeBuckets,
		detailsBuckets,
		runExclusive,
		getCachedEpisode: (key: EpisodeKey): Episode | undefined => cache.get(key),
		loadEpisode,
		/** Omits episodes that do not exist. */
		loadEpisodes: async (keys: EpisodeKey[]): Promise<Episode[]> =>
			compact(await Promise.all(keys.map(loadEpisode))),
		loadDetails: async (key: EpisodeKey): Promise<EpisodeDetails> =>
			podcasts.getPreview(getPodcastId(key))?.details.get(key) ??
			(await readRow(detailsBuckets, key)) ?? { notesXml: '' },
		/** The result is unsorted. */
		listEpisodes: async (podcastId: string): Promise<Episode[]> =>
			podcasts.getPreview(podcastId)?.episodes ??
			runExclusive(podcastId, () => readStoredEpisodes(podcastId)),
		invalidatePodcast: (podcastId: string): void => {
			for (const key of cache.keys()) if (getPodcastId(key) === podcastId) cache.delete(key)
			store.setState(({ revisions }) => ({
				revisions: { ...revisions, [podcastId]: (revisions[podcastId] ?? 0) + 1 },
			}))
		},
	}
}
