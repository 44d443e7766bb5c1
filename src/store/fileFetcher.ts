import { SECOND_MS } from '@/constants/time'
import { createChildController, throwIfAborted } from '@/helpers/async'
import { AppError, assertSuccessStatus } from '@/helpers/errors'
import { createRestartableTimer } from '@/service/clock'
import type { TransferRequest } from '@/service/files/types'
import type { Core } from './core'

const STALL_TIMEOUT_MS = 30 * SECOND_MS

/** Downloads a URL to a file; shared by audio and artwork. */
export const createFileFetcher = ({ services: { clock, files, http }, device, logins }: Core) => ({
	/** Follows redirects here, because the native downloaders drop or leak headers on a redirect. */
	resolveFile: async (url: string, podcastId: string, signal?: AbortSignal) => {
		const login = await logins.getLogin(podcastId, url)
		const headers = { 'Accept-Encoding': 'identity' }
		const response = await http.sendRequest({ url, headers, login, signal, maxBytes: 0 })
		assertSuccessStatus(response.status)
		const { finalUrl } = response
		return {
			response,
			url: finalUrl,
			headers: { ...headers, ...http.getBaseHeaders(finalUrl, login) },
		}
	},

	/** `FileStore.downloadFile` with a stall timeout. An error thrown by a callback aborts it. */
	transferFile: async (request: Omit<TransferRequest, 'signal'> & { signal?: AbortSignal }) => {
		throwIfAborted(request.signal)
		const controller = createChildController(request.signal)
		let failure: unknown
		const runCallback = (callback: () => void) => {
			try {
				if (!controller.signal.aborted) callback()
			} catch (error) {
				failure = error
				controller.abort()
			}
		}

		// iOS suspends the app while the transfer continues, so only foreground time counts.
		const stallTimer = createRestartableTimer(clock, () =>
			runCallback(() => {
				if (device.store.getState().isForeground)
					throw new AppError('timeout', `No data for ${STALL_TIMEOUT_MS} ms`)
			}),
		)
		const restartStallTimer = () => stallTimer.startTimer(STALL_TIMEOUT_MS)
		const removeListener = device.foregrounded.addListener(restartStallTimer)
		restartStallTimer()

		try {
			await files.downloadFile({
				...request,
				signal: controller.signal,
				onResponse: (response) => runCallback(() => request.onResponse(response)),
				onProgress: (byteCount) =>
					runCallback(() => {
						restartStallTimer()
						request.onProgress(byteCount)
						clock.runDueTimers()
					}),
			})
		} catch (error) {
			failure ??= error
		}
		stallTimer.stopTimer()
		removeListener()
		if (failure) throw failure
	},
})
