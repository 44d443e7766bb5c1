import { useCallback, useEffect, useState } from 'react'
import { getErrorCode } from '@/helpers/errors'
import type { ErrorCode } from '@/types/errors'
import { useApp } from './useApp'

type LoadValue<Value> = (signal: AbortSignal) => Promise<Value>

type Result<Value> = {
	loadValue: LoadValue<Value>
	attempt: number
	value?: Value
	errorCode?: ErrorCode
}

/** Runs the memoized `loadValue` whenever it or `revision` changes. `value` stays during a reload. */
export const useAsyncValue = <Value>(loadValue: LoadValue<Value>, revision?: unknown) => {
	const [attempt, setAttempt] = useState(0)
	const [result, setResult] = useState<Result<Value>>()

	useEffect(() => {
		const controller = new AbortController()
		const storeResult = (outcome: Partial<Result<Value>>) => {
			if (!controller.signal.aborted) setResult({ loadValue, attempt, ...outcome })
		}
		loadValue(controller.signal).then(
			(value) => storeResult({ value }),
			(error: unknown) => storeResult({ errorCode: getErrorCode(error) }),
		)
		return () => controller.abort()
	}, [loadValue, attempt, revision])

	const isLoading = result?.loadValue !== loadValue || result.attempt !== attempt
	return {
		isLoading,
		value: result?.value,
		errorCode: isLoading ? undefined : result.errorCode,
		retryLoad: () => setAttempt(attempt + 1),
	}
}

/** Tracks a user-triggered task, for a busy indicator and an inline error. */
export const useTask = () => {
	const [state, setState] = useState<{ isRunning: boolean; errorCode?: ErrorCode }>({
		isRunning: false,
	})
	const runTask = useCallback((task: Promise<unknown>) => {
		setState({ isRunning: true })
		task.then(
			() => setState({ isRunning: false }),
			(error: unknown) => setState({ isRunning: false, errorCode: getErrorCode(error) }),
		)
	}, [])
	return { ...state, runTask }
}

/** Like `useTask`, but a failure appears as a notice. */
export const useReportedTask = () => {
	const { notices } = useApp()
	const { isRunning, runTask } = useTask()
	const runReportedTask = (task: Promise<unknown>) => {
		runTask(task)
		notices.reportFailure(task)
	}
	return [isRunning, runReportedTask] as const
}

export const useDebouncedValue = <Value>(value: Value, delayMs: number): Value => {
	const [debouncedValue, setDebouncedValue] = useState(value)
	useEffect(() => {
		const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs)
		return () => clearTimeout(timeoutId)
	}, [value, delayMs])
	return debouncedValue
}
