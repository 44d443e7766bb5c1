import { AppState } from 'react-native'
import type { Unsubscribe } from '@/types/async'

export type Lifecycle = {
	isForeground: () => boolean
	addListener: (listener: (isForeground: boolean) => void) => Unsubscribe
}

export const createLifecycle = (): Lifecycle => ({
	isForeground: () => AppState.currentState === 'active',
	addListener: (listener) => {
		const subscription = AppState.addEventListener('change', (state) =>
			listener(state === 'active'),
		)
		return () => subscription.remove()
	},
})
