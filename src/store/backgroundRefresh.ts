import { noop } from 'es-toolkit'
import type { Core } from './core'
import type { Downloads } from './downloads'
import type { Library } from './library'

/** Refreshes podcasts with auto-download on while the app is closed. */
export const createBackgroundRefresh = (core: Core, library: Library, downloads: Downloads) => {
	const { database, podcasts, preferences } = core
	const { backgroundTask } = core.services
	let isEnabled: boolean | undefined

	const listTargets = () =>
		podcasts.listSubscribed().filter(({ id }) => preferences.getPrefs(id).autoDownload)

	const updateRegistration = () => {
		const isNeeded = listTargets().length > 0
		if (isNeeded === isEnabled) return
		isEnabled = isNeeded
		// Registration fails if the user has turned background refresh off in the system settings.
		backgroundTask.setEnabled(isNeeded).catch(noop)
	}

	const waitForTransfers = () =>
		new Promise<void>((resolve) => {
			const resolveIfIdle = () => {
				if (downloads.listDownloads().some(({ state }) => state === 'downloading')) return
				unsubscribe()
				resolve()
			}
			// The scheduler starts the next transfer before the pending writes are flushed.
			const unsubscribe = downloads.store.subscribe(
				() => void database.flushWrites().then(resolveIfIdle),
			)
			resolveIfIdle()
		})

	return {
		/** Lasts until the downloads end, because Android can stop the process once it resolves. */
		runRefresh: async (): Promise<void> => {
			await library.refreshPodcasts(listTargets())
			await waitForTransfers()
			await database.flushWrites()
		},
		startRegistration: (): void => {
			preferences.store.subscribe(updateRegistration)
			podcasts.subscriptionChanged.addListener(updateRegistration)
			updateRegistration()
		},
	}
}
