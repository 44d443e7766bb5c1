import { difference, uniq } from 'es-toolkit'
import * as v from 'valibot'
import { createStore } from 'zustand/vanilla'
import { getPodcastId } from '@/helpers/episodeKey'
import { formatIsoDate } from '@/helpers/time'
import { episodeKeySchema, type EpisodeKey } from '@/types/episode'
import { createTypeGuard, isoDateSchema } from '@/types/schema'
import type { Core } from './core'

/** An item's position is its array index. */
const isStoredList = createTypeGuard(
	v.array(v.object({ episodeKey: episodeKeySchema, addedAt: isoDateSchema })),
)

/** A stored, ordered list of distinct episodes: the base of the queue and of Travel. */
export const createEpisodeList = (core: Core, storageKey: 'queue' | 'travel') => {
	const { services, database, references, events } = core
	const store = createStore<{ keys: EpisodeKey[] }>(() => ({ keys: [] }))
	let addedDates = new Map<EpisodeKey, string>()

	const listKeys = (): EpisodeKey[] => store.getState().keys

	const applyItems = (items: { episodeKey: EpisodeKey; addedAt: string }[]) => {
		addedDates = new Map(items.map(({ episodeKey, addedAt }) => [episodeKey, addedAt]))
		store.setState({ keys: [...addedDates.keys()] })
	}

	const setKeys = (keys: EpisodeKey[]): void => {
		const now = formatIsoDate(services.clock.getTime())
		const items = uniq(keys).map((episodeKey) => ({
			episodeKey,
			addedAt: addedDates.get(episodeKey) ?? now,
		}))
		database.writeValue(storageKey, items)
		applyItems(items)
	}

	const removeEpisodes = (keys: EpisodeKey[]): void => {
		if (keys.some((key) => addedDates.has(key))) setKeys(difference(listKeys(), keys))
	}

	references.addHolder({
		listKeys,
		replaceKeys: (keyChanges) => setKeys(listKeys().map((key) => keyChanges.get(key) ?? key)),
	})
	events.podcastUnsubscribed.addListener(({ podcastId, isRemote }) => {
		if (!isRemote) removeEpisodes(listKeys().filter((key) => getPodcastId(key) === podcastId))
	})

	return {
		store,
		listKeys,
		setKeys,
		removeEpisodes,
		hasEpisode: (key: EpisodeKey): boolean => addedDates.has(key),
		/** Inserts `key` at `index`, removing it from its previous position. */
		moveEpisode: (key: EpisodeKey, index: number): void => {
			const keys = difference(listKeys(), [key])
			keys.splice(Math.max(0, index), 0, key)
			setKeys(keys)
		},
		loadState: async (): Promise<void> =>
			applyItems((await database.readValue(storageKey, isStoredList)) ?? []),
	}
}
