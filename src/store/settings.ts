import { createStore } from 'zustand/vanilla'
import { formatIsoDate } from '@/helpers/time'
import type { Clock } from '@/service/clock'
import { createTypeGuard } from '@/types/schema'
import { settingsSchema, type Settings } from '@/types/settings'
import type { Database } from './database'

export const DEFAULT_SETTINGS: Omit<Settings, 'firstUseAt'> = {
	sortMode: 'magic',
	autoDeleteDays: null,
	cellularDownloads: false,
	syncEnabled: false,
	syncAccountId: null,
	lastSyncAt: null,
	lastRefreshAt: null,
	hasUnreadBackupCopy: false,
	onboardingDone: false,
	lastSeenVersion: '',
	reviewAsked: false,
	sleepTimer: 'off',
}

export const createSettings = (database: Database, clock: Clock) => {
	const store = createStore<Settings>(() => ({
		...DEFAULT_SETTINGS,
		firstUseAt: formatIsoDate(clock.getTime()),
	}))

	const updateSettings = (changes: Partial<Settings>): void => {
		store.setState(changes)
		database.writeValue('settings', store.getState())
	}

	return {
		store,
		getSettings: store.getState,
		updateSettings,
		loadState: async (): Promise<void> => {
			const stored = await database.readValue('settings', createTypeGuard(settingsSchema))
			// The sleep timer is never re-armed at launch; a first launch stores `firstUseAt`.
			if (stored) store.setState({ ...stored, sleepTimer: 'off' })
			else updateSettings({})
		},
	}
}
