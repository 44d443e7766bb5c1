import { CachesDirectoryPath, mkdir, readFile, stat, writeFile } from '@dr.pogodin/react-native-fs'
import { getDocumentAsync } from 'expo-document-picker'
import { shareAsync } from 'expo-sharing'
import { toUint8Array } from 'js-base64'
import { Platform } from 'react-native'
import { deleteIfExists, getFileUri } from '../files/nativeFiles'
import { readBackupCopy, writeBackupCopy } from './backupCopy'
import type { Documents } from './types'

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/export`

const pickDocument: Documents['pickDocument'] = async () => {
	// Neither platform has a type for .opml, so a filter would disable those files.
	const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })
	if (!assets?.[0]) return null
	const copyPath = decodeURIComponent(new URL(assets[0].uri).pathname)
	// The picker's own `size` is optional on Android.
	const { size } = await stat(copyPath)
	return {
		size,
		readBytes: async () => {
			const base64 = await readFile(copyPath, 'base64')
			await deleteIfExists(copyPath)
			return toUint8Array(base64)
		},
	}
}

const shareDocument: Documents['shareDocument'] = async ({ name, mimeType, text }) => {
	// The receiving app can read the file after the sheet closes, so the next export deletes it.
	await deleteIfExists(EXPORT_DIRECTORY)
	await mkdir(EXPORT_DIRECTORY)
	const path = `${EXPORT_DIRECTORY}/${name}`
	await writeFile(path, text)
	// iOS would append the type's own extension, as in Inglenook.opml.xml.
	await shareAsync(getFileUri(path), Platform.OS === 'ios' ? {} : { mimeType })
}

export const createDocuments = (): Documents => ({
	pickDocument,
	shareDocument,
	readBackupCopy,
	writeBackupCopy,
})
