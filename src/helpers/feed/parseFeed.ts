import { MAX_FEED_EPISODES } from '@/constants/limits'
import type { YieldIfBusy } from '@/types/async'
import type { Feed, FeedEpisode } from '@/types/feed'
import { AppError } from '../errors'
import { hashText } from '../hash'
import { createTextDecoder } from '../text/decode'
import { assertDocumentSize, detectDocument } from '../xml/document'
import { createNameNormalizer } from './namespaces'
import { parseChannel } from './parseChannel'
import { parseItem } from './parseItem'
import { createFeedSplitter } from './splitFeed'

type ParseFeedOptions = {
	yieldIfBusy: YieldIfBusy
	/** The URL against which relative URLs resolve. */
	baseUrl?: string
	/** The charset parameter of the response's Content-Type. */
	charset?: string
	sliceBytes?: number
}

const DEFAULT_SLICE_BYTES = 16 * 1024
const FEED_END_TAG = /<\/(?:channel|rss|rdf:rdf|(?:\w+:)?feed)\s*>/i

/** A repeated id is the same episode unless both its title and its enclosure differ. */
const addEpisode = (episodesById: Map<string, FeedEpisode>, episode: FeedEpisode): void => {
	const existing = episodesById.get(episode.id)
	if (!existing) {
		episodesById.set(episode.id, episode)
	} else if (
		existing.title.toLowerCase() !== episode.title.toLowerCase() &&
		existing.enclosureUrl !== episode.enclosureUrl
	) {
		const id = hashText(episode.enclosureUrl)
		if (!episodesById.has(id)) episodesById.set(id, { ...episode, id })
	}
	if (episodesById.size > MAX_FEED_EPISODES) {
		throw new AppError('tooManyEpisodes', `Episode count exceeds ${MAX_FEED_EPISODES}`)
	}
}

/** Parses an RSS or Atom document, `sliceBytes` at a time. */
export const parseFeed = async (
	bytes: Uint8Array,
	{ yieldIfBusy, baseUrl, charset, sliceBytes = DEFAULT_SLICE_BYTES }: ParseFeedOptions,
): Promise<Feed> => {
	assertDocumentSize(bytes.length)
	const { type, rootTag } = detectDocument(bytes)
	if (type !== 'feed') {
		const code = type === 'html' ? 'feedIsWebPage' : 'feedUnreadable'
		throw new AppError(code, `Document type is ${type}, expected feed`)
	}

	const decoder = createTextDecoder(bytes, charset)
	const normalizeName = createNameNormalizer(rootTag)
	const splitter = createFeedSplitter()
	const episodesById = new Map<string, FeedEpisode>()

	for (let offset = 0; offset < bytes.length; offset += sliceBytes) {
		const isLastChunk = offset + sliceBytes >= bytes.length
		const slice = bytes.subarray(offset, offset + sliceBytes)
		const chunk = decoder.decode(slice, { stream: !isLastChunk })
		for (const content of splitter.appendChunk(chunk, isLastChunk)) {
			const episode = parseItem(content, normalizeName, baseUrl)
			if (episode) addEpisode(episodesById, episode)
		}
		await yieldIfBusy()
	}

	return {
		...parseChannel(splitter.getOuterXml(), normalizeName, baseUrl),
		episodes: [...episodesById.values()],
		isTruncated: !FEED_END_TAG.test(splitter.getTrailingXml()),
	}
}
