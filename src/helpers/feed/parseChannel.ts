import type { Feed } from '@/types/feed'
import { convertHtmlToText } from '../text/html'
import { resolveHttpUrl } from '../url/httpUrl'
import { findChild, getAttribute, getChildText, parseXml } from '../xml/parseXml'
import { cleanTitle, decodeNotesXml, selectNotesXml } from './feedText'
import { filterElements, type ElementFilter, type NormalizeName } from './filterElements'

const MAX_DESCRIPTION_LENGTH = 4000
const CHANNEL_START_TAG = /<(?:channel|(?:\w+:)?feed)(?:\s[^<>]*)?>/i
const AUTHOR_NAMES = ['itunes:author', 'dc:creator']
const DESCRIPTION_NAMES = ['description', 'itunes:summary', 'subtitle', 'itunes:subtitle']
const CHANNEL_FILTER: ElementFilter = {
	parsedNames: new Set([
		...AUTHOR_NAMES,
		...['title', 'author', 'itunes:new-feed-url'],
		...['itunes:image', 'image', 'media:thumbnail', 'logo', 'icon'],
	]),
	rawNames: new Set(DESCRIPTION_NAMES),
}

/** Reads the podcast's own fields from `outerXml`, the feed without its items. */
export const parseChannel = (
	outerXml: string,
	normalizeName: NormalizeName,
	baseUrl?: string,
): Omit<Feed, 'episodes' | 'isTruncated'> => {
	const startTag = CHANNEL_START_TAG.exec(outerXml)
	const content = startTag ? outerXml.slice(startTag.index + startTag[0].length) : ''
	const { xml, rawContent } = filterElements(content, CHANNEL_FILTER, normalizeName)
	const [channel] = parseXml(`<channel>${xml}</channel>`)

	const artworkUrl =
		getAttribute(findChild(channel, 'itunes:image'), 'href') ||
		getChildText(findChild(channel, 'image'), 'url') ||
		getAttribute(findChild(channel, 'media:thumbnail'), 'url') ||
		getChildText(channel, 'itunes:image', 'logo', 'icon')
	const author =
		getChildText(channel, ...AUTHOR_NAMES) ||
		getChildText(findChild(channel, 'author'), 'name') ||
		getChildText(channel, 'author')
	const descriptionHtml = decodeNotesXml(selectNotesXml(rawContent, DESCRIPTION_NAMES))

	return {
		title: cleanTitle(getChildText(channel, 'title')),
		author: cleanTitle(author),
		description: convertHtmlToText(descriptionHtml).slice(0, MAX_DESCRIPTION_LENGTH),
		artworkUrl: resolveHttpUrl(artworkUrl, baseUrl),
		newFeedUrl: resolveHttpUrl(getChildText(channel, 'itunes:new-feed-url')),
	}
}
