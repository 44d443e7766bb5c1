/** Maps an element name to the name with its namespace's conventional prefix. */
export type NormalizeName = (name: string) => string

const CONVENTIONAL_PREFIXES: [RegExp, string][] = [
	[/itunes\.com\/dtds\/podcast/i, 'itunes:'],
	[/search\.yahoo\.com\/mrss/i, 'media:'],
	[/purl\.org\/rss\/1\.0\/modules\/content/i, 'content:'],
	[/purl\.org\/dc\/elements/i, 'dc:'],
	[/podcastindex\.org\/namespace|podcast-namespace/i, 'podcast:'],
	[/podlove\.org\/simple-chapters/i, 'psc:'],
	[/w3\.org\/2005\/atom/i, ''],
]

/** Builds a `NormalizeName` from the `xmlns` declarations in `xml`. */
export const createNameNormalizer = (xml: string): NormalizeName => {
	const prefixes = new Map<string, string>()
	for (const [, prefix = '', uri = ''] of xml.matchAll(/xmlns:([\w.-]+)\s*=\s*["']([^"']*)/gi)) {
		const conventional = CONVENTIONAL_PREFIXES.find(([pattern]) => pattern.test(uri))
		if (conventional) prefixes.set(`${prefix.toLowerCase()}:`, conventional[1])
	}
	return (name) => {
		const localStart = name.indexOf(':') + 1
		const prefix = prefixes.get(name.slice(0, localStart))
		return prefix === undefined ? name : prefix + name.slice(localStart)
	}
}
