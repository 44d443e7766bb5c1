import { delay, noop } from 'es-toolkit'
import { AppError } from '@/helpers/errors'
import type { FileStore, TransferRequest } from '@/service/files/types'
import { conditions, storageName } from '../conditions'
import { relayTransport } from './transport'

type MovableFileHandle = FileSystemFileHandle & { move: (name: string) => Promise<void> }

const PROGRESS_INTERVAL_MS = 250
const SLOW_BYTES_PER_MS = 250
const WRITE_BYTES = 64 * 1024

/** The origin private file system, with one flat directory per device. */
const getDeviceDirectory = async () =>
	(await navigator.storage.getDirectory()).getDirectoryHandle(storageName, { create: true })

export const getFileHandle = async (path: string, create = false): Promise<FileSystemFileHandle> =>
	(await getDeviceDirectory()).getFileHandle(encodeURIComponent(path), { create })

export const getFile = async (path: string): Promise<File> => (await getFileHandle(path)).getFile()

const getSize = (path: string) =>
	getFile(path).then(
		({ size }) => size,
		() => 0,
	)

async function* throttleChunks(body: ReadableStream<Uint8Array>, signal: AbortSignal) {
	for await (const chunk of body) {
		const sliceBytes = conditions.getState().isSlowNetwork ? WRITE_BYTES : chunk.length
		for (let offset = 0; offset < chunk.length; offset += sliceBytes) {
			if (conditions.getState().isSlowNetwork)
				await delay(WRITE_BYTES / SLOW_BYTES_PER_MS, { signal })
			yield chunk.slice(offset, offset + sliceBytes)
		}
	}
}

const downloadFile = async ({
	url,
	path,
	signal,
	onResponse,
	onProgress,
	...request
}: TransferRequest) => {
	const { status, headers, body } = await relayTransport(url, { headers: request.headers, signal })
	onResponse({ status, headers: Object.fromEntries(headers) })
	signal.throwIfAborted()
	if (!body) return

	const startOffset = status === 206 ? await getSize(path) : 0
	const writable = await (
		await getFileHandle(path, true)
	).createWritable({ keepExistingData: startOffset > 0 })
	let [byteCount, lastReportMs] = [0, 0]
	try {
		await writable.seek(startOffset)
		for await (const chunk of throttleChunks(body, signal)) {
			if (conditions.getState().isDiskFull)
				throw new AppError('diskFull', 'Condition isDiskFull is set')
			await writable.write(chunk)
			byteCount += chunk.length
			if (performance.now() - lastReportMs < PROGRESS_INTERVAL_MS) continue
			lastReportMs = performance.now()
			onProgress(byteCount)
		}
	} finally {
		await writable.close()
	}
}

export const filesStandIn: FileStore = {
	downloadFile,
	getSize,
	getUri: async (path) => URL.createObjectURL(await getFile(path)),
	getFreeBytes: async () => {
		const { quota = 0, usage = 0 } = await navigator.storage.estimate()
		return conditions.getState().isDiskFull ? 0 : quota - usage
	},
	listFiles: async (directory) => {
		const names = await Array.fromAsync((await getDeviceDirectory()).keys())
		const paths = names.map(decodeURIComponent).filter((path) => path.startsWith(`${directory}/`))
		return Promise.all(paths.map(async (path) => ({ path, size: await getSize(path) })))
	},
	readHead: async (path, byteCount) =>
		new Uint8Array(await (await getFile(path)).slice(0, byteCount).arrayBuffer()),
	moveFile: async (sourcePath, targetPath) =>
		((await getFileHandle(sourcePath)) as MovableFileHandle).move(encodeURIComponent(targetPath)),
	deleteFile: async (path) =>
		(await getDeviceDirectory()).removeEntry(encodeURIComponent(path)).catch(noop),
}
