import { parseBackup } from '@/helpers/backup/format'
import { decodeText } from '@/helpers/text/decode'
import { formatIsoDate } from '@/helpers/time'
import { t } from '@/locales'
import type { Core } from '../core'
import { createBackupRestorer } from './backupRestorer'
import { createBackupWriter, type BackupDependencies } from './backupWriter'
import { pickDocumentBytes } from './pickDocument'

/** Exports and restores the backup file. */
export const createBackupFiles = (core: Core, dependencies: BackupDependencies) => {
	const { device, notices } = core
	const { clock, documents } = core.services
	const { createBackupText } = createBackupWriter(core, dependencies)
	const { restoreBackup } = createBackupRestorer(core, dependencies)

	return {
		createBackupText,
		restoreBackup,
		restoreFromFile: async (): Promise<void> => {
			const bytes = await pickDocumentBytes(documents)
			if (!bytes) return
			await restoreBackup(await parseBackup(decodeText(bytes), device.yieldIfBusy))
			notices.showNotice(t('transfer.restored'))
		},
		exportBackup: async (): Promise<void> =>
			documents.shareDocument({
				name: `Inglenook-backup-${formatIsoDate(clock.getTime()).slice(0, 10)}.json`,
				mimeType: 'application/json',
				text: await createBackupText(),
			}),
	}
}

export type BackupFiles = ReturnType<typeof createBackupFiles>
