import { parseClockTime } from '../feed/parseDuration'

export type NotesSegment = { text: string; url?: string; positionSec?: number }

const MAX_URL_LENGTH = 2000
const URL_OR_TIME = /(?:https?:\/\/|\bwww\.)[^\s<>"]+|\d[\d:]*:[0-5]\d(?!\d)/gi
const TIME = /^(?:\d\d?:[0-5]?\d|\d{1,3}):[0-5]\d$/
const TIME_OF_DAY_SUFFIX = /^ ?(?:[ap]\.?m\b|uhr\b|utc\b|gmt\b|[ecmp][sd]t\b|ces?t\b)/i

/** Drops trailing punctuation, and a closing parenthesis that the URL did not open. */
const trimUrl = (url: string): string => {
	const trimmed = url.replace(/[.,;:!?'’”\]]$/, '')
	if (trimmed !== url) return trimUrl(trimmed)
	const isUnbalanced = url.endsWith(')') && url.split(')').length > url.split('(').length
	return isUnbalanced ? trimUrl(url.slice(0, -1)) : url
}

const createLinkSegment = (
	match: string,
	suffix: string,
	durationSec: number | null,
): NotesSegment | null => {
	if (/^[hw]/i.test(match)) {
		const text = trimUrl(match.slice(0, MAX_URL_LENGTH))
		return { text, url: /^w/i.test(text) ? `https://${text}` : text }
	}
	const positionSec =
		TIME.test(match) && !TIME_OF_DAY_SUFFIX.test(suffix) ? parseClockTime(match) : null
	return positionSec !== null && positionSec < (durationSec ?? Infinity)
		? { text: match, positionSec }
		: null
}

/** Splits plain-text `notes` into text, web addresses and times within `durationSec`. */
export const splitNotes = (notes: string, durationSec: number | null): NotesSegment[] => {
	const segments: NotesSegment[] = []
	let offset = 0
	for (const { 0: match, index } of notes.matchAll(URL_OR_TIME)) {
		const matchEnd = index + match.length
		const link = createLinkSegment(match, notes.slice(matchEnd, matchEnd + 8), durationSec)
		if (!link) continue
		segments.push({ text: notes.slice(offset, index) }, link)
		offset = index + link.text.length
	}
	return [...segments, { text: notes.slice(offset) }].filter(({ text }) => text !== '')
}
