import { createChildController } from '@/helpers/async'
import { AppError } from '@/helpers/errors'
import type { HttpHeaders, Transport } from './types'

export type BoundedFetchOptions = {
	requestHeaders: HttpHeaders
	maxBytes: number
	onData: () => void
	/** Receives the body directly, because React Native's `Response` would copy it. */
	onBody: (body: Uint8Array) => void
}

const assertWithinLimit = (byteCount: number, maxBytes: number) => {
	if (byteCount > maxBytes) throw new AppError('tooLarge', `Body exceeds maxBytes ${maxBytes}`)
}

const readBody = async (
	stream: ReadableStream<Uint8Array>,
	{ maxBytes, onData }: BoundedFetchOptions,
): Promise<Uint8Array> => {
	const reader = stream.getReader()
	let body = new Uint8Array(0)
	let byteCount = 0
	for (let result = await reader.read(); !result.done; result = await reader.read()) {
		const offset = byteCount
		byteCount += result.value.length
		assertWithinLimit(byteCount, maxBytes)
		// Growing as chunks arrive avoids one long copy at the end.
		if (byteCount > body.length) {
			const previous = body.subarray(0, offset)
			body = new Uint8Array(Math.min(4 * byteCount, maxBytes))
			body.set(previous)
		}
		body.set(result.value, offset)
		onData()
	}
	return body.subarray(0, byteCount)
}

/**
 * The `env.fetch` for axios. React Native's `Request` drops `credentials` and `redirect`, and axios
 * cannot limit a body while it streams there, so both are applied to `transport` directly.
 */
export const createBoundedFetch =
	(transport: Transport) =>
	async (input: URL | Request | string, init?: RequestInit): Promise<Response> => {
		const request = input as Request
		const options = init as BoundedFetchOptions
		const controller = createChildController(request.signal)
		const { status, headers, body } = await transport(request.url, {
			headers: options.requestHeaders,
			signal: controller.signal,
			credentials: 'omit',
			redirect: 'manual',
		})
		try {
			const isBodyNeeded = body && options.maxBytes > 0 && status >= 200 && status < 204
			if (isBodyNeeded) {
				assertWithinLimit(Number(headers.get('content-length')), options.maxBytes)
				options.onBody(await readBody(body, options))
			}
			// React Native's `Response` reads an empty body through a native Blob, which can fail.
			return Object.assign(new Response(null, { status, headers }), {
				arrayBuffer: async () => new ArrayBuffer(0),
			})
		} finally {
			controller.abort()
		}
	}
