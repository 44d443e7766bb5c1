import { startTransition, useCallback, useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { getPodcastId } from '@/helpers/episodeKey'
import type { EpisodeScan } from '@/store/listening/librarySearch'
import type { Episode, EpisodeKey } from '@/types/episode'
import type { Progress } from '@/types/progress'
import { useApp, usePlayerState } from './useApp'
import { useAsyncValue } from './useAsync'

const PRELOADED_ROW_COUNT = 15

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

/** The results of the memoized `runScan` so far. Earlier results stay until new ones arrive. */
export const useEpisodeScan = (runScan: EpisodeScan, isEnabled = true) => {
	const { notices, episodes, progress } = useApp()
	const [result, setResult] = useState({ runScan, keys: [] as EpisodeKey[], isComplete: false })
	useEffect(() => {
		if (!isEnabled) return
		const controller = new AbortController()
		// Loading the first rows beforehand lets the list lay them out once, in an interruptible render.
		const showResults = async (keys: EpisodeKey[], isComplete: boolean) => {
			const firstKeys = keys.slice(0, PRELOADED_ROW_COUNT)
			await Promise.all([episodes.loadEpisodes(firstKeys), progress.loadForEpisodes(firstKeys)])
			if (!controller.signal.aborted)
				startTransition(() => setResult({ runScan, keys, isComplete }))
		}
		notices.reportFailure(runScan(showResults, controller.signal))
		return () => controller.abort()
	}, [runScan, isEnabled, notices, episodes, progress])
	return { keys: result.keys, isComplete: result.isComplete && result.runScan === runScan }
}
