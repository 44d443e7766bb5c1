import { createStore } from 'zustand/vanilla'
import { MINUTE_MS } from '@/constants/time'
import { createRestartableTimer } from '@/service/clock'
import type { SleepTimerMode } from '@/types/settings'
import type { Core } from '../core'

export const createSleepTimer = ({ services: { clock }, settings }: Core, onExpire: () => void) => {
	const sleepStore = createStore<{ deadlineMs: number | null }>(() => ({ deadlineMs: null }))
	const timer = createRestartableTimer(clock, () => {
		setSleepTimer('off')
		onExpire()
	})

	const setSleepTimer = (mode: SleepTimerMode): void => {
		const delayMs = typeof mode === 'number' ? mode * MINUTE_MS : null
		if (delayMs === null) timer.stopTimer()
		else timer.startTimer(delayMs)
		sleepStore.setState({ deadlineMs: delayMs && clock.getTime() + delayMs })
		settings.updateSettings({ sleepTimer: mode })
	}

	return { sleepStore, setSleepTimer }
}
