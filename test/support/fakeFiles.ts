import { AppError } from '@/helpers/errors'

const BYTES_PER_SECOND = 1000

/**
 * Files in the `contents` map. A download writes 1,000 bytes per second of the fake clock, and stops
 * at a response's `dropAtByte` or `stallAtByte`.
 */
export const createFakeFiles = (contents, internet, clock) => {
	const state = { freeBytes: 1e10, transfers: new Set() }

	const waitForChunk = (signal, isStalled) =>
		new Promise((resolve, reject) => {
			signal.throwIfAborted()
			signal.addEventListener('abort', () => reject(new Error('Transfer aborted')))
			if (!isStalled) clock.setTimer(1000, resolve)
		})

	const transferBody = async ({ url, headers, path, signal, onResponse, onProgress }) => {
		const response = await internet.getResponse(url, headers)
		onResponse(response)
		signal.throwIfAborted()
		if (response.status !== 206) contents.set(path, Buffer.alloc(0))
		for (let offset = 0; offset < response.body.length; offset += BYTES_PER_SECOND) {
			await waitForChunk(signal, offset === response.stallAtByte)
			if (offset === response.dropAtByte) throw new Error('Connection reset')
			if (state.freeBytes === 0) throw new AppError('diskFull', 'freeBytes is 0')
			const chunk = response.body.subarray(offset, offset + BYTES_PER_SECOND)
			if (contents.has(path)) contents.set(path, Buffer.concat([contents.get(path), chunk]))
			onProgress(offset + chunk.length)
		}
	}

	return {
		state,
		downloadFile: async (request) => {
			state.transfers.add(request)
			await transferBody(request).finally(() => state.transfers.delete(request))
		},
		getUri: async (path) => `file:///documents/${path}`,
		getSize: async (path) => contents.get(path)?.length ?? 0,
		getFreeBytes: async () => state.freeBytes,
		listFiles: async (directory) =>
			[...contents]
				.filter(([path]) => path.startsWith(`${directory}/`))
				.map(([path, bytes]) => ({ path, size: bytes.length })),
		readHead: async (path, byteCount) => contents.get(path).subarray(0, byteCount),
		moveFile: async (sourcePath, targetPath) => {
			if (!contents.has(sourcePath)) throw new Error(`No file at ${sourcePath}`)
			contents.set(targetPath, contents.get(sourcePath))
			contents.delete(sourcePath)
		},
		deleteFile: async (path) => void contents.delete(path),
	}
}
