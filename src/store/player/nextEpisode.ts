import { listSuccessors } from '@/helpers/playback/bounds'
import type { Episode, EpisodeKey } from '@/types/episode'
import type { Core } from '../core'
import type { Downloads } from '../downloads'
import type { Library } from '../library'

export const createNextEpisodeFinder = (core: Core, library: Library, downloads: Downloads) => {
	const { device, episodes, preferences, progress } = core

	const canPlay = (key: EpisodeKey): boolean =>
		device.isOnline() || downloads.getLocalPath(key) !== null

	const findInQueue = async (finished: Episode, queueKeys: EpisodeKey[]) => {
		for (const key of listSuccessors(queueKeys, queueKeys.indexOf(finished.key)).filter(canPlay)) {
			const episode = await episodes.loadEpisode(key)
			if (episode) return episode
		}
		return undefined
	}

	const findInPodcast = async (finished: Episode) => {
		if (!preferences.getPrefs(finished.podcastId).continuePlaying) return undefined
		const sorted = await library.listSortedEpisodes(finished.podcastId)
		const finishedIndex = sorted.findIndex(({ key }) => key === finished.key)
		return listSuccessors(sorted, finishedIndex).find(
			({ key }) => canPlay(key) && !progress.getProgress(key).played,
		)
	}

	return {
		canPlay,
		/** `queueKeys` is the queue before `finished` was removed from it. */
		findNextEpisode: async (
			finished: Episode,
			queueKeys: EpisodeKey[],
		): Promise<Episode | undefined> => {
			const next = (await findInQueue(finished, queueKeys)) ?? (await findInPodcast(finished))
			if (next) await progress.loadPodcast(next.podcastId)
			return next
		},
	}
}
