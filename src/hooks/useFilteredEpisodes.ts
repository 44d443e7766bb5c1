import { useDeferredValue, useMemo } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { filterByQuery } from '@/helpers/text/search'
import { useApp } from './useApp'
import { useSortedEpisodes } from './useEpisodes'

export const EPISODE_FILTERS = ['all', 'unplayed', 'played'] as const

export type EpisodeFilter = (typeof EPISODE_FILTERS)[number]

export const useFilteredEpisodes = (podcastId: string, filter: EpisodeFilter, query: string) => {
	const { progress } = useApp()
	const { value, ...result } = useSortedEpisodes(podcastId)
	const deferredQuery = useDeferredValue(query)
	const matches = useMemo(
		() => filterByQuery(value ?? [], deferredQuery, ({ title }) => title),
		[value, deferredQuery],
	)
	const episodes = useStore(
		progress.store,
		useShallow(() =>
			filter === 'all'
				? matches
				: matches.filter(({ key }) => progress.getProgress(key).played === (filter === 'played')),
		),
	)
	return { ...result, episodes }
}
