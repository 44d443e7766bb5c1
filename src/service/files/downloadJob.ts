import {
	downloadFile,
	resumeDownload,
	stopDownload,
	type DownloadResultT,
} from '@dr.pogodin/react-native-fs'
import { isEqual, mapKeys } from 'es-toolkit'
import { DAY_MS, SECOND_MS } from '@/constants/time'
import type { TransferRequest, TransferResponse } from './types'

type NativeResponse = Pick<DownloadResultT, 'statusCode' | 'headers'>

type Attempt = { request: TransferRequest; resolve: () => void; reject: (error: unknown) => void }

const PROGRESS_INTERVAL_MS = 500
const IDLE_TIMEOUT_MS = 30 * SECOND_MS

const convertResponse = ({ statusCode, headers }: NativeResponse): TransferResponse => ({
	status: statusCode,
	headers: mapKeys(headers ?? {}, (_value, name) => String(name).toLowerCase()),
})

/**
 * Starts one native download. When iOS has resume data for a stopped or dropped download, the
 * current attempt rejects but the job is only suspended, and a further attempt continues it.
 */
export const startDownloadJob = (firstRequest: TransferRequest, absolutePath: string) => {
	let state: 'running' | 'suspended' | 'ended' = 'running'
	let response: TransferResponse | undefined
	let attempt: Attempt | undefined

	const reportResponse = (nativeResponse: NativeResponse) => {
		if (response) return
		response = convertResponse(nativeResponse)
		attempt?.request.onResponse(response)
	}

	const completeAttempt = (result: DownloadResultT) => {
		// iOS emits no `begin` event for a response without a body.
		reportResponse(result)
		if (response?.status === 200 && result.statusCode >= 300) {
			throw new Error(`Resumed download returned status ${result.statusCode}`)
		}
		attempt?.resolve()
	}

	const { jobId, promise } = downloadFile({
		fromUrl: firstRequest.url,
		toFile: absolutePath,
		headers: firstRequest.headers,
		allowsCellularAccess: firstRequest.allowsCellular,
		background: true,
		backgroundTimeout: DAY_MS,
		cacheable: false,
		connectionTimeout: IDLE_TIMEOUT_MS,
		readTimeout: IDLE_TIMEOUT_MS,
		progressInterval: PROGRESS_INTERVAL_MS,
		begin: reportResponse,
		progress: ({ bytesWritten }) => attempt?.request.onProgress(bytesWritten),
		resumable: () => {
			state = 'suspended'
			attempt?.reject(new Error('Download interrupted'))
		},
	})
	promise
		.finally(() => (state = 'ended'))
		.then(completeAttempt)
		.catch((error: unknown) => attempt?.reject(error))

	const stopJob = () => stopDownload(jobId)

	return {
		canResume: ({ url, headers, allowsCellular }: TransferRequest): boolean =>
			state === 'suspended' &&
			response?.status === 200 &&
			url === firstRequest.url &&
			allowsCellular === firstRequest.allowsCellular &&
			isEqual(headers, firstRequest.headers),

		/** To `request`, a resumed job is the original 200 response with its progress carried over. */
		runAttempt: async (request: TransferRequest): Promise<void> => {
			request.signal.addEventListener('abort', stopJob)
			try {
				await new Promise<void>((resolve, reject) => {
					attempt = { request, resolve, reject }
					if (state !== 'suspended') return
					state = 'running'
					resumeDownload(jobId)
					if (response) request.onResponse(response)
				})
			} finally {
				attempt = undefined
				request.signal.removeEventListener('abort', stopJob)
			}
		},

		isSuspended: (): boolean => state === 'suspended',

		discardResumeData: (): void => {
			if (state === 'suspended') stopJob()
		},
	}
}

export type DownloadJob = ReturnType<typeof startDownloadJob>
