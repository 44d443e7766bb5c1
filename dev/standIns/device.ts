import { createStore } from 'zustand/vanilla'
import type { BackgroundTask } from '@/service/backgroundTask/types'
import { createClock } from '@/service/clock'
import type { Keychain } from '@/service/keychain'
import type { Lifecycle } from '@/service/lifecycle'
import type { NetworkMonitor } from '@/service/network'
import type { KeyValueStorage } from '@/service/storage'
import type { System } from '@/service/system'
import { conditions, storageName, systemLog } from '../conditions'

export const clock = createClock(() => Date.now() + conditions.getState().clockOffsetMs)
conditions.subscribe(clock.runDueTimers)

const getNetworkState = () => {
	const { isOffline, isCellular } = conditions.getState()
	return { isOnline: !isOffline, isCellular }
}

export const networkStandIn: NetworkMonitor = {
	getState: async () => getNetworkState(),
	addListener: (listener) =>
		conditions.subscribe((state, previous) => {
			if (state.isOffline !== previous.isOffline || state.isCellular !== previous.isCellular)
				listener(getNetworkState())
		}),
}

export const systemStandIn: System = {
	appVersion: conditions.getState().appVersion,
	requestReview: async () =>
		systemLog.setState(({ entries }) => ({ entries: [...entries, 'Review prompt shown'] })),
	openUrl: async (url) => window.open(url, '_blank', 'noreferrer'),
}

export const keychainStandIn: Keychain = {
	getSecret: async (name) => localStorage.getItem(`${storageName}/${name}`),
	setSecret: async (name, value) => localStorage.setItem(`${storageName}/${name}`, value),
	deleteSecret: async (name) => localStorage.removeItem(`${storageName}/${name}`),
}

export const backgroundTaskState = createStore<{
	isEnabled: boolean
	runTask?: () => Promise<void>
}>(() => ({ isEnabled: false }))

export const backgroundTaskStandIn: BackgroundTask = {
	setHandler: (runTask) => backgroundTaskState.setState({ runTask }),
	setEnabled: async (isEnabled) => backgroundTaskState.setState({ isEnabled }),
}

export const addSimulatedBackground = (lifecycle: Lifecycle): Lifecycle => {
	const isForeground = () => lifecycle.isForeground() && !conditions.getState().isBackground
	return {
		isForeground,
		addListener: (listener) => {
			const notifyListener = () => listener(isForeground())
			const unsubscribers = [
				lifecycle.addListener(notifyListener),
				conditions.subscribe(notifyListener),
			]
			return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
		},
	}
}

export const addSimulatedWriteFailure = (storage: KeyValueStorage): KeyValueStorage => ({
	getMany: (keys) => storage.getMany(keys),
	getAllKeys: () => storage.getAllKeys(),
	removeMany: (keys) => storage.removeMany(keys),
	setMany: async (entries) => {
		if (conditions.getState().isStorageFailing) throw new Error('Condition isStorageFailing is set')
		await storage.setMany(entries)
	},
})
