import type { YieldIfBusy } from '@/types/async'

const ITEMS_PER_SLICE = 250

/** Calls `visitItem` for each of `items`, with a yield point after every `ITEMS_PER_SLICE`. */
export const iterateInSlices = async <Item>(
	items: Iterable<Item>,
	yieldIfBusy: YieldIfBusy,
	visitItem: (item: Item, index: number) => void,
): Promise<void> => {
	let index = 0
	for (const item of items) {
		visitItem(item, index++)
		if (index % ITEMS_PER_SLICE === 0) await yieldIfBusy()
	}
}

/** Runs `runTask` for each of `items`, with at most `concurrency` tasks in progress. */
export const runConcurrently = async <Item>(
	items: Item[],
	concurrency: number,
	runTask: (item: Item) => Promise<unknown>,
): Promise<void> => {
	const sharedIterator = items.values()
	const runWorker = async () => {
		for (const item of sharedIterator) await runTask(item)
	}
	await Promise.all(Array.from({ length: concurrency }, runWorker))
}

/** Returns a function that runs tasks with the same `key` one at a time, in call order. */
export const createKeyedMutex = () => {
	const lastTasks = new Map<string, Promise<unknown>>()
	return async <Result>(key: string, runTask: () => Promise<Result>): Promise<Result> => {
		const task = lastTasks.get(key)?.then(runTask, runTask) ?? runTask()
		lastTasks.set(key, task)
		try {
			return await task
		} finally {
			if (lastTasks.get(key) === task) lastTasks.delete(key)
		}
	}
}

/** Returns a controller that also aborts when `parentSignal` does. */
export const createChildController = (parentSignal?: AbortSignal): AbortController => {
	const controller = new AbortController()
	const abortChild = () => controller.abort()
	if (parentSignal?.aborted) abortChild()
	parentSignal?.addEventListener('abort', abortChild)
	controller.signal.addEventListener('abort', () =>
		parentSignal?.removeEventListener('abort', abortChild),
	)
	return controller
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export const throwIfAborted = (signal?: AbortSignal): void => {
	if (signal?.aborted) throw new Error('Operation aborted by signal')
}

/** Serializes `runTask`: calls made during a run share one further run. */
export const coalesceCalls = (runTask: () => Promise<void>) => {
	let lastRun: Promise<void> = Promise.resolve()
	let isRunQueued = false
	const startRun = () => {
		isRunQueued = false
		return runTask()
	}
	return (): Promise<void> => {
		if (!isRunQueued) lastRun = lastRun.then(startRun, startRun)
		isRunQueued = true
		return lastRun
	}
}
