import { escapeUTF8 } from 'entities/escape'
import type { Podcast } from '@/types/podcast'

const INVALID_XML_CHARACTER = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu

/** Line breaks and tabs are escaped because XML parsers normalize them in attribute values. */
const escapeXml = (text: string): string =>
	escapeUTF8(text.replace(INVALID_XML_CHARACTER, '')).replace(
		/[\t\n\r]/g,
		(character) => `&#${character.charCodeAt(0)};`,
	)

export const serializeOpml = (
	documentTitle: string,
	podcasts: Pick<Podcast, 'title' | 'feedUrl'>[],
): string =>
	[
		'<?xml version="1.0" encoding="UTF-8"?>',
		'<opml version="2.0">',
		`\t<head><title>${escapeXml(documentTitle)}</title></head>`,
		'\t<body>',
		...podcasts.map(
			({ title, feedUrl }) =>
				`\t\t<outline type="rss" text="${escapeXml(title)}" xmlUrl="${escapeXml(feedUrl)}"/>`,
		),
		'\t</body>',
		'</opml>\n',
	].join('\n')
