import { uniqBy } from 'es-toolkit'
import { replacePodcastId } from '@/helpers/episodeKey'
import { getEffectiveDate, sortEpisodes } from '@/helpers/library/sortEpisodes'
import type { Episode, EpisodeDetails, EpisodeKey } from '@/types/episode'
import type { Core } from '../core'
import { listBucketRows } from './buckets'

export type EpisodeUpdate = {
	/** The podcast's complete new episode list. */
	episodes: Episode[]
	/** Episodes without an entry keep their stored details. */
	details?: Map<EpisodeKey, EpisodeDetails>
	/** Makes the changes that must be in the same batch as the episode list. */
	onCommit?: () => void
}

type ComputeUpdate = (storedEpisodes: Episode[]) => Promise<EpisodeUpdate | null>

const MAX_BATCH_LENGTH = 200_000

export const createEpisodeWriter = (core: Core) => {
	const { database, device, podcasts, progress, titleIndex } = core
	const { episodeBuckets, detailsBuckets, runExclusive, invalidatePodcast } = core.episodes

	/** Writes values that nothing refers to yet in small batches, and removes them from `jsonByKey`. */
	const writeAhead = async (jsonByKey: Map<string, string>) => {
		let unflushedLength = 0
		for (const [storageKey, json] of jsonByKey) {
			database.writeJson(storageKey, json)
			unflushedLength += json.length
			if (unflushedLength < MAX_BATCH_LENGTH) continue
			unflushedLength = 0
			await database.flushWrites()
		}
		jsonByKey.clear()
	}
	const writeDetails = async (podcastId: string, storedCount: number, update: EpisodeUpdate) => {
		const stored = await detailsBuckets.readBuckets(podcastId, storedCount)
		const storedRows = new Map(listBucketRows(stored).map((row) => [row.key, row]))
		const rows = update.episodes.map(({ key }) => ({
			key,
			...(update.details?.get(key) ?? storedRows.get(key) ?? { notesXml: '' }),
		}))
		const { changedJson, obsoleteKeys } = await detailsBuckets.diffBuckets(podcastId, stored, rows)
		await writeAhead(changedJson)
		return obsoleteKeys
	}

	const applyUpdate = async (podcastId: string, computeUpdate: ComputeUpdate) => {
		await progress.loadPodcast(podcastId)
		const storedCount = podcasts.getStoredPodcast(podcastId)?.episodeCount ?? 0
		const stored = await episodeBuckets.readBuckets(podcastId, storedCount)
		await device.yieldIfBusy()
		const update = await computeUpdate(listBucketRows(stored))
		if (!update) return

		const obsoleteDetailsKeys = await writeDetails(podcastId, storedCount, update)
		const episodes = sortEpisodes(update.episodes, 'newest')
		await device.yieldIfBusy()
		const { changedJson, obsoleteKeys } = await episodeBuckets.diffBuckets(
			podcastId,
			stored,
			episodes,
		)
		const hasChanged = changedJson.size > 0 || obsoleteKeys.length > 0
		// With a new bucket count, the buckets take effect only when `episodeCount` is committed.
		if (obsoleteKeys.length === stored.size) await writeAhead(changedJson)
		const writeTitleIndex = await titleIndex.prepareWrite(podcastId, episodes)
		await device.yieldIfBusy()

		// From here on there is no await, so these writes are one batch.
		changedJson.forEach((json, storageKey) => database.writeJson(storageKey, json))
		for (const storageKey of [...obsoleteKeys, ...obsoleteDetailsKeys])
			database.removeValue(storageKey)
		if (hasChanged || !podcasts.getStoredPodcast(podcastId)?.contentHash) writeTitleIndex()
		const episodeKeys = episodes.map(({ key }) => key)
		progress.setEpisodeKeys(podcastId, episodeKeys)
		update.onCommit?.()
		podcasts.updatePodcast(podcastId, {
			episodeCount: episodes.length,
			latestEpisodeAt: episodes[0] ? getEffectiveDate(episodes[0]) : null,
		})
		progress.updateSummary(podcastId)
		if (hasChanged) invalidatePodcast(podcastId)
	}

	/** Replaces a podcast's episodes with the result of `computeUpdate`, unless that is null. */
	const updateEpisodes = (podcastId: string, computeUpdate: ComputeUpdate): Promise<void> =>
		runExclusive(podcastId, () => applyUpdate(podcastId, computeUpdate))

	return {
		updateEpisodes,
		/** Stores those of `episodes` that the podcast lacks, with their keys moved to `podcastId`. */
		addEpisodes: (podcastId: string, episodes: Episode[], onCommit?: () => void): Promise<void> =>
			updateEpisodes(podcastId, async (stored) => ({
				episodes: uniqBy(
					[
						...stored,
						...episodes.map((episode) => ({
							...episode,
							podcastId,
							key: replacePodcastId(episode.key, podcastId),
						})),
					],
					({ key }) => key,
				),
				onCommit,
			})),
	}
}
