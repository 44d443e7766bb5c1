import { mergeEpisodes, type MergeResult } from '@/helpers/library/mergeEpisodes'
import { getEffectiveDate, sortEpisodes } from '@/helpers/library/sortEpisodes'
import { findLatestDate, formatIsoDate } from '@/helpers/time'
import type { Feed } from '@/types/feed'
import type { Podcast } from '@/types/podcast'
import type { Core } from '../core'
import { createEpisodeWriter } from '../episodes/writer'

type StoreFeedOptions = {
	/** Removes stored episodes that are neither in the feed nor referenced. */
	shouldRemoveUnlisted?: boolean
	/** Called at commit time; its result is saved in the same batch as the episodes. */
	getUpdatedPodcast: () => Podcast | undefined
}

export const createFeedStorer = (core: Core) => {
	const { services, device, podcasts, progress, references, events } = core
	const { updateEpisodes } = createEpisodeWriter(core)

	const emitPublishedEpisodes = (previous: Podcast | undefined, { addedEpisodes }: MergeResult) => {
		if (!previous?.isSubscribed || !previous.lastFetchedAt) return
		// A truncated feed can have hidden old episodes that are newer than `latestEpisodeAt`.
		const wasTruncated = previous.fetchError === 'feedTruncated'
		const minDate = findLatestDate([
			previous.latestEpisodeAt,
			wasTruncated ? previous.subscribedAt : null,
		])
		const episodes = addedEpisodes.filter(
			(episode) =>
				getEffectiveDate(episode) >= (minDate ?? '') && !progress.getProgress(episode.key).played,
		)
		if (episodes.length === 0) return
		events.episodesPublished.emitEvent({
			podcastId: previous.id,
			episodes: sortEpisodes(episodes, 'newest'),
		})
	}

	const storeFeed = (podcastId: string, feed: Feed, options: StoreFeedOptions): Promise<void> =>
		updateEpisodes(podcastId, async (storedEpisodes) => {
			if (!options.getUpdatedPodcast()?.isSubscribed) return null
			const merged = await mergeEpisodes({
				podcastId,
				storedEpisodes,
				feedEpisodes: feed.episodes,
				fetchedAt: formatIsoDate(services.clock.getTime()),
				yieldIfBusy: device.yieldIfBusy,
			})
			const referencedKeys = references.listKeys()
			const keptEpisodes =
				options.shouldRemoveUnlisted && !feed.isTruncated
					? merged.unlistedEpisodes.filter(({ key }) => referencedKeys.has(key))
					: merged.unlistedEpisodes

			return {
				episodes: [...merged.episodes, ...keptEpisodes],
				details: merged.details,
				onCommit: () => {
					const previous = podcasts.getStoredPodcast(podcastId)
					const podcast = options.getUpdatedPodcast()
					if (podcast) podcasts.savePodcast(podcast)
					progress.copyRecords(podcastId, merged.changedKeys)
					references.replaceKeys(merged.changedKeys)
					emitPublishedEpisodes(previous, merged)
				},
			}
		})

	return { storeFeed }
}
