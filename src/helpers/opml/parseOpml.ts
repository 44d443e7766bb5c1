import { MAX_IMPORT_PODCASTS } from '@/constants/limits'
import type { YieldIfBusy } from '@/types/async'
import { iterateInSlices } from '../async'
import { AppError } from '../errors'
import { cleanTitle } from '../feed/feedText'
import { parseFeedDate } from '../feed/parseDate'
import { parseDuration } from '../feed/parseDuration'
import { decodeText } from '../text/decode'
import { assertDocumentSize, detectDocument } from '../xml/document'
import { findStartTag } from '../xml/elementRanges'
import { getAttribute, parseXml, type XmlElement } from '../xml/parseXml'

const TAIL_LENGTH = 4096
/** A quote that neither opens nor closes an attribute value, as in `text="12" singles"`. */
const QUOTE_INSIDE_VALUE = /(?<!=\s{0,9})"(?!\s*(?:[\w:.-]+\s*=|\/?>))/g

/** An episode's state in Overcast's extended export. */
export type OpmlEpisode = {
	enclosureUrl: string
	title: string
	publishedAt: string | null
	played: boolean
	positionSec: number
	updatedAt: string | null
}

export type OpmlPodcast = {
	feedUrl: string
	title: string
	/** False for a podcast that Overcast lists only for its history. */
	isSubscribed: boolean
	episodes: OpmlEpisode[]
}

/** Parses each outline tag separately, so nesting errors and file size do not matter. */
function* iterateOutlines(xml: string): Generator<XmlElement> {
	for (let tag = findStartTag(xml, 0); tag; tag = findStartTag(xml, tag.contentStart)) {
		if (tag.name !== 'outline') continue
		yield* parseXml(xml.slice(tag.start, tag.contentStart).replace(QUOTE_INSIDE_VALUE, '&quot;'))
	}
}

const readTitle = (outline: XmlElement) =>
	getAttribute(outline, 'text') || getAttribute(outline, 'title')

const readEpisode = (outline: XmlElement): OpmlEpisode => ({
	enclosureUrl: getAttribute(outline, 'enclosureurl'),
	title: cleanTitle(readTitle(outline)),
	publishedAt: parseFeedDate(getAttribute(outline, 'pubdate')),
	played: getAttribute(outline, 'played') === '1',
	positionSec: parseDuration(getAttribute(outline, 'progress')) ?? 0,
	updatedAt: parseFeedDate(getAttribute(outline, 'userupdateddate')),
})

export const parseOpml = async (
	bytes: Uint8Array,
	yieldIfBusy: YieldIfBusy,
): Promise<OpmlPodcast[]> => {
	assertDocumentSize(bytes.length)
	const xml = detectDocument(bytes).type === 'opml' ? decodeText(bytes) : ''
	if (!/<\/(?:opml|body)\s*>/i.test(xml.slice(-TAIL_LENGTH))) {
		throw new AppError('fileUnreadable', 'Document is not OPML or has no end tag')
	}

	const podcasts: OpmlPodcast[] = []
	// Overcast's extended export marks current podcasts with subscribed="1" and omits it on others.
	const isExtendedExport = /\ssubscribed\s*=\s*["'][01]/i.test(xml) && /overcast/i.test(xml)
	await iterateInSlices(iterateOutlines(xml), yieldIfBusy, (outline) => {
		const feedUrl = getAttribute(outline, 'xmlurl')
		if (feedUrl) {
			const isSubscribed = !isExtendedExport || getAttribute(outline, 'subscribed') === '1'
			podcasts.push({ feedUrl, title: readTitle(outline), isSubscribed, episodes: [] })
		} else if (getAttribute(outline, 'type').toLowerCase() === 'podcast-episode') {
			podcasts.at(-1)?.episodes.push(readEpisode(outline))
		}
		if (podcasts.length > MAX_IMPORT_PODCASTS) {
			throw new AppError('tooManyPodcasts', `Podcast count exceeds ${MAX_IMPORT_PODCASTS}`)
		}
	})
	return podcasts
}
