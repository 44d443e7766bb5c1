import { omit } from 'es-toolkit'
import { Platform } from 'react-native'
import { throwIfAborted } from '@/helpers/async'
import { startDownloadJob, type DownloadJob } from './downloadJob'
import type { TransferRequest } from './types'

/** iOS replaces the file whatever the status, so it must always request the whole body. */
const removeUnsupportedHeaders = (request: TransferRequest): TransferRequest =>
	Platform.OS === 'ios'
		? { ...request, headers: omit(request.headers, ['Range', 'If-Range']) }
		: request

/** Runs download jobs, and keeps each suspended job for the next request to the same path. */
export const createDownloader = () => {
	const suspendedJobs = new Map<string, DownloadJob>()

	const takeSuspendedJob = (path: string): DownloadJob | undefined => {
		const job = suspendedJobs.get(path)
		suspendedJobs.delete(path)
		return job
	}

	const selectJob = (request: TransferRequest, absolutePath: string): DownloadJob => {
		const job = takeSuspendedJob(request.path)
		if (job?.canResume(request)) return job
		job?.discardResumeData()
		return startDownloadJob(request, absolutePath)
	}

	return {
		downloadFile: async (originalRequest: TransferRequest, absolutePath: string): Promise<void> => {
			const request = removeUnsupportedHeaders(originalRequest)
			throwIfAborted(request.signal)
			const job = selectJob(request, absolutePath)
			try {
				await job.runAttempt(request)
			} finally {
				if (job.isSuspended()) suspendedJobs.set(request.path, job)
			}
			throwIfAborted(request.signal)
		},
		discardResumeData: (path: string): void => takeSuspendedJob(path)?.discardResumeData(),
	}
}
