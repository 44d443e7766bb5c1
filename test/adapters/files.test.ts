import { setImmediate as flushEvents } from 'node:timers/promises'
import { Platform } from 'react-native'
import { createFileStore } from '@/service/files'
import type { FileStore, TransferRequest } from '@/service/files/types'
import { disk, DocumentDirectoryPath, resetDisk } from './mocks/reactNativeFs'

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./mocks/reactNativeFs'))

const PATH = 'audio/a.part'
const isIos = Platform.OS === 'ios'
let files: FileStore

const addAudioFile = (name: string, bytes: number[]) => {
	disk.directories.set(`${DocumentDirectoryPath}/audio`, {})
	disk.files.set(`${DocumentDirectoryPath}/audio/${name}`, Buffer.from(bytes))
}

const startDownload = async (overrides: Partial<TransferRequest> = {}) => {
	const controller = new AbortController()
	const request = {
		url: 'https://media.example/a.mp3',
		headers: { 'User-Agent': 'Inglenook/1' },
		path: PATH,
		allowsCellular: false,
		signal: controller.signal,
		onResponse: jest.fn(),
		onProgress: jest.fn(),
		...overrides,
	}
	const outcome = files.downloadFile(request).then(
		() => 'resolved',
		(error: unknown) => error,
	)
	await flushEvents()
	return { controller, request, outcome, job: disk.jobs.at(-1)! }
}

beforeEach(() => {
	resetDisk()
	files = createFileStore()
})

describe('files', () => {
	test('a URI is percent-encoded', async () => {
		expect(await files.getUri('audio/a#1.mp3')).toBe('file:///App%20Data/Documents/audio/a%231.mp3')
	})

	test('a missing file has size 0', async () => {
		expect(await files.getSize(PATH)).toBe(0)
	})

	test('a missing directory lists no files', async () => {
		expect(await files.listFiles('audio')).toEqual([])
	})

	test('listed paths are relative', async () => {
		addAudioFile('a.mp3', [1, 2, 3])
		expect(await files.listFiles('audio')).toEqual([{ path: 'audio/a.mp3', size: 3 }])
	})

	test('readHead returns binary data unchanged', async () => {
		addAudioFile('a.part', [0xff, 0xfb, 0, 4])
		expect([...(await files.readHead(PATH, 3))]).toEqual([0xff, 0xfb, 0])
	})

	test('readHead of an empty file is empty', async () => {
		addAudioFile('a.part', [])
		expect(await files.readHead(PATH, 512)).toHaveLength(0)
	})

	test('a move replaces its target', async () => {
		addAudioFile('a.part', [1, 2])
		addAudioFile('a.mp3', [3])
		await files.moveFile(PATH, 'audio/a.mp3')
		expect(await files.listFiles('audio')).toEqual([{ path: 'audio/a.mp3', size: 2 }])
	})

	test('deleting a missing file succeeds', async () => {
		await expect(files.deleteFile(PATH)).resolves.toBeUndefined()
	})

	test('a delete that leaves the file rejects', async () => {
		addAudioFile('a.part', [1])
		disk.remainingChangeCount = 0
		await expect(files.deleteFile(PATH)).rejects.toThrow()
	})
})

describe('downloads', () => {
	test('the directory is created and excluded from backups', async () => {
		await startDownload()
		expect(disk.directories.get(`${DocumentDirectoryPath}/audio`)).toEqual({
			NSURLIsExcludedFromBackupKey: true,
		})
	})

	test.each([true, false])(
		'allowsCellular %s reaches the background session',
		async (allowsCellular) => {
			const { job } = await startDownload({ allowsCellular })
			expect(job.options).toMatchObject({ background: true, allowsCellularAccess: allowsCellular })
		},
	)

	test('progress is throttled natively and forwarded', async () => {
		const { job, request } = await startDownload()
		job.emitBegin(200)
		job.emitProgress(4096)
		expect(job.options.progressInterval).toBeGreaterThan(0)
		expect(request.onProgress).toHaveBeenCalledWith(4096)
	})

	test.each([200, 206, 404])(
		'status %i is reported once, with lower-case header names',
		async (status) => {
			const { job, request, outcome } = await startDownload()
			job.emitBegin(status, { ETag: '"A"' })
			job.finishDownload(status)
			expect(await outcome).toBe('resolved')
			expect(request.onResponse).toHaveBeenCalledTimes(1)
			expect(request.onResponse).toHaveBeenCalledWith({ status, headers: { etag: '"A"' } })
		},
	)

	test('a response without a begin event is still reported', async () => {
		const { job, request, outcome } = await startDownload()
		job.finishDownload(403)
		await outcome
		expect(request.onResponse).toHaveBeenCalledWith({ status: 403, headers: {} })
	})

	test('range headers are sent only on Android, which can append', async () => {
		const headers = { Authorization: 'Basic YTpi', Range: 'bytes=5-', 'If-Range': '"A"' }
		const { job } = await startDownload({ headers })
		expect(job.options.headers).toEqual(isIos ? { Authorization: 'Basic YTpi' } : headers)
	})

	test('an aborted signal starts no native job', async () => {
		const controller = new AbortController()
		controller.abort()
		const { outcome } = await startDownload({ signal: controller.signal })
		expect(await outcome).toBeInstanceOf(Error)
		expect(disk.jobs).toHaveLength(0)
	})

	test('an abort rejects only after the native job has stopped', async () => {
		const { job, controller, outcome } = await startDownload()
		job.emitBegin(200)
		controller.abort()
		expect(await outcome).toBeInstanceOf(Error)
		expect(job.state).not.toBe('running')
	})

	test('a dropped connection rejects, and not as a full disk', async () => {
		const { job, outcome } = await startDownload()
		job.emitBegin(200)
		job.interruptDownload()
		expect(await outcome).toBeInstanceOf(Error)
		expect(await outcome).not.toHaveProperty('code')
	})

	test.each([
		['RNFS', 'write failed: ENOSPC (No space left on device)'],
		['NSPOSIXErrorDomain:28', 'Localized description'],
		['NSCocoaErrorDomain:640', 'Localized description'],
	])('native error %s "%s" means a full disk', async (code, message) => {
		const { job, outcome } = await startDownload()
		job.failDownload(Object.assign(new Error(message), { code }))
		expect(await outcome).toHaveProperty('code', 'diskFull')
	})

	test('an interruption with no free space means a full disk', async () => {
		const { job, outcome } = await startDownload()
		job.emitBegin(200)
		disk.freeBytes = 0
		job.interruptDownload()
		expect(await outcome).toHaveProperty('code', 'diskFull')
	})
})

describe('after a pause', () => {
	const pauseDownload = async () => {
		const download = await startDownload()
		download.job.emitBegin(200, { 'Content-Length': '100' })
		download.controller.abort()
		await download.outcome
		return download
	}

	test('iOS continues the same native job, and Android starts another', async () => {
		await pauseDownload()
		await startDownload()
		expect(disk.jobs.map(({ state }) => state)).toEqual(isIos ? ['running'] : ['ended', 'running'])
	})

	test('progress reaches only the new request', async () => {
		const paused = await pauseDownload()
		const { job, request } = await startDownload()
		job.emitProgress(60)
		expect(request.onProgress).toHaveBeenCalledWith(60)
		expect(paused.request.onProgress).not.toHaveBeenCalled()
	})

	test('deleting the file ends the native job', async () => {
		const { job } = await pauseDownload()
		await files.deleteFile(PATH)
		await flushEvents()
		expect(job.state).toBe('ended')
	})

	test.each([
		{ url: 'https://media.example/b.mp3' },
		{ allowsCellular: true },
		{ headers: { Authorization: 'Basic YTpi' } },
	])('a request changed to %j starts a new native job', async (overrides) => {
		await pauseDownload()
		await startDownload(overrides)
		await flushEvents()
		expect(disk.jobs.map(({ state }) => state)).toEqual(['ended', 'running'])
	})

	if (isIos) {
		test('a resumed job reports the original 200, because it writes the whole file', async () => {
			await pauseDownload()
			const { job, request, outcome } = await startDownload()
			job.finishDownload(206)
			expect(await outcome).toBe('resolved')
			expect(request.onResponse).toHaveBeenCalledTimes(1)
			expect(request.onResponse).toHaveBeenCalledWith({
				status: 200,
				headers: { 'content-length': '100' },
			})
		})

		test('a resumed job that the host refuses rejects', async () => {
			await pauseDownload()
			const { job, outcome } = await startDownload()
			job.finishDownload(403)
			expect(await outcome).toHaveProperty('message', 'Resumed download returned status 403')
		})
	}
})
