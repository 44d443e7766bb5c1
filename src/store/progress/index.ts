import { createStore } from 'zustand/vanilla'
import { createKeyedMutex } from '@/helpers/async'
import { createEmitter } from '@/helpers/emitter'
import { getPodcastId } from '@/helpers/episodeKey'
import { NO_VALIDATORS } from '@/helpers/library/subscription'
import { completeProgress, EMPTY_PROGRESS, isNewerProgress } from '@/helpers/playback/progress'
import { findLatestDate } from '@/helpers/time'
import type { EpisodeKey } from '@/types/episode'
import type { Progress, ProgressMap } from '@/types/progress'
import type { Database } from '../database'
import type { TitleIndex } from '../episodes/titleIndex'
import type { Podcasts } from '../podcasts'
import type { KeyChanges } from '../references'
import { createProgressStorage } from './storage'

/** `records` can include episodes that are not in `episodeKeys`: removed, or not fetched yet. */
type PodcastProgress = { records: ProgressMap; episodeKeys: Set<EpisodeKey> }

/** Listening progress. Synchronous methods require `loadPodcast` for the podcast first. */
export const createProgress = (database: Database, podcasts: Podcasts, titleIndex: TitleIndex) => {
	/** Records live in mutable maps; `revision` tells selectors to read them again. */
	const store = createStore(() => ({ revision: 0 }))
	const storage = createProgressStorage(database)
	const loaded = new Map<string, PodcastProgress>()
	const runExclusive = createKeyedMutex()
	const recordsChanged = createEmitter<{ podcastId: string; isPositionSave: boolean }>()
	const recordsMerged = createEmitter<ProgressMap>()

	const notifySelectors = () => store.setState(({ revision }) => ({ revision: revision + 1 }))

	const requireLoaded = (podcastId: string): PodcastProgress => {
		const entry = loaded.get(podcastId)
		if (!entry) throw new Error(`Progress of podcastId ${podcastId} is not loaded`)
		return entry
	}

	const loadPodcast = (podcastId: string): Promise<void> =>
		runExclusive(podcastId, async () => {
			if (loaded.has(podcastId)) return
			const [records, keys] = await Promise.all([
				storage.readRecords(podcastId),
				titleIndex.findKeys(podcastId),
			])
			loaded.set(podcastId, { records, episodeKeys: new Set(keys) })
			const isIndexDamaged = keys.length < (podcasts.getStoredPodcast(podcastId)?.episodeCount ?? 0)
			if (isIndexDamaged) podcasts.updatePodcast(podcastId, NO_VALIDATORS)
			notifySelectors()
		})

	const getProgress = (key: EpisodeKey): Progress =>
		loaded.get(getPodcastId(key))?.records.get(key) ?? EMPTY_PROGRESS

	const updateSummary = (podcastId: string) => {
		const { records, episodeKeys } = requireLoaded(podcastId)
		const playedDates = [podcasts.getStoredPodcast(podcastId)?.lastPlayedAt ?? null]
		let unplayedCount = episodeKeys.size
		records.forEach(({ played, playedAt }, key) => {
			if (played && episodeKeys.has(key)) unplayedCount--
			playedDates.push(playedAt)
		})
		podcasts.updatePodcast(podcastId, { unplayedCount, lastPlayedAt: findLatestDate(playedDates) })
	}

	const writePodcast = (podcastId: string) => {
		storage.writeRecords(podcastId, requireLoaded(podcastId).records)
		updateSummary(podcastId)
	}

	const setRecords = (podcastId: string, changes: ProgressMap): void => {
		if (changes.size === 0) return
		const { records } = requireLoaded(podcastId)
		changes.forEach((record, key) => records.set(key, record))
		writePodcast(podcastId)
		notifySelectors()
		recordsChanged.emitEvent({ podcastId, isPositionSave: false })
	}

	/** Moves another episode's journal record into its podcast's value, to free the journal for `key`. */
	const reserveJournal = (key: EpisodeKey): void => {
		const journalKey = storage.getJournalKey()
		if (journalKey && journalKey !== key) writePodcast(getPodcastId(journalKey))
	}

	return {
		store,
		recordsChanged,
		/** Emits the records that `mergeRecords` accepted. */
		recordsMerged,
		loadPodcast,
		getProgress,
		setRecords,
		reserveJournal,
		loadState: async (): Promise<void> => {
			await storage.loadJournal()
			const journalKey = storage.getJournalKey()
			if (journalKey) await loadPodcast(getPodcastId(journalKey))
		},
		loadForEpisodes: async (keys: EpisodeKey[]): Promise<void> => {
			await Promise.all([...new Set(keys.map(getPodcastId))].map(loadPodcast))
		},
		/** Reads a podcast's records without keeping them in memory. */
		readRecords: async (podcastId: string): Promise<ReadonlyMap<EpisodeKey, Progress>> =>
			loaded.get(podcastId)?.records ?? storage.readRecords(podcastId),
		/** False for an episode of a preview. */
		isEpisodeStored: (key: EpisodeKey): boolean =>
			podcasts.getStoredPodcast(getPodcastId(key))?.isSubscribed ||
			requireLoaded(getPodcastId(key)).episodeKeys.has(key),
		setEpisodeKeys: (podcastId: string, keys: EpisodeKey[]): void => {
			requireLoaded(podcastId).episodeKeys = new Set(keys)
		},
		/** Recomputes the podcast's `unplayedCount` and `lastPlayedAt`. */
		updateSummary,
		savePosition: (key: EpisodeKey, record: Progress): void => {
			const podcastId = getPodcastId(key)
			if (record.played !== getProgress(key).played)
				return setRecords(podcastId, new Map([[key, record]]))
			reserveJournal(key)
			requireLoaded(podcastId).records.set(key, record)
			storage.writeJournal(key, record)
			notifySelectors()
			recordsChanged.emitEvent({ podcastId, isPositionSave: true })
		},
		/** Copies each record from its old key to its new key in `podcastId`, unless that has a newer one. */
		copyRecords: (podcastId: string, keyChanges: KeyChanges): void => {
			const copies: ProgressMap = new Map()
			keyChanges.forEach((newKey, oldKey) => {
				const record = getProgress(oldKey)
				if (isNewerProgress(record, getProgress(newKey))) copies.set(newKey, record)
			})
			setRecords(podcastId, copies)
		},
		/** Stores those of `incoming` that are newer than the local record. */
		mergeRecords: (podcastId: string, incoming: Iterable<[EpisodeKey, Progress]>): void => {
			const accepted: ProgressMap = new Map()
			for (const [key, record] of incoming) {
				const current = accepted.get(key) ?? getProgress(key)
				if (isNewerProgress(record, current)) accepted.set(key, completeProgress(record, current))
			}
			setRecords(podcastId, accepted)
			if (accepted.size > 0) recordsMerged.emitEvent(accepted)
		},
	}
}
