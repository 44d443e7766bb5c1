import type { EpisodeKey } from './episode'

export type ProgressMap = Map<EpisodeKey, Progress>

export type Progress = {
	positionSec: number
	played: boolean
	playedAt: string | null
	completedAt: string | null
	/** The position after the played threshold, where `positionSec` is 0. */
	tailPositionSec: number | null
	/** The duration that the audio engine measured. */
	durationSec: number | null
	/** Epoch milliseconds of the last user action; the latest wins a merge. */
	updatedAt: number
}
