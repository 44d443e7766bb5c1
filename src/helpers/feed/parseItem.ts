import type { FeedEpisode } from '@/types/feed'
import { hashText } from '../hash'
import { resolveHttpUrl } from '../url/httpUrl'
import {
	findChild,
	getAttribute,
	getChildText,
	listChildren,
	parseXml,
	type XmlElement,
} from '../xml/parseXml'
import { cleanTitle, selectNotesXml } from './feedText'
import { filterElements, type ElementFilter, type NormalizeName } from './filterElements'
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
const ITEM_FILTER: ElementFilter = {
	parsedNames: new Set([
		...TITLE_NAMES,
		...DATE_NAMES,
		...['guid', 'id', 'itunes:duration', 'enclosure', 'link', 'media:content', 'media:group'],
		...['podcast:chapters', 'podcast:transcript'],
	]),
	rawNames: new Set([...NOTES_NAMES, 'psc:chapters']),
}

/** Supported transcript formats in order of preference, matched against "<type> <url>". */
const TRANSCRIPT_FORMATS = [/[/.]vtt\b/i, /[/.]json\b/i, /[/.]srt\b|subrip/i]

const findTranscript = (item: XmlElement): XmlElement | undefined => {
	const transcripts = listChildren(item, 'podcast:transcript')
	if (transcripts.length === 0) return undefined
	return TRANSCRIPT_FORMATS.map((format) =>
		transcripts.find((element) =>
			format.test(`${getAttribute(element, 'type')} ${getAttribute(element, 'url')}`),
		),
	).find(Boolean)
}

const readUrl = (element: XmlElement | undefined, baseUrl?: string) =>
	element && (resolveHttpUrl(getAttribute(element, 'url'), baseUrl) ?? undefined)

const readDate = (item: XmlElement): string | null => {
	for (const name of DATE_NAMES) {
		const text = getChildText(item, name)
		const date = text && parseFeedDate(text)
		if (date) return date
	}
	return null
}

const readByteCount = (enclosure: XmlElement): number | null => {
	const byteCount = Number(getAttribute(enclosure, 'length') || getAttribute(enclosure, 'filesize'))
	return Number.isSafeInteger(byteCount) && byteCount > 0 ? byteCount : null
}

const readEpisode = (
	item: XmlElement,
	rawContent: Record<string, string>,
	baseUrl?: string,
): FeedEpisode | null => {
	const enclosure = selectEnclosure(item, baseUrl)
	if (!enclosure) return null
	return {
		id: getChildText(item, 'guid', 'id') || hashText(enclosure.url),
		title: cleanTitle(getChildText(item, ...TITLE_NAMES)),
		publishedAt: readDate(item),
		durationSec: parseDuration(
			getChildText(item, 'itunes:duration') ||
				getAttribute(findChild(item, 'media:content') ?? enclosure.element, 'duration'),
		),
		enclosureUrl: enclosure.url,
		enclosureType: enclosure.type,
		enclosureBytes: readByteCount(enclosure.element),
		details: {
			notesXml: selectNotesXml(rawContent, NOTES_NAMES),
			podloveXml: rawContent['psc:chapters'],
			chaptersUrl: readUrl(findChild(item, 'podcast:chapters'), baseUrl),
			transcriptUrl: readUrl(findTranscript(item), baseUrl),
		},
	}
}

/** A malformed item is skipped, so that it does not fail the whole feed. */
const parseItemElement = (xml: string): XmlElement | undefined => {
	try {
		return parseXml(`<item>${xml}</item>`)[0]
	} catch {
		return undefined
	}
}

/** Parses the `content` of one item. Returns null if it has no playable enclosure. */
export const parseItem = (
	content: string,
	normalizeName: NormalizeName,
	baseUrl?: string,
): FeedEpisode | null => {
	const { xml, rawContent } = filterElements(content, ITEM_FILTER, normalizeName)
	const item = parseItemElement(xml)
	return item ? readEpisode(item, rawContent, baseUrl) : null
}
