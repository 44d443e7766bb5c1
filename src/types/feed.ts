import type { Episode, EpisodeDetails } from './episode'

export type FeedEpisode = Pick<
	Episode,
	'id' | 'title' | 'durationSec' | 'enclosureUrl' | 'enclosureType' | 'enclosureBytes'
> & {
	publishedAt: string | null
	details: EpisodeDetails
}

export type Feed = {
	title: string
	author: string
	description: string
	artworkUrl: string | null
	newFeedUrl: string | null
	episodes: FeedEpisode[]
	/** The document ends before its closing tag; `episodes` holds the complete items. */
	isTruncated: boolean
}
