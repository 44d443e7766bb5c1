import { decodeSubscriptions, unwrapPayload } from '@/helpers/sync/cloudValue'
import { decodeShard, type ProgressShard } from '@/helpers/sync/progressCodec'
import type { YieldIfBusy } from '@/types/async'
import type { Subscription } from '@/types/podcast'
import type { CloudStorage } from './types'

/** An entry with neither `shard` nor `subscriptions` is unreadable, and is never overwritten. */
type Entry = { value: string; shard?: ProgressShard; subscriptions?: Subscription[] }

const decodeEntry = (key: string, value: string): Entry => {
	const payload = unwrapPayload(value)
	if (payload !== null && /^p\d+$/.test(key)) return { value, shard: decodeShard(payload) }
	if (payload !== null && /^s\d+$/.test(key))
		return { value, subscriptions: decodeSubscriptions(payload) }
	return { value }
}

/** A decoded copy of the cloud's values, in which only changed values are decoded again. */
export const createCloudMirror = (cloud: CloudStorage, yieldIfBusy: YieldIfBusy) => {
	const entries = new Map<string, Entry>()
	let changedPodcastIds = new Set<string>()

	const setEntry = (key: string, value: string | null | undefined) => {
		if (value === null || value === undefined) entries.delete(key)
		else entries.set(key, decodeEntry(key, value))
	}

	return {
		entries: entries as ReadonlyMap<string, Entry>,
		isUnreadable: (key: string): boolean => {
			const entry = entries.get(key)
			return !!entry && !entry.shard && !entry.subscriptions
		},
		loadValues: async (): Promise<void> => {
			const values = await cloud.getValues()
			for (const key of new Set([...entries.keys(), ...Object.keys(values)])) {
				const previous = entries.get(key)
				if (previous?.value === values[key]) continue
				setEntry(key, values[key])
				const [before, after] = [previous?.shard, entries.get(key)?.shard]
				for (const podcastId of [...(before?.keys() ?? []), ...(after?.keys() ?? [])]) {
					if (before?.get(podcastId) !== after?.get(podcastId)) changedPodcastIds.add(podcastId)
				}
				await yieldIfBusy()
			}
		},
		/** Writes those of `values` that differ from the cloud's. */
		saveValues: async (values: Map<string, string | null>): Promise<void> => {
			const changed = [...values].filter(
				([key, value]) => value !== (entries.get(key)?.value ?? null),
			)
			if (changed.length === 0) return
			await cloud.setValues(Object.fromEntries(changed))
			for (const [key, value] of changed) {
				setEntry(key, value)
				await yieldIfBusy()
			}
		},
		takeChangedPodcastIds: (): Set<string> => {
			const podcastIds = changedPodcastIds
			changedPodcastIds = new Set()
			return podcastIds
		},
	}
}
