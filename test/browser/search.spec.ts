import { expect, test } from './support/fixtures'

const listSearchPaths = ({ host }) =>
	host.requests.map(({ path }) => path).filter((path) => path.startsWith('/search'))

test('typing sends one search, after the debounce', async ({ app }) => {
	await app.openSearch('')
	await app.page.clock.install()
	await app.page.clock.pauseAt(Date.now() + 60_000)
	await app.root.getByRole('searchbox').pressSequentially('tide')
	await app.page.clock.runFor(399)
	expect(listSearchPaths(app)).toEqual([])
	await app.page.clock.resume()
	await expect
		.poll(() => listSearchPaths(app))
		.toEqual(['/search?media=podcast&term=tide&limit=25'])
})

test('a search offline says that it needs a connection', async ({ app }) => {
	await app.setConditions({ isOffline: true })
	await app.openSearch('tide')
	await expect(app.getText('Search needs a connection.')).toBeVisible()
})

test('a refused search can be retried', async ({ app }) => {
	app.host.handlers.set('/search', (_request, response) => response.writeHead(403).end())
	await app.openSearch('tide')
	await expect(app.getText("Search couldn't finish, try again.")).toBeVisible()
	app.host.handlers.clear()
	await app.pressButton('Retry')
	await expect(app.getRow('Low Tide')).toBeVisible()
})

test('a pasted address subscribes without reaching the directory', async ({ app }) => {
	await app.openSearch(` feed:${app.host.url}/redirect/301/mended/feed.xml `)
	await app.page.waitForTimeout(600)
	await app.pressButton(/^Subscribe to/)
	await expect(app.getButton('Unsubscribe from Mended')).toBeVisible()
	expect(listSearchPaths(app)).toEqual([])
})

test('a pasted web page is named as one', async ({ app }) => {
	app.host.handlers.set('/page', (_request, response) => response.end('<html></html>'))
	await app.openSearch(`${app.host.url}/page`)
	await app.pressButton(/^Subscribe to/)
	await expect(app.getText('This address is a web page, not a podcast feed.')).toBeVisible()
})

test('a private feed asks again after a wrong password, and then plays', async ({ app }) => {
	await app.openSearch(app.host.getFeedUrl('low-tide-members'))
	await app.pressButton(/^Subscribe to/)
	await app.submitTestLogin('wrong')
	await expect(app.getText("That name and password didn't work.")).toBeVisible()
	await app.submitTestLogin()
	await app.openPodcast('Low Tide Members')
	await app.playEpisode('Your questions')
})

test.describe('a preview', () => {
	test.beforeEach(async ({ app }) => {
		await app.openSearch('mended')
		await app.pressButton(/^Mended/)
	})

	test('streams and is not saved', async ({ app }) => {
		await app.playEpisode('The accordion')
		await app.launchApp()
		await expect(app.getText('No podcasts yet')).toBeVisible()
		await expect(app.miniBar).toHaveCount(0)
	})

	test('offers to subscribe before queueing', async ({ app }) => {
		await app.pressButton('Add to queue', app.getRow('The accordion'))
		await app.pressButton('Subscribe', app.root.getByRole('dialog'))
		await app.openTab('Queue')
		await expect.poll(app.readRowTitles).toEqual(['The accordion'])
	})
})

test('Search from onboarding leads back to the Library', async ({ freshApp: app }) => {
	await app.launchApp()
	await app.pressButton('Search')
	await expect(app.root.getByRole('searchbox')).toBeVisible()
	await app.pressButton('Back')
	await expect(app.getText('No podcasts yet')).toBeVisible()
})
