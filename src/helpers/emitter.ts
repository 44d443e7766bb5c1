import type { Unsubscribe } from '@/types/async'

/** One synchronous, typed event. */
export const createEmitter = <Payload = void>() => {
	const listeners = new Set<(payload: Payload) => void>()
	return {
		addListener: (listener: (payload: Payload) => void): Unsubscribe => {
			listeners.add(listener)
			return () => void listeners.delete(listener)
		},
		emitEvent: (payload: Payload): void => listeners.forEach((listener) => listener(payload)),
	}
}
