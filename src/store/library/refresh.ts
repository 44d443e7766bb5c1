import { noop } from 'es-toolkit'
import { createStore } from 'zustand/vanilla'
import { MAX_CONCURRENT_FEEDS } from '@/constants/limits'
import { HOUR_MS } from '@/constants/time'
import { coalesceCalls, createKeyedMutex, runConcurrently } from '@/helpers/async'
import { AppError, getErrorCode } from '@/helpers/errors'
import { formatIsoDate } from '@/helpers/time'
import { hashFeedUrl } from '@/helpers/url/feedUrl'
import type { Login, Podcast } from '@/types/podcast'
import type { Core } from '../core'
import { applyFetchResult, createFeedFetcher, type FetchResult } from './fetchFeed'
import type { PodcastMerger } from './mergePodcasts'
import { requireFeedAddress } from './resolveAddress'
import { createFeedStorer } from './storeFeed'

const CONNECTION_ERRORS = ['timeout', 'unreachable']

export const createRefresher = (core: Core, { mergeAfterMove }: PodcastMerger) => {
	const { device, settings, podcasts, logins } = core
	const { clock } = core.services
	const { fetchFeed } = createFeedFetcher(core)
	const { storeFeed } = createFeedStorer(core)
	/** Progress of the running library refresh; `totalCount` is 0 when there is none. */
	const refreshStore = createStore(() => ({ doneCount: 0, totalCount: 0 }))
	const runExclusive = createKeyedMutex()

	const storeResult = async (
		previous: Podcast,
		result: FetchResult,
		shouldRemoveUnlisted = false,
	) => {
		const getUpdatedPodcast = () => {
			const current = podcasts.getStoredPodcast(previous.id)
			// Sync can change the URL while the request is in flight.
			const feedUrl = current?.feedUrl === previous.feedUrl ? result.feedUrl : current?.feedUrl
			return current?.isSubscribed && feedUrl
				? applyFetchResult(current, { ...result, feedUrl })
				: undefined
		}
		const updated = getUpdatedPodcast()
		if (!updated) return
		if (result.feed)
			await storeFeed(previous.id, result.feed, { shouldRemoveUnlisted, getUpdatedPodcast })
		else podcasts.savePodcast(updated)
		if (updated.feedUrl !== previous.feedUrl) await mergeAfterMove(updated)
	}

	/** A failure is stored in `fetchError` and rethrown. */
	const refreshPodcast = (podcastId: string, { isFull = false } = {}): Promise<void> =>
		runExclusive(podcastId, async () => {
			const podcast = podcasts.getStoredPodcast(podcastId)
			if (!podcast?.isSubscribed) return
			const deviceState = device.store.getState()
			try {
				const login = await logins.getLogin(podcastId)
				const result = await fetchFeed(podcast, {
					login,
					isConditional: !isFull && !podcast.fetchError,
				})
				if (result) await storeResult(podcast, result, isFull)
				if (result?.feed?.isTruncated) throw new AppError('feedTruncated', 'Feed has no end tag')
			} catch (error) {
				const fetchError = getErrorCode(error, 'feedUnreadable')
				// A connection that ends on a network change, or on suspension, is not the feed's fault.
				const wasInterrupted =
					deviceState !== device.store.getState() && CONNECTION_ERRORS.includes(fetchError)
				if (device.isOnline() && !wasInterrupted) podcasts.updatePodcast(podcastId, { fetchError })
				throw error
			}
		})

	const refreshPodcasts = (targets: Podcast[], onPodcastDone = noop): Promise<void> =>
		runConcurrently(targets, MAX_CONCURRENT_FEEDS, ({ id }) =>
			refreshPodcast(id).then(onPodcastDone, onPodcastDone),
		)

	const refreshLibrary = async (): Promise<void> => {
		device.assertOnline()
		if (refreshStore.getState().totalCount > 0) return
		const targets = podcasts.listSubscribed()
		refreshStore.setState({ doneCount: 0, totalCount: targets.length })
		await refreshPodcasts(targets, () =>
			refreshStore.setState(({ doneCount }) => ({ doneCount: doneCount + 1 })),
		)
		refreshStore.setState({ doneCount: 0, totalCount: 0 })
		if (device.isOnline())
			settings.updateSettings({ lastRefreshAt: formatIsoDate(clock.getTime()) })
	}

	/** Fetches podcasts that sync or a backup added without their episodes. */
	const refreshUnfetched = coalesceCalls(() =>
		refreshPodcasts(
			podcasts
				.listSubscribed()
				.filter(({ lastFetchedAt, fetchError }) => !lastFetchedAt && !fetchError),
		),
	)

	/** Changes a podcast's address, its login or both, once the feed there has parsed. */
	const changeFeedAddress = (podcastId: string, address: string, newLogin?: Login): Promise<void> =>
		runExclusive(podcastId, async () => {
			const podcast = podcasts.getStoredPodcast(podcastId)
			if (!podcast) return
			const { feedUrl, login: urlLogin } = requireFeedAddress(address)
			const owner = podcasts.findByFeedUrl(feedUrl)
			if (owner?.isSubscribed && owner.id !== podcastId) {
				throw new AppError('feedUrlInUse', `Address belongs to podcastId ${owner.id}`)
			}
			const login = newLogin ?? urlLogin ?? (await logins.getLogin(podcastId))
			// An entered address can be a paid feed, which must not follow `itunes:new-feed-url`.
			const directoryId =
				hashFeedUrl(feedUrl) === hashFeedUrl(podcast.feedUrl) ? podcast.directoryId : null
			const result = await fetchFeed({ ...podcast, feedUrl, directoryId }, { login })
			if (!result) return
			if (login) await logins.saveLogin(podcastId, login)

			const changes = { ...result.changes, directoryId, hasLogin: login !== null }
			await storeResult(podcast, { ...result, changes })
		})

	return {
		refreshStore,
		refreshPodcast,
		refreshPodcasts,
		refreshLibrary,
		refreshUnfetched,
		changeFeedAddress,
		refreshStaleFeeds: async (): Promise<void> => {
			if (!device.isOnline()) return
			const { lastRefreshAt } = settings.getSettings()
			const isStale =
				!lastRefreshAt || Math.abs(clock.getTime() - Date.parse(lastRefreshAt)) >= HOUR_MS
			await (isStale ? refreshLibrary() : refreshUnfetched())
		},
	}
}
