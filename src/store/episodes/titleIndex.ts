import { isString } from 'es-toolkit'
import { iterateInSlices } from '@/helpers/async'
import { getEpisodeHash, joinEpisodeKey } from '@/helpers/episodeKey'
import { HASH_LENGTH } from '@/helpers/hash'
import { containsAllTerms, normalizeForSearch } from '@/helpers/text/search'
import type { YieldIfBusy } from '@/types/async'
import type { Episode, EpisodeKey } from '@/types/episode'
import type { Database } from '../database'

const getStorageKey = (podcastId: string) => `titles/${podcastId}`

/**
 * One line per stored episode: its hash, then its normalized title. It answers "which episodes
 * exist" and title searches at about a tenth of the size of the episode list.
 */
export const createTitleIndex = (database: Database, yieldIfBusy: YieldIfBusy) => ({
	/** Returns a function that writes the index of `episodes` synchronously. */
	prepareWrite: async (podcastId: string, episodes: Episode[]): Promise<() => void> => {
		const lines: string[] = []
		await iterateInSlices(episodes, yieldIfBusy, ({ key, title }) => {
			lines.push(getEpisodeHash(key) + normalizeForSearch(title).replaceAll('\n', ' '))
		})
		if (lines.length === 0) return () => database.removeValue(getStorageKey(podcastId))
		const json = JSON.stringify(lines.join('\n'))
		return () => database.writeJson(getStorageKey(podcastId), json)
	},

	/** The keys of the episodes whose titles contain all `terms`; no terms match every episode. */
	findKeys: async (podcastId: string, terms: string[] = []): Promise<EpisodeKey[]> => {
		const text = await database.readValue(getStorageKey(podcastId), isString)
		if (!text || !containsAllTerms(text, terms)) return []
		return text
			.split('\n')
			.filter((line) => containsAllTerms(line.slice(HASH_LENGTH), terms))
			.map((line) => joinEpisodeKey(podcastId, line.slice(0, HASH_LENGTH)))
	},
})

export type TitleIndex = ReturnType<typeof createTitleIndex>
