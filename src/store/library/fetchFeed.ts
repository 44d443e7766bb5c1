import { MAX_DOCUMENT_BYTES } from '@/constants/limits'
import { AppError, assertSuccessStatus, LoginRequiredError } from '@/helpers/errors'
import { parseFeed } from '@/helpers/feed/parseFeed'
import { hashBytes, hashText } from '@/helpers/hash'
import { moveFeedUrl, NO_VALIDATORS } from '@/helpers/library/subscription'
import { formatIsoDate } from '@/helpers/time'
import { hashFeedUrl, listFeedUrlHashes, parseFeedAddress } from '@/helpers/url/feedUrl'
import type { HttpHeaders } from '@/service/http/types'
import type { Feed } from '@/types/feed'
import type { Login, Podcast } from '@/types/podcast'
import type { Core } from '../core'

type FetchOptions = { login: Login | null; isConditional?: boolean; signal?: AbortSignal }

export type FetchResult = {
	/** Null if the body equals the one fetched last. */
	feed: Feed | null
	/** The feed's URL after permanent moves. */
	feedUrl: string
	/** The URL that served the body, after all redirects. */
	finalUrl: string
	/** The fields of the podcast record that this response determines. */
	changes: Partial<Podcast>
}

const HASH_SLICE_BYTES = 128 * 1024

export const applyFetchResult = (podcast: Podcast, result: FetchResult): Podcast =>
	moveFeedUrl({ ...podcast, ...result.changes }, result.feedUrl)

const createRequestHeaders = (
	{ etag, lastModified }: Podcast,
	isConditional?: boolean,
): HttpHeaders => ({
	Accept: 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.8',
	...(isConditional && etag && { 'If-None-Match': etag }),
	...(isConditional && lastModified && { 'If-Modified-Since': lastModified }),
	...(!isConditional && { 'Cache-Control': 'no-cache' }),
})

const getFeedFields = (feed: Feed): Partial<Podcast> => ({
	...(feed.title && { title: feed.title }),
	...(feed.author && { author: feed.author }),
	...(feed.description && { description: feed.description }),
	...(feed.artworkUrl && { artworkUrl: feed.artworkUrl }),
	fetchError: feed.isTruncated ? 'feedTruncated' : null,
	suggestedFeedUrl: null,
})

export const createFeedFetcher = ({ services: { http, clock }, device }: Core) => {
	const hashBody = async (body: Uint8Array): Promise<string> => {
		const sliceHashes: number[] = []
		for (let offset = 0; offset < body.length; offset += HASH_SLICE_BYTES) {
			sliceHashes.push(hashBytes(body.subarray(offset, offset + HASH_SLICE_BYTES)))
			await device.yieldIfBusy()
		}
		return hashText(sliceHashes.join())
	}

	/** Resolves with null for a 304. */
	const requestFeed = async (
		podcast: Podcast,
		options: FetchOptions,
	): Promise<FetchResult | null> => {
		const { login, isConditional, signal } = options
		device.assertOnline()
		const { status, headers, body, finalUrl, permanentUrl } = await http.sendRequest({
			url: podcast.feedUrl,
			headers: createRequestHeaders(podcast, isConditional),
			maxBytes: MAX_DOCUMENT_BYTES,
			login,
			signal,
		})
		if (status === 304 && isConditional) return null
		if (status === 401) throw new LoginRequiredError(permanentUrl)
		assertSuccessStatus(status)

		const changes = {
			etag: headers.etag ?? null,
			lastModified: headers['last-modified'] ?? null,
			contentHash: await hashBody(body),
			lastFetchedAt: formatIsoDate(clock.getTime()),
		}
		const urls = { feedUrl: permanentUrl, finalUrl }
		if (isConditional && changes.contentHash === podcast.contentHash)
			return { ...urls, feed: null, changes }

		const feed = await parseFeed(body, {
			yieldIfBusy: device.yieldIfBusy,
			baseUrl: finalUrl,
			charset: /charset="?([\w-]+)/i.exec(headers['content-type'] ?? '')?.[1],
		})
		if (feed.episodes.length === 0 && (feed.isTruncated || podcast.episodeCount > 0)) {
			throw new AppError(feed.isTruncated ? 'feedTruncated' : 'feedEmpty', 'Feed has no episodes')
		}
		return { ...urls, feed, changes: { ...changes, ...getFeedFields(feed) } }
	}

	/** Fetches the feed of `podcast` and handles its `itunes:new-feed-url`. Stores nothing. */
	const fetchFeed = async (
		podcast: Podcast,
		options: FetchOptions,
	): Promise<FetchResult | null> => {
		const result = await requestFeed(podcast, options)
		const newFeedUrl = parseFeedAddress(result?.feed?.newFeedUrl ?? '')?.feedUrl
		if (!result || !newFeedUrl) return result
		const knownHashes = listFeedUrlHashes(moveFeedUrl(podcast, result.feedUrl))
		if (knownHashes.includes(hashFeedUrl(newFeedUrl))) return result

		// A paid feed may name its free version here, so only directory podcasts move unasked.
		if (!podcast.directoryId) {
			return { ...result, changes: { ...result.changes, suggestedFeedUrl: newFeedUrl } }
		}
		const target = { ...podcast, feedUrl: newFeedUrl }
		const moved = await requestFeed(target, { ...options, isConditional: false }).catch(() => null)
		if (moved?.feed?.episodes.length && !moved.feed.isTruncated) return moved
		// Without validators, the next refresh tries the target again.
		return { ...result, changes: { ...result.changes, ...NO_VALIDATORS } }
	}

	return { fetchFeed }
}
