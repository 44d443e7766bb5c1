import type { Login } from '@/types/podcast'

export type HttpHeaders = Record<string, string>

export type HttpRequest = {
	url: string
	/** The body size limit. 0 ends the request after the response headers. */
	maxBytes: number
	headers?: HttpHeaders
	login?: Login | null
	/** Limits the whole request, redirects included. */
	timeoutMs?: number
	signal?: AbortSignal
}

export type HttpResponse = {
	status: number
	/** Names are lower-cased. */
	headers: Partial<HttpHeaders>
	body: Uint8Array
	finalUrl: string
	/** The last URL reached through 301 and 308 redirects only. */
	permanentUrl: string
}

export type HttpClient = {
	/** Sends a GET and follows redirects. Resolves for every final status. */
	sendRequest: (request: HttpRequest) => Promise<HttpResponse>
	/** The headers for `url` that the audio engine and the downloader must also send. */
	getBaseHeaders: (url: string, login?: Login | null) => HttpHeaders
}

/** The part of the fetch API that the client needs from the platform. */
export type Transport = (
	url: string,
	init: { headers: HttpHeaders; signal: AbortSignal; credentials: 'omit'; redirect: 'manual' },
) => Promise<{ status: number; headers: Headers; body: ReadableStream<Uint8Array> | null }>
