import { findElementEnd, findStartTag, type ElementRange } from '../xml/elementRanges'
import { decodeEntities, parseXml, type XmlElement } from '../xml/parseXml'
import type { NormalizeName } from './namespaces'

// These bound the work for a malformed item: each unclosed name costs one scan of the content.
const MAX_UNCLOSED_NAMES = 20
const MAX_ELEMENTS_PER_NAME = 50

/** Escapes each "<" that starts no tag, as in "I <3 radio". */
const escapeStrayBrackets = (xml: string): string =>
	xml.includes('<![') ? xml : xml.replace(/<(?![a-z/!][^<>]*>)/gi, '&lt;')

/** A malformed element is skipped, so that it does not fail the whole feed. */
const parseElement = (xml: string): XmlElement[] => {
	try {
		return parseXml(xml)
	} catch {
		return []
	}
}

const readText = (xml: string): string => {
	const rawText = xml.includes('<')
		? parseElement(`<text>${escapeStrayBrackets(xml)}</text>`)[0]?.rawText
		: xml
	return decodeEntities(rawText ?? '').trim()
}

/** Locates the top-level elements of `content`, so that only those requested reach the XML parser. */
export const indexChildren = (content: string, normalizeName: NormalizeName) => {
	const rangesByName = new Map<string, ElementRange[]>()
	const unclosedNames = new Set<string>()

	for (let startTag = findStartTag(content, 0); startTag;) {
		const isUnclosed = unclosedNames.has(startTag.name) || unclosedNames.size > MAX_UNCLOSED_NAMES
		const element = isUnclosed ? null : findElementEnd(content, startTag)
		if (!element) unclosedNames.add(startTag.name)
		const range = element ?? { ...startTag, end: startTag.contentStart }
		const name = normalizeName(range.name)
		const ranges = rangesByName.get(name)
		if (!ranges) rangesByName.set(name, [range])
		else if (ranges.length < MAX_ELEMENTS_PER_NAME) ranges.push(range)
		startTag = findStartTag(content, range.end)
	}

	const getRawContent = (name: string): string => {
		const range = rangesByName
			.get(name)
			?.find(({ contentStart, contentEnd }) => contentEnd > contentStart)
		return range ? content.slice(range.contentStart, range.contentEnd) : ''
	}

	return {
		/** The unparsed content of the first non-empty element called `name`, or ''. */
		getRawContent,
		/** The first non-empty text among the elements called `names`, in that order, or ''. */
		getText: (names: string[]): string =>
			names.reduce((text, name) => text || readText(getRawContent(name)), ''),
		parseElements: (name: string): XmlElement[] =>
			rangesByName
				.get(name)
				?.flatMap(({ start, end }) => parseElement(content.slice(start, end))) ?? [],
	}
}

export type Children = ReturnType<typeof indexChildren>
