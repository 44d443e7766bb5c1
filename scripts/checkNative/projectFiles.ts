import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { XMLParser } from 'fast-xml-parser'

/** An element as fast-xml-parser represents it with `preserveOrder`. */
type OrderedNode = { [tagName: string]: OrderedNode[] }

type AndroidManifest = {
	'uses-permission'?: { 'android:name': string; 'tools:node'?: string }[]
	application?: { service?: Record<string, unknown>[]; [attribute: string]: unknown }
}

const convertPlistNode = (node: OrderedNode): unknown => {
	const [tagName, children = []] = Object.entries(node)[0] ?? []
	if (tagName === 'true' || tagName === 'false') return tagName === 'true'
	if (tagName === 'array') return children.map(convertPlistNode)
	if (tagName !== 'dict') return children[0]?.['#text'] ?? ''

	const keys = children.filter((child) => 'key' in child).map(convertPlistNode)
	const values = children.filter((child) => !('key' in child)).map(convertPlistNode)
	return Object.fromEntries(keys.map((key, index) => [key, values[index]]))
}

export const readPlist = (filePath: string): Record<string, unknown> => {
	const parser = new XMLParser({ preserveOrder: true, parseTagValue: false })
	const nodes: OrderedNode[] = parser.parse(readFileSync(filePath, 'utf8'))
	const root = nodes.find((node) => 'plist' in node)?.plist?.[0]
	assert.ok(root?.dict, `${filePath} has no root dictionary`)
	return convertPlistNode(root) as Record<string, unknown>
}

export const readXml = (filePath: string): Record<string, unknown> =>
	new XMLParser({
		ignoreAttributes: false,
		attributeNamePrefix: '',
		isArray: (tagName) => tagName === 'uses-permission' || tagName === 'service',
	}).parse(readFileSync(filePath, 'utf8'))

export const readManifest = (filePath: string) => readXml(filePath).manifest as AndroidManifest

export const assertFileIncludes = (filePath: string, expectedTexts: string[]): void => {
	const content = readFileSync(filePath, 'utf8')
	for (const text of expectedTexts) assert.ok(content.includes(text), `${filePath} lacks "${text}"`)
}
