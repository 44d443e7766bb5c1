import { noop } from 'es-toolkit'
import { getPartialPath } from '@/helpers/downloads/paths'
import { createDownload, QUEUED_FIELDS, renewDownload } from '@/helpers/downloads/records'
import { getPodcastId } from '@/helpers/episodeKey'
import type { Download } from '@/types/download'
import type { EpisodeKey } from '@/types/episode'
import type { Attachments } from '../attachments'
import type { Core } from '../core'
import type { KeyChanges } from '../references'
import { reconcileDownloads } from './reconcile'
import { createDownloadRecords } from './records'
import { createScheduler } from './scheduler'

export const createDownloads = (core: Core, attachments: Attachments) => {
	const { database, preferences, progress, references, events } = core
	const { clock, files } = core.services
	const records = createDownloadRecords(database)
	const { runScheduler, startScheduler } = createScheduler(core, records, attachments)

	const listDownloads = (): Download[] =>
		records.listRows().filter(({ deleteAtMs }) => deleteAtMs === null)
	const listKeys = (): EpisodeKey[] => listDownloads().map(({ episodeKey }) => episodeKey)

	const getDownload = (key: EpisodeKey): Download | undefined => {
		const download = records.getRow(key)
		return download?.deleteAtMs === null ? download : undefined
	}

	const updateDownloads = (keys: EpisodeKey[], changes: Partial<Download>) => {
		const downloads = keys.flatMap((key) => getDownload(key) ?? [])
		records.setRows(downloads.map((download) => [download.episodeKey, { ...download, ...changes }]))
		runScheduler()
	}

	/** A replay must not be auto-deleted for its earlier completion. */
	const clearCompletion = (key: EpisodeKey) => {
		const record = progress.getProgress(key)
		if (record.completedAt)
			progress.setRecords(getPodcastId(key), new Map([[key, { ...record, completedAt: null }]]))
	}

	/** Requires the progress of `keys` to be loaded. */
	const enqueueDownloads = (keys: EpisodeKey[], source: Download['source']): void => {
		keys.forEach(clearCompletion)
		records.setRows(
			keys.map((key, index) => {
				const existing = records.getRow(key)
				// Adding `index` keeps the order of `keys` as the download order after a relaunch.
				return [
					key,
					existing
						? renewDownload(existing, source)
						: createDownload(key, source, clock.getTime() + index),
				]
			}),
		)
		runScheduler()
	}

	/** A new request within `delayMs` restores the download with its file. */
	const deleteDownloads = (keys: EpisodeKey[], delayMs = 0): void =>
		updateDownloads(keys, { deleteAtMs: clock.getTime() + delayMs })

	const replaceKeys = (keyChanges: KeyChanges) => {
		for (const download of records.listRows()) {
			const episodeKey = keyChanges.get(download.episodeKey)
			if (!episodeKey) continue
			if (records.getRow(episodeKey)) {
				records.updateRow(download.episodeKey, { deleteAtMs: 0 })
			} else {
				void files.deleteFile(getPartialPath(download.episodeKey)).catch(noop)
				void attachments.moveForDownload(download.episodeKey, episodeKey).catch(noop)
				const state = download.state === 'downloading' ? 'queued' : download.state
				records.setRows([
					[download.episodeKey, null],
					[episodeKey, { ...download, episodeKey, state }],
				])
			}
		}
		runScheduler()
	}

	references.addHolder({ listKeys, replaceKeys })
	events.episodesPublished.addListener(({ podcastId, episodes }) => {
		const { autoDownload, keepLatest } = preferences.getPrefs(podcastId)
		const keys = episodes.slice(0, keepLatest || undefined).map(({ key }) => key)
		if (autoDownload) enqueueDownloads(keys, 'auto')
	})

	return {
		store: records.store,
		progressStore: records.progressStore,
		listDownloads,
		listKeys,
		getDownload,
		/** Includes a deleted download whose file still exists. */
		getLocalPath: (key: EpisodeKey): string | null => records.getRow(key)?.localPath ?? null,
		enqueueDownloads,
		deleteDownloads,
		downloadEpisode: async (key: EpisodeKey): Promise<void> => {
			await progress.loadForEpisodes([key])
			enqueueDownloads([key], 'manual')
		},
		pauseDownload: (key: EpisodeKey): void => {
			const state = getDownload(key)?.state
			if (state === 'queued' || state === 'downloading') updateDownloads([key], { state: 'paused' })
		},
		/** Resumes a paused download, or retries a failed or waiting one now. */
		resumeDownload: (key: EpisodeKey): void => {
			const state = getDownload(key)?.state
			if (state !== 'done' && state !== 'downloading') updateDownloads([key], QUEUED_FIELDS)
		},
		loadState: async (): Promise<void> => {
			await records.loadRows()
			await reconcileDownloads(files, records)
		},
		startScheduler,
	}
}

export type Downloads = ReturnType<typeof createDownloads>
