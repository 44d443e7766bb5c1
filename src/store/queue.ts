import { difference } from 'es-toolkit'
import { t } from '@/locales'
import type { EpisodeKey } from '@/types/episode'
import type { Core } from './core'
import { createEpisodeList } from './episodeList'

export const createQueue = (core: Core) => {
	const { notices, preferences, playerStore, events } = core
	const list = createEpisodeList(core, 'queue')

	events.episodesPublished.addListener(({ podcastId, episodes }) => {
		if (!preferences.getPrefs(podcastId).autoQueue) return
		list.setKeys([...list.listKeys(), ...episodes.map(({ key }) => key).reverse()])
	})

	return {
		...list,
		addToEnd: (key: EpisodeKey): void => list.moveEpisode(key, list.listKeys().length),
		/** Inserts `key` after the episode in the player, or first if that is not queued. */
		addAsNext: (key: EpisodeKey): void => {
			const currentKey = playerStore.getState().episode?.key
			if (key === currentKey && list.hasEpisode(key)) return
			const currentIndex = difference(list.listKeys(), [key]).findIndex(
				(other) => other === currentKey,
			)
			list.moveEpisode(key, currentIndex + 1)
		},
		removeWithUndo: (key: EpisodeKey): void => {
			const index = list.listKeys().indexOf(key)
			list.removeEpisodes([key])
			notices.showNotice(t('queue.removed'), () => list.moveEpisode(key, index))
		},
		replaceWithUndo: (keys: EpisodeKey[]): void => {
			const previousKeys = list.listKeys()
			list.setKeys(keys)
			const text = t(keys.length > 0 ? 'queue.replaced' : 'queue.cleared')
			notices.showNotice(text, () => list.setKeys(previousKeys))
		},
	}
}

export type Queue = ReturnType<typeof createQueue>
