import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { coalesceCalls } from '@/helpers/async'
import type { BackgroundTask } from './types'

const TASK_NAME = 'refresh-podcasts'
const MIN_INTERVAL_MINUTES = 60

export const createBackgroundTask = (): BackgroundTask => {
	let shouldRegister = false
	// Both library calls first read the current registration, so they must not overlap.
	const updateRegistration = coalesceCalls(() =>
		shouldRegister
			? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
			: unregisterTaskAsync(TASK_NAME),
	)

	return {
		setHandler: (runTask) =>
			defineTask(TASK_NAME, () =>
				runTask().then(
					() => BackgroundTaskResult.Success,
					() => BackgroundTaskResult.Failed,
				),
			),
		setEnabled: (isEnabled) => {
			shouldRegister = isEnabled
			return updateRegistration()
		},
	}
}
