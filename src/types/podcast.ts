import * as v from 'valibot'
import { MAX_SKIP_SEC, MAX_SPEED, MIN_SPEED } from '@/constants/playback'
import { errorCodeSchema } from './errors'
import { hashSchema, httpUrlSchema, isoDateSchema, nonNegativeSchema } from './schema'

/** The fields of a podcast that sync and backup transfer between devices. */
export const subscriptionSchema = v.object({
	id: hashSchema,
	feedUrl: httpUrlSchema,
	formerFeedUrls: v.array(httpUrlSchema),
	/** Incremented on each change of `feedUrl`, which has no timestamp. */
	feedUrlRevision: nonNegativeSchema,
	isSubscribed: v.boolean(),
	/** Epoch milliseconds of the last change of `isSubscribed`. */
	updatedAt: nonNegativeSchema,
})

export const podcastSchema = v.object({
	...subscriptionSchema.entries,
	title: v.string(),
	author: v.string(),
	description: v.string(),
	artworkUrl: v.nullable(httpUrlSchema),
	/** Relative path of the downloaded artwork. */
	artworkPath: v.nullable(v.string()),
	directoryId: v.nullable(v.string()),
	hasLogin: v.boolean(),
	/** An `itunes:new-feed-url` target that needs the user's confirmation. */
	suggestedFeedUrl: v.nullable(httpUrlSchema),
	declinedFeedUrl: v.nullable(httpUrlSchema),
	subscribedAt: isoDateSchema,
	lastFetchedAt: v.nullable(isoDateSchema),
	latestEpisodeAt: v.nullable(isoDateSchema),
	lastPlayedAt: v.nullable(isoDateSchema),
	etag: v.nullable(v.string()),
	lastModified: v.nullable(v.string()),
	/** Hash of the last feed body, for hosts that ignore conditional requests. */
	contentHash: v.nullable(v.string()),
	fetchError: v.nullable(errorCodeSchema),
	episodeCount: nonNegativeSchema,
	unplayedCount: nonNegativeSchema,
})

const skipSchema = v.pipe(nonNegativeSchema, v.integer(), v.maxValue(MAX_SKIP_SEC))

export const podcastPrefsSchema = v.object({
	speed: v.pipe(v.number(), v.minValue(MIN_SPEED), v.maxValue(MAX_SPEED)),
	skipIntroSec: skipSchema,
	skipOutroSec: skipSchema,
	autoDownload: v.boolean(),
	/** 0 means unlimited. */
	keepLatest: v.pipe(nonNegativeSchema, v.integer()),
	order: v.picklist(['newest', 'oldest']),
	autoQueue: v.boolean(),
	continuePlaying: v.boolean(),
})

/** Fields that each refresh or playback changes, and that no screen shows. */
export const HIDDEN_PODCAST_FIELDS = [
	'lastFetchedAt',
	'lastPlayedAt',
	'etag',
	'lastModified',
	'contentHash',
] as const

export type Subscription = v.InferOutput<typeof subscriptionSchema>
export type Podcast = v.InferOutput<typeof podcastSchema>
export type PodcastView = Omit<Podcast, (typeof HIDDEN_PODCAST_FIELDS)[number]>
export type PodcastPrefs = v.InferOutput<typeof podcastPrefsSchema>

/** HTTP Basic credentials and the only origin that receives them. */
export type Login = { origin: string; username: string; password: string }
