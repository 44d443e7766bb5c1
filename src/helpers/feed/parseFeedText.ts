import { MAX_FEED_EPISODES } from '@/constants/limits'
import type { YieldIfBusy } from '@/types/async'
import type { Feed, FeedEpisode } from '@/types/feed'
import { AppError } from '../errors'
import { hashText } from '../hash'
import { indexChildren } from './indexChildren'
import { createNameNormalizer } from './namespaces'
import { parseChannel } from './parseChannel'
import { parseItem } from './parseItem'
import { createFeedSplitter } from './splitFeed'

export type ParseTextOptions = {
	yieldIfBusy: YieldIfBusy
	/** The URL against which relative URLs resolve. */
	baseUrl?: string
}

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

/** Parses the feed whose text is `chunks`. `rootTag` provides its namespace declarations. */
export const parseFeedText = async (
	chunks: Iterable<string>,
	rootTag: string,
	{ yieldIfBusy, baseUrl }: ParseTextOptions,
): Promise<Feed> => {
	const normalizeName = createNameNormalizer(rootTag)
	const episodesById = new Map<string, FeedEpisode>()
	const splitter = createFeedSplitter((content) => {
		const episode = parseItem(indexChildren(content, normalizeName), baseUrl)
		if (episode) addEpisode(episodesById, episode)
	})

	for (const chunk of chunks) {
		splitter.appendChunk(chunk)
		await yieldIfBusy()
	}
	const { outerXml, trailingXml } = splitter.endInput()

	return {
		...parseChannel(outerXml, normalizeName, baseUrl),
		episodes: [...episodesById.values()],
		isTruncated: !FEED_END_TAG.test(trailingXml),
	}
}
