import { setImmediate as flushEvents } from 'node:timers/promises'
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { createBackgroundTask } from '@/service/backgroundTask'

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({
	BackgroundTaskResult: { Success: 1, Failed: 2 },
	registerTaskAsync: jest.fn(),
	unregisterTaskAsync: jest.fn(),
}))

const runHandler = (runTask: () => Promise<void>) => {
	createBackgroundTask().setHandler(runTask)
	const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!
	return executeTask({ data: {}, error: null, executionInfo: { eventId: '1', taskName } })
}

test('a handler that resolves reports success', async () => {
	expect(await runHandler(async () => {})).toBe(BackgroundTaskResult.Success)
})

test('a handler that rejects reports failure', async () => {
	expect(await runHandler(() => Promise.reject(new Error('Refresh failed')))).toBe(
		BackgroundTaskResult.Failed,
	)
})

test('disabling during a pending registration leaves the task unregistered', async () => {
	const changes: string[] = []
	jest.mocked(registerTaskAsync).mockImplementation(async () => {
		await flushEvents()
		changes.push('registered')
	})
	jest.mocked(unregisterTaskAsync).mockImplementation(async () => void changes.push('unregistered'))
	const task = createBackgroundTask()

	const registration = task.setEnabled(true)
	await Promise.resolve()
	await Promise.all([registration, task.setEnabled(false)])

	expect(changes).toEqual(['registered', 'unregistered'])
})
