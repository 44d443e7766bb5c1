import {
	DocumentDirectoryPath,
	exists,
	mkdir,
	read,
	readDir,
	stat,
} from '@dr.pogodin/react-native-fs'
import { toUint8Array } from 'js-base64'
import { AppError } from '@/helpers/errors'
import { getFreeBytes, isDiskFullError } from './diskSpace'
import { createDownloader } from './downloader'
import { deleteIfExists, getFileUri, replaceFile } from './nativeFiles'
import type { FileStore } from './types'

const resolvePath = (path: string) => `${DocumentDirectoryPath}/${path}`

/** On Android, the backup rules in the manifest exclude the directory. */
const createParentDirectory = (path: string) =>
	mkdir(resolvePath(path.slice(0, path.lastIndexOf('/'))), { NSURLIsExcludedFromBackupKey: true })

const getSize: FileStore['getSize'] = async (path) =>
	(await exists(resolvePath(path))) ? (await stat(resolvePath(path))).size : 0

/** Every file path must be inside a subdirectory, which carries the exclusion from backups. */
export const createFileStore = (): FileStore => {
	const downloader = createDownloader()

	return {
		getSize,
		getFreeBytes,
		getUri: async (path) => getFileUri(resolvePath(path)),
		downloadFile: async (request) => {
			try {
				await createParentDirectory(request.path)
				await downloader.downloadFile(request, resolvePath(request.path))
			} catch (cause) {
				if (request.signal.aborted || !(await isDiskFullError(cause))) throw cause
				throw new AppError('diskFull', `No space left to write ${request.path}`, { cause })
			}
		},
		listFiles: async (directory) => {
			if (!(await exists(resolvePath(directory)))) return []
			return (await readDir(resolvePath(directory)))
				.filter((entry) => entry.isFile())
				.map(({ name, size }) => ({ path: `${directory}/${name}`, size }))
		},
		readHead: async (path, byteCount) => {
			const length = Math.min(byteCount, await getSize(path))
			// Android rejects a read of an empty file, and iOS reads the whole file for length 0.
			if (length === 0) return new Uint8Array()
			return toUint8Array(await read(resolvePath(path), length, 0, 'base64'))
		},
		moveFile: async (sourcePath, targetPath) => {
			await createParentDirectory(targetPath)
			await replaceFile(resolvePath(sourcePath), resolvePath(targetPath))
		},
		deleteFile: (path) => {
			downloader.discardResumeData(path)
			return deleteIfExists(resolvePath(path))
		},
	}
}
