import {
	CachesDirectoryPath,
	DocumentDirectoryPath,
	exists,
	mkdir,
	moveFile,
	readFile,
	writeFile,
} from '@dr.pogodin/react-native-fs'
import { replaceFile } from '../files/nativeFiles'

/** plugins/withBackupRules.ts names this directory. */
const BACKUP_DIRECTORY = `${DocumentDirectoryPath}/backup`
const COPY_PATH = `${BACKUP_DIRECTORY}/library.json`
/** Always complete, and newer than `COPY_PATH`. Exists only while that file is being replaced. */
const PENDING_PATH = `${BACKUP_DIRECTORY}/library.pending.json`
const PARTIAL_PATH = `${CachesDirectoryPath}/library.part`

const commitPendingCopy = async () => {
	if (await exists(PENDING_PATH)) await replaceFile(PENDING_PATH, COPY_PATH)
}

export const readBackupCopy = async (): Promise<string | null> => {
	for (const path of [PENDING_PATH, COPY_PATH]) {
		if (await exists(path)) return readFile(path)
	}
	return null
}

/** Calls must not overlap. */
export const writeBackupCopy = async (text: string): Promise<void> => {
	await mkdir(BACKUP_DIRECTORY)
	// An interrupted write can have left the pending file as the only copy.
	await commitPendingCopy()
	await writeFile(PARTIAL_PATH, text)
	await moveFile(PARTIAL_PATH, PENDING_PATH)
	await commitPendingCopy()
}
