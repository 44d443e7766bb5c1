import { MINUTE_MS, SECOND_MS } from '@/constants/time'
import type { Download } from '@/types/download'
import type { EpisodeKey } from '@/types/episode'
import type { ErrorCode } from '@/types/errors'
import { compareStrings } from '../text/compare'
import { formatIsoDate } from '../time'

const RETRY_DELAYS_MS = [10 * SECOND_MS, 60 * SECOND_MS, 5 * MINUTE_MS]

export const QUEUED_FIELDS = {
	state: 'queued',
	error: null,
	retryCount: 0,
	retryAtMs: null,
} as const

export const NO_FILE_FIELDS = { bytesDone: 0, localPath: null, validator: null } as const

export const createDownload = (
	episodeKey: EpisodeKey,
	source: Download['source'],
	nowMs: number,
): Download => ({
	...QUEUED_FIELDS,
	...NO_FILE_FIELDS,
	episodeKey,
	source,
	bytesTotal: null,
	createdAt: formatIsoDate(nowMs),
	deleteAtMs: null,
})

const mergeSource = (existing: Download, requested: Download['source']): Download['source'] => {
	if (existing.deleteAtMs !== null || requested === 'manual') return requested
	return existing.source === 'auto' && existing.state !== 'done' ? requested : existing.source
}

/** Applies a new request from `source` to an `existing` download. */
export const renewDownload = (existing: Download, source: Download['source']): Download => ({
	...existing,
	...((existing.state === 'failed' || existing.state === 'paused') && QUEUED_FIELDS),
	source: mergeSource(existing, source),
	deleteAtMs: null,
})

export const getFailureFields = (
	retryCount: number,
	error: ErrorCode,
	nowMs: number,
): Partial<Download> => {
	const delayMs = error === 'diskFull' ? undefined : RETRY_DELAYS_MS[retryCount]
	if (delayMs === undefined) return { ...NO_FILE_FIELDS, state: 'failed', error, retryAtMs: null }
	return { state: 'queued', error, retryCount: retryCount + 1, retryAtMs: nowMs + delayMs }
}

/** Travel and manual downloads precede automatic ones; otherwise the oldest request is first. */
export const comparePriority = (first: Download, second: Download): number =>
	Number(first.source === 'auto') - Number(second.source === 'auto') ||
	compareStrings(first.createdAt, second.createdAt)
