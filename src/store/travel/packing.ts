import { getRemainingSec } from '@/helpers/playback/progress'
import { estimateDurationSec } from '@/helpers/travel/estimates'
import type { Episode } from '@/types/episode'
import type { Travel } from '.'
import type { Core } from '../core'
import type { Library } from '../library'
import type { Queue } from '../queue'

type Dependencies = { library: Library; queue: Queue; travel: Travel }

export const createPacking = (core: Core, { library, queue, travel }: Dependencies) => {
	const { episodes, progress, preferences } = core

	/** The time left in `episode` at its podcast's speed. Requires its progress to be loaded. */
	const getListeningSec = (episode: Episode): number => {
		const remainingSec = getRemainingSec(episode, progress.getProgress(episode.key))
		return (
			(remainingSec ?? estimateDurationSec(episode)) / preferences.getPrefs(episode.podcastId).speed
		)
	}

	/**
	 * Proposes episodes that are not yet in Travel until they last `targetSec`: the queue's, then
	 * rounds of the next unplayed episode of each podcast in Library order.
	 */
	const proposeEpisodes = async (targetSec: number): Promise<Episode[]> => {
		const proposal: Episode[] = []
		const usedKeys = new Set(travel.listKeys())
		let totalSec = 0
		const addEpisode = (episode: Episode) => {
			proposal.push(episode)
			usedKeys.add(episode.key)
			totalSec += getListeningSec(episode)
		}

		for (const key of queue.listKeys()) {
			if (totalSec >= targetSec) return proposal
			const [episode] = await Promise.all([
				episodes.loadEpisode(key),
				progress.loadForEpisodes([key]),
			])
			if (episode && !usedKeys.has(key)) addEpisode(episode)
		}

		// A podcast that contributes an episode is appended again for the next round.
		const podcastIds = library
			.listSortedPodcasts()
			.filter(({ unplayedCount }) => unplayedCount > 0)
			.map(({ id }) => id)
		for (const podcastId of podcastIds) {
			if (totalSec >= targetSec) break
			const candidates = await library.listEpisodesByProgress(podcastId)
			const next = candidates.find(
				({ key }) => !usedKeys.has(key) && !progress.getProgress(key).played,
			)
			if (!next) continue
			addEpisode(next)
			podcastIds.push(podcastId)
		}
		return proposal
	}

	return { getListeningSec, proposeEpisodes }
}
