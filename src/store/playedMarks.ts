import { getPodcastId } from '@/helpers/episodeKey'
import { sortEpisodes } from '@/helpers/library/sortEpisodes'
import { applyPlayedState, getResumePosition } from '@/helpers/playback/progress'
import { getNextTimestamp } from '@/helpers/time'
import { t } from '@/locales'
import type { EpisodeKey } from '@/types/episode'
import type { Progress, ProgressMap } from '@/types/progress'
import type { Core } from './core'
import type { Player } from './player'
import type { Queue } from './queue'

/** Marks episodes played or unplayed, with Undo. */
export const createPlayedMarks = (core: Core, player: Player, queue: Queue) => {
	const { notices, episodes, progress } = core
	const { clock } = core.services

	const updateRecords = (
		podcastId: string,
		records: ProgressMap,
		getRecord: (record: Progress, key: EpisodeKey) => Progress,
	) =>
		progress.setRecords(
			podcastId,
			new Map(Array.from(records, ([key, record]) => [key, getRecord(record, key)])),
		)

	const isInPlayer = (records: ProgressMap) => {
		const { episode } = player.store.getState()
		return episode !== null && records.has(episode.key)
	}

	const restoreRecords = (podcastId: string, records: ProgressMap) => {
		updateRecords(podcastId, records, (record, key) => ({
			...record,
			updatedAt: getNextTimestamp(progress.getProgress(key).updatedAt, clock.getTime()),
		}))
		if (isInPlayer(records)) player.applyStoredProgress()
	}

	const markEpisodes = async (podcastId: string, keys: EpisodeKey[], played: boolean) => {
		await progress.loadPodcast(podcastId)
		const previous: ProgressMap = new Map()
		for (const key of keys) {
			const record = progress.getProgress(key)
			// A bulk "unplayed" leaves the positions of started episodes alone.
			const isReset = keys.length === 1 && getResumePosition(record) > 0
			if (record.played !== played || isReset) previous.set(key, record)
		}
		if (previous.size === 0) return
		const previousQueueKeys = queue.listKeys()

		updateRecords(podcastId, previous, (record) =>
			applyPlayedState(record, played, clock.getTime()),
		)
		if (isInPlayer(previous)) {
			if (played) player.finishEpisode({ shouldPlayNext: player.store.getState().isPlaying })
			else player.applyStoredProgress()
		}
		const text = t(played ? 'episode.markedPlayed' : 'episode.markedUnplayed', {
			count: previous.size,
		})
		notices.showNotice(text, () => {
			restoreRecords(podcastId, previous)
			queue.setKeys([
				...previousQueueKeys.filter((key) => previous.has(key) || queue.hasEpisode(key)),
				...queue.listKeys(),
			])
		})
	}

	const listKeysNewestFirst = async (podcastId: string) =>
		sortEpisodes(await episodes.listEpisodes(podcastId), 'newest').map(({ key }) => key)

	return {
		markEpisode: (key: EpisodeKey, played: boolean): Promise<void> =>
			markEpisodes(getPodcastId(key), [key], played),
		markAllEpisodes: async (podcastId: string, played: boolean): Promise<void> =>
			markEpisodes(podcastId, await listKeysNewestFirst(podcastId), played),
		markOlderEpisodes: async (key: EpisodeKey, played: boolean): Promise<void> => {
			const keys = await listKeysNewestFirst(getPodcastId(key))
			const olderKeys = keys.includes(key) ? keys.slice(keys.indexOf(key) + 1) : []
			await markEpisodes(getPodcastId(key), olderKeys, played)
		},
	}
}
