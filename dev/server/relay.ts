import type { RequestListener, ServerResponse } from 'node:http'
import { json } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { createCloudApi, type CloudApi } from './cloudApi'

export type RelayedRequest = { url: string; headers: Record<string, string> }

type CloudCall = { deviceName: string; method: keyof CloudApi; argument: never }

type RelayOptions = {
	isAppOrigin: (origin: string) => boolean
	/** Replaces the real directory's origin. */
	directoryUrl?: string
	/** Called before each relayed request; it throws to refuse the request. */
	onRequest?: (request: RelayedRequest) => void
}

const DIRECTORY_ORIGIN = /^https:\/\/itunes\.apple\.com(?=\/)/

/**
 * Sends the page's HTTP requests, since a browser hides redirects and blocks other origins, and
 * holds the stand-in cloud. It answers only requests from the app's own page.
 */
export const createRelay = ({
	isAppOrigin,
	directoryUrl,
	onRequest,
}: RelayOptions): RequestListener => {
	const getCloudApi = createCloudApi()

	const relayRequest = async (
		{ url: requestedUrl, headers }: RelayedRequest,
		response: ServerResponse,
	) => {
		const url = directoryUrl ? requestedUrl.replace(DIRECTORY_ORIGIN, directoryUrl) : requestedUrl
		onRequest?.({ url, headers })
		const controller = new AbortController()
		response.on('close', () => controller.abort())
		const upstream = await fetch(url, { headers, redirect: 'manual', signal: controller.signal })
		const head = JSON.stringify({ status: upstream.status, headers: [...upstream.headers] })
		response.writeHead(200, { 'X-Upstream': encodeURIComponent(head) }).flushHeaders()
		await pipeline((upstream.body as AsyncIterable<Uint8Array> | null) ?? [], response)
	}

	const callCloud = async ({ deviceName, method, argument }: CloudCall, response: ServerResponse) =>
		response.end(JSON.stringify({ result: await getCloudApi(deviceName)[method](argument) }))

	return async (request, response) => {
		const { origin = '' } = request.headers
		if (!isAppOrigin(origin) || request.method !== 'POST') return void response.writeHead(403).end()
		response.setHeader('Access-Control-Allow-Origin', origin)
		response.setHeader('Access-Control-Expose-Headers', 'X-Upstream')
		try {
			const body = await json(request)
			if (request.url === '/relay/cloud') await callCloud(body as CloudCall, response)
			else await relayRequest(body as RelayedRequest, response)
		} catch (error) {
			// Status 200 keeps expected failures out of the browser's console.
			if (response.headersSent) response.destroy()
			else response.end(JSON.stringify({ error: String(error) }))
		}
	}
}
