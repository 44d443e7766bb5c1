import type { Unsubscribe } from '@/types/async'
import type { EpisodeKey } from '@/types/episode'
import type { Subscription } from '@/types/podcast'
import type { Progress } from '@/types/progress'

export type CloudChangeReason = 'server' | 'initialSync' | 'quota' | 'account'

/** A string store with iCloud's limits, in which the last writer wins a whole key. */
export type CloudStorage = {
	getValues: () => Promise<Record<string, string>>
	/** A null value removes its key. */
	setValues: (values: Record<string, string | null>) => Promise<void>
	/** An opaque id that differs between accounts, or null when signed out. */
	getAccountId: () => Promise<string | null>
	addListener: (listener: (reason: CloudChangeReason) => void) => Unsubscribe
}

export type SyncRecords = { subscriptions: Subscription[]; progress: Map<EpisodeKey, Progress> }

export type CloudRecords = {
	subscriptions: Subscription[]
	/** Decodes the records of one podcast. */
	getProgress: (podcastId: string) => Map<EpisodeKey, Progress>
	/** Podcasts whose progress another writer has changed since the previous read. */
	changedPodcastIds: Set<string>
	hasUnreadableValue: boolean
}

export type SyncStore = Pick<CloudStorage, 'getAccountId' | 'addListener'> & {
	read: () => Promise<CloudRecords>
	/** Merges `records` into the cloud's; the latest timestamp wins per record. */
	write: (records: SyncRecords) => Promise<void>
	isSignedIn: () => Promise<boolean>
}
