import { t } from '@/locales'
import type { YieldIfBusy } from '@/types/async'
import type { Episode, EpisodeDetails, EpisodeKey } from '@/types/episode'
import type { FeedEpisode } from '@/types/feed'
import { iterateInSlices } from '../async'
import { createEpisodeKey } from '../episodeKey'
import { matchEpisodes } from './matchEpisodes'

type MergeInput = {
	podcastId: string
	storedEpisodes: Episode[]
	feedEpisodes: FeedEpisode[]
	fetchedAt: string
	yieldIfBusy: YieldIfBusy
}

export type MergeResult = {
	/** Every episode that is in the feed. */
	episodes: Episode[]
	details: Map<EpisodeKey, EpisodeDetails>
	addedEpisodes: Episode[]
	/** Stored episodes that are no longer in the feed. */
	unlistedEpisodes: Episode[]
	/** Old key to new key, for episodes whose guid changed. */
	changedKeys: Map<EpisodeKey, EpisodeKey>
}

export const mergeEpisodes = async (input: MergeInput): Promise<MergeResult> => {
	const { podcastId, storedEpisodes, feedEpisodes, fetchedAt, yieldIfBusy } = input
	const storedById = new Map(storedEpisodes.map((episode) => [episode.id, episode]))
	const feedIds = new Set(feedEpisodes.map(({ id }) => id))
	const departedEpisodes = storedEpisodes.filter(({ id }) => !feedIds.has(id))
	const arrivedEpisodes = feedEpisodes.filter(({ id }) => !storedById.has(id))
	const renamedEpisodes = matchEpisodes(arrivedEpisodes, departedEpisodes)
	const maxSequence = storedEpisodes.reduce((max, { sequence }) => Math.max(max, sequence), 0)

	const episodes: Episode[] = []
	const addedEpisodes: Episode[] = []
	const details = new Map<EpisodeKey, EpisodeDetails>()
	const changedKeys = new Map<EpisodeKey, EpisodeKey>()

	await iterateInSlices(feedEpisodes, yieldIfBusy, (feedEpisode, index) => {
		const previous = storedById.get(feedEpisode.id) ?? renamedEpisodes.get(feedEpisode)
		const episode: Episode = {
			key: createEpisodeKey(podcastId, feedEpisode.id),
			id: feedEpisode.id,
			podcastId,
			title: feedEpisode.title || t('episode.untitled'),
			publishedAt: feedEpisode.publishedAt ?? previous?.publishedAt ?? fetchedAt,
			firstSeenAt: previous?.firstSeenAt ?? fetchedAt,
			sequence: previous?.sequence ?? maxSequence + feedEpisodes.length - index,
			durationSec: feedEpisode.durationSec,
			enclosureUrl: feedEpisode.enclosureUrl,
			enclosureType: feedEpisode.enclosureType,
			enclosureBytes: feedEpisode.enclosureBytes,
		}
		episodes.push(episode)
		details.set(episode.key, feedEpisode.details)
		if (!previous) addedEpisodes.push(episode)
		else if (previous.key !== episode.key) changedKeys.set(previous.key, episode.key)
	})

	const unlistedEpisodes = departedEpisodes.filter(({ key }) => !changedKeys.has(key))
	return { episodes, details, addedEpisodes, unlistedEpisodes, changedKeys }
}
