import { createDriver } from './support/driver'
import { expect, test } from './support/fixtures'

test.describe('acceptance checks', { tag: '@acceptance' }, () => {
	test('1. the sort chosen in onboarding orders the Library', async ({ freshApp: app }) => {
		await app.launchApp()
		await app.selectOption('Alphabetical')
		await app.pressButton('Continue')
		await app.subscribeToShows('Low Tide', 'Allotment')
		await expect.poll(app.readLibraryTitles).toEqual(['Allotment', 'Low Tide'])
		await app.openTab('Settings')
		await expect(app.getButton('Sort podcasts, Alphabetical')).toBeVisible()
	})

	test('2. a podcast subscribed from Search appears with its episodes', async ({ app }) => {
		await app.subscribeToShows('Mended')
		await app.openPodcast('Mended')
		await expect
			.poll(app.readRowTitles)
			.toEqual(['A clock that ran backwards', 'The accordion', 'Grandfather’s radio'])
	})

	test('3. playback resumes within 5 s of 12:30 after a kill', async ({
		app,
		environment,
		context,
	}) => {
		await app.subscribeToShows('Low Tide')
		await app.openPodcast('Low Tide')
		await app.playEpisode('The causeway')
		await app.openPlayer()
		await app.scrubToPosition(740)
		await app.page.waitForFunction(() => lastAudio.currentTime >= 750, null, { timeout: 30_000 })
		// Unlike a reload, a crash gives the app no chance to save.
		const session = await context.newCDPSession(app.page)
		session.send('Page.crash').catch(() => {})
		await app.page.waitForEvent('crash')

		const relaunched = await createDriver(await context.newPage(), environment)
		await relaunched.launchApp()
		await relaunched.pressButton('Play', relaunched.miniBar)
		await relaunched.waitForSound()
		const firstHeardSec = await relaunched.page.evaluate(() => lastAudio.played.start(0))
		expect(Math.abs(firstHeardSec - 750)).toBeLessThanOrEqual(5)
	})

	test('4. seeking a queued episode to its end plays the next', async ({ app }) => {
		await app.subscribeToShows('Last Bus')
		await app.openPodcast('Last Bus')
		for (const title of ['The 47 to the quarry', 'Request stop'])
			await app.pressButton('Add to queue', app.getRow(title))
		await app.playEpisode('The 47 to the quarry')
		await app.openPlayer()
		await app.scrubToPosition(Infinity)
		await expect
			.poll(app.readAudio)
			.toMatchObject({ paused: false, src: `${app.host.url}/last-bus/2.mp3` })
		await app.dismissNotice()
		await app.pressButton('Close player')
		await expect(app.getRow('The 47 to the quarry')).toContainText('Played')
		await app.openTab('Queue')
		await expect.poll(app.readRowTitles).toEqual(['Request stop'])
	})

	test('5. episodes of two podcasts added to Travel both download', async ({ app }) => {
		await app.subscribeToShows('Last Bus', 'Mended')
		for (const [podcast, episode] of [
			['Last Bus', 'Request stop'],
			['Mended', 'The accordion'],
		]) {
			await app.openPodcast(podcast)
			await app.pressButton('Add to Travel', app.getRow(episode))
		}
		await app.openTab('Travel')
		await expect(app.getText('2 of 2 ready')).toBeVisible()
		expect(await app.listAudioFiles()).toHaveLength(2)
	})

	test('6. offline, a download plays and anything else gives the stream message', async ({
		app,
	}) => {
		await app.subscribeToShows('Last Bus')
		await app.openPodcast('Last Bus')
		await app.downloadEpisode('Request stop')
		app.host.stopServer()
		await app.setConditions({ isOffline: true })
		await app.launchApp()
		await expect(app.root.getByTestId('podcast-tile').locator('img')).toHaveAttribute(
			'src',
			/^blob:/,
		)
		await app.openPodcast('Last Bus')
		await app.playEpisode('Request stop')
		await app.pressButton(/^Play The 47 to the quarry/)
		await expect(app.getText('Not downloaded — connect to stream.')).toBeVisible()
	})

	test('7. auto-delete at 0 days removes the file on completion', async ({ app }) => {
		await app.subscribeToShows('One Minute Birds')
		await app.openTab('Settings')
		await app.pressButton(/^Delete played/)
		await app.selectOption(/^After 0 days/)
		await app.openPodcast('One Minute Birds')
		await app.downloadEpisode('Wren')
		await app.playEpisode('Wren')
		await app.openPlayer()
		await app.scrubToPosition(55)
		expect(await app.listAudioFiles()).toHaveLength(1)
		await expect.poll(app.listAudioFiles).toEqual([])
		await expect(app.getRow('Wren')).toContainText('Played')
	})

	test('8. Full refresh rebuilds the list and keeps a played mark', async ({ app }) => {
		await app.subscribeToShows('Last Bus')
		await app.openPodcast('Last Bus')
		await app.markPlayed('Request stop')
		app.host.publishEpisode('last-bus', 'Night service')
		await app.selectMenuItem('Podcast menu', 'Full refresh')
		await app.pressButton('Full refresh', app.root.getByRole('dialog', { name: /^Rebuild/ }))
		await expect(app.getRow('Night service')).toBeVisible()
		await expect(app.getRow('Request stop')).toContainText('Played')
	})

	test('9. each podcast plays at its own speed', async ({ app }) => {
		await app.subscribeToShows('Last Bus', 'Mended')
		await app.openPodcast('Last Bus')
		await app.selectMenuItem('Podcast menu', 'Preferences')
		for (let stepCount = 0; stepCount < 5; stepCount++)
			await app.pressButton('Increase Playback speed')
		await app.pressButton('Close')
		await app.playEpisode('Request stop')
		expect((await app.readAudio()).playbackRate).toBe(1.5)
		await app.openPodcast('Mended')
		await app.playEpisode('The accordion')
		expect((await app.readAudio()).playbackRate).toBe(1)
	})

	test('10. an OPML export imports whole after the data is deleted', async ({ app }) => {
		await app.subscribeToShows('Last Bus', 'Mended', 'حكايات المساء')
		await app.openTab('Settings')
		const opml = await app.saveExport('Export OPML')
		await app.pressButton('Reset data', await app.openDevPanel())
		await expect(app.getText('Welcome to Inglenook')).toBeVisible()
		await app.pickFile('Import OPML', opml)
		await expect(app.getText('3 added, 0 skipped, 0 failed.')).toBeVisible()
		await app.pressButton('Done')
		await expect.poll(app.readLibraryTitles).toHaveLength(3)
	})

	test("11. What's new shows once after an update", async ({ app }) => {
		await app.setConditions({ appVersion: '1.1.0' })
		await app.launchApp()
		await app.pressButton('Continue', app.root.getByRole('dialog', { name: "What's new" }))
		await app.launchApp()
		await app.openTab('Queue')
		await expect(app.getText('Queue is empty.')).toBeVisible()
		await expect(app.root.getByRole('dialog')).toHaveCount(0)
	})

	test('12. Most recent lists the podcast with the newer episode first', async ({ app }) => {
		await app.subscribeToShows('Allotment', 'Low Tide')
		for (const [sortMode, titles] of [
			['Alphabetical', ['Allotment', 'Low Tide']],
			['Most recent', ['Low Tide', 'Allotment']],
		] as const) {
			await app.pressButton('Sort podcasts')
			await app.selectOption(sortMode)
			await expect.poll(app.readLibraryTitles).toEqual(titles)
		}
	})
})
