export type BackgroundTask = {
	/** Must be called during the entry module's evaluation, before the system delivers a run. */
	setHandler: (runTask: () => Promise<void>) => void
	setEnabled: (isEnabled: boolean) => Promise<void>
}
