import { chunk } from 'es-toolkit'
import { compareStrings } from '@/helpers/text/compare'
import { parseSearchTerms } from '@/helpers/text/search'
import type { EpisodeKey } from '@/types/episode'
import type { Progress } from '@/types/progress'
import type { Core } from '../core'
import type { Library } from '../library'

/** Receives all results so far, and is called a last time with `isComplete`. */
type ResultListener = (keys: EpisodeKey[], isComplete: boolean) => Promise<void>

export type EpisodeScan = (onResults: ResultListener, signal: AbortSignal) => Promise<void>

export const MAX_RESULT_COUNT = 500

const PODCASTS_PER_READ = 8

/** Finds episodes across podcasts without reading their episode lists. */
export const createLibrarySearch = (
	{ device, podcasts, progress, titleIndex }: Core,
	library: Library,
) => {
	const searchTitles =
		(query: string): EpisodeScan =>
		async (onResults, signal) => {
			const terms = parseSearchTerms(query)
			let keys: EpisodeKey[] = []
			for (const batch of terms.length > 0
				? chunk(library.listSortedPodcasts(), PODCASTS_PER_READ)
				: []) {
				const matches = (
					await Promise.all(batch.map(({ id }) => titleIndex.findKeys(id, terms)))
				).flat()
				if (signal.aborted) return
				keys = [...keys, ...matches].slice(0, MAX_RESULT_COUNT)
				if (keys.length === MAX_RESULT_COUNT) break
				if (matches.length > 0) await onResults(keys, false)
				await device.yieldIfBusy()
			}
			if (!signal.aborted) await onResults(keys, true)
		}

	/** The episodes whose progress satisfies `isMatch`, by `playedAt`, latest first. */
	const scanProgress =
		(isMatch: (record: Progress) => boolean): EpisodeScan =>
		async (onResults, signal) => {
			const sortedPodcasts = podcasts
				.listAll()
				.filter(({ episodeCount }) => episodeCount > 0)
				.sort((a, b) => compareStrings(b.lastPlayedAt, a.lastPlayedAt))
			let matches: [EpisodeKey, Progress][] = []

			for (const [index, { id }] of sortedPodcasts.entries()) {
				const oldestDate = matches[MAX_RESULT_COUNT - 1]?.[1].playedAt ?? ''
				const candidates = [...(await progress.readRecords(id))].filter(
					([, record]) => isMatch(record) && (record.playedAt ?? '') >= oldestDate,
				)
				const storedKeys = new Set(candidates.length > 0 ? await titleIndex.findKeys(id) : [])
				if (signal.aborted) return
				matches = [...matches, ...candidates.filter(([key]) => storedKeys.has(key))]
					.sort(([, a], [, b]) => compareStrings(b.playedAt, a.playedAt))
					.slice(0, MAX_RESULT_COUNT)
				if (index === PODCASTS_PER_READ)
					await onResults(
						matches.map(([key]) => key),
						false,
					)
				await device.yieldIfBusy()
			}
			if (!signal.aborted)
				await onResults(
					matches.map(([key]) => key),
					true,
				)
		}

	return {
		searchTitles,
		scanStarted: scanProgress(({ positionSec }) => positionSec > 0),
		scanHistory: scanProgress(({ playedAt }) => playedAt !== null),
	}
}
