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
		const deadlineMs = typeof mode === 'number' ? clock.getTime() + mode * MINUTE_MS : null
		if (deadlineMs === null) timer.stopTimer()
		else timer.startAlarm(deadlineMs)
		sleepStore.setState({ deadlineMs })
		settings.updateSettings({ sleepTimer: mode })
	}

	return { sleepStore, setSleepTimer }
}
