import type { Subscription } from '@/types/podcast'
import { mergeSubscriptions } from '../library/subscription'
import { listFeedUrlHashes } from '../url/feedUrl'

/** Merges records that share a feed URL: devices can know one podcast under different ids. */
export const groupSubscriptions = (records: Subscription[]): Subscription[] => {
	const byUrlHash = new Map<string, Subscription>()
	for (const record of records) {
		const overlapping = new Set(
			listFeedUrlHashes(record).flatMap((hash) => byUrlHash.get(hash) ?? []),
		)
		const merged = [...overlapping].reduce(mergeSubscriptions, record)
		for (const hash of listFeedUrlHashes(merged)) byUrlHash.set(hash, merged)
	}
	return [...new Set(byUrlHash.values())]
}
