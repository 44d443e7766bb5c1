import { exists, moveFile, unlink } from '@dr.pogodin/react-native-fs'

export const getFileUri = (absolutePath: string): string =>
	`file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`

export const deleteIfExists = async (absolutePath: string): Promise<void> => {
	try {
		await unlink(absolutePath)
	} catch (error) {
		if (await exists(absolutePath)) throw error
	}
}

/** Not atomic: iOS refuses to move onto an existing file, so `targetPath` is deleted first. */
export const replaceFile = async (sourcePath: string, targetPath: string): Promise<void> => {
	await deleteIfExists(targetPath)
	await moveFile(sourcePath, targetPath)
}
