type CancelTimer = () => void

export type Clock = {
	/** Epoch milliseconds. */
	getTime: () => number
	/** Runs `callback` after `delayMs`. A change of the device's date does not affect it. */
	setTimer: (delayMs: number, callback: () => void) => CancelTimer
	/** Runs `callback` when `getTime` reaches `timeMs`. */
	setAlarm: (timeMs: number, callback: () => void) => CancelTimer
	/** Android suspends JavaScript timers in the background, so native events call this. */
	runDueTimers: () => void
}

export const createClock = (getTime: () => number = Date.now): Clock => {
	const timers = new Set<{ getRemainingMs: () => number; runTimer: () => void }>()

	const addTimer = (getRemainingMs: () => number, callback: () => void): CancelTimer => {
		const cancelTimer = () => {
			clearTimeout(timeoutId)
			timers.delete(timer)
		}
		const runTimer = () => {
			cancelTimer()
			callback()
		}
		const timeoutId = setTimeout(runTimer, getRemainingMs())
		const timer = { getRemainingMs, runTimer }
		timers.add(timer)
		return cancelTimer
	}

	return {
		getTime,
		setTimer: (delayMs, callback) => {
			const deadline = performance.now() + delayMs
			return addTimer(() => deadline - performance.now(), callback)
		},
		setAlarm: (timeMs, callback) => addTimer(() => timeMs - getTime(), callback),
		runDueTimers: () => {
			for (const timer of [...timers])
				if (timers.has(timer) && timer.getRemainingMs() <= 0) timer.runTimer()
		},
	}
}

/** A timer with at most one pending run: starting it replaces the previous deadline. */
export const createRestartableTimer = (clock: Clock, callback: () => void) => {
	let cancelTimer: CancelTimer | undefined
	const replaceTimer = (cancelNewTimer?: CancelTimer): void => {
		cancelTimer?.()
		cancelTimer = cancelNewTimer
	}
	return {
		startTimer: (delayMs: number): void => replaceTimer(clock.setTimer(delayMs, callback)),
		startAlarm: (timeMs: number): void => replaceTimer(clock.setAlarm(timeMs, callback)),
		stopTimer: (): void => replaceTimer(),
	}
}
