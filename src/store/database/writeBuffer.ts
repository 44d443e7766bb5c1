import { noop } from 'es-toolkit'
import { createStore } from 'zustand/vanilla'
import { SECOND_MS } from '@/constants/time'
import { coalesceCalls } from '@/helpers/async'
import type { Services } from '@/service'
import { createRestartableTimer } from '@/service/clock'

const RETRY_DELAY_MS = 5 * SECOND_MS

/** Storage has no atomic write-and-remove, so a removal is first written as this value. */
export const TOMBSTONE = ''

/**
 * Buffers writes to storage. Writes made in one synchronous block are committed in one atomic
 * batch. A failed batch stays buffered, and readable, until a retry succeeds.
 */
export const createWriteBuffer = ({ storage, clock }: Pick<Services, 'storage' | 'clock'>) => {
	const store = createStore(() => ({ hasWriteError: false }))
	const pending = new Map<string, string>()
	const retryTimer = createRestartableTimer(clock, () => void flushWrites())

	const flushWrites = coalesceCalls(async () => {
		const batch = [...pending]
		if (batch.length === 0) return
		try {
			await storage.setMany(Object.fromEntries(batch))
		} catch {
			store.setState({ hasWriteError: true })
			retryTimer.startTimer(RETRY_DELAY_MS)
			return
		}
		for (const [key, text] of batch) if (pending.get(key) === text) pending.delete(key)
		if (store.getState().hasWriteError) store.setState({ hasWriteError: false })

		// A tombstone that stays behind reads as absent, so a failure here is harmless.
		const removedKeys = batch.filter(([, text]) => text === TOMBSTONE).map(([key]) => key)
		if (removedKeys.length > 0) await storage.removeMany(removedKeys).catch(noop)
	})

	return {
		store,
		/** Resolves after one attempt to commit all buffered writes. */
		flushWrites,
		writeText: (key: string, text: string): void => {
			pending.set(key, text)
			void flushWrites()
		},
		/** An absent key reads as `TOMBSTONE`. */
		readTexts: async (keys: string[]): Promise<string[]> => {
			const buffered = keys.map((key) => pending.get(key))
			const stored = await storage.getMany(keys)
			return keys.map((key, index) => buffered[index] ?? stored[key] ?? TOMBSTONE)
		},
	}
}
