import { DAY_MS } from '@/constants/time'
import type { Podcast } from '@/types/podcast'
import type { SortMode } from '@/types/settings'
import { compareIsoDates } from '../time'

const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true })

const countDaysSince = (date: string, nowMs: number) =>
	Math.max(0, nowMs - Date.parse(date)) / DAY_MS

/** Lower ranks come first; a podcast that was never played ranks last. */
export const getMagicRank = (podcast: Podcast, nowMs: number): number => {
	if (!podcast.lastPlayedAt) return Number.MAX_VALUE
	const latestEpisodeAt = podcast.latestEpisodeAt ?? podcast.subscribedAt
	return countDaysSince(podcast.lastPlayedAt, nowMs) + 0.5 * countDaysSince(latestEpisodeAt, nowMs)
}

const compareTitles = (first: Podcast, second: Podcast) =>
	collator.compare(first.title, second.title)

const compareRecency = (first: Podcast, second: Podcast) =>
	compareIsoDates(second.latestEpisodeAt, first.latestEpisodeAt) || compareTitles(first, second)

export const sortPodcasts = (podcasts: Podcast[], sortMode: SortMode, nowMs: number): Podcast[] => {
	if (sortMode === 'alpha') return [...podcasts].sort(compareTitles)
	if (sortMode === 'recent') return [...podcasts].sort(compareRecency)
	return podcasts
		.map((podcast) => ({ podcast, rank: getMagicRank(podcast, nowMs) }))
		.sort((a, b) => a.rank - b.rank || compareRecency(a.podcast, b.podcast))
		.map(({ podcast }) => podcast)
}
