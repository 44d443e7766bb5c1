import { range } from 'es-toolkit'
import { createEpisodeKey } from '@/helpers/episodeKey'
import { createSubscription } from '@/helpers/library/subscription'
import { createExternalProgress } from '@/helpers/playback/progress'
import type { SyncRecords } from '@/service/sync/types'

const PODCAST_COUNT = 300
const FIRST_TIMESTAMP = Date.UTC(2020, 0)

/** 300 subscriptions and `recordCount` progress records, oldest first; every tenth is unfinished. */
export const createSyncRecords = (recordCount: number): SyncRecords => {
	const subscriptions = range(PODCAST_COUNT).map((index) => ({
		...createSubscription(
			`https://feeds.publisher-${index}.test/shows/a-rather-long-name-of-a-show/episodes.rss`,
		),
		isSubscribed: true,
		updatedAt: FIRST_TIMESTAMP,
	}))
	const entries = range(recordCount).map((index) => {
		const key = createEpisodeKey(subscriptions[index % PODCAST_COUNT]?.id ?? '', `guid-${index}`)
		const played = index % 10 > 0
		return [
			key,
			createExternalProgress(played, played ? 0 : 1234, FIRST_TIMESTAMP + index * 60_000),
		] as const
	})
	return { subscriptions, progress: new Map(entries) }
}
