import * as v from 'valibot'
import { episodeKeySchema } from './episode'
import { hashSchema, isoDateSchema, nonNegativeSchema } from './schema'

export const MAX_NOTE_LENGTH = 1000

export const bookmarkSchema = v.object({
	id: hashSchema,
	episodeKey: episodeKeySchema,
	positionSec: nonNegativeSchema,
	note: v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH)),
	createdAt: isoDateSchema,
})

export type Bookmark = v.InferOutput<typeof bookmarkSchema>
