export type CancelTimer = () => void

export type Clock = {
	/** Epoch milliseconds. */
	getTime: () => number
	setTimer: (delayMs: number, callback: () => void) => CancelTimer
	/** Android suspends JavaScript timers in the background, so native events call this. */
	runDueTimers: () => void
}

export const createClock = (getTime: () => number = Date.now): Clock => {
	const deadlines = new Map<() => void, number>()

	return {
		getTime,
		setTimer: (delayMs, callback) => {
			const cancelTimer = () => {
				clearTimeout(timeoutId)
				deadlines.delete(runTimer)
			}
			const runTimer = () => {
				cancelTimer()
				callback()
			}
			const timeoutId = setTimeout(runTimer, delayMs)
			deadlines.set(runTimer, getTime() + delayMs)
			return cancelTimer
		},
		runDueTimers: () => {
			for (const [runTimer, deadline] of [...deadlines]) {
				if (deadline <= getTime() && deadlines.has(runTimer)) runTimer()
			}
		},
	}
}

/** A timer with at most one pending run: `startTimer` replaces the previous deadline. */
export const createRestartableTimer = (clock: Clock, callback: () => void) => {
	let cancelTimer: CancelTimer | undefined
	return {
		startTimer: (delayMs: number): void => {
			cancelTimer?.()
			cancelTimer = clock.setTimer(delayMs, callback)
		},
		stopTimer: (): void => cancelTimer?.(),
	}
}
