import type { HttpHeaders } from '../http/types'

export type TransferResponse = {
	status: number
	/** Names are lower-cased. */
	headers: Partial<HttpHeaders>
}

export type TransferRequest = {
	/** A final URL: the caller resolves redirects first. */
	url: string
	headers: HttpHeaders
	path: string
	allowsCellular: boolean
	signal: AbortSignal
	/** Called once, before the promise resolves, for every status. */
	onResponse: (response: TransferResponse) => void
	/** `byteCount` is the number of bytes received from this response's body. */
	onProgress: (byteCount: number) => void
}

/** Paths are relative to the document directory. Everything here is excluded from backups. */
export type FileStore = {
	/**
	 * Writes a response body to `path`: a 206 appends and a 200 replaces. Settles only once nothing
	 * more will be written, and rejects on abort, on a network error, or with code `diskFull`.
	 */
	downloadFile: (request: TransferRequest) => Promise<void>
	getUri: (path: string) => Promise<string>
	/** Resolves with 0 if the file does not exist. */
	getSize: (path: string) => Promise<number>
	getFreeBytes: () => Promise<number>
	listFiles: (directory: string) => Promise<{ path: string; size: number }[]>
	/** Reads at most `byteCount` bytes from the start of the file. */
	readHead: (path: string, byteCount: number) => Promise<Uint8Array>
	/** Replaces `targetPath` if it exists. */
	moveFile: (sourcePath: string, targetPath: string) => Promise<void>
	/** Succeeds if the file does not exist. */
	deleteFile: (path: string) => Promise<void>
}
