import { expect, test } from './support/fixtures'

test.beforeEach(async ({ app }) => {
	await app.subscribeToShows('Last Bus')
	await app.openPodcast('Last Bus')
	await app.playEpisode('Request stop')
	await app.openTab('Queue')
	await app.openPlayer()
})

test('the skips are 30 s forward and 15 s back', async ({ app }) => {
	await app.pressButton('Pause')
	const { currentTime } = await app.readAudio()
	await app.pressButton('Forward 30 seconds')
	await app.pressButton('Back 15 seconds')
	await app.waitForPosition(currentTime + 15, 0.5)
})

test('the scrubber is adjustable from the keyboard', { tag: '@a11y' }, async ({ app }) => {
	const { currentTime } = await app.readAudio()
	await app.root.getByRole('slider').press('ArrowRight')
	expect((await app.readAudio()).currentTime).toBeGreaterThan(currentTime + 29)
})

test('a chosen speed can be kept for the podcast', async ({ app }) => {
	await app.pressButton(/^Speed/)
	await app.selectOption('2.0×')
	await app.pressButton('Keep 2.0× for this podcast')
	await app.selectMenuItem('Player menu', 'Go to podcast')
	await app.playEpisode('Sunday service')
	expect((await app.readAudio()).playbackRate).toBe(2)
})

test('the sleep timer pauses at its deadline', async ({ app }) => {
	await app.pressButton(/^Sleep timer/)
	await app.selectOption('15 min')
	await expect(app.getButton('Sleep timer, 15 min')).toBeVisible()
	await app.setConditions({ clockOffsetMs: 15 * 60_000 })
	await expect(app.getButton('Play')).toBeVisible()
	expect((await app.readAudio()).paused).toBe(true)
})

test('swiping down closes the player', async ({ app }) => {
	await app.root.getByRole('slider').hover()
	await app.page.mouse.move(195, 200)
	await app.page.mouse.down()
	await app.page.mouse.move(195, 500, { steps: 10 })
	await app.page.mouse.up()
	await expect(app.getText('Queue is empty.')).toBeVisible()
})

test('a stream that fails offers Retry at the same position', async ({ app }) => {
	await app.scrubToPosition(600)
	app.host.handlers.set('/last-bus/2.mp3', (_request, response) => response.writeHead(500).end())
	await app.launchApp()
	await app.pressButton('Play', app.miniBar)
	await expect(app.miniBar).toContainText('Your place is saved.')
	app.host.handlers.clear()
	await app.pressButton('Retry')
	await app.waitForPosition(600, 10)
})

test('Episode Detail offers to resume in the last stretch', async ({ app }) => {
	await app.pressButton('Pause')
	await app.scrubToPosition(1400)
	await app.selectMenuItem('Player menu', 'Stop and put away')
	await app.openPodcast('Last Bus')
	await app.getRow('Request stop').getByTestId('title').click()
	await app.pressButton(/^Resume at 23:/)
	await app.waitForPosition(1400)
})
