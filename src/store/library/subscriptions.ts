import { createKeyedMutex, throwIfAborted } from '@/helpers/async'
import { mergeEpisodes } from '@/helpers/library/mergeEpisodes'
import { formatIsoDate, getNextTimestamp } from '@/helpers/time'
import type { PodcastView } from '@/types/podcast'
import type { Core } from '../core'
import { createAddressResolver, type AddressRequest, type ResolvedPodcast } from './resolveAddress'
import { createFeedStorer } from './storeFeed'

export type SubscribeResult = { podcastId: string; isNew: boolean }

export const createSubscriptions = (core: Core) => {
	const { device, podcasts, episodes, logins, playerStore } = core
	const { clock } = core.services
	const { resolveAddress } = createAddressResolver(core)
	const { storeFeed } = createFeedStorer(core)
	const runExclusive = createKeyedMutex()

	const storeSubscription = ({ podcast, feed, login }: ResolvedPodcast): Promise<SubscribeResult> =>
		runExclusive(podcast.feedUrl, async () => {
			const existing = podcasts.listMatches(podcast).find(({ isSubscribed }) => isSubscribed)
			if (existing || !feed) return { podcastId: (existing ?? podcast).id, isNew: false }

			if (login) await logins.saveLogin(podcast.id, login)
			await storeFeed(podcast.id, feed, {
				getUpdatedPodcast: () => ({
					...podcast,
					isSubscribed: true,
					hasLogin: login !== null,
					subscribedAt: formatIsoDate(clock.getTime()),
					updatedAt: getNextTimestamp(
						podcasts.getStoredPodcast(podcast.id)?.updatedAt ?? 0,
						clock.getTime(),
					),
				}),
			})
			podcasts.previewStore.setState(({ previews }) => ({
				previews: previews.filter((preview) => preview.podcast.id !== podcast.id),
			}))
			return { podcastId: podcast.id, isNew: true }
		})

	const subscribeToAddress = async (request: AddressRequest): Promise<SubscribeResult> => {
		const resolved = await resolveAddress(request)
		throwIfAborted(request.signal)
		return storeSubscription(resolved)
	}

	/** Fetches a podcast into memory, unless it is subscribed, and resolves with its id. */
	const loadPreview = async (request: AddressRequest): Promise<string> => {
		const { podcast, feed, login } = await resolveAddress(request)
		if (!feed) return podcast.id
		const merged = await mergeEpisodes({
			podcastId: podcast.id,
			storedEpisodes: [],
			feedEpisodes: feed.episodes,
			fetchedAt: formatIsoDate(clock.getTime()),
			yieldIfBusy: device.yieldIfBusy,
		})
		throwIfAborted(request.signal)
		// Only the newest preview and the one in the player stay in memory.
		const playingPreview = podcasts.getPreview(playerStore.getState().episode?.podcastId ?? '')
		const preview = { podcast, feed, login, episodes: merged.episodes, details: merged.details }
		podcasts.previewStore.setState({
			previews: playingPreview ? [preview, playingPreview] : [preview],
		})
		episodes.invalidatePodcast(podcast.id)
		return podcast.id
	}

	return {
		loadPreview,
		subscribeToAddress,
		/** Uses the podcast's preview if it is still in memory. */
		subscribeToPodcast: ({ id, feedUrl, directoryId }: PodcastView): Promise<SubscribeResult> => {
			const preview = podcasts.getPreview(id)
			if (preview) return storeSubscription(preview)
			return subscribeToAddress({ address: feedUrl, directoryId: directoryId ?? undefined })
		},
	}
}
