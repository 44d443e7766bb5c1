import type { YieldIfBusy } from '@/types/async'
import type { EpisodeKey } from '@/types/episode'
import { getPodcastId } from '../episodeKey'
import {
	decodeRecords,
	encodeRecords,
	getShardKey,
	GROUP_OVERHEAD,
	RECORD_LENGTH,
	type ProgressShard,
} from './progressCodec'

type Candidate = { key: EpisodeKey; updatedAt: number }

/** Sorts only the candidates at or below the `count`-th timestamp, which a numeric sort finds. */
const listOldest = (candidates: Candidate[], count: number): Candidate[] => {
	const timestamps = Float64Array.from(candidates, ({ updatedAt }) => updatedAt).sort()
	const cutoff = timestamps[count] ?? Infinity
	return candidates
		.filter(({ updatedAt }) => updatedAt <= cutoff)
		.sort((a, b) => a.updatedAt - b.updatedAt || (a.key < b.key ? -1 : 1))
}

/**
 * Removes the oldest played records until `excessBytes` are freed, and returns the changed shards.
 * The order is deterministic, so devices that hold evicted records do not rewrite them in turn.
 */
export const evictRecords = async (
	shards: ReadonlyMap<string, ProgressShard>,
	excessBytes: number,
	yieldIfBusy: YieldIfBusy,
): Promise<Map<string, ProgressShard>> => {
	const candidates: Candidate[] = []
	for (const shard of shards.values()) {
		for (const [podcastId, text] of shard) {
			decodeRecords(podcastId, text).forEach(({ played, updatedAt }, key) => {
				if (played) candidates.push({ key, updatedAt })
			})
		}
		await yieldIfBusy()
	}

	const changedShards = new Map<string, ProgressShard>()
	let freedBytes = 0
	for (const { key } of listOldest(candidates, Math.ceil(excessBytes / RECORD_LENGTH))) {
		if (freedBytes >= excessBytes) break
		const [shardKey, podcastId] = [getShardKey(key), getPodcastId(key)]
		const shard = changedShards.get(shardKey) ?? new Map(shards.get(shardKey))
		const records = decodeRecords(podcastId, shard.get(podcastId) ?? '')
		records.delete(key)
		changedShards.set(shardKey, shard.set(podcastId, encodeRecords(records)))
		freedBytes += RECORD_LENGTH + (records.size === 0 ? GROUP_OVERHEAD : 0)
		await yieldIfBusy()
	}
	return changedShards
}
