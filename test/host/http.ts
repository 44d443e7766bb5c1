import { createHash } from 'node:crypto'
import { once } from 'node:events'
import {
	createServer,
	type IncomingMessage,
	type RequestListener,
	type ServerResponse,
} from 'node:http'
import type { AddressInfo } from 'node:net'

/** Listens on the loopback interface only. Port 0 selects a free port. */
export const startServer = async (listener: RequestListener, port = 0) => {
	const server = createServer(listener).listen(port, '127.0.0.1')
	await once(server, 'listening')
	return {
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		stopServer: (): void => server.close().closeAllConnections(),
	}
}

/** Sends `content` with an ETag, honoring If-None-Match, Range and If-Range. */
export const sendContent = (
	request: IncomingMessage,
	response: ServerResponse,
	contentType: string,
	content: Buffer | string,
): void => {
	const body = typeof content === 'string' ? Buffer.from(content) : content
	const etag = `"${createHash('sha1').update(body).digest('hex')}"`
	const headers = { 'Content-Type': contentType, ETag: etag, 'Accept-Ranges': 'bytes' }
	if (request.headers['if-none-match'] === etag) return void response.writeHead(304, headers).end()

	const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? '')
	if (!range || (request.headers['if-range'] ?? etag) !== etag) {
		return void response.writeHead(200, { ...headers, 'Content-Length': body.length }).end(body)
	}
	const start = Number(range[1])
	const part = body.subarray(start, range[2] ? Number(range[2]) + 1 : undefined)
	const contentRange = `bytes ${start}-${start + part.length - 1}/${body.length}`
	response
		.writeHead(206, { ...headers, 'Content-Length': part.length, 'Content-Range': contentRange })
		.end(part)
}
