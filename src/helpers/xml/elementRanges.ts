/** The offsets of one element in a document. Nothing inside it is parsed. */
export type ElementRange = {
	/** Lower-cased, with its namespace prefix. */
	name: string
	start: number
	contentStart: number
	contentEnd: number
	end: number
}

const CDATA_START = '<![CDATA['
const CDATA_END = ']]>'
/** Tried in order: well-formed attributes, unbalanced quotes, "<" inside a value. */
const ATTRIBUTE_PATTERNS = [
	`[^<>"']*(?:(?:"[^"<]*"|'[^'<]*')[^<>"']*){0,50}`,
	String.raw`[^<>]*["']\s*/?`,
	`[^<>"]*(?:"[^"]*"[^<>"]*){0,50}`,
]
const START_TAG = new RegExp(
	String.raw`<([\w:.-]+)(?:>|[\s/](?:${ATTRIBUTE_PATTERNS.join('|')})>)`,
	'y',
)

/** Returns the offset after the first `token` at or after `offset`, or -1. */
const skipPast = (xml: string, token: string, offset: number): number => {
	const index = xml.indexOf(token, offset)
	return index < 0 ? -1 : index + token.length
}

const getSectionTerminator = (xml: string, offset: number): string => {
	if (xml.startsWith(CDATA_START, offset)) return CDATA_END
	return xml.startsWith('<!--', offset) ? '-->' : '>'
}

/** Returns the offset of the next tag outside CDATA sections and comments, or -1. */
const findNextTag = (xml: string, offset: number): number => {
	let index = xml.indexOf('<', offset)
	while (index >= 0 && xml[index + 1] === '!') {
		const end = skipPast(xml, getSectionTerminator(xml, index), index)
		index = end < 0 ? -1 : xml.indexOf('<', end)
	}
	return index
}

/** Returns the next start tag at or after `offset`. `end` is -1 unless the tag is self-closing. */
export const findStartTag = (xml: string, offset: number): ElementRange | null => {
	for (let start = findNextTag(xml, offset); start >= 0; start = findNextTag(xml, start + 1)) {
		START_TAG.lastIndex = start
		const name = START_TAG.exec(xml)?.[1]
		if (!name) continue
		const contentStart = START_TAG.lastIndex
		const end = xml[contentStart - 2] === '/' ? contentStart : -1
		return { name: name.toLowerCase(), start, contentStart, contentEnd: contentStart, end }
	}
	return null
}

/** Extends `startTag` to its end tag, or to the next start tag of that name. Null if neither exists. */
export const findElementEnd = (xml: string, startTag: ElementRange): ElementRange | null => {
	if (startTag.end >= 0) return startTag
	const { name, start, contentStart } = startTag
	for (
		let index = findNextTag(xml, contentStart);
		index >= 0;
		index = findNextTag(xml, index + 1)
	) {
		const isEndTag = xml[index + 1] === '/'
		const nameStart = index + (isEndTag ? 2 : 1)
		const nameEnd = nameStart + name.length
		const isNameComplete = xml[nameEnd] === '>' || xml.charCodeAt(nameEnd) <= 32
		if (!isNameComplete || xml.slice(nameStart, nameEnd).toLowerCase() !== name) continue
		const end = isEndTag ? skipPast(xml, '>', nameEnd) : index
		return end < 0 ? null : { name, start, contentStart, contentEnd: index, end }
	}
	return null
}

/** Returns `content` with its CDATA sections unwrapped and `decodeText` applied outside them. */
export const unwrapCdata = (content: string, decodeText: (text: string) => string): string => {
	const [leadingText = '', ...sections] = content.split(CDATA_START)
	const unwrapped = sections.map((section) => {
		const end = section.indexOf(CDATA_END)
		if (end < 0) return section
		return section.slice(0, end) + decodeText(section.slice(end + CDATA_END.length))
	})
	return decodeText(leadingText) + unwrapped.join('')
}
