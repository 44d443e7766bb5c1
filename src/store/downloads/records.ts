import { omit } from 'es-toolkit'
import { createStore } from 'zustand/vanilla'
import { downloadSchema, type Download, type TransferProgress } from '@/types/download'
import type { EpisodeKey } from '@/types/episode'
import type { Database } from '../database'
import { createTable } from '../database/table'

export const createDownloadRecords = (database: Database) => {
	const table = createTable(database, {
		name: 'downloads',
		bucketCount: 8,
		rowSchema: downloadSchema,
	})
	/** Byte counts of running transfers, apart from the records so that no list redraws for them. */
	const progressStore = createStore<Partial<Record<EpisodeKey, TransferProgress>>>(() => ({}))

	return {
		...table,
		progressStore,
		updateRow: (key: EpisodeKey, changes: Partial<Download>): void => {
			const download = table.getRow(key)
			if (download) table.setRow(key, { ...download, ...changes })
		},
		/** Removes and returns the byte counts of a transfer that has ended. */
		takeProgress: (key: EpisodeKey): TransferProgress | undefined => {
			const progress = progressStore.getState()[key]
			progressStore.setState((state) => omit(state, [key]), true)
			return progress
		},
	}
}

export type DownloadRecords = ReturnType<typeof createDownloadRecords>
