import { chunk, range } from 'es-toolkit'
import { getEpisodeHash, getPodcastId } from '@/helpers/episodeKey'
import { parseHash } from '@/helpers/hash'
import type { YieldIfBusy } from '@/types/async'
import type { EpisodeKey } from '@/types/episode'
import type { TypeGuard } from '@/types/schema'
import type { Database } from '../database'

const ROWS_PER_BUCKET = 64

type BucketsOptions<Row> = { name: string; isBucket: TypeGuard<Row[]>; bucketsPerRead: number }

/** Buckets by storage key. A null bucket is missing or damaged. */
type StoredBuckets<Row> = Map<string, Row[] | null>

const getBucketCount = (rowCount: number): number =>
	rowCount === 0 ? 0 : 2 ** Math.max(0, Math.ceil(Math.log2(rowCount / ROWS_PER_BUCKET)))

export const listBucketRows = <Row>(buckets: StoredBuckets<Row>): Row[] =>
	[...buckets.values()].flatMap((rows) => rows ?? [])

/**
 * Stores one row per episode in hash buckets, so reading or adding one episode touches one small
 * value. The bucket count follows from `rowCount`, the podcast's `episodeCount`.
 */
export const createBuckets = <Row extends { key: EpisodeKey }>(
	database: Database,
	yieldIfBusy: YieldIfBusy,
	{ name, isBucket, bucketsPerRead }: BucketsOptions<Row>,
) => {
	const listStorageKeys = (podcastId: string, rowCount: number): string[] => {
		const bucketCount = getBucketCount(rowCount)
		return range(bucketCount).map((index) => `${name}/${podcastId}/${bucketCount}/${index}`)
	}

	const getBucketIndex = (key: EpisodeKey, bucketCount: number) =>
		parseHash(getEpisodeHash(key)) % bucketCount

	return {
		readRow: async (key: EpisodeKey, rowCount: number): Promise<Row | undefined> => {
			const storageKeys = listStorageKeys(getPodcastId(key), rowCount)
			const storageKey = storageKeys[getBucketIndex(key, storageKeys.length)]
			const rows = storageKey ? await database.readValue(storageKey, isBucket) : null
			return rows?.find((row) => row.key === key)
		},

		readBuckets: async (podcastId: string, rowCount: number): Promise<StoredBuckets<Row>> => {
			const buckets: StoredBuckets<Row> = new Map()
			for (const storageKeys of chunk(listStorageKeys(podcastId, rowCount), bucketsPerRead)) {
				const values = await database.readValues(storageKeys, isBucket)
				storageKeys.forEach((storageKey, index) => buckets.set(storageKey, values[index] ?? null))
			}
			return buckets
		},

		/** Serializes the buckets of `rows` that differ from `stored`, and lists the obsolete keys. */
		diffBuckets: async (podcastId: string, stored: StoredBuckets<Row>, rows: Row[]) => {
			const storageKeys = listStorageKeys(podcastId, rows.length)
			const buckets = storageKeys.map((): Row[] => [])
			for (const row of rows) buckets[getBucketIndex(row.key, buckets.length)]?.push(row)

			const changedJson = new Map<string, string>()
			for (const [index, storageKey] of storageKeys.entries()) {
				const json = JSON.stringify(buckets[index])
				if (json !== JSON.stringify(stored.get(storageKey))) changedJson.set(storageKey, json)
				await yieldIfBusy()
			}
			const obsoleteKeys = storageKeys.length === stored.size ? [] : [...stored.keys()]
			return { changedJson, obsoleteKeys }
		},
	}
}
