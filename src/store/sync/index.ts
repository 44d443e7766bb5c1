import { createStore } from 'zustand/vanilla'
import { SECOND_MS } from '@/constants/time'
import { coalesceCalls } from '@/helpers/async'
import { getErrorCode } from '@/helpers/errors'
import { formatIsoDate } from '@/helpers/time'
import { createSyncStore } from '@/service/sync/syncStore'
import type { CloudChangeReason } from '@/service/sync/types'
import type { ErrorCode } from '@/types/errors'
import type { Core } from '../core'
import type { Library } from '../library'
import { createSyncEngine } from './engine'

type SyncState = {
	isSupported: boolean
	isSignedIn: boolean
	isSyncing: boolean
	errorCode: ErrorCode | null
}

const PLAYING_SYNC_INTERVAL_MS = 30 * SECOND_MS

/** Decides when to sync, and holds the status that Settings shows. */
export const createSync = (core: Core, library: Library) => {
	const { device, settings, podcasts, progress, playerStore, events } = core
	const { cloud, clock } = core.services
	const syncStore = cloud && createSyncStore(cloud, device.yieldIfBusy)
	const engine = syncStore && createSyncEngine(core, library, syncStore)
	const store = createStore<SyncState>(() => ({
		isSupported: cloud !== null,
		isSignedIn: false,
		isSyncing: false,
		errorCode: null,
	}))
	let isUploadRequested = false
	let lastUploadMs = -Infinity

	/** Keeps `syncAccountId`, from which Settings knows why sync is off. */
	const disableForAccountChange = () => {
		if (settings.getSettings().syncEnabled) settings.updateSettings({ syncEnabled: false })
	}

	const checkAccount = async () => {
		const accountId = (await syncStore?.getAccountId()) ?? null
		store.setState({ isSignedIn: (await syncStore?.isSignedIn()) ?? false })
		if (accountId !== null && accountId !== settings.getSettings().syncAccountId)
			disableForAccountChange()
	}

	const runRequestedSync = coalesceCalls(async () => {
		const shouldUpload = isUploadRequested
		isUploadRequested = false
		try {
			await checkAccount()
			if (!engine || !settings.getSettings().syncEnabled || !store.getState().isSignedIn) return
			store.setState({ isSyncing: true, errorCode: null })
			const { hasUnreadableValue } = await engine.runSync(shouldUpload)
			// iCloud accepts writes while offline and uploads them later.
			if (!device.isOnline()) return store.setState({ errorCode: 'cloudUnreachable' })
			settings.updateSettings({ lastSyncAt: formatIsoDate(clock.getTime()) })
			if (hasUnreadableValue) store.setState({ errorCode: 'cloudValueUnreadable' })
		} catch (error) {
			store.setState({ errorCode: getErrorCode(error, 'cloudUnreachable') })
		} finally {
			if (store.getState().isSyncing) void library.refreshUnfetched()
			store.setState({ isSyncing: false })
		}
	})

	const syncNow = (): Promise<void> => {
		isUploadRequested = true
		lastUploadMs = clock.getTime()
		return runRequestedSync()
	}

	const isUploadThrottled = () =>
		playerStore.getState().isPlaying &&
		Math.abs(clock.getTime() - lastUploadMs) < PLAYING_SYNC_INTERVAL_MS

	const syncIfEnabled = () => {
		if (settings.getSettings().syncEnabled) void syncNow()
	}

	const syncLocalChange = () => {
		if (!isUploadThrottled()) syncIfEnabled()
	}

	const handleCloudChange = (reason: CloudChangeReason) => {
		if (reason === 'quota') return store.setState({ errorCode: 'cloudFull' })
		if (reason === 'account') disableForAccountChange()
		void (isUploadThrottled() ? runRequestedSync() : syncNow())
	}

	return {
		store,
		setEnabled: async (syncEnabled: boolean): Promise<void> => {
			const syncAccountId = syncEnabled ? ((await syncStore?.getAccountId()) ?? null) : null
			settings.updateSettings({ syncEnabled: syncAccountId !== null, syncAccountId })
			store.setState({ errorCode: null })
			await syncNow()
		},
		startSync: (): void => {
			if (!syncStore) return
			syncStore.addListener(handleCloudChange)
			device.foregrounded.addListener(() => void syncNow())
			device.backgrounded.addListener(syncIfEnabled)
			device.networkChanged.addListener(syncLocalChange)
			events.episodeFinished.addListener(syncIfEnabled)
			playerStore.subscribe(
				(state, previous) => previous.isPlaying && !state.isPlaying && syncIfEnabled(),
			)
			progress.recordsChanged.addListener(syncLocalChange)
			podcasts.subscriptionChanged.addListener(syncLocalChange)
			void syncNow()
		},
	}
}
