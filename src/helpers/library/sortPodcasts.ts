import { memoize } from 'es-toolkit'
import { DAY_MS } from '@/constants/time'
import type { Podcast } from '@/types/podcast'
import type { SortMode } from '@/types/settings'
import { compareStrings } from '../text/compare'
import { normalizeForSearch } from '../text/search'

/** Ignores case and accents, and orders numbers by value, at a fraction of `Intl.Collator`'s cost. */
const getSortKey = memoize((title: string) =>
	normalizeForSearch(title).replace(/\d+/g, (digits) => digits.padStart(12, '0')),
)

const countDaysSince = (date: string, nowMs: number) =>
	Math.max(0, nowMs - Date.parse(date)) / DAY_MS

/** Lower ranks come first; a podcast that was never played ranks last. */
export const getMagicRank = (podcast: Podcast, nowMs: number): number => {
	if (!podcast.lastPlayedAt) return Number.MAX_VALUE
	const latestEpisodeAt = podcast.latestEpisodeAt ?? podcast.subscribedAt
	return countDaysSince(podcast.lastPlayedAt, nowMs) + 0.5 * countDaysSince(latestEpisodeAt, nowMs)
}

const compareTitles = (first: Podcast, second: Podcast) =>
	compareStrings(getSortKey(first.title), getSortKey(second.title))

const compareRecency = (first: Podcast, second: Podcast) =>
	compareStrings(second.latestEpisodeAt, first.latestEpisodeAt) || compareTitles(first, second)

export const sortPodcasts = (podcasts: Podcast[], sortMode: SortMode, nowMs: number): Podcast[] => {
	if (sortMode === 'alpha') return [...podcasts].sort(compareTitles)
	if (sortMode === 'recent') return [...podcasts].sort(compareRecency)
	return podcasts
		.map((podcast) => ({ podcast, rank: getMagicRank(podcast, nowMs) }))
		.sort((a, b) => a.rank - b.rank || compareRecency(a.podcast, b.podcast))
		.map(({ podcast }) => podcast)
}
