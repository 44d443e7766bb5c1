import * as v from 'valibot'
import { isoDateSchema } from './schema'

export const SORT_MODES = ['magic', 'alpha', 'recent'] as const
export const AUTO_DELETE_DAYS = [0, 1, 3, 7, 30] as const
export const SLEEP_TIMER_MODES = ['off', 15, 30, 60, 'endOfEpisode'] as const

export const settingsSchema = v.object({
	sortMode: v.picklist(SORT_MODES),
	autoDeleteDays: v.nullable(v.picklist(AUTO_DELETE_DAYS)),
	cellularDownloads: v.boolean(),
	syncEnabled: v.boolean(),
	/** The cloud account for which sync was enabled. It stays set after an account change. */
	syncAccountId: v.nullable(v.string()),
	lastSyncAt: v.nullable(isoDateSchema),
	lastRefreshAt: v.nullable(isoDateSchema),
	/** The device has a backup copy that could not be read yet, and must not be replaced. */
	hasUnreadBackupCopy: v.boolean(),
	onboardingDone: v.boolean(),
	lastSeenVersion: v.string(),
	firstUseAt: isoDateSchema,
	reviewAsked: v.boolean(),
	sleepTimer: v.picklist(SLEEP_TIMER_MODES),
})

export type Settings = v.InferOutput<typeof settingsSchema>
export type SortMode = Settings['sortMode']
export type SleepTimerMode = Settings['sleepTimer']
