/** Engines round a seek target down by a few milliseconds. */
const SEEK_TOLERANCE_SEC = 0.05

/** The index of the last of `items` (sorted) that starts at or before `positionSec`, or -1. */
export const findIndexAtPosition = (items: { startSec: number }[], positionSec: number): number => {
	let [low, high] = [0, items.length]
	while (low < high) {
		const middle = (low + high) >> 1
		if ((items[middle]?.startSec ?? 0) <= positionSec + SEEK_TOLERANCE_SEC) low = middle + 1
		else high = middle
	}
	return low - 1
}
