import { getPodcastId } from '@/helpers/episodeKey'
import { createRowsGuard } from '@/helpers/json'
import type { EpisodeKey } from '@/types/episode'
import type { Progress, ProgressMap } from '@/types/progress'
import type { Database } from '../database'

type ProgressRow = Progress & { key: EpisodeKey }

const JOURNAL_KEY = 'position'

const isProgressRows = createRowsGuard<ProgressRow>({
	key: 'string',
	positionSec: 'number',
	played: 'boolean',
	updatedAt: 'number',
})

/**
 * One value per podcast, plus a journal with the latest record of the episode in the player. A
 * position save writes only the journal, which overrides the podcast's value when read.
 */
export const createProgressStorage = (database: Database) => {
	let journalRow: ProgressRow | undefined
	const getStorageKey = (podcastId: string) => `progress/${podcastId}`
	const isJournalFor = (podcastId: string) =>
		!!journalRow && getPodcastId(journalRow.key) === podcastId

	return {
		getJournalKey: (): EpisodeKey | undefined => journalRow?.key,
		loadJournal: async (): Promise<void> => {
			journalRow = (await database.readValue(JOURNAL_KEY, isProgressRows))?.[0]
		},
		writeJournal: (key: EpisodeKey, record: Progress): void => {
			journalRow = { ...record, key }
			database.writeValue(JOURNAL_KEY, [journalRow])
		},
		readRecords: async (podcastId: string): Promise<ProgressMap> => {
			const rows = (await database.readValue(getStorageKey(podcastId), isProgressRows)) ?? []
			if (journalRow && isJournalFor(podcastId)) rows.push(journalRow)
			return new Map(rows.map(({ key, ...record }) => [key, record]))
		},
		writeRecords: (podcastId: string, records: ProgressMap): void => {
			const rows = Array.from(records, ([key, record]) => ({ ...record, key }))
			database.writeValue(getStorageKey(podcastId), rows)
			if (!isJournalFor(podcastId)) return
			journalRow = undefined
			database.removeValue(JOURNAL_KEY)
		},
	}
}
