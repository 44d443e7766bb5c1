import { convertHtmlToText } from '../text/html'
import { unwrapCdata } from '../xml/elementRanges'
import { decodeEntities } from '../xml/parseXml'
import type { Children } from './indexChildren'

const MAX_EXCERPT_FRACTION = 0.6
const MAX_TITLE_LENGTH = 1000
const MAX_NOTES_LENGTH = 200_000

/** Makes `text` one line, decoding entities that the publisher escaped twice. */
export const cleanTitle = (text: string): string => {
	const title = text.slice(0, MAX_TITLE_LENGTH)
	const plainText = title.includes('</') ? convertHtmlToText(title) : decodeEntities(title)
	return plainText.replace(/[\s\0-\x1f]{2,}|[\0-\x1f]/g, ' ')
}

/** Returns the first raw content among `names` that is not a mere excerpt of a longer one. */
export const selectNotesXml = (children: Children, names: string[]): string => {
	const candidates = names.map(children.getRawContent)
	const minLength = Math.max(...candidates.map(({ length }) => length)) * MAX_EXCERPT_FRACTION
	return (candidates.find(({ length }) => length > minLength) ?? '').slice(0, MAX_NOTES_LENGTH)
}

/** Converts the raw XML content of a notes element to the HTML that it encodes. */
export const decodeNotesXml = (notesXml: string): string => {
	const isInlineMarkup = !notesXml.includes('<![CDATA[') && notesXml.includes('</')
	return isInlineMarkup ? notesXml : unwrapCdata(notesXml, decodeEntities)
}
