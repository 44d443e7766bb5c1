import { useCallback, useEffect } from 'react'
import { useStore } from 'zustand'
import { getPodcastId } from '@/helpers/episodeKey'
import type { Episode, EpisodeKey } from '@/types/episode'
import type { Progress } from '@/types/progress'
import { useApp, usePlayerState } from './useApp'
import { useAsyncValue } from './useAsync'

const useEpisodesRevision = (podcastId: string) =>
	useStore(useApp().episodes.store, ({ revisions }) => revisions[podcastId])

/** Undefined while loading, and null if the episode does not exist. */
export const useEpisode = (key: EpisodeKey): Episode | null | undefined => {
	const { episodes } = useApp()
	const loadEpisode = useCallback(() => episodes.loadEpisode(key), [episodes, key])
	const { value, isLoading } = useAsyncValue(loadEpisode, useEpisodesRevision(getPodcastId(key)))
	return isLoading ? episodes.getCachedEpisode(key) : (value ?? null)
}

export const useEpisodeDetails = (key: EpisodeKey) => {
	const { episodes } = useApp()
	const loadDetails = useCallback(() => episodes.loadDetails(key), [episodes, key])
	const { value, isLoading } = useAsyncValue(loadDetails, useEpisodesRevision(getPodcastId(key)))
	return isLoading ? undefined : value
}

export const useSortedEpisodes = (podcastId: string) => {
	const { library, preferences } = useApp()
	const order = useStore(preferences.store, () => preferences.getPrefs(podcastId).order)
	const listEpisodes = useCallback(
		() => library.listSortedEpisodes(podcastId),
		[library, podcastId],
	)
	return useAsyncValue(listEpisodes, `${useEpisodesRevision(podcastId)} ${order}`)
}

export const useProgress = (key: EpisodeKey): Progress => {
	const { progress, notices } = useApp()
	const podcastId = getPodcastId(key)
	useEffect(
		() => notices.reportFailure(progress.loadPodcast(podcastId)),
		[progress, notices, podcastId],
	)
	return useStore(progress.store, () => progress.getProgress(key))
}

export const useIsInPlayer = (key: EpisodeKey): boolean =>
	usePlayerState(({ episode }) => episode?.key === key)
