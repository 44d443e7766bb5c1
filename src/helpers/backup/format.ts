import * as v from 'valibot'
import type { YieldIfBusy } from '@/types/async'
import { bookmarkSchema } from '@/types/bookmark'
import { episodeKeySchema, episodeSchema, type EpisodeKey } from '@/types/episode'
import { podcastPrefsSchema, podcastSchema, subscriptionSchema } from '@/types/podcast'
import type { Progress } from '@/types/progress'
import {
	createTypeGuard,
	hashSchema,
	isoDateSchema,
	nonNegativeSchema,
	timestampSchema,
} from '@/types/schema'
import { settingsSchema } from '@/types/settings'
import { getEpisodeHash, joinEpisodeKey } from '../episodeKey'
import { AppError } from '../errors'
import { parseJson } from '../json'
import { formatIsoDate } from '../time'

export const BACKUP_SETTING_NAMES = ['sortMode', 'autoDeleteDays', 'cellularDownloads'] as const
export const BACKUP_METADATA_NAMES = ['title', 'author', 'artworkUrl', 'directoryId'] as const

const FORMAT = { format: 'inglenook-backup', version: 1 } as const

/** Episode hash, updatedAt, played, positionSec, tailPositionSec, durationSec, playedAt. */
const progressRowSchema = v.tuple([
	hashSchema,
	timestampSchema,
	v.boolean(),
	nonNegativeSchema,
	v.nullable(nonNegativeSchema),
	v.nullable(nonNegativeSchema),
	v.nullable(timestampSchema),
])

const backupPodcastSchema = v.object({
	subscription: subscriptionSchema,
	metadata: v.pick(podcastSchema, BACKUP_METADATA_NAMES),
	prefs: v.nullable(podcastPrefsSchema),
	progress: v.array(progressRowSchema),
})

const backupListsSchema = v.object({
	createdAt: isoDateSchema,
	settings: v.pick(settingsSchema, BACKUP_SETTING_NAMES),
	queue: v.array(episodeKeySchema),
	travel: v.array(episodeKeySchema),
	bookmarks: v.array(bookmarkSchema),
	/** The episodes that the three lists refer to, so that a restore needs no network. */
	episodes: v.array(episodeSchema),
})

const hasBackupFormat = createTypeGuard(
	v.looseObject({ format: v.literal(FORMAT.format), version: v.number() }),
)

type ProgressRow = v.InferOutput<typeof progressRowSchema>
export type BackupPodcast = v.InferOutput<typeof backupPodcastSchema>
type BackupLists = v.InferOutput<typeof backupListsSchema>
export type Backup = BackupLists & { podcasts: BackupPodcast[] }

export const encodeProgressRow = ([key, record]: [EpisodeKey, Progress]): ProgressRow => [
	getEpisodeHash(key),
	record.updatedAt,
	record.played,
	record.positionSec,
	record.tailPositionSec,
	record.durationSec,
	record.playedAt === null ? null : Date.parse(record.playedAt),
]

export const decodeProgressRow = (podcastId: string, row: ProgressRow): [EpisodeKey, Progress] => {
	const [episodeHash, updatedAt, played, positionSec, tailPositionSec, durationSec, playedAtMs] =
		row
	const playedAt = playedAtMs === null ? null : formatIsoDate(playedAtMs)
	return [
		joinEpisodeKey(podcastId, episodeHash),
		{ updatedAt, played, positionSec, tailPositionSec, durationSec, playedAt, completedAt: null },
	]
}

/** `podcastJsons` holds one serialized `BackupPodcast` each, so that callers can cache them. */
export const serializeBackup = (lists: BackupLists, podcastJsons: string[]): string => {
	const fields = JSON.stringify({ ...FORMAT, ...lists }).slice(1, -1)
	return `{${fields},"podcasts":[\n${podcastJsons.join(',\n')}\n]}\n`
}

const parseOrReject = <Output>(
	schema: v.GenericSchema<unknown, Output>,
	value: unknown,
): Output => {
	const result = v.safeParse(schema, value, { abortEarly: true })
	if (result.success) return result.output
	throw new AppError('fileUnreadable', `Backup field ${v.getDotPath(result.issues[0])} is invalid`)
}

export const parseBackup = async (text: string, yieldIfBusy: YieldIfBusy): Promise<Backup> => {
	const file = parseJson(text, hasBackupFormat)
	if (!file) throw new AppError('fileUnreadable', `Text is not JSON with format ${FORMAT.format}`)
	if (file.version > FORMAT.version) {
		throw new AppError('backupTooNew', `Backup version ${file.version} exceeds ${FORMAT.version}`)
	}
	const podcasts: BackupPodcast[] = []
	for (const podcast of parseOrReject(v.array(v.unknown()), file.podcasts)) {
		podcasts.push(parseOrReject(backupPodcastSchema, podcast))
		await yieldIfBusy()
	}
	return { ...parseOrReject(backupListsSchema, file), podcasts }
}
