import { getPodcastId, replacePodcastId } from '@/helpers/episodeKey'
import { createKeyedMutex } from '@/helpers/async'
import { createPodcast, mergeSubscriptions, UNFETCHED_FIELDS } from '@/helpers/library/subscription'
import type { Podcast, Subscription } from '@/types/podcast'
import type { Core } from '../core'
import { createEpisodeWriter } from '../episodes/writer'
import { createUnsubscriber } from './unsubscribe'

/** Keeps one podcast record per feed when records arrive from elsewhere or feeds move. */
export const createPodcastMerger = (core: Core) => {
	const { services, podcasts, episodes, progress, preferences, references, events } = core
	const { addEpisodes } = createEpisodeWriter(core)
	const { prunePodcast } = createUnsubscriber(core)
	const runExclusive = createKeyedMutex()

	const applySubscription = (podcastId: string, incoming: Subscription) => {
		const local = podcasts.getStoredPodcast(podcastId)
		if (!local) return
		const merged = mergeSubscriptions(local, incoming)
		const hasUnsubscribed = local.isSubscribed && !merged.isSubscribed
		podcasts.updatePodcast(podcastId, { ...merged, ...(hasUnsubscribed && UNFETCHED_FIELDS) })
		if (hasUnsubscribed) events.podcastUnsubscribed.emitEvent({ podcastId, isRemote: true })
	}

	/** Moves the progress, references and preferences of `duplicate` to `podcastId`. */
	const absorbDuplicate = async (podcastId: string, duplicate: Podcast) => {
		await progress.loadPodcast(duplicate.id)
		const records = await progress.readRecords(duplicate.id)
		const referencedKeys = [...references.listKeys()].filter(
			(key) => getPodcastId(key) === duplicate.id,
		)
		await addEpisodes(podcastId, await episodes.loadEpisodes(referencedKeys), () => {
			const oldKeys = [...referencedKeys, ...records.keys()]
			const keyChanges = new Map(oldKeys.map((key) => [key, replacePodcastId(key, podcastId)]))
			progress.copyRecords(podcastId, keyChanges)
			references.replaceKeys(keyChanges)
			const prefs =
				preferences.getCustomPrefs(podcastId) ?? preferences.getCustomPrefs(duplicate.id)
			if (prefs) preferences.updatePrefs(podcastId, prefs)
			applySubscription(podcastId, duplicate)
			podcasts.updatePodcast(duplicate.id, { isSubscribed: false, updatedAt: 0 })
		})
		await prunePodcast(duplicate.id)
		podcasts.removePodcast(duplicate.id)
	}

	/** Merges all podcasts that share a feed URL with `subscription`; resolves with the one left. */
	const mergeDuplicates = (subscription: Subscription): Promise<Podcast | undefined> =>
		runExclusive('duplicates', async () => {
			const [survivor, ...duplicates] = podcasts
				.listMatches(subscription)
				.sort((a, b) => Number(b.hasLogin) - Number(a.hasLogin) || b.episodeCount - a.episodeCount)
			for (const duplicate of duplicates)
				if (survivor) await absorbDuplicate(survivor.id, duplicate)
			return survivor
		})

	/** Merges a record from sync or a backup into the library; resolves with the local podcast id. */
	const mergeSubscription = async (incoming: Subscription): Promise<string> => {
		const local = await mergeDuplicates(incoming)
		if (!local) {
			podcasts.savePodcast(createPodcast(incoming, services.clock.getTime()))
			return incoming.id
		}
		applySubscription(local.id, incoming)
		if (local.isSubscribed && !podcasts.getStoredPodcast(local.id)?.isSubscribed)
			await prunePodcast(local.id)
		return local.id
	}

	/** An unsubscribed record of the new URL was a duplicate, so it does not unsubscribe `podcast`. */
	const mergeAfterMove = async (podcast: Podcast): Promise<void> => {
		const timestamps = podcasts
			.listMatches(podcast)
			.map(({ isSubscribed, updatedAt }) => (isSubscribed ? updatedAt : updatedAt + 1))
		podcasts.updatePodcast(podcast.id, { updatedAt: Math.max(...timestamps) })
		await mergeDuplicates(podcast)
	}

	return { mergeAfterMove, mergeSubscription }
}

export type PodcastMerger = ReturnType<typeof createPodcastMerger>
