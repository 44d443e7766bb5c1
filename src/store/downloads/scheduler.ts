import { noop } from 'es-toolkit'
import { MAX_CONCURRENT_DOWNLOADS } from '@/constants/limits'
import { getPartialPath } from '@/helpers/downloads/paths'
import { comparePriority, getFailureFields } from '@/helpers/downloads/records'
import { getErrorCode } from '@/helpers/errors'
import { createRestartableTimer } from '@/service/clock'
import type { Download } from '@/types/download'
import type { EpisodeKey } from '@/types/episode'
import type { Attachments } from '../attachments'
import type { Core } from '../core'
import type { DownloadRecords } from './records'
import { createTransfer, type CompletedFile } from './transfer'

/** Derives the running transfers and the file deletions from the records and the network state. */
export const createScheduler = (core: Core, records: DownloadRecords, attachments: Attachments) => {
	const { database, device, settings, playerStore, events } = core
	const { clock, files } = core.services
	const { downloadAudio } = createTransfer(core, records)
	const transfers = new Map<EpisodeKey, AbortController>()
	const keysBeingDeleted = new Set<EpisodeKey>()
	const deadlineTimer = createRestartableTimer(clock, () => runScheduler())

	const isNetworkAllowed = (): boolean => {
		const { isOnline, isCellular } = device.store.getState()
		return isOnline && (!isCellular || settings.getSettings().cellularDownloads)
	}

	// In both outcomes the record is gone if the episode's key changed during the transfer.
	const storeSuccess = async (key: EpisodeKey, { localPath, size }: CompletedFile) => {
		// Chapters and transcript come first, so that "done" covers everything needed offline.
		const saveAttachments = await attachments.fetchForDownload(key)
		records.takeProgress(key)
		if (!records.getRow(key)) return files.deleteFile(localPath)
		saveAttachments()
		records.updateRow(key, {
			state: 'done',
			localPath,
			bytesDone: size,
			bytesTotal: size,
			error: null,
		})
		events.downloadFinished.emitEvent(key)
	}

	const storeFailure = async (key: EpisodeKey, error: unknown, signal: AbortSignal) => {
		records.updateRow(key, records.takeProgress(key) ?? {})
		const download = records.getRow(key)
		if (!download) return files.deleteFile(getPartialPath(key)).catch(noop)
		if (download.state !== 'downloading') return
		// An interruption by the scheduler, or by a lost connection, uses no retry.
		if (signal.aborted || !isNetworkAllowed()) return records.updateRow(key, { state: 'queued' })

		const fields = getFailureFields(
			download.retryCount,
			getErrorCode(error, 'downloadIncomplete'),
			clock.getTime(),
		)
		records.updateRow(key, fields)
		if (fields.state === 'failed') await files.deleteFile(getPartialPath(key)).catch(noop)
	}

	const runTransfer = async (key: EpisodeKey) => {
		const controller = new AbortController()
		transfers.set(key, controller)
		records.updateRow(key, { state: 'downloading', retryAtMs: null })
		try {
			await storeSuccess(key, await downloadAudio(key, controller.signal))
		} catch (error) {
			await storeFailure(key, error, controller.signal)
		}
		transfers.delete(key)
		runScheduler()
	}

	/** A file that cannot be deleted now is removed as an orphan at the next launch. */
	const deleteDownload = async ({ episodeKey, localPath }: Download) => {
		keysBeingDeleted.add(episodeKey)
		await attachments.removeForDownload(episodeKey).catch(noop)
		await database.flushWrites()
		await files.deleteFile(localPath ?? getPartialPath(episodeKey)).catch(noop)
		keysBeingDeleted.delete(episodeKey)
	}

	const abortDisallowedTransfers = () =>
		transfers.forEach((controller, key) => {
			const download = records.getRow(key)
			const isActive = download?.state === 'downloading' && download.deleteAtMs === null
			if (!isActive || !isNetworkAllowed()) controller.abort()
		})

	const deleteDueDownloads = (idleDownloads: Download[], nowMs: number) => {
		const playerKey = playerStore.getState().episode?.key
		const due = idleDownloads.filter(
			({ deleteAtMs, episodeKey }) => (deleteAtMs ?? Infinity) <= nowMs && episodeKey !== playerKey,
		)
		if (due.length === 0) return
		records.setRows(due.map(({ episodeKey }) => [episodeKey, null]))
		void Promise.all(due.map(deleteDownload)).then(runScheduler)
	}

	const startDueTransfers = (idleDownloads: Download[], nowMs: number) => {
		if (!isNetworkAllowed()) return
		const due = idleDownloads
			.filter(
				({ state, deleteAtMs, retryAtMs }) =>
					state === 'queued' && deleteAtMs === null && (retryAtMs ?? 0) <= nowMs,
			)
			.sort(comparePriority)
			.slice(0, MAX_CONCURRENT_DOWNLOADS - transfers.size)
		for (const { episodeKey } of due) void runTransfer(episodeKey)
	}

	const runScheduler = (): void => {
		const nowMs = clock.getTime()
		const downloads = records.listRows()
		const idleDownloads = downloads.filter(
			({ episodeKey }) => !transfers.has(episodeKey) && !keysBeingDeleted.has(episodeKey),
		)
		abortDisallowedTransfers()
		deleteDueDownloads(idleDownloads, nowMs)
		startDueTransfers(idleDownloads, nowMs)

		const deadlines = downloads
			.map(({ deleteAtMs, retryAtMs }) => deleteAtMs ?? retryAtMs ?? 0)
			.filter((deadlineMs) => deadlineMs > nowMs)
		if (deadlines.length > 0) deadlineTimer.startAlarm(Math.min(...deadlines))
	}

	return {
		runScheduler,
		startScheduler: (): void => {
			device.store.subscribe(runScheduler)
			playerStore.subscribe(
				(state, previous) => state.episode !== previous.episode && runScheduler(),
			)
			settings.store.subscribe((state, previous) => {
				if (state.cellularDownloads === previous.cellularDownloads) return
				// A native transfer keeps the cellular permission that it started with.
				transfers.forEach((controller) => controller.abort())
				runScheduler()
			})
			runScheduler()
		},
	}
}
