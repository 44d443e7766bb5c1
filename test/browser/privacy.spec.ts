import { uniq } from 'es-toolkit'
import { startPodcastHost } from '../host'
import { expect, test } from './support/fixtures'
import { tourApp } from './support/tour'

const ALLOWED_PATH =
	/^\/(search\?.*|[\w-]+\/(feed\.xml|artwork\.png|\d+\.(mp3|chapters|transcript)))$/

test.describe('privacy', { tag: '@privacy' }, () => {
	test('a full tour contacts only the directory, feeds and media, anonymously', async ({
		freshApp: app,
		context,
		environment,
	}) => {
		test.slow()
		const { appUrl, host, relayedRequests } = environment
		const pageUrls = []
		context.on('request', (request) => pageUrls.push(request.url()))
		await tourApp(app, async () => {})

		const urls = [...pageUrls, ...relayedRequests.map(({ url }) => url)].filter((url) =>
			url.startsWith('http'),
		)
		expect(uniq(urls.map((url) => new URL(url).origin)).sort()).toEqual([host.url, appUrl])
		expect(host.requests.filter(({ path }) => !ALLOWED_PATH.test(path))).toEqual([])
		expect(host.requests.filter(({ headers }) => headers.cookie || headers.referer)).toEqual([])
		expect(uniq(relayedRequests.map(({ headers }) => headers['User-Agent']))).toEqual([
			'Inglenook/1.0.0',
		])
		const authorizedPaths = host.requests
			.filter(({ headers }) => headers.authorization)
			.map(({ path }) => path.split('/')[1])
		expect(uniq(authorizedPaths)).toEqual(['low-tide-members'])
	})

	test('a password does not follow a redirect to another origin', async ({ app }) => {
		const otherHost = await startPodcastHost()
		app.host.handlers.set('/low-tide-members/1.mp3', (_request, response) =>
			response.writeHead(302, { Location: `${otherHost.url}/mended/1.mp3` }).end(),
		)
		await app.openSearch(app.host.getFeedUrl('low-tide-members'))
		await app.pressButton(/^Subscribe to/)
		await app.submitTestLogin()
		await app.openPodcast('Low Tide Members')
		await app.playEpisode('Your questions')
		await app.downloadEpisode('Your questions')
		otherHost.stopServer()
		expect(uniq(otherHost.requests.map(({ headers }) => headers.authorization))).toEqual([
			undefined,
		])
	})

	test("the dev relay refuses any origin but the app's", async ({
		environment: { appUrl, host },
	}) => {
		const body = JSON.stringify({ url: host.getFeedUrl('mended') })
		const { status } = await fetch(`${appUrl}/relay/fetch`, {
			method: 'POST',
			headers: { Origin: host.url },
			body,
		})
		expect([status, host.requests]).toEqual([403, []])
	})
})
