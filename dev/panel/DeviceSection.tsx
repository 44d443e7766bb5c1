import { retry } from 'es-toolkit'
import { useStore } from 'zustand'
import type { App } from '@/store'
import { conditions, deviceName, storageName, systemLog } from '../conditions'
import { backgroundTaskState, clock } from '../standIns/device'
import { Checkbox } from './Checkbox'

const CONDITION_LABELS = [
	['isOffline', 'Offline'],
	['isCellular', 'Cellular'],
	['isSlowNetwork', 'Slow downloads'],
	['isBackground', 'In the background'],
	['isDiskFull', 'Disk full'],
	['isStorageFailing', 'Storage writes fail'],
] as const

const deleteDatabase = async ({ services: { storage }, database }: App) => {
	// The running app must not write again before the reload.
	storage.setMany = async () => {}
	await database.flushWrites()
	await storage.removeMany(await storage.getAllKeys())
	await storage.getAllKeys()
}

/** Keeps only the backup copy, as restoring a phone from its own backup does. */
const simulateDeviceRestore = async (app: App) => {
	await app.backupCopy.updateCopy()
	await deleteDatabase(app)
	location.replace('/')
}

const resetData = async (app: App) => {
	app.services.documents.writeBackupCopy = async () => {}
	conditions.setState({ isOffline: true })
	await deleteDatabase(app)
	const root = await navigator.storage.getDirectory()
	// A file stays locked until its aborted transfer has closed it.
	await retry(() => root.removeEntry(storageName, { recursive: true }), { retries: 20, delay: 100 })
	for (const key of Object.keys(localStorage))
		if (key.startsWith(`${storageName}/`)) localStorage.removeItem(key)
	location.replace('/')
}

const setDate = (text: string) =>
	conditions.setState({ clockOffsetMs: text ? Date.parse(`${text}Z`) - Date.now() : 0 })

type DeviceSectionProps = { app: App }

export const DeviceSection = ({ app }: DeviceSectionProps) => {
	const state = useStore(conditions)
	const backgroundTask = useStore(backgroundTaskState)
	const { entries } = useStore(systemLog)
	return (
		<fieldset>
			<legend>Device: {deviceName}</legend>
			{CONDITION_LABELS.map(([name, label]) => (
				<Checkbox
					key={name}
					label={label}
					isChecked={state[name]}
					onChange={(value) => conditions.setState({ [name]: value })}
				/>
			))}
			<label>
				Date (UTC)
				<input
					type="datetime-local"
					defaultValue={new Date(clock.getTime()).toISOString().slice(0, 16)}
					onChange={({ target }) => setDate(target.value)}
				/>
			</label>
			<label>
				App version at next launch
				<input
					size={6}
					value={state.appVersion}
					onChange={({ target }) => conditions.setState({ appVersion: target.value })}
				/>
			</label>
			<button onClick={() => location.replace('/')}>Relaunch</button>
			<button disabled={!backgroundTask.isEnabled} onClick={backgroundTask.runTask}>
				Run background refresh
			</button>
			<button onClick={() => simulateDeviceRestore(app)}>Restore phone from its backup</button>
			<button onClick={() => resetData(app)}>Reset data</button>
			{entries.map((entry, index) => (
				<output key={index}>{entry}</output>
			))}
		</fieldset>
	)
}
