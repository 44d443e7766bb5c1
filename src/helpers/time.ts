import { compareStrings } from './text/compare'

export const formatIsoDate = (timeMs: number): string => new Date(timeMs).toISOString()

/** The lowest valid `updatedAt`, for imported records that carry no timestamp. */
export const OLDEST_TIMESTAMP = 1

/** A timestamp later than `previousMs`, even if the device clock (`nowMs`) is behind it. */
export const getNextTimestamp = (previousMs: number, nowMs: number): number =>
	Math.max(previousMs + 1, nowMs)

export const findLatestDate = (dates: (string | null)[]): string | null =>
	dates.reduce((latest, date) => (compareStrings(date, latest) > 0 ? date : latest), null)
