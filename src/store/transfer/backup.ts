import { createStore } from 'zustand/vanilla'
import { MINUTE_MS, SECOND_MS } from '@/constants/time'
import { coalesceCalls } from '@/helpers/async'
import { BACKUP_SETTING_NAMES, parseBackup, type Backup } from '@/helpers/backup/format'
import { decodeText } from '@/helpers/text/decode'
import { formatIsoDate } from '@/helpers/time'
import { t } from '@/locales'
import { createRestartableTimer } from '@/service/clock'
import type { Core } from '../core'
import { createBackupRestorer } from './backupRestorer'
import { createBackupWriter, type BackupDependencies } from './backupWriter'
import { pickDocumentBytes } from './pickDocument'

const COPY_DELAY_MS = 3 * SECOND_MS
const COPY_DELAY_WHILE_PLAYING_MS = 10 * MINUTE_MS

/** The backup file, and the copy of it that the device's own backup includes. */
export const createBackup = (core: Core, dependencies: BackupDependencies) => {
	const {
		services: { clock, documents },
		device,
		notices,
		settings,
		podcasts,
		preferences,
		progress,
		playerStore,
	} = core
	const { queue, travel, bookmarks } = dependencies
	const { createBackupText } = createBackupWriter(core, dependencies)
	const restorer = createBackupRestorer(core, dependencies)
	/** `offer` is the copy found at a launch with no library, until the user decides on it. */
	const store = createStore<{ offer: Backup | null; isRestoring: boolean }>(() => ({
		offer: null,
		isRestoring: false,
	}))
	const copyTimer = createRestartableTimer(clock, () => void writeCopy())
	let copyDeadlineMs = Infinity

	const scheduleCopy = (delayMs: number) => {
		if (clock.getTime() + delayMs >= copyDeadlineMs) return
		copyDeadlineMs = clock.getTime() + delayMs
		copyTimer.startTimer(delayMs)
	}

	const writeCopy = coalesceCalls(async () => {
		const isScheduled = copyDeadlineMs < Infinity
		copyDeadlineMs = Infinity
		if (!isScheduled || store.getState().offer || podcasts.listAll().length === 0) return
		try {
			await documents.writeBackupCopy(await createBackupText())
		} catch {
			scheduleCopy(COPY_DELAY_WHILE_PLAYING_MS)
		}
	})

	const restoreBackup = async (backup: Backup): Promise<void> => {
		store.setState({ isRestoring: true })
		try {
			await restorer.restoreBackup(backup)
			store.setState({ offer: null })
			scheduleCopy(COPY_DELAY_MS)
			notices.showNotice(t('transfer.restored'))
		} finally {
			store.setState({ isRestoring: false })
		}
	}

	return {
		store,
		restoreBackup,
		declineOffer: (): void => store.setState({ offer: null }),
		restoreFromFile: async (): Promise<void> => {
			const bytes = await pickDocumentBytes(documents)
			if (bytes) await restoreBackup(await parseBackup(decodeText(bytes), device.yieldIfBusy))
		},
		exportBackup: async (): Promise<void> =>
			documents.shareDocument({
				name: `Inglenook-backup-${formatIsoDate(clock.getTime()).slice(0, 10)}.json`,
				mimeType: 'application/json',
				text: await createBackupText(),
			}),
		/** An unfinished onboarding also counts as no library: a restore was interrupted. */
		loadOffer: async (): Promise<void> => {
			if (podcasts.listAll().length > 0 && settings.getSettings().onboardingDone) return
			const text = await documents.readBackupCopy().catch(() => null)
			const offer = text ? await parseBackup(text, device.yieldIfBusy).catch(() => null) : null
			store.setState({ offer })
		},
		startCopies: (): void => {
			const scheduleSoon = () => scheduleCopy(COPY_DELAY_MS)
			for (const { store } of [queue, travel, bookmarks, preferences]) store.subscribe(scheduleSoon)
			podcasts.subscriptionChanged.addListener(scheduleSoon)
			settings.store.subscribe((state, previous) => {
				if (BACKUP_SETTING_NAMES.some((name) => state[name] !== previous[name])) scheduleSoon()
			})
			progress.recordsChanged.addListener(({ isPositionSave }) =>
				scheduleCopy(
					isPositionSave && playerStore.getState().isPlaying
						? COPY_DELAY_WHILE_PLAYING_MS
						: COPY_DELAY_MS,
				),
			)
			device.backgrounded.addListener(() => void writeCopy())
		},
	}
}
