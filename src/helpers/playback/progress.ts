import type { Episode } from '@/types/episode'
import type { Progress } from '@/types/progress'
import { formatIsoDate, getNextTimestamp, OLDEST_TIMESTAMP } from '../time'

const PLAYED_REMAINING_SEC = 30
const PLAYED_FRACTION = 0.95

export const EMPTY_PROGRESS: Progress = {
	positionSec: 0,
	played: false,
	playedAt: null,
	completedAt: null,
	tailPositionSec: null,
	durationSec: null,
	updatedAt: 0,
}

/** Position 0 never qualifies, so loading an episode shorter than 30 s does not mark it played. */
const isPastPlayedThreshold = (positionSec: number, durationSec: number | null): boolean =>
	durationSec !== null &&
	positionSec > 0 &&
	(durationSec - positionSec <= PLAYED_REMAINING_SEC ||
		positionSec >= durationSec * PLAYED_FRACTION)

export const applyPlayedState = (previous: Progress, played: boolean, nowMs: number): Progress => ({
	...previous,
	played,
	positionSec: 0,
	tailPositionSec: null,
	completedAt: played ? (previous.completedAt ?? formatIsoDate(nowMs)) : null,
	updatedAt: getNextTimestamp(previous.updatedAt, nowMs),
})

export const applyPosition = (
	previous: Progress,
	{ positionSec, durationSec }: Pick<Progress, 'positionSec' | 'durationSec'>,
	nowMs: number,
): Progress => {
	const played = isPastPlayedThreshold(positionSec, durationSec)
	return {
		...applyPlayedState(previous, played, nowMs),
		...(played ? { tailPositionSec: positionSec } : { positionSec }),
		playedAt: formatIsoDate(nowMs),
		durationSec,
	}
}

export const getResumePosition = ({ positionSec, tailPositionSec }: Progress): number =>
	tailPositionSec ?? positionSec

/** Orders by `updatedAt`; the tie-breakers use synced fields only, so all devices agree. */
export const isNewerProgress = (candidate: Progress, current: Progress): boolean =>
	(candidate.updatedAt - current.updatedAt ||
		Number(candidate.played) - Number(current.played) ||
		Math.floor(getResumePosition(candidate)) - Math.floor(getResumePosition(current))) > 0

/** Builds a record from the three fields that sync and other apps provide. */
export const createExternalProgress = (
	played: boolean,
	resumePositionSec: number,
	updatedAt: number,
): Progress => ({
	...EMPTY_PROGRESS,
	played,
	positionSec: played ? 0 : resumePositionSec,
	tailPositionSec: played && resumePositionSec > 0 ? resumePositionSec : null,
	updatedAt,
})

/** Fills the fields that `incoming` lacks from its timestamp and from the `local` record. */
export const completeProgress = (incoming: Progress, local: Progress): Progress => {
	const hasDate =
		incoming.updatedAt > OLDEST_TIMESTAMP && (incoming.played || incoming.positionSec > 0)
	const date = hasDate ? formatIsoDate(incoming.updatedAt) : null
	return {
		...incoming,
		playedAt: incoming.playedAt ?? date ?? local.playedAt,
		completedAt: incoming.played ? (incoming.completedAt ?? date) : null,
		durationSec: incoming.durationSec ?? local.durationSec,
	}
}

export const getDuration = (episode: Episode, progress: Progress): number | null =>
	progress.durationSec ?? episode.durationSec

/** Null unless the episode is started and its duration is known. */
export const getPlayedFraction = (episode: Episode, progress: Progress): number | null => {
	const durationSec = getDuration(episode, progress)
	return durationSec && progress.positionSec > 0
		? Math.min(1, progress.positionSec / durationSec)
		: null
}

export const getRemainingSec = (episode: Episode, progress: Progress): number | null => {
	const durationSec = getDuration(episode, progress)
	return durationSec === null ? null : Math.max(0, durationSec - progress.positionSec)
}
