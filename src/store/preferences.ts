import { podcastPrefsSchema, type PodcastPrefs } from '@/types/podcast'
import type { Database } from './database'
import { createTable } from './database/table'

const DEFAULT_PREFS: PodcastPrefs = {
	speed: 1,
	skipIntroSec: 0,
	skipOutroSec: 0,
	autoDownload: false,
	keepLatest: 0,
	order: 'newest',
	autoQueue: false,
	continuePlaying: false,
}

export const createPreferences = (database: Database) => {
	const table = createTable(database, {
		name: 'preferences',
		bucketCount: 4,
		rowSchema: podcastPrefsSchema,
	})
	const getPrefs = (podcastId: string): PodcastPrefs => table.getRow(podcastId) ?? DEFAULT_PREFS

	return {
		store: table.store,
		loadState: table.loadRows,
		getPrefs,
		/** Undefined if the user never changed the podcast's preferences. */
		getCustomPrefs: table.getRow,
		updatePrefs: (podcastId: string, changes: Partial<PodcastPrefs>): void =>
			table.setRow(podcastId, { ...getPrefs(podcastId), ...changes }),
	}
}
