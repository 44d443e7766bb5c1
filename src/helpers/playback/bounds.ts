import { STATUS_INTERVAL_MS } from '@/constants/playback'
import type { PodcastPrefs } from '@/types/podcast'

const MAX_UNSAVED_SEC = 5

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

/** True if waiting for the next status event could leave more than 5 s of audio unsaved. */
export const isSaveDue = (unsavedSec: number, speed: number): boolean =>
	Math.abs(unsavedSec) + (2 * speed * STATUS_INTERVAL_MS) / 1000 >= MAX_UNSAVED_SEC

/** Returns the items after `index`, then those before it. An `index` of -1 returns all items. */
export const listSuccessors = <Item>(items: Item[], index: number): Item[] => [
	...items.slice(index + 1),
	...items.slice(0, Math.max(index, 0)),
]
