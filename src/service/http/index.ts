import { create, isAxiosError } from 'axios'
import axiosRetry from 'axios-retry'
import { MAX_REDIRECTS } from '@/constants/limits'
import { MINUTE_MS, SECOND_MS } from '@/constants/time'
import { createChildController } from '@/helpers/async'
import { AppError } from '@/helpers/errors'
import { parseHttpUrl } from '@/helpers/url/httpUrl'
import { getLoginHeaders } from '@/helpers/url/login'
import { createRestartableTimer, type Clock } from '../clock'
import { createBoundedFetch, type BoundedFetchOptions } from './boundedFetch'
import type { HttpClient, HttpHeaders, HttpRequest, HttpResponse, Transport } from './types'

type HttpClientOptions = { transport: Transport; clock: Clock; appVersion: string }

const IDLE_TIMEOUT_MS = 20 * SECOND_MS
const DEFAULT_TIMEOUT_MS = 5 * MINUTE_MS
const PERMANENT_REDIRECTS = [301, 308]
const REDIRECTS = [...PERMANENT_REDIRECTS, 302, 303, 307]

const requireHttpUrl = (text: string, baseUrl?: string): string => {
	const url = parseHttpUrl(text, baseUrl)
	if (!url) throw new AppError('invalidUrl', 'Request URL is not an http or https URL')
	url.username = url.password = url.hash = ''
	return url.href
}

/** Axios wraps the errors that `env.fetch` throws. */
const findAppError = (error: unknown): AppError | null => {
	const cause = isAxiosError(error) ? error.cause : error
	return cause instanceof AppError ? cause : null
}

export const createHttpClient = ({
	transport,
	clock,
	appVersion,
}: HttpClientOptions): HttpClient => {
	const client = create({
		adapter: 'fetch',
		env: { fetch: createBoundedFetch(transport) },
		responseType: 'arraybuffer',
		validateStatus: null,
	})
	// One immediate retry covers a pooled connection that the host has closed.
	axiosRetry(client, {
		retries: 1,
		retryCondition: (error) => !error.config?.signal?.aborted && !findAppError(error),
	})

	const getBaseHeaders: HttpClient['getBaseHeaders'] = (url, login) => ({
		'User-Agent': `Inglenook/${appVersion}`,
		...getLoginHeaders(url, login),
	})

	const followRedirects = async (
		request: HttpRequest,
		onData: () => void,
	): Promise<HttpResponse> => {
		const { maxBytes, login, signal } = request
		let url = requireHttpUrl(request.url)
		let permanentUrl = url
		for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount++) {
			onData()
			const requestHeaders = { ...request.headers, ...getBaseHeaders(url, login) }
			let body: Uint8Array = new Uint8Array(0)
			const fetchOptions: BoundedFetchOptions = {
				requestHeaders,
				maxBytes,
				onData,
				onBody: (bytes) => (body = bytes),
			}
			const { status, ...response } = await client.get(url, {
				signal,
				fetchOptions,
			})
			const headers = { ...response.headers } as Partial<HttpHeaders>
			if (!REDIRECTS.includes(status) || !headers.location) {
				return { status, headers, body, finalUrl: url, permanentUrl }
			}
			const isPermanent = url === permanentUrl && PERMANENT_REDIRECTS.includes(status)
			url = requireHttpUrl(headers.location, url)
			if (isPermanent) permanentUrl = url
		}
		throw new AppError('tooManyRedirects', `Redirect count exceeds ${MAX_REDIRECTS}`)
	}

	const sendRequest = async (request: HttpRequest): Promise<HttpResponse> => {
		const controller = createChildController(request.signal)
		let hasTimedOut = false
		const abortOnTimeout = () => {
			hasTimedOut = true
			controller.abort()
		}
		const idleTimer = createRestartableTimer(clock, abortOnTimeout)
		const cancelTimeout = clock.setTimer(request.timeoutMs ?? DEFAULT_TIMEOUT_MS, abortOnTimeout)
		try {
			const restartIdleTimer = () => idleTimer.startTimer(IDLE_TIMEOUT_MS)
			return await followRedirects({ ...request, signal: controller.signal }, restartIdleTimer)
		} catch (error) {
			// The axios error is not kept as a cause: its config contains the Authorization header.
			const code = hasTimedOut ? 'timeout' : 'unreachable'
			throw findAppError(error) ?? new AppError(code, `Request failed: ${String(error)}`)
		} finally {
			idleTimer.stopTimer()
			cancelTimeout()
			controller.abort()
		}
	}

	return { sendRequest, getBaseHeaders }
}
