import * as v from 'valibot'
import { subscriptionSchema, type Subscription } from '@/types/podcast'
import { createTypeGuard } from '@/types/schema'
import { HASH_LENGTH, hashText, parseHash } from '../hash'
import { parseJson } from '../json'

const CLOUD_FORMAT_PREFIX = '1:'
const SUBSCRIPTION_SHARD_COUNT = 32

const ENVELOPE_LENGTH = CLOUD_FORMAT_PREFIX.length + HASH_LENGTH

/** A cloud value: format version, checksum, payload. An empty `payload` needs no value. */
export const wrapPayload = (payload: string): string | null =>
	payload === '' ? null : CLOUD_FORMAT_PREFIX + hashText(payload) + payload

/** Returns null if `value` is damaged or has another format version. */
export const unwrapPayload = (value: string): string | null => {
	const payload = value.slice(ENVELOPE_LENGTH)
	return wrapPayload(payload) === value ? payload : null
}

const { id, isSubscribed, updatedAt, feedUrlRevision, feedUrl, formerFeedUrls } =
	subscriptionSchema.entries
const isSubscriptionRows = createTypeGuard(
	v.array(v.tuple([id, isSubscribed, updatedAt, feedUrlRevision, feedUrl, formerFeedUrls])),
)

export const getSubscriptionKey = (podcastId: string): string =>
	`s${parseHash(podcastId) % SUBSCRIPTION_SHARD_COUNT}`

export const encodeSubscriptions = (subscriptions: Subscription[]): string =>
	JSON.stringify(
		subscriptions
			.map((row) => [
				row.id,
				row.isSubscribed,
				row.updatedAt,
				row.feedUrlRevision,
				row.feedUrl,
				row.formerFeedUrls,
			])
			.sort(),
	)

export const decodeSubscriptions = (payload: string): Subscription[] | undefined =>
	parseJson(payload, isSubscriptionRows)?.map(
		([id, isSubscribed, updatedAt, feedUrlRevision, feedUrl, formerFeedUrls]) => ({
			id,
			isSubscribed,
			updatedAt,
			feedUrlRevision,
			feedUrl,
			formerFeedUrls,
		}),
	)
