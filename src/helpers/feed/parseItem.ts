import type { FeedEpisode } from '@/types/feed'
import { hashText } from '../hash'
import { resolveHttpUrl } from '../url/httpUrl'
import { getAttribute, type XmlElement } from '../xml/parseXml'
import { cleanTitle, selectNotesXml } from './feedText'
import type { Children } from './indexChildren'
import { parseFeedDate } from './parseDate'
import { parseDuration } from './parseDuration'
import { selectEnclosure } from './selectEnclosure'

const TITLE_NAMES = ['title', 'itunes:title', 'media:title']
const DATE_NAMES = ['pubdate', 'published', 'dc:date', 'issued', 'updated']
const NOTES_NAMES = [
	'content:encoded',
	'description',
	'content',
	'summary',
	'itunes:summary',
	'itunes:subtitle',
	'media:description',
]

/** Supported transcript formats in order of preference, matched against "<type> <url>". */
const TRANSCRIPT_FORMATS = [/[/.]vtt\b/i, /[/.]json\b/i, /[/.]srt\b|subrip/i]

const selectTranscript = (transcripts: XmlElement[]): XmlElement | undefined =>
	TRANSCRIPT_FORMATS.map((format) =>
		transcripts.find((element) =>
			format.test(`${getAttribute(element, 'type')} ${getAttribute(element, 'url')}`),
		),
	).find(Boolean)

const readUrl = (element: XmlElement | undefined, baseUrl?: string) =>
	element && (resolveHttpUrl(getAttribute(element, 'url'), baseUrl) ?? undefined)

const readDate = (item: Children): string | null =>
	DATE_NAMES.reduce<string | null>(
		(date, name) => date ?? parseFeedDate(item.getText([name])),
		null,
	)

const readByteCount = (enclosure: XmlElement): number | null => {
	const byteCount = Number(getAttribute(enclosure, 'length') || getAttribute(enclosure, 'filesize'))
	return Number.isSafeInteger(byteCount) && byteCount > 0 ? byteCount : null
}

/** Returns null if `item` has no playable enclosure. */
export const parseItem = (item: Children, baseUrl?: string): FeedEpisode | null => {
	const enclosure = selectEnclosure(item, baseUrl)
	if (!enclosure) return null
	return {
		id: item.getText(['guid', 'id']) || hashText(enclosure.url),
		title: cleanTitle(item.getText(TITLE_NAMES)),
		publishedAt: readDate(item),
		durationSec: parseDuration(
			item.getText(['itunes:duration']) ||
				getAttribute(item.parseElements('media:content')[0] ?? enclosure.element, 'duration'),
		),
		enclosureUrl: enclosure.url,
		enclosureType: enclosure.type,
		enclosureBytes: readByteCount(enclosure.element),
		details: {
			notesXml: selectNotesXml(item, NOTES_NAMES),
			podloveXml: item.getRawContent('psc:chapters') || undefined,
			chaptersUrl: readUrl(item.parseElements('podcast:chapters')[0], baseUrl),
			transcriptUrl: readUrl(selectTranscript(item.parseElements('podcast:transcript')), baseUrl),
		},
	}
}
