import { decodeHTMLStrict } from 'entities/decode'
import { XMLParser } from 'fast-xml-parser'

export type XmlElement = {
	/** Lower-cased, with its namespace prefix. */
	name: string
	attributes: Record<string, string>
	children: XmlElement[]
	/** All descendant text, with entities undecoded. */
	rawText: string
}

/** A node of fast-xml-parser's `preserveOrder` output. */
type OrderedNode = Record<string, OrderedNode[]> & {
	'#text'?: string
	':@'?: Record<string, string>
}

// Values stay raw strings: the defaults convert guid "0012" to 12 and skip HTML entities.
const parser = new XMLParser({
	preserveOrder: true,
	ignoreAttributes: false,
	attributeNamePrefix: '',
	parseTagValue: false,
	processEntities: false,
	trimValues: false,
	jPath: false,
})

const convertNode = (
	name: string,
	nodes: OrderedNode[],
	attributes: XmlElement['attributes'] = {},
): XmlElement => {
	const element: XmlElement = { name: name.toLowerCase(), attributes, children: [], rawText: '' }
	nodes.forEach((node) => {
		const [childName = ''] = Object.keys(node)
		if (childName === '#text') {
			element.rawText += node['#text']
			return
		}
		const child = convertNode(childName, node[childName] ?? [], node[':@'])
		element.children.push(child)
		element.rawText += child.rawText
	})
	return element
}

/** Parses `xml` and returns its top-level elements. */
export const parseXml = (xml: string): XmlElement[] =>
	convertNode('', parser.parse(xml) as OrderedNode[]).children

/** Decodes only entities that end in a semicolon, so "?a=1&copy=2" is preserved. */
export const decodeEntities = (text: string): string =>
	text.includes('&') ? decodeHTMLStrict(text) : text

/** Returns the attribute with the lower-case `name`, matched case-insensitively, or ''. */
export const getAttribute = (element: XmlElement | undefined, name: string): string => {
	if (!element) return ''
	const { attributes } = element
	const key =
		name in attributes ? name : Object.keys(attributes).find((key) => key.toLowerCase() === name)
	return key ? decodeEntities(attributes[key] ?? '').trim() : ''
}

export const getChildText = (element: XmlElement | undefined, name: string): string =>
	decodeEntities(element?.children.find((child) => child.name === name)?.rawText ?? '').trim()
