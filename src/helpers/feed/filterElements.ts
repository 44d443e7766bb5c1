import { findElementEnd, findStartTag } from '../xml/elementRanges'

export type ElementFilter = {
	/** Elements passed to the XML parser. */
	parsedNames: ReadonlySet<string>
	/** Elements whose content is returned unparsed, because it is large or often malformed. */
	rawNames: ReadonlySet<string>
}

export type FilteredElements = { xml: string; rawContent: Record<string, string> }

/** Maps an element name to the name with its namespace's conventional prefix. */
export type NormalizeName = (name: string) => string

/** Reduces `content` to the top-level elements that `filter` names. */
export const filterElements = (
	content: string,
	{ parsedNames, rawNames }: ElementFilter,
	normalizeName: NormalizeName,
): FilteredElements => {
	const rawContent: Record<string, string> = {}
	const unclosedNames = new Set<string>()
	let xml = ''
	let startTag = findStartTag(content, 0)

	while (startTag) {
		const element = unclosedNames.has(startTag.name) ? null : findElementEnd(content, startTag)
		if (!element) unclosedNames.add(startTag.name)
		const { start, contentStart, contentEnd } = element ?? startTag
		const name = normalizeName(startTag.name)

		if (parsedNames.has(name)) {
			const tagEnd = contentStart - (startTag.end < 0 ? '>' : '/>').length
			const attributes = content.slice(start + 1 + startTag.name.length, tagEnd)
			xml += `<${name}${attributes}>${escapeStrayBrackets(content.slice(contentStart, contentEnd))}</${name}>`
		} else if (rawNames.has(name)) {
			rawContent[name] ||= content.slice(contentStart, contentEnd)
		}
		startTag = findStartTag(content, element?.end ?? contentStart)
	}
	return { xml, rawContent }
}

/** Escapes each "<" that starts no tag, as in "I <3 radio". */
const escapeStrayBrackets = (text: string): string =>
	text.includes('<') && !text.includes('<![') ? text.replace(/<(?![a-z/!][^<>]*>)/gi, '&lt;') : text
