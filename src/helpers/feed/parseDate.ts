import { MINUTE_MS } from '@/constants/time'
import { normalizeForSearch } from '../text/search'

/** Month name prefixes in English, German, French, Spanish, Italian, Dutch and Portuguese. */
const MONTH_PATTERNS = [
	/^(?:jan|ene|gen)/,
	/^fe[bv]/,
	/^(?:maa?r|mrt|mrz)/,
	/^a[pvb]r/,
	/^(?:ma[yig]|mei)/,
	/^(?:jui?n|giu)/,
	/^(?:jui?l|lug)/,
	/^a(?:ug|ou|go)/,
	/^se[pt]/,
	/^o[cktu]t/,
	/^nov/,
	/^d(?:e[cz]|ic)/,
]

const ZONE_NAMES_BY_OFFSET_HOURS: [number, string][] = [
	[-10, 'hst'],
	[-9, 'akst'],
	[-8, 'pst akdt pt'],
	[-7, 'pdt mst mt'],
	[-6, 'mdt cst ct'],
	[-5, 'cdt est et'],
	[-4, 'edt ast'],
	[-3, 'adt brt art'],
	[1, 'bst cet mez west wat'],
	[2, 'cest mesz eet sast'],
	[3, 'eest msk'],
	[5.5, 'ist'],
	[7, 'ict wib'],
	[8, 'awst hkt sgt'],
	[9, 'jst kst'],
	[9.5, 'acst'],
	[10, 'aest'],
	[10.5, 'acdt'],
	[11, 'aedt'],
	[12, 'nzst'],
	[13, 'nzdt'],
]
const ZONE_OFFSET_MINUTES = new Map(
	ZONE_NAMES_BY_OFFSET_HOURS.flatMap(([hours, names]) =>
		names.split(' ').map((name) => [name, hours * 60] as const),
	),
)

/** Each format's pattern, with the capture group indexes of its year, month and day. */
const DATE_FORMATS = [
	{
		pattern:
			/\b(\d\d?)(?:st|nd|rd|th)?[\s.-]*(?:de )?([a-z]{3,})[\s.,-]*(?:de )?(\d{4}|\d\d(?![:\d]))/,
		year: 3,
		month: 2,
		day: 1,
	},
	{ pattern: /(\d{4})[-/.](\d\d?)[-/.](\d\d?)/, year: 1, month: 2, day: 3 },
	{
		pattern: /([a-z]{3,})\.?\s+(\d\d?)(?:st|nd|rd|th)?\b(?=.*?[\s,](\d{4})\b)/,
		year: 3,
		month: 1,
		day: 2,
	},
	{ pattern: /\b(\d\d?)\.(\d\d?)\.(\d{4})/, year: 3, month: 2, day: 1 },
	// A slash date is ambiguous unless its day is above 12.
	{ pattern: /\b(1[3-9]|[23]\d)\/(\d\d?)\/(\d{4})/, year: 3, month: 2, day: 1 },
	{ pattern: /\b(\d\d?)\/(1[3-9]|[23]\d)\/(\d{4})/, year: 3, month: 1, day: 2 },
]
const TIME = /(\d\d?):(\d\d?)(?::(\d\d?)(\.\d+)?)?\s*(?:([ap])\.?m\b)?(.*)/
const MAX_DATE_LENGTH = 80

const parseMonthIndex = (text: string): number =>
	Number(text) > 0 ? Number(text) - 1 : MONTH_PATTERNS.findIndex((pattern) => pattern.test(text))

const parseYear = (text: string): number => {
	const year = Number(text)
	if (text.length === 4) return year
	return year + (year < 70 ? 2000 : 1900)
}

const parseZoneOffsetMinutes = (text: string): number => {
	const offset = /([+-])(\d\d?):?(\d\d)?(?!\d)/.exec(text)
	if (!offset) return ZONE_OFFSET_MINUTES.get(/[a-z]+/.exec(text)?.[0] ?? '') ?? 0
	return (offset[1] === '-' ? -1 : 1) * (Number(offset[2]) * 60 + Number(offset[3] ?? 0))
}

/** Returns the milliseconds from UTC midnight to the time of day in `text`. */
const parseTimeMs = (text: string): number => {
	const time = TIME.exec(text)
	if (!time) return 0
	const meridiem = time[5]
	const hours = meridiem ? (Number(time[1]) % 12) + (meridiem === 'p' ? 12 : 0) : Number(time[1])
	const minutes = hours * 60 + Number(time[2]) - parseZoneOffsetMinutes(time[6] ?? '')
	return minutes * MINUTE_MS + Math.round((Number(time[3] ?? 0) + Number(time[4] ?? 0)) * 1000)
}

/**
 * Returns `input` as an ISO date, or null. The weekday is ignored and a missing zone is UTC.
 * `Date.parse` is unusable here because Hermes rejects most of these forms.
 */
export const parseFeedDate = (input: string): string | null => {
	const text = normalizeForSearch(input.slice(0, MAX_DATE_LENGTH))
	for (const format of DATE_FORMATS) {
		const match = format.pattern.exec(text)
		if (!match) continue
		const year = parseYear(match[format.year] ?? '')
		const monthIndex = parseMonthIndex(match[format.month] ?? '')
		const midnight = new Date(Date.UTC(year, monthIndex, Number(match[format.day])))
		if (year < 1800 || year > 9000 || midnight.getUTCMonth() !== monthIndex) continue
		const timeMs = parseTimeMs(text.slice(match.index + match[0].length))
		return new Date(midnight.getTime() + timeMs).toISOString()
	}
	return null
}
