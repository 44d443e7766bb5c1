import { setTimeout } from 'node:timers/promises'
import { trackTask } from './fakeClock'

/** Resources by URL. A resource is `{ status, headers, body }`, or a function of request headers. */
export const createFakeInternet = () => {
	const resources = new Map()
	const requests = []

	const getResponse = async (url, headers) => {
		requests.push({ url, headers })
		const resource = resources.get(url)
		if (!resource) {
			// axios-retry waits on a real timer.
			trackTask(setTimeout(5))
			throw new TypeError(`No resource at ${url}`)
		}
		const response = await (typeof resource === 'function' ? resource(headers) : resource)
		return { status: 200, headers: {}, ...response, body: Buffer.from(response.body ?? '') }
	}

	return {
		resources,
		requests,
		getResponse,
		listRequests: (url) => requests.filter((request) => request.url === url),
		transport: async (url, { headers, signal }) => {
			const abortion = new Promise((_, reject) => signal.addEventListener('abort', reject))
			const response = await Promise.race([getResponse(url, headers), abortion])
			return {
				status: response.status,
				headers: new Headers(response.headers),
				body: ReadableStream.from([response.body]),
			}
		},
	}
}

export const HANGING_RESOURCE = () => new Promise(() => {})

export const createRedirect = (status, location) => ({ status, headers: { location } })

export const createAudioBytes = (version = 1) =>
	Buffer.from([0xff, 0xfb, ...Array.from({ length: 3998 }, (_, index) => (index * version) % 251)])

/** Audio with an ETag that honors Range and If-Range. `overrides` adds a fault to each response. */
export const createAudioResource =
	(version = 1, overrides = {}) =>
	(requestHeaders) => {
		const [bytes, etag] = [createAudioBytes(version), `"v${version}"`]
		const start =
			requestHeaders['If-Range'] === etag
				? parseInt(requestHeaders.Range.slice('bytes='.length))
				: 0
		const headers = {
			etag,
			'content-length': String(bytes.length - start),
			...(start > 0 && { 'content-range': `bytes ${start}-${bytes.length - 1}/${bytes.length}` }),
		}
		return { status: start > 0 ? 206 : 200, headers, body: bytes.subarray(start), ...overrides }
	}
