import { uniqBy } from 'es-toolkit'
import type { Podcast, Subscription } from '@/types/podcast'
import { formatIsoDate } from '../time'
import { hashFeedUrl } from '../url/feedUrl'
import { getHostName } from '../url/httpUrl'

/** Makes the next refresh fetch and store the whole feed. */
export const NO_VALIDATORS = { etag: null, lastModified: null, contentHash: null }

export const UNFETCHED_FIELDS = { ...NO_VALIDATORS, lastFetchedAt: null, fetchError: null }

export const createSubscription = (feedUrl: string): Subscription => ({
	id: hashFeedUrl(feedUrl),
	feedUrl,
	formerFeedUrls: [],
	feedUrlRevision: 0,
	isSubscribed: false,
	updatedAt: 0,
})

export const pickSubscription = (source: Subscription): Subscription => {
	const { id, feedUrl, formerFeedUrls, feedUrlRevision, isSubscribed, updatedAt } = source
	return { id, feedUrl, formerFeedUrls, feedUrlRevision, isSubscribed, updatedAt }
}

/** A podcast record whose feed has not been fetched yet. */
export const createPodcast = (subscription: Subscription, nowMs: number): Podcast => ({
	...pickSubscription(subscription),
	title: getHostName(subscription.feedUrl),
	author: '',
	description: '',
	artworkUrl: null,
	artworkPath: null,
	directoryId: null,
	hasLogin: false,
	suggestedFeedUrl: null,
	declinedFeedUrl: null,
	subscribedAt: formatIsoDate(nowMs),
	...UNFETCHED_FIELDS,
	latestEpisodeAt: null,
	lastPlayedAt: null,
	episodeCount: 0,
	unplayedCount: 0,
})

/** Sorted and deduplicated, so that every device computes the same list. */
const listFormerUrls = (feedUrl: string, sources: Subscription[]): string[] => {
	const urls = sources.flatMap((source) => [source.feedUrl, ...source.formerFeedUrls])
	return uniqBy([feedUrl, ...urls.sort()], hashFeedUrl).slice(1)
}

export const moveFeedUrl = <Source extends Subscription>(
	source: Source,
	feedUrl: string,
): Source =>
	source.feedUrl === feedUrl
		? source
		: {
				...source,
				feedUrl,
				formerFeedUrls: listFormerUrls(feedUrl, [source]),
				feedUrlRevision: source.feedUrlRevision + 1,
			}

/** Merges two records of one podcast. The result has the id of `first` and is otherwise symmetric. */
export const mergeSubscriptions = (first: Subscription, second: Subscription): Subscription => {
	const revisionDifference = first.feedUrlRevision - second.feedUrlRevision
	const isFirstUrlCurrent = revisionDifference
		? revisionDifference > 0
		: first.feedUrl > second.feedUrl
	const { feedUrl, feedUrlRevision } = isFirstUrlCurrent ? first : second

	const timeDifference = first.updatedAt - second.updatedAt
	const isFirstLatest = timeDifference ? timeDifference > 0 : !first.isSubscribed
	const { isSubscribed, updatedAt } = isFirstLatest ? first : second

	const formerFeedUrls = listFormerUrls(feedUrl, [first, second])
	return { id: first.id, feedUrl, formerFeedUrls, feedUrlRevision, isSubscribed, updatedAt }
}
