import { STATUS_INTERVAL_MS } from '@/constants/playback'
import type { PodcastPrefs } from '@/types/podcast'

const MAX_UNSAVED_SEC = 5
const MAX_DURATION_ERROR_SEC = 30

/** Skips that together cover the whole episode are ignored. */
const areSkipsUsable = (prefs: PodcastPrefs, durationSec: number | null): boolean =>
	prefs.skipIntroSec + prefs.skipOutroSec < (durationSec ?? Infinity)

export const getStartPosition = (
	positionSec: number,
	durationSec: number | null,
	prefs: PodcastPrefs,
): number =>
	positionSec === 0 && areSkipsUsable(prefs, durationSec) ? prefs.skipIntroSec : positionSec

export const isInOutro = (
	positionSec: number,
	durationSec: number | null,
	prefs: PodcastPrefs,
): boolean =>
	durationSec !== null &&
	prefs.skipOutroSec > 0 &&
	areSkipsUsable(prefs, durationSec) &&
	positionSec >= durationSec - prefs.skipOutroSec

export const isInLastSecond = (positionSec: number, durationSec: number | null): boolean =>
	durationSec !== null && positionSec >= durationSec - 1

/** Keeps a position from another copy of the audio, whose ads differ, out of the last second. */
export const clampBeforeEnd = (positionSec: number, durationSec: number | null): number =>
	Math.max(0, Math.min(positionSec, (durationSec ?? Infinity) - 2))

/** A host can serve a short notice, such as "subscription expired", in place of an episode. */
export const isSubstituteAudio = (
	durationSec: number | null,
	expectedSec: number | null,
): boolean => durationSec !== null && durationSec < (expectedSec ?? 0) / 2

/** Allows for the error in a duration that was estimated from the bitrate. */
export const isCutOff = (endPositionSec: number, durationSec: number | null): boolean =>
	(durationSec ?? 0) - endPositionSec > MAX_DURATION_ERROR_SEC

/** True if waiting for the next status event could leave more than 5 s of audio unsaved. */
export const isSaveDue = (unsavedSec: number, speed: number): boolean =>
	Math.abs(unsavedSec) + (2 * speed * STATUS_INTERVAL_MS) / 1000 >= MAX_UNSAVED_SEC

/** Returns the items after `index`, then those before it. An `index` of -1 returns all items. */
export const listSuccessors = <Item>(items: Item[], index: number): Item[] => [
	...items.slice(index + 1),
	...items.slice(0, Math.max(index, 0)),
]
