// Letters that have no Unicode decomposition, and typographic quotes.
const REPLACEMENTS: Record<string, string> = {
	ß: 'ss',
	æ: 'ae',
	œ: 'oe',
	ø: 'o',
	ł: 'l',
	đ: 'd',
	ı: 'i',
	ς: 'σ',
	'‘': "'",
	'’': "'",
	'“': '"',
	'”': '"',
}
const REPLACED_CHARACTER = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g')
const DIACRITIC = /[\u0300-\u036f\u0591-\u05bd\u064b-\u0652]/g

/** Lower-cases `text` and removes its diacritics. */
export const normalizeForSearch = (text: string): string => {
	const lowerCased = text.toLowerCase()
	if (!/[^ -~]/.test(lowerCased)) return lowerCased
	return lowerCased
		.normalize('NFKD')
		.replace(DIACRITIC, '')
		.replace(REPLACED_CHARACTER, (character) => REPLACEMENTS[character] ?? character)
}

export const parseSearchTerms = (query: string): string[] =>
	normalizeForSearch(query).split(/\s+/).filter(Boolean)

export const containsAllTerms = (normalizedText: string, terms: string[]): boolean =>
	terms.every((term) => normalizedText.includes(term))

/** Returns the `items` whose text contains every term of `query`, ignoring case and diacritics. */
export const filterByQuery = <Item>(
	items: Item[],
	query: string,
	getText: (item: Item) => string,
): Item[] => {
	const terms = parseSearchTerms(query)
	if (terms.length === 0) return items
	return items.filter((item) => containsAllTerms(normalizeForSearch(getText(item)), terms))
}
