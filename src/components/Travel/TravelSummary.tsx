import { sumBy } from 'es-toolkit'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { formatBytes, formatDuration, joinLabels } from '@/helpers/format'
import { estimateBytes } from '@/helpers/travel/estimates'
import { useApp } from '@/hooks/useApp'
import { useAsyncValue } from '@/hooks/useAsync'
import type { EpisodeKey } from '@/types/episode'
import { SummaryCard } from '../Controls/Card'

type TravelSummaryProps = { keys: EpisodeKey[] }

export const TravelSummary = ({ keys }: TravelSummaryProps) => {
	const { t } = useTranslation()
	const { travel, packing, downloads, episodes, progress, preferences } = useApp()
	const loadEpisodes = useCallback(async () => {
		await progress.loadForEpisodes(keys)
		return episodes.loadEpisodes(keys)
	}, [episodes, progress, keys])
	const { value: loaded = [] } = useAsyncValue(loadEpisodes)
	const { rows } = useStore(downloads.store)
	// The listening time depends on each podcast's speed.
	useStore(preferences.store)

	const readyCount = travel.countReady()
	const readyEpisodes = loaded.filter(({ key }) => rows.get(key)?.state === 'done')
	const duration = useStore(progress.store, () =>
		formatDuration(sumBy(readyEpisodes, packing.getListeningSec)),
	)
	const totalBytes = sumBy(
		loaded,
		(episode) => rows.get(episode.key)?.bytesTotal ?? estimateBytes(episode),
	)

	return (
		<SummaryCard
			title={t('travel.readyCount', { readyCount, totalCount: keys.length })}
			detail={joinLabels(formatBytes(totalBytes), t('travel.readyTime', { duration }))}
			fraction={readyCount / keys.length}
		/>
	)
}
