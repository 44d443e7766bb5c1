import { sumBy } from 'es-toolkit'
import { AppError } from '@/helpers/errors'
import { t } from '@/locales'
import type { EpisodeKey } from '@/types/episode'
import type { Core } from '../core'
import type { Downloads } from '../downloads'
import { createEpisodeList } from '../episodeList'
import { NOTICE_DURATION_MS } from '../notices'
import type { Player } from '../player'
import type { Queue } from '../queue'

type Dependencies = { queue: Queue; downloads: Downloads; player: Player }

export const createTravel = (core: Core, { queue, downloads, player }: Dependencies) => {
	const { notices, progress } = core
	const list = createEpisodeList(core, 'travel')

	/** Deletion of the files waits for the Undo period, so Undo also works offline. */
	const removeWithUndo = (keys: EpisodeKey[]): void => {
		const previousKeys = list.listKeys()
		const deletedKeys = keys.filter(
			(key) => downloads.getDownload(key)?.source === 'travel' && !queue.hasEpisode(key),
		)
		list.removeEpisodes(keys)
		downloads.deleteDownloads(deletedKeys, NOTICE_DURATION_MS)
		notices.showNotice(t('travel.removed', { count: keys.length }), () => {
			list.setKeys([...previousKeys, ...list.listKeys()])
			downloads.enqueueDownloads(deletedKeys, 'travel')
		})
	}

	return {
		...list,
		removeWithUndo,
		countReady: (): number =>
			sumBy(list.listKeys(), (key) => Number(downloads.getDownload(key)?.state === 'done')),
		addEpisodes: async (keys: EpisodeKey[]): Promise<void> => {
			await progress.loadForEpisodes(keys)
			list.setKeys([...list.listKeys(), ...keys])
			downloads.enqueueDownloads(keys, 'travel')
		},
		/** Replaces the queue and starts at the first playable episode, preferring unplayed ones. */
		playAll: async (): Promise<void> => {
			const playableKeys = list.listKeys().filter(player.canPlay)
			await progress.loadForEpisodes(playableKeys)
			const firstKey =
				playableKeys.find((key) => !progress.getProgress(key).played) ?? playableKeys[0]
			if (!firstKey) throw new AppError('notDownloaded', 'Travel has no playable episode')
			queue.replaceWithUndo(list.listKeys())
			await player.playEpisode(firstKey)
		},
		downloadMissingFiles: async (): Promise<void> => {
			const keys = list.listKeys().filter((key) => {
				const download = downloads.getDownload(key)
				return !download || download.error === 'fileMissing'
			})
			await progress.loadForEpisodes(keys)
			downloads.enqueueDownloads(keys, 'travel')
		},
	}
}

export type Travel = ReturnType<typeof createTravel>
