import { AppError } from '@/helpers/errors'
import { getPodcastId } from '@/helpers/episodeKey'
import { iterateInSlices } from '@/helpers/async'
import { mergeSubscriptions } from '@/helpers/library/subscription'
import { EMPTY_PROGRESS, isNewerProgress } from '@/helpers/playback/progress'
import { encodeSubscriptions, getSubscriptionKey, wrapPayload } from '@/helpers/sync/cloudValue'
import { evictRecords } from '@/helpers/sync/evictRecords'
import {
	decodeRecords,
	encodeRecords,
	encodeShard,
	getShardKey,
	listShardKeys,
	type ProgressShard,
} from '@/helpers/sync/progressCodec'
import type { YieldIfBusy } from '@/types/async'
import type { Subscription } from '@/types/podcast'
import type { ProgressMap } from '@/types/progress'
import { createCloudMirror } from './cloudMirror'
import type { CloudStorage, SyncStore } from './types'

/** Keys and values are ASCII. The rest of iCloud's 1,048,576 bytes is left for its overhead. */
const MAX_CLOUD_BYTES = 1_000_000

type Values = Map<string, string | null>

/** Packs sync records into the few, small values that iCloud's key-value store allows. */
export const createSyncStore = (cloud: CloudStorage, yieldIfBusy: YieldIfBusy): SyncStore => {
	const mirror = createCloudMirror(cloud, yieldIfBusy)

	const mergeSubscriptionValues = (records: Subscription[]): Values => {
		const shards = new Map<string, Map<string, Subscription>>()
		for (const record of records) {
			const key = getSubscriptionKey(record.id)
			if (mirror.isUnreadable(key)) continue
			const shard =
				shards.get(key) ??
				new Map(mirror.entries.get(key)?.subscriptions?.map((row) => [row.id, row]))
			shards.set(
				key,
				shard.set(record.id, mergeSubscriptions(record, shard.get(record.id) ?? record)),
			)
		}
		return new Map(
			Array.from(shards, ([key, shard]) => [
				key,
				wrapPayload(encodeSubscriptions([...shard.values()])),
			]),
		)
	}

	const mergeProgressShards = async (records: ProgressMap): Promise<Map<string, ProgressShard>> => {
		const groupsByShard = new Map<string, Map<string, ProgressMap>>()
		await iterateInSlices(records, yieldIfBusy, ([key, record]) => {
			const [shardKey, podcastId] = [getShardKey(key), getPodcastId(key)]
			if (mirror.isUnreadable(shardKey)) return
			const groups = groupsByShard.get(shardKey) ?? new Map<string, ProgressMap>()
			const group =
				groups.get(podcastId) ?? decodeRecords(podcastId, readGroup(shardKey, podcastId))
			if (isNewerProgress(record, group.get(key) ?? EMPTY_PROGRESS)) group.set(key, record)
			groupsByShard.set(shardKey, groups.set(podcastId, group))
		})

		const shards = new Map<string, ProgressShard>()
		for (const [shardKey, groups] of groupsByShard) {
			const shard = new Map(mirror.entries.get(shardKey)?.shard)
			groups.forEach((group, podcastId) => shard.set(podcastId, encodeRecords(group)))
			shards.set(shardKey, shard)
			await yieldIfBusy()
		}
		return shards
	}

	const readGroup = (shardKey: string, podcastId: string) =>
		mirror.entries.get(shardKey)?.shard?.get(podcastId) ?? ''

	const addShardValues = async (values: Values, shards: Map<string, ProgressShard>) => {
		for (const [key, shard] of shards) {
			values.set(key, wrapPayload(encodeShard(shard)))
			await yieldIfBusy()
		}
	}

	const countExcessBytes = (values: Values): number => {
		let byteCount = 0
		for (const key of new Set([...mirror.entries.keys(), ...values.keys()])) {
			const value = values.has(key) ? values.get(key) : mirror.entries.get(key)?.value
			if (value) byteCount += key.length + value.length
		}
		return byteCount - MAX_CLOUD_BYTES
	}

	return {
		getAccountId: cloud.getAccountId,
		addListener: cloud.addListener,
		isSignedIn: async () => (await cloud.getAccountId()) !== null,

		read: async () => {
			await mirror.loadValues()
			return {
				subscriptions: [...mirror.entries.values()].flatMap(
					({ subscriptions }) => subscriptions ?? [],
				),
				getProgress: (podcastId) =>
					decodeRecords(
						podcastId,
						listShardKeys(podcastId)
							.map((key) => readGroup(key, podcastId))
							.join(''),
					),
				changedPodcastIds: mirror.takeChangedPodcastIds(),
				hasUnreadableValue: [...mirror.entries.keys()].some(mirror.isUnreadable),
			}
		},

		write: async ({ subscriptions, progress }) => {
			await mirror.loadValues()
			const values = mergeSubscriptionValues(subscriptions)
			const shards = await mergeProgressShards(progress)
			await addShardValues(values, shards)

			if (countExcessBytes(values) > 0) {
				mirror.entries.forEach(
					({ shard }, key) => shard && !shards.has(key) && shards.set(key, shard),
				)
				await addShardValues(
					values,
					await evictRecords(shards, countExcessBytes(values), yieldIfBusy),
				)
			}
			if (countExcessBytes(values) > 0)
				throw new AppError('cloudFull', `Records exceed ${MAX_CLOUD_BYTES} bytes`)
			await mirror.saveValues(values)
		},
	}
}
