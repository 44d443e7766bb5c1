import { createChildController } from '@/helpers/async'
import { AppError } from '@/helpers/errors'
import type { HttpHeaders, Transport } from './types'

export type BoundedFetchOptions = {
	requestHeaders: HttpHeaders
	maxBytes: number
	onData: () => void
}

const assertWithinLimit = (byteCount: number, maxBytes: number) => {
	if (byteCount > maxBytes) throw new AppError('tooLarge', `Body exceeds maxBytes ${maxBytes}`)
}

const readBody = async (
	stream: ReadableStream<Uint8Array>,
	{ maxBytes, onData }: BoundedFetchOptions,
): Promise<ArrayBuffer> => {
	const reader = stream.getReader()
	const chunks: Uint8Array[] = []
	let byteCount = 0
	for (let result = await reader.read(); !result.done; result = await reader.read()) {
		byteCount += result.value.length
		assertWithinLimit(byteCount, maxBytes)
		chunks.push(result.value)
		onData()
	}

	const body = new Uint8Array(byteCount)
	let offset = 0
	for (const chunk of chunks) {
		body.set(chunk, offset)
		offset += chunk.length
	}
	return body.buffer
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
			if (isBodyNeeded) assertWithinLimit(Number(headers.get('content-length')), options.maxBytes)
			const buffer = isBodyNeeded ? await readBody(body, options) : new ArrayBuffer(0)
			// React Native's `Response` copies a buffer, and reads an empty body through a native Blob.
			return Object.assign(new Response(null, { status, headers }), {
				arrayBuffer: async () => buffer,
			})
		} finally {
			controller.abort()
		}
	}
