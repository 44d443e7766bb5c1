import { createStore } from 'zustand/vanilla'
import { createEmitter } from '@/helpers/emitter'
import { AppError } from '@/helpers/errors'
import type { Services } from '@/service'
import type { NetworkState } from '@/service/network'
import type { YieldIfBusy } from '@/types/async'

const TIME_SLICE_MS = 8

/** Network and foreground state. */
export const createDevice = ({ network, lifecycle, clock }: Services) => {
	const store = createStore<NetworkState & { isForeground: boolean; isCarConnected: boolean }>(
		() => ({
			isOnline: true,
			isCellular: false,
			isCarConnected: false,
			isForeground: lifecycle.isForeground(),
		}),
	)
	const foregrounded = createEmitter()
	const backgrounded = createEmitter()
	const networkChanged = createEmitter<NetworkState>()

	lifecycle.addListener((isForeground) => {
		if (isForeground === store.getState().isForeground) return
		store.setState({ isForeground })
		const event = isForeground ? foregrounded : backgrounded
		event.emitEvent()
		clock.runDueTimers()
	})
	network.addListener((state) => {
		store.setState(state)
		networkChanged.emitEvent(state)
		clock.runDueTimers()
	})

	// All long tasks share one time slice. They do not yield when the timer might never run: in the
	// background on Android, or under CarPlay, which is in the foreground with the screen off.
	let sliceStartMs = performance.now()
	let nextSlice: Promise<void> | null = null
	const yieldIfBusy: YieldIfBusy = async () => {
		const { isForeground, isCarConnected } = store.getState()
		if (!isForeground || isCarConnected || performance.now() - sliceStartMs < TIME_SLICE_MS) return
		nextSlice ??= new Promise((resolve) => {
			clock.setTimer(0, () => {
				sliceStartMs = performance.now()
				nextSlice = null
				resolve()
			})
		})
		await nextSlice
	}

	return {
		store,
		foregrounded,
		backgrounded,
		networkChanged,
		yieldIfBusy,
		isOnline: (): boolean => store.getState().isOnline,
		assertOnline: (): void => {
			if (!store.getState().isOnline) throw new AppError('offline', 'Device is offline')
		},
		loadState: async (): Promise<void> => store.setState(await network.getState()),
	}
}
