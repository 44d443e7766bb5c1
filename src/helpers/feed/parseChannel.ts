import type { Feed } from '@/types/feed'
import { convertHtmlToText } from '../text/html'
import { resolveHttpUrl } from '../url/httpUrl'
import { getAttribute, getChildText } from '../xml/parseXml'
import { cleanTitle, decodeNotesXml, selectNotesXml } from './feedText'
import { indexChildren } from './indexChildren'
import type { NormalizeName } from './namespaces'

const MAX_DESCRIPTION_LENGTH = 4000
const CHANNEL_START_TAG = /<(?:channel|(?:\w+:)?feed)(?:\s[^<>]*)?>/i
const DESCRIPTION_NAMES = ['description', 'itunes:summary', 'subtitle', 'itunes:subtitle']

/** Reads the podcast's own fields from `outerXml`, the feed without its items. */
export const parseChannel = (
	outerXml: string,
	normalizeName: NormalizeName,
	baseUrl?: string,
): Omit<Feed, 'episodes' | 'isTruncated'> => {
	const startTag = CHANNEL_START_TAG.exec(outerXml)
	const channel = indexChildren(
		startTag ? outerXml.slice(startTag.index + startTag[0].length) : '',
		normalizeName,
	)
	const parseFirst = (name: string) => channel.parseElements(name)[0]

	const artworkUrl =
		getAttribute(parseFirst('itunes:image'), 'href') ||
		getChildText(parseFirst('image'), 'url') ||
		getAttribute(parseFirst('media:thumbnail'), 'url') ||
		channel.getText(['itunes:image', 'logo', 'icon'])
	const author =
		channel.getText(['itunes:author', 'dc:creator']) ||
		getChildText(parseFirst('author'), 'name') ||
		channel.getText(['author'])
	const descriptionHtml = decodeNotesXml(selectNotesXml(channel, DESCRIPTION_NAMES))

	return {
		title: cleanTitle(channel.getText(['title'])),
		author: cleanTitle(author),
		description: convertHtmlToText(descriptionHtml).slice(0, MAX_DESCRIPTION_LENGTH),
		artworkUrl: resolveHttpUrl(artworkUrl, baseUrl),
		newFeedUrl: resolveHttpUrl(channel.getText(['itunes:new-feed-url'])),
	}
}
