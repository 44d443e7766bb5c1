import { setImmediate } from 'node:timers/promises'

export const START_TIME = Date.UTC(2027, 0, 8, 12)

let pendingTaskCount = 0

/** Makes `waitForIdle` wait for `task`. */
export const trackTask = (task) => {
	pendingTaskCount++
	return task.finally(() => pendingTaskCount--)
}

/** Resolves once all work that does not wait for the fake clock has ended. */
export const waitForIdle = async () => {
	for (let idleTurnCount = 0; idleTurnCount < 3;) {
		await setImmediate()
		idleTurnCount = pendingTaskCount > 0 ? 0 : idleTurnCount + 1
	}
}

export const createFakeClock = (startTime = START_TIME) => {
	const timers = new Set<{ deadline: number; callback: () => void }>()
	let time = startTime

	const runDueTimers = () => {
		for (const timer of [...timers])
			if (timer.deadline <= time && timers.delete(timer)) timer.callback()
	}

	const setAlarm = (deadline, callback) => {
		const timer = { deadline, callback }
		timers.add(timer)
		if (deadline <= time) trackTask(setImmediate().then(() => timers.delete(timer) && callback()))
		return () => timers.delete(timer)
	}

	return {
		getTime: () => time,
		runDueTimers,
		setAlarm,
		setTimer: (delayMs, callback) => setAlarm(time + delayMs, callback),
		/** Moves the time without running timers, as in an Android app in the background. */
		skipTime: (durationMs) => (time += durationMs),
		advanceTime: async (durationMs) => {
			const endTime = time + durationMs
			await waitForIdle()
			do {
				time = Math.max(time, Math.min(endTime, ...[...timers].map(({ deadline }) => deadline)))
				runDueTimers()
				await waitForIdle()
			} while (time < endTime)
		},
	}
}
