import { throwIfAborted } from '@/helpers/async'
import { getAudioPath, getPartialPath } from '@/helpers/downloads/paths'
import {
	detectAudioExtension,
	getContentLength,
	getValidator,
	parseContentRange,
	SNIFF_BYTES,
} from '@/helpers/downloads/responses'
import { AppError, assertSuccessStatus, getErrorCode } from '@/helpers/errors'
import { listMediaUrls } from '@/helpers/url/trackingPrefix'
import type { TransferResponse } from '@/service/files/types'
import type { Episode, EpisodeKey } from '@/types/episode'
import type { Core } from '../core'
import { createFileFetcher } from '../fileFetcher'
import type { DownloadRecords } from './records'

export type CompletedFile = { localPath: string; size: number }

/** Space left free so that the database can still save positions. */
const RESERVED_BYTES = 20 * 1024 * 1024

export const createTransfer = (core: Core, records: DownloadRecords) => {
	const { database, settings, episodes } = core
	const { files } = core.services
	const { resolveFile, transferFile } = createFileFetcher(core)

	/** Returns the offset to resume at, or 0 after discarding a partial file that is unusable. */
	const preparePartialFile = async (
		key: EpisodeKey,
		{ headers }: TransferResponse,
	): Promise<number> => {
		const { validator = null, bytesTotal = null } = records.getRow(key) ?? {}
		const size = await files.getSize(getPartialPath(key))
		const isUnchanged =
			validator === getValidator(headers) && bytesTotal === getContentLength(headers)
		if (validator && isUnchanged && size < (bytesTotal ?? 0)) return size

		await files.deleteFile(getPartialPath(key))
		// Stored first, so that after a kill the old validator never describes new bytes.
		records.updateRow(key, { validator: null, bytesDone: 0 })
		await database.flushWrites()
		return 0
	}

	const downloadFromUrl = async (
		episode: Episode,
		url: string,
		signal: AbortSignal,
	): Promise<CompletedFile> => {
		const { key } = episode
		const path = getPartialPath(key)
		const resolved = await resolveFile(url, episode.podcastId, signal)
		const resumeOffset = await preparePartialFile(key, resolved.response)
		const requiredBytes = (getContentLength(resolved.response.headers) ?? 0) - resumeOffset
		if ((await files.getFreeBytes()) < requiredBytes + RESERVED_BYTES) {
			throw new AppError('diskFull', `requiredBytes ${requiredBytes} exceeds the free space`)
		}

		const { validator = null, bytesTotal: knownTotal = null } = records.getRow(key) ?? {}
		const rangeHeaders = resumeOffset > 0 &&
			validator && { Range: `bytes=${resumeOffset}-`, 'If-Range': validator }
		let startOffset = 0
		let bytesTotal: number | null = null

		await transferFile({
			url: resolved.url,
			headers: { ...resolved.headers, ...rangeHeaders },
			path,
			signal,
			allowsCellular: settings.getSettings().cellularDownloads,
			onResponse: ({ status, headers }) => {
				assertSuccessStatus(status)
				if (status !== 206) {
					bytesTotal = getContentLength(headers)
					return records.updateRow(key, { bytesTotal, validator: getValidator(headers) })
				}
				const range = parseContentRange(headers)
				const isSameAudio =
					(getValidator(headers) ?? validator) === validator && range?.totalBytes === knownTotal
				if (!isSameAudio || range?.startOffset !== resumeOffset) {
					records.updateRow(key, { validator: null })
					throw new AppError(
						'downloadIncomplete',
						`Status 206 does not continue offset ${resumeOffset}`,
					)
				}
				startOffset = resumeOffset
				bytesTotal = knownTotal
			},
			onProgress: (byteCount) =>
				records.progressStore.setState({
					[key]: { bytesDone: startOffset + byteCount, bytesTotal },
				}),
		})

		const size = await files.getSize(path)
		if (size === 0 || size !== (bytesTotal ?? size)) {
			throw new AppError(
				'downloadIncomplete',
				`File size ${size} differs from bytesTotal ${bytesTotal}`,
			)
		}
		const head = await files.readHead(path, SNIFF_BYTES)
		const extension = detectAudioExtension(head, resolved.response.headers['content-type'])
		if (!extension) throw new AppError('notAudio', 'Response body has no media signature')
		const localPath = getAudioPath(key, extension)
		await files.moveFile(path, localPath)
		return { localPath, size }
	}

	/** One attempt to download and verify the audio of `key`. */
	const downloadAudio = async (key: EpisodeKey, signal: AbortSignal): Promise<CompletedFile> => {
		const episode = await episodes.loadEpisode(key)
		if (!episode) throw new AppError('episodeMissing', `Episode ${key} is not stored`)
		const [firstUrl = episode.enclosureUrl, fallbackUrl] = listMediaUrls(episode.enclosureUrl)
		try {
			return await downloadFromUrl(episode, firstUrl, signal)
		} catch (error) {
			throwIfAborted(signal)
			// The fallback is a measuring host, so it is not used if `firstUrl` delivered any audio.
			const errorCode = getErrorCode(error)
			const hasReceivedAudio = key in records.progressStore.getState() && errorCode !== 'notAudio'
			if (!fallbackUrl || hasReceivedAudio || errorCode === 'diskFull') throw error
			return downloadFromUrl(episode, fallbackUrl, signal)
		}
	}

	return { downloadAudio }
}
