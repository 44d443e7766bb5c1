import * as v from 'valibot'
import { episodeKeySchema } from './episode'
import { errorCodeSchema } from './errors'
import { isoDateSchema, nonNegativeSchema } from './schema'

export const DOWNLOAD_STATES = ['downloading', 'queued', 'paused', 'failed', 'done'] as const

export const downloadSchema = v.object({
	episodeKey: episodeKeySchema,
	state: v.picklist(DOWNLOAD_STATES),
	source: v.picklist(['manual', 'travel', 'auto']),
	bytesDone: nonNegativeSchema,
	bytesTotal: v.nullable(nonNegativeSchema),
	/** Relative to the document directory; set only when `state` is done. */
	localPath: v.nullable(v.string()),
	error: v.nullable(errorCodeSchema),
	createdAt: isoDateSchema,
	/** The ETag or Last-Modified value of the bytes in the partial file. */
	validator: v.nullable(v.string()),
	retryCount: nonNegativeSchema,
	retryAtMs: v.nullable(nonNegativeSchema),
	/** Set once deleted. The file stays until this time, and while its episode is in the player. */
	deleteAtMs: v.nullable(nonNegativeSchema),
})

export type Download = v.InferOutput<typeof downloadSchema>
export type TransferProgress = Pick<Download, 'bytesDone' | 'bytesTotal'>
