import type { SampleShow } from './shows'

const FIRST_COLLECTION_ID = 1000

/** An iTunes-shaped response. A search lists every public show, those that match `term` first. */
export const createDirectoryResponse = (
	shows: SampleShow[],
	hostUrl: string,
	query: URLSearchParams,
): string => {
	const term = query.get('term')?.toLowerCase() ?? ''
	const isMatch = (record: { collectionName: string }) =>
		record.collectionName.toLowerCase().includes(term)
	const results = shows
		.filter(({ isPrivate }) => !isPrivate)
		.map((show, index) => ({
			collectionId: FIRST_COLLECTION_ID + index,
			collectionName: show.title,
			artistName: show.author,
			feedUrl: `${hostUrl}/${show.slug}/feed.xml`,
			artworkUrl600: show.colors && `${hostUrl}/${show.slug}/artwork.png`,
		}))
		.filter(({ collectionId }) => !query.has('id') || query.get('id') === String(collectionId))
		.sort((first, second) => Number(isMatch(second)) - Number(isMatch(first)))
	return JSON.stringify({ resultCount: results.length, results })
}
