import type {
	DownloadFileOptionsT,
	DownloadResultT,
	MkdirOptionsT,
} from '@dr.pogodin/react-native-fs'
import { posix } from 'node:path'
import { Platform } from 'react-native'

// An in-memory @dr.pogodin/react-native-fs with the platform differences of its patched native code.

type Encoding = 'utf8' | 'base64'

type MockJob = {
	options: DownloadFileOptionsT
	state: 'running' | 'suspended' | 'ended'
	emitBegin: (statusCode: number, headers?: Record<string, string>) => void
	emitProgress: (bytesWritten: number) => void
	finishDownload: (statusCode: number) => void
	failDownload: (error: Error) => void
	/** Suspends the job if iOS would have resume data for it, and fails it otherwise. */
	interruptDownload: () => void
}

const isIos = Platform.OS === 'ios'

export const DocumentDirectoryPath = '/App Data/Documents'
export const CachesDirectoryPath = '/App Data/Caches'

const createDisk = () => ({
	files: new Map<string, Buffer>(),
	directories: new Map<string, MkdirOptionsT>([
		[DocumentDirectoryPath, {}],
		[CachesDirectoryPath, {}],
	]),
	jobs: [] as MockJob[],
	freeBytes: 1e9,
	/** After this many changes to files, every further change throws, as if the app were killed. */
	remainingChangeCount: Infinity,
})

export const disk = createDisk()

export const resetDisk = () => void Object.assign(disk, createDisk())

const countChange = () => {
	if (disk.remainingChangeCount-- <= 0) throw new Error('Process killed')
}

const requireFile = (path: string): Buffer => {
	const content = disk.files.get(path)
	if (!content) throw new Error(`ENOENT: ${path}`)
	return content
}

const assertParentExists = (path: string) => {
	if (!disk.directories.has(posix.dirname(path))) throw new Error(`ENOENT: ${path}`)
}

const listChildren = (directory: string) =>
	[...disk.files].filter(([path]) => posix.dirname(path) === directory)

export const exists = async (path: string) => disk.files.has(path) || disk.directories.has(path)

export const getFSInfo = async () => ({ freeSpace: disk.freeBytes })

export const mkdir = async (path: string, options: MkdirOptionsT = {}) => {
	disk.directories.set(path, options)
}

export const stat = async (path: string) => ({ size: requireFile(path).length })

export const readDir = async (directory: string) => {
	if (!disk.directories.has(directory)) throw new Error(`ENOENT: ${directory}`)
	return listChildren(directory).map(([path, content]) => ({
		name: posix.basename(path),
		size: content.length,
		isFile: () => true,
	}))
}

export const read = async (path: string, length: number, position: number, encoding: Encoding) => {
	const content = requireFile(path)
	if (!isIos && content.length === 0) throw new Error('Base64 length is -1')
	return content.toString(encoding, position, position + length)
}

export const readFile = async (path: string, encoding: Encoding = 'utf8') =>
	requireFile(path).toString(encoding)

/** Takes two changes, so that a kill can leave half of `text`. */
export const writeFile = async (path: string, text: string) => {
	assertParentExists(path)
	for (const length of [text.length / 2, text.length]) {
		countChange()
		disk.files.set(path, Buffer.from(text.slice(0, length)))
	}
}

export const moveFile = async (sourcePath: string, targetPath: string) => {
	assertParentExists(targetPath)
	if (isIos && disk.files.has(targetPath)) throw new Error(`EEXIST: ${targetPath}`)
	countChange()
	disk.files.set(targetPath, requireFile(sourcePath))
	disk.files.delete(sourcePath)
}

export const unlink = async (path: string) => {
	if (!(await exists(path))) throw new Error(`ENOENT: ${path}`)
	countChange()
	for (const [childPath] of listChildren(path)) disk.files.delete(childPath)
	disk.files.delete(path)
	disk.directories.delete(path)
}

export const downloadFile = (options: DownloadFileOptionsT) => {
	assertParentExists(options.toFile)
	const jobId = disk.jobs.length
	let hasResponse = false
	const promise = new Promise<DownloadResultT>((resolve, reject) => {
		const job: MockJob = {
			options,
			state: 'running',
			emitBegin: (statusCode, headers = {}) => {
				hasResponse = true
				options.begin?.({ jobId, statusCode, headers, contentLength: -1 })
			},
			emitProgress: (bytesWritten) =>
				options.progress?.({ jobId, bytesWritten, contentLength: -1 }),
			finishDownload: (statusCode) => {
				job.state = 'ended'
				resolve({ jobId, statusCode, bytesWritten: 0 })
			},
			failDownload: (error) => {
				job.state = 'ended'
				reject(error)
			},
			interruptDownload: () => {
				const hasResumeData = isIos && hasResponse && job.state === 'running'
				if (!hasResumeData) return job.failDownload(new Error('Download has been aborted'))
				job.state = 'suspended'
				options.resumable?.({ jobId })
			},
		}
		disk.jobs.push(job)
	})
	return { jobId, promise }
}

export const stopDownload = (jobId: number) => {
	setImmediate(() => disk.jobs[jobId]?.interruptDownload())
}

export const resumeDownload = (jobId: number) => {
	const job = disk.jobs[jobId]
	if (job?.state === 'suspended') job.state = 'running'
}
