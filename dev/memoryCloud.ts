import { createEmitter } from '@/helpers/emitter'
import type { CloudChangeReason, CloudStorage } from '@/service/sync/types'

type Changes = Record<string, string | null>

const MAX_TOTAL_BYTES = 1024 * 1024
const MAX_KEY_COUNT = 1024
const MAX_KEY_BYTES = 64

const countTextBytes = (text: string) => new TextEncoder().encode(text).length

export const countCloudBytes = (values: Changes): number =>
	Object.entries(values).reduce(
		(total, [key, value]) => total + countTextBytes(key + (value ?? '')),
		0,
	)

const applyChanges = (values: Record<string, string>, changes: Changes): Record<string, string> =>
	Object.fromEntries(
		Object.entries({ ...values, ...changes }).filter(
			(entry): entry is [string, string] => entry[1] !== null,
		),
	)

const isWithinQuota = (values: Record<string, string>) =>
	countCloudBytes(values) <= MAX_TOTAL_BYTES &&
	Object.keys(values).length <= MAX_KEY_COUNT &&
	Object.keys(values).every((key) => countTextBytes(key) <= MAX_KEY_BYTES)

/**
 * iCloud key-value storage in memory. Each device writes to its own cache, which is uploaded while
 * it is online; the last upload of a key wins, and an upload over the quota is discarded.
 */
export const createMemoryCloud = () => {
	const state = {
		values: {} as Record<string, string>,
		accountNumber: 1,
		isSignedIn: true,
		isReachable: true,
		isFull: false,
	}
	const serverChanged = createEmitter<{ reason: CloudChangeReason; writer?: unknown }>()

	const connectDevice = () => {
		const changed = createEmitter<CloudChangeReason>()
		let cachedValues = state.values
		let pendingChanges: Changes = {}
		let isOnline = true

		const assertReachable = () => {
			if (!state.isReachable) throw new Error('Cloud isReachable is false')
		}

		const uploadChanges = () => {
			const values = applyChanges(state.values, pendingChanges)
			const hasChanges = Object.keys(pendingChanges).length > 0
			const isAccepted = !state.isFull && isWithinQuota(values)
			if (isAccepted) state.values = values
			cachedValues = state.values
			pendingChanges = {}
			if (hasChanges && isAccepted) serverChanged.emitEvent({ reason: 'server', writer: changed })
			if (hasChanges && !isAccepted) changed.emitEvent('quota')
		}

		serverChanged.addListener(({ reason, writer }) => {
			if (writer === changed || (!isOnline && reason === 'server')) return
			cachedValues = state.values
			changed.emitEvent(reason)
		})

		const storage: CloudStorage = {
			getValues: async () => {
				assertReachable()
				return applyChanges(cachedValues, pendingChanges)
			},
			setValues: async (changes) => {
				assertReachable()
				Object.assign(pendingChanges, changes)
				if (isOnline) uploadChanges()
			},
			getAccountId: async () => (state.isSignedIn ? `account-${state.accountNumber}` : null),
			addListener: changed.addListener,
		}

		return {
			...storage,
			setOnline: (value: boolean): void => {
				const hasReconnected = value && !isOnline
				isOnline = value
				if (!hasReconnected) return
				uploadChanges()
				changed.emitEvent('server')
			},
		}
	}

	return {
		state,
		connectDevice,
		setConditions: (conditions: Partial<CloudConditions>): void => {
			Object.assign(state, conditions)
			if ('isSignedIn' in conditions) serverChanged.emitEvent({ reason: 'account' })
		},
		changeAccount: (): void => {
			Object.assign(state, { values: {}, accountNumber: state.accountNumber + 1 })
			serverChanged.emitEvent({ reason: 'account' })
		},
	}
}

export type CloudConditions = { isSignedIn: boolean; isReachable: boolean; isFull: boolean }
