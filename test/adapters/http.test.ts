import { createClock } from '@/service/clock'
import type * as HttpModule from '@/service/http'
import type { HttpHeaders, Transport } from '@/service/http/types'

// React Native installs these classes. axios reads them when it loads, so they are set first.
const { Headers, Request, Response } = jest.requireActual<typeof globalThis>('whatwg-fetch')
Object.assign(globalThis, { Headers, Request, Response })
const { createHttpClient } = jest.requireActual<typeof HttpModule>('@/service/http')

type MockResponse = { status: number; headers?: HttpHeaders; chunks?: number[][] }

const REQUEST = { url: 'https://feeds.example/show.xml', maxBytes: 4 }

/** Like Expo's fetch, the transport gives every response a body stream. */
const createFixture = (responses: MockResponse[]) => {
	const transport = jest.fn<ReturnType<Transport>, Parameters<Transport>>()
	for (const { status, headers, chunks = [] } of responses) {
		const body = new ReadableStream<Uint8Array>({
			start: (controller) => {
				for (const chunk of chunks) controller.enqueue(Uint8Array.from(chunk))
				controller.close()
			},
		})
		transport.mockResolvedValueOnce({ status, headers: new Headers(headers), body })
	}
	return {
		transport,
		http: createHttpClient({ transport, clock: createClock(), appVersion: '1.2' }),
	}
}

test("these tests use React Native's Request, which drops the redirect option", () => {
	expect(new globalThis.Request(REQUEST.url, { redirect: 'manual' }).redirect).toBeUndefined()
})

test('the transport is told to omit cookies and not to follow redirects', async () => {
	const { http, transport } = createFixture([{ status: 200 }])
	await http.sendRequest(REQUEST)
	expect(transport).toHaveBeenCalledWith(REQUEST.url, {
		credentials: 'omit',
		redirect: 'manual',
		headers: { 'User-Agent': 'Inglenook/1.2' },
		signal: expect.anything(),
	})
})

test('headers and a streamed binary body arrive unchanged', async () => {
	const { http } = createFixture([
		{ status: 200, headers: { ETag: '"A"' }, chunks: [[0xff], [], [0xe9, 0]] },
	])
	const { headers, body } = await http.sendRequest(REQUEST)
	expect(headers).toEqual({ etag: '"A"' })
	expect([...body]).toEqual([0xff, 0xe9, 0])
})

// whatwg-fetch reads a null body through a native Blob, which iOS stores and reads in a race.
test.each([304, 404])('status %i resolves with an empty body', async (status) => {
	const response = await createFixture([{ status }]).http.sendRequest(REQUEST)
	expect(response.status).toBe(status)
	expect(response.body).toHaveLength(0)
})

test('a redirect to another origin drops the password', async () => {
	const { http, transport } = createFixture([
		{ status: 302, headers: { Location: 'https://cdn.example/show.xml' } },
		{ status: 200 },
	])
	const login = { origin: 'https://feeds.example', username: 'a', password: 'b' }
	await http.sendRequest({ ...REQUEST, login })
	const sentValues = transport.mock.calls.map(([, { headers }]) => headers.Authorization)
	expect(sentValues).toEqual(['Basic YTpi', undefined])
})

test('maxBytes 0 aborts the transport after the headers', async () => {
	const { http, transport } = createFixture([
		{ status: 200, headers: { 'Content-Length': '9000' } },
	])
	const { headers } = await http.sendRequest({ ...REQUEST, maxBytes: 0 })
	expect(headers['content-length']).toBe('9000')
	expect(transport.mock.lastCall?.[1].signal.aborted).toBe(true)
})

test('a body above maxBytes rejects with tooLarge', async () => {
	const { http } = createFixture([{ status: 200, chunks: [[1, 2, 3, 4, 5]] }])
	await expect(http.sendRequest(REQUEST)).rejects.toHaveProperty('code', 'tooLarge')
})
