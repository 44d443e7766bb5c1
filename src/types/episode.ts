import * as v from 'valibot'
import { hashSchema, httpUrlSchema, isoDateSchema, nonNegativeSchema } from './schema'

/** `<podcast id>-<hash of episode id>`: unique across podcasts and safe in a path or route. */
export type EpisodeKey = `${string}-${string}`

export const episodeKeySchema = v.custom<EpisodeKey>(
	(value) => typeof value === 'string' && /^[0-9a-f]{12}-[0-9a-f]{12}$/.test(value),
)

export const episodeSchema = v.object({
	key: episodeKeySchema,
	id: v.string(),
	podcastId: hashSchema,
	title: v.string(),
	publishedAt: isoDateSchema,
	firstSeenAt: isoDateSchema,
	/** Orders episodes with equal `publishedAt`; higher is newer. */
	sequence: nonNegativeSchema,
	durationSec: v.nullable(nonNegativeSchema),
	enclosureUrl: httpUrlSchema,
	enclosureType: v.string(),
	enclosureBytes: v.nullable(nonNegativeSchema),
})

export type Episode = v.InferOutput<typeof episodeSchema>

/** The large fields of an episode, stored apart so that lists never read them. */
export type EpisodeDetails = {
	/** The content of the notes element as published. It is converted to text on display. */
	notesXml: string
	/** The content of the `psc:chapters` element as published. */
	podloveXml?: string
	chaptersUrl?: string
	transcriptUrl?: string
}
