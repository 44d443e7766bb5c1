import { AppError, getErrorCode } from '@/helpers/errors'
import {
	createPodcast,
	createSubscription,
	mergeSubscriptions,
} from '@/helpers/library/subscription'
import { hasHttpScheme, parseApplePodcastsId, parseFeedAddress } from '@/helpers/url/feedUrl'
import type { Feed } from '@/types/feed'
import type { Login, Podcast } from '@/types/podcast'
import type { Core } from '../core'
import { applyFetchResult, createFeedFetcher } from './fetchFeed'

export type AddressRequest = {
	/** A feed address or Apple Podcasts link, as the user entered it. */
	address: string
	directoryId?: string
	login?: Login | null
	signal?: AbortSignal
}

/** `feed` is null if `podcast` is already subscribed. */
export type ResolvedPodcast = { podcast: Podcast; feed: Feed | null; login: Login | null }

export const requireFeedAddress = (address: string) => {
	const parsed = parseFeedAddress(address)
	if (!parsed) throw new AppError('invalidUrl', 'Parameter address is not a feed address')
	return parsed
}

export const createAddressResolver = (core: Core) => {
	const { services, podcasts } = core
	const { fetchFeed } = createFeedFetcher(core)

	const resolveFeedUrl = async (
		feedUrl: string,
		request: AddressRequest,
	): Promise<ResolvedPodcast> => {
		const { directoryId, login = null, signal } = request
		const known = podcasts.findByFeedUrl(feedUrl)
		if (known?.isSubscribed) return { podcast: known, feed: null, login }

		const draft = {
			...createPodcast(known ?? createSubscription(feedUrl), services.clock.getTime()),
			directoryId: directoryId ?? null,
		}
		const result = await fetchFeed({ ...draft, feedUrl }, { login, signal })
		if (!result?.feed) throw new Error('Unconditional feed request returned no feed')
		const fetched = applyFetchResult(draft, result)

		// The address can lead to a podcast that the library has under another address.
		const target = podcasts.findByFeedUrl(result.feedUrl) ?? podcasts.findByFeedUrl(result.finalUrl)
		if (target?.isSubscribed) return { podcast: target, feed: null, login }
		const podcast =
			target && !known ? { ...fetched, ...mergeSubscriptions(target, fetched) } : fetched
		return { podcast, feed: result.feed, login }
	}

	/** Finds or fetches the podcast at `request.address`. Stores nothing. */
	const resolveAddress = async (request: AddressRequest): Promise<ResolvedPodcast> => {
		const { feedUrl, login: urlLogin } = requireFeedAddress(request.address)
		const directoryId = request.directoryId ? null : parseApplePodcastsId(feedUrl)
		if (directoryId) {
			const entry = await services.directory.findEntry(directoryId, request.signal)
			if (!entry) throw new AppError('noPublicFeed', `directoryId ${directoryId} has no feedUrl`)
			return resolveAddress({ ...request, address: entry.feedUrl, directoryId })
		}

		const login = request.login ?? urlLogin
		try {
			return await resolveFeedUrl(feedUrl, { ...request, login })
		} catch (error) {
			// There is no fallback to http, which would expose a private address.
			if (hasHttpScheme(request.address) || getErrorCode(error) !== 'unreachable') throw error
			throw new AppError('httpsFailed', 'Host is unreachable over https', { cause: error })
		}
	}

	return { resolveAddress }
}
