import { asyncNoop, noop } from 'es-toolkit'
import { createStore } from 'zustand/vanilla'
import { MINUTE_MS, SECOND_MS } from '@/constants/time'
import { coalesceCalls } from '@/helpers/async'
import { BACKUP_SETTING_NAMES, parseBackup, type Backup } from '@/helpers/backup/format'
import { getErrorCode } from '@/helpers/errors'
import { createRestartableTimer } from '@/service/clock'
import type { Core } from '../core'
import type { BackupFiles } from './backup'
import type { BackupDependencies } from './backupWriter'

const SHORT_DELAY_MS = 3 * SECOND_MS
const LONG_DELAY_MS = 10 * MINUTE_MS

/** The copy of the backup file that the device's own backup includes. */
export const createBackupCopy = (
	core: Core,
	{ queue, travel, bookmarks }: BackupDependencies,
	backup: BackupFiles,
) => {
	const { device, settings, podcasts, preferences, progress, playerStore, events } = core
	const { clock, documents } = core.services
	/** `offer` is the copy found at a launch with no library, until the user decides on it. */
	const store = createStore<{ offer: Backup | null }>(() => ({ offer: null }))
	const copyTimer = createRestartableTimer(clock, () => void updateCopy())
	let copyDeadlineMs = Infinity
	let hasDamage = false
	events.valueDamaged.addListener(() => (hasDamage = true))

	const readCopy = async () => {
		const text = await documents.readBackupCopy()
		return text === null ? null : parseBackup(text, asyncNoop)
	}

	const scheduleCopy = (delayMs: number) => {
		if (clock.getTime() + delayMs >= copyDeadlineMs) return
		copyDeadlineMs = clock.getTime() + delayMs
		copyTimer.startTimer(delayMs)
	}

	/** The copy holds what a damaged value has lost, so it is merged in before it is replaced. */
	const repairLibrary = async () => {
		hasDamage = false
		const copy = await readCopy()
		if (copy) await backup.restoreBackup(copy)
	}

	const updateCopy = coalesceCalls(async () => {
		const isScheduled = copyDeadlineMs < Infinity
		copyDeadlineMs = Infinity
		if (!isScheduled || store.getState().offer || settings.getSettings().hasUnreadBackupCopy) return
		if (hasDamage) await repairLibrary().catch(noop)
		try {
			const text = await backup.createBackupText()
			if (!hasDamage && podcasts.listAll().length > 0) await documents.writeBackupCopy(text)
		} catch {
			scheduleCopy(LONG_DELAY_MS)
		}
	})

	const closeOffer = (): void => {
		store.setState({ offer: null })
		settings.updateSettings({ hasUnreadBackupCopy: false })
	}

	return {
		store,
		updateCopy,
		declineOffer: closeOffer,
		acceptOffer: (offer: Backup): Promise<void> => backup.restoreBackup(offer).then(closeOffer),
		/** An unfinished onboarding also counts as no library: a restore was interrupted. */
		loadOffer: async (): Promise<void> => {
			const { onboardingDone, hasUnreadBackupCopy } = settings.getSettings()
			if (podcasts.listAll().length > 0 && onboardingDone && !hasUnreadBackupCopy) return
			try {
				const offer = await readCopy()
				if (offer) store.setState({ offer })
				else if (hasUnreadBackupCopy) closeOffer()
			} catch (error) {
				settings.updateSettings({ hasUnreadBackupCopy: getErrorCode(error) !== 'fileUnreadable' })
			}
		},
		startUpdates: (): void => {
			const scheduleSoon = () => scheduleCopy(SHORT_DELAY_MS)
			for (const source of [queue, travel, bookmarks, preferences])
				source.store.subscribe(scheduleSoon)
			podcasts.subscriptionChanged.addListener(scheduleSoon)
			settings.store.subscribe((state, previous) => {
				if (BACKUP_SETTING_NAMES.some((name) => state[name] !== previous[name])) scheduleSoon()
			})
			progress.recordsChanged.addListener(({ isPositionSave }) =>
				scheduleCopy(isPositionSave ? LONG_DELAY_MS : SHORT_DELAY_MS),
			)
			// Once background audio has stopped, a timer might never run.
			playerStore.subscribe(({ isPlaying }, previous) => {
				if (previous.isPlaying && !isPlaying && !device.store.getState().isForeground)
					void updateCopy()
			})
			device.backgrounded.addListener(() => void updateCopy())
			events.valueDamaged.addListener(() => scheduleCopy(0))
			if (hasDamage) scheduleCopy(0)
		},
	}
}
