const CLOCK_TIME = /^\d*(?:\s*:\s*\d+){0,2}(?:[.,]\d+)?$/
const UNIT_AMOUNT = /(\d+(?:[.,]\d+)?)\s*(h|std|m|s)/g
const UNIT_SECONDS: Record<string, number> = { h: 3600, std: 3600, m: 60, s: 1 }
const MAX_DURATION_LENGTH = 60

/** Parses "[[hh:]mm:]ss[.fff]" to seconds, or returns null. */
export const parseClockTime = (text: string): number | null => {
	if (text === '' || !CLOCK_TIME.test(text)) return null
	const parts = text.replace(',', '.').split(':')
	return parts.reduce((seconds, part) => seconds * 60 + Number(part), 0)
}

const sumUnitAmounts = (text: string): number =>
	[...text.toLowerCase().matchAll(UNIT_AMOUNT)].reduce(
		(seconds, [, amount = '', unit = '']) =>
			seconds + Number(amount.replace(',', '.')) * (UNIT_SECONDS[unit] ?? 0),
		0,
	)

/** Extracts the clock time from "1.02.03", "01:02:03:15" (with frames) or "45:10 min". */
const findClockTime = (text: string): string =>
	/^\d+(?:(?:[:.;]\d\d){2}|:\d\d)/.exec(text)?.[0].replace(/[.;]/g, ':') ?? ''

/** Parses "3600", "1:00:00", "1h 5m" or "PT1H5M" to whole seconds. Zero is unknown: null. */
export const parseDuration = (input: string): number | null => {
	const text = input.slice(0, MAX_DURATION_LENGTH)
	const seconds =
		parseClockTime(text) ?? parseClockTime(findClockTime(text)) ?? sumUnitAmounts(text)
	return Math.round(seconds) || null
}
