import type { EpisodeKey } from '@/types/episode'
import type { Progress, ProgressMap } from '@/types/progress'
import { getEpisodeHash, getPodcastId, joinEpisodeKey } from '../episodeKey'
import { formatHash, parseHash } from '../hash'
import { createExternalProgress, getResumePosition } from '../playback/progress'

/** Encoded records by podcast id. */
export type ProgressShard = Map<string, string>

const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_'
const HASH_WIDTH = 8
const TIMESTAMP_WIDTH = 7
const POSITION_WIDTH = 3
const MAX_TIMESTAMP = 64 ** TIMESTAMP_WIDTH - 1
const MAX_POSITION_SEC = 64 ** POSITION_WIDTH / 2 - 1
const GROUP_TERMINATOR = ','
const SHARD_COUNT = 512
const SHARDS_PER_PODCAST = 32

export const RECORD_LENGTH = HASH_WIDTH + TIMESTAMP_WIDTH + POSITION_WIDTH
export const GROUP_OVERHEAD = HASH_WIDTH + GROUP_TERMINATOR.length

const encodeInteger = (value: number, width: number): string => {
	let text = ''
	for (let rest = value; text.length < width; rest = Math.floor(rest / 64))
		text = DIGITS[rest % 64] + text
	return text
}

const decodeInteger = (text: string, start: number, width: number): number => {
	let value = 0
	for (let index = start; index < start + width; index++)
		value = value * 64 + DIGITS.indexOf(text.charAt(index))
	return value
}

/** One record: episode hash, timestamp, then `2 × position + played`, in base-64 digits. */
const encodeRecord = ([key, record]: [EpisodeKey, Progress]): string => {
	const positionSec = Math.min(Math.floor(getResumePosition(record)), MAX_POSITION_SEC)
	return (
		encodeInteger(parseHash(getEpisodeHash(key)), HASH_WIDTH) +
		encodeInteger(Math.min(Math.ceil(record.updatedAt), MAX_TIMESTAMP), TIMESTAMP_WIDTH) +
		encodeInteger(2 * positionSec + Number(record.played), POSITION_WIDTH)
	)
}

/** Sorted, so that equal records encode equally on every device. */
export const encodeRecords = (records: ProgressMap): string =>
	Array.from(records, encodeRecord).sort().join('')

export const decodeRecords = (podcastId: string, text: string): ProgressMap => {
	const records: ProgressMap = new Map()
	for (let start = 0; start < text.length; start += RECORD_LENGTH) {
		const episodeHash = formatHash(decodeInteger(text, start, HASH_WIDTH))
		const updatedAt = decodeInteger(text, start + HASH_WIDTH, TIMESTAMP_WIDTH)
		const packed = decodeInteger(text, start + HASH_WIDTH + TIMESTAMP_WIDTH, POSITION_WIDTH)
		const record = createExternalProgress(packed % 2 === 1, Math.floor(packed / 2), updatedAt)
		records.set(joinEpisodeKey(podcastId, episodeHash), record)
	}
	return records
}

export const encodeShard = (shard: ProgressShard): string =>
	[...shard]
		.filter(([, records]) => records !== '')
		.map(
			([podcastId, records]) =>
				encodeInteger(parseHash(podcastId), HASH_WIDTH) + records + GROUP_TERMINATOR,
		)
		.sort()
		.join('')

export const decodeShard = (payload: string): ProgressShard =>
	new Map(
		payload
			.split(GROUP_TERMINATOR)
			.slice(0, -1)
			.map((group) => [formatHash(decodeInteger(group, 0, HASH_WIDTH)), group.slice(HASH_WIDTH)]),
	)

const getShardKeyAt = (podcastId: string, offset: number) =>
	`p${(parseHash(podcastId) + offset) % SHARD_COUNT}`

/** A podcast spreads over a few shards: its id is repeated rarely, and no shard grows large. */
export const listShardKeys = (podcastId: string): string[] =>
	Array.from({ length: SHARDS_PER_PODCAST }, (_, offset) => getShardKeyAt(podcastId, offset))

export const getShardKey = (key: EpisodeKey): string =>
	getShardKeyAt(getPodcastId(key), parseHash(getEpisodeHash(key)) % SHARDS_PER_PODCAST)
