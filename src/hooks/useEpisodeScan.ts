import { startTransition, useEffect, useState } from 'react'
import type { EpisodeScan } from '@/store/listening/librarySearch'
import type { EpisodeKey } from '@/types/episode'
import { useApp } from './useApp'

const FIRST_SCREEN_ROW_COUNT = 15
const ROWS_PER_FRAME = 3

/** Grows a short list by a few rows a frame, since mounting a screenful at once would stall typing. */
export const useGradualList = <Item>(items: Item[]): Item[] => {
	const [mountedCount, setMountedCount] = useState(0)
	const nextCount = Math.min(mountedCount + ROWS_PER_FRAME, items.length, FIRST_SCREEN_ROW_COUNT)
	useEffect(() => {
		const frameId = requestAnimationFrame(() => setMountedCount(nextCount))
		return () => cancelAnimationFrame(frameId)
	}, [nextCount])
	return nextCount < FIRST_SCREEN_ROW_COUNT ? items.slice(0, nextCount) : items
}

/** The results of the memoized `runScan` so far. Earlier results stay until new ones arrive. */
export const useEpisodeScan = (runScan: EpisodeScan, isEnabled = true) => {
	const { notices, episodes, progress } = useApp()
	const [result, setResult] = useState({ runScan, keys: [] as EpisodeKey[], isComplete: false })
	useEffect(() => {
		if (!isEnabled) return
		const controller = new AbortController()
		// Loading the first rows beforehand lets the list lay them out once, in an interruptible render.
		const showResults = async (keys: EpisodeKey[], isComplete: boolean) => {
			const firstKeys = keys.slice(0, FIRST_SCREEN_ROW_COUNT)
			await Promise.all([episodes.loadEpisodes(firstKeys), progress.loadForEpisodes(firstKeys)])
			if (!controller.signal.aborted)
				startTransition(() => setResult({ runScan, keys, isComplete }))
		}
		notices.reportFailure(runScan(showResults, controller.signal))
		return () => controller.abort()
	}, [runScan, isEnabled, notices, episodes, progress])
	return { keys: result.keys, isComplete: result.isComplete && result.runScan === runScan }
}
