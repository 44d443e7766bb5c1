import { createDirectoryClient } from '@/service/directory'
import { createHttpClient } from '@/service/http'
import { createFakeClock } from '../support/fakeClock'
import { createFakeInternet, createRedirect, HANGING_RESOURCE } from '../support/fakeInternet'

const SEARCH_URL = 'https://itunes.apple.com/search?media=podcast&term=a+%26+b&limit=25'

let internet, clock, http

beforeEach(() => {
	internet = createFakeInternet()
	clock = createFakeClock()
	http = createHttpClient({ transport: internet.transport, clock, appVersion: '1.2.3' })
})

const sendRequest = (options = {}) =>
	http.sendRequest({ url: 'https://a.test/0', maxBytes: 100, ...options })

const serveRedirects = (statuses) => {
	statuses.forEach((status, index) =>
		internet.resources.set(`https://a.test/${index}`, createRedirect(status, `/${index + 1}`)),
	)
	internet.resources.set(`https://a.test/${statuses.length}`, { body: 'content' })
}

describe('HTTP client', () => {
	test('sends only the app name and version', async () => {
		serveRedirects([])
		await sendRequest()
		expect(internet.requests[0].headers).toEqual({ 'User-Agent': 'Inglenook/1.2.3' })
	})

	test.each([
		[[301, 308], 2],
		[[301, 302, 301], 1],
		[[307], 0],
	])('after redirects %j the permanent URL is number %i', async (statuses, index) => {
		serveRedirects(statuses)
		expect((await sendRequest()).permanentUrl).toBe(`https://a.test/${index}`)
	})

	test('follows 20 redirects', async () => {
		serveRedirects(Array(20).fill(302))
		expect((await sendRequest()).status).toBe(200)
	})

	test('refuses the 21st redirect', async () => {
		serveRedirects(Array(21).fill(302))
		await expect(sendRequest()).rejects.toMatchObject({ code: 'tooManyRedirects' })
	})

	test('refuses a redirect to another scheme', async () => {
		internet.resources.set('https://a.test/0', createRedirect(302, 'file:///feed.xml'))
		await expect(sendRequest()).rejects.toMatchObject({ code: 'invalidUrl' })
	})

	test('refuses an oversized body without a second request', async () => {
		serveRedirects([])
		await expect(sendRequest({ maxBytes: 3 })).rejects.toMatchObject({ code: 'tooLarge' })
		expect(internet.requests).toHaveLength(1)
	})

	test('retries a failed connection once', async () => {
		await expect(sendRequest()).rejects.toMatchObject({ code: 'unreachable' })
		expect(internet.requests).toHaveLength(2)
	})
})

describe('directory client', () => {
	const searchDirectory = () => createDirectoryClient(http).search('a & b')

	test('omits results without a feed URL', async () => {
		const results = [
			{ collectionId: 1, collectionName: 'A', feedUrl: 'https://a.test/' },
			{ collectionId: 2, collectionName: 'B' },
		]
		internet.resources.set(SEARCH_URL, { body: JSON.stringify({ results }) })
		expect(await searchDirectory()).toEqual([
			{ directoryId: '1', title: 'A', author: '', feedUrl: 'https://a.test/', artworkUrl: null },
		])
	})

	test('answers a repeated search from its cache', async () => {
		internet.resources.set(SEARCH_URL, { body: '{"results":[]}' })
		const directory = createDirectoryClient(http)
		await directory.search('a & b')
		await directory.search('a & b')
		expect(internet.requests).toHaveLength(1)
	})

	test.each([
		['searchFailed', { status: 403 }],
		['searchFailed', { body: '<html>' }],
		['searchOffline', undefined],
	])('reports %s for %j', async (code, resource) => {
		internet.resources.set(SEARCH_URL, resource)
		await expect(searchDirectory()).rejects.toMatchObject({ code })
	})

	test('times out at 10 s', async () => {
		internet.resources.set(SEARCH_URL, HANGING_RESOURCE)
		const handleError = jest.fn()
		searchDirectory().catch(handleError)
		await clock.advanceTime(9999)
		expect(handleError).not.toHaveBeenCalled()
		await clock.advanceTime(1)
		expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'searchFailed' }))
	})
})
