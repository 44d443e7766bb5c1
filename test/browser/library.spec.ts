import { expect, test } from './support/fixtures'
import { createOpml } from './support/tour'

test('unsubscribing asks first', async ({ app }) => {
	await app.subscribeToShows('Mended')
	await app.openPodcast('Mended')
	await app.pressButton('Subscribed')
	await expect(app.root.getByRole('dialog')).toContainText('queue and Travel')
	await app.pressButton('Unsubscribe')
	await expect(app.getText('No podcasts yet')).toBeVisible()
})

test('on an iPad a podcast opens beside the Library, and stays open through rotation', async ({
	app,
}) => {
	await app.page.setViewportSize({ width: 1194, height: 834 })
	await app.subscribeToShows('Mended', 'Last Bus')
	await app.pressButton(/^Mended,/)
	await app.pressButton(/^Last Bus,/)
	await expect(app.getRow('Request stop')).toBeVisible()
	await app.page.setViewportSize({ width: 834, height: 1194 })
	await expect(app.getRow('Request stop')).toBeVisible()
	await app.pressButton('Back')
	await expect.poll(app.readLibraryTitles).toEqual(['Mended', 'Last Bus'])
})

test('a failed save is shown until it succeeds', async ({ app }) => {
	await app.setConditions({ isStorageFailing: true })
	await app.subscribeToShows('Mended')
	await expect(app.getText(/^Couldn't save/)).toBeVisible()
	await app.setConditions({ isStorageFailing: false })
	await expect(app.getText(/^Couldn't save/)).toHaveCount(0)
	await app.launchApp()
	await expect.poll(app.readLibraryTitles).toEqual(['Mended'])
})

test("the review request waits for What's new to close", async ({ app }) => {
	await app.subscribeToShows('Allotment')
	await app.openPodcast('Allotment')
	await app.selectMenuItem('Podcast menu', 'Mark all as played')
	await expect(app.getText('5 episodes marked as played.')).toBeVisible()
	await app.setConditions({ clockOffsetMs: 3 * 86_400_000, appVersion: '1.1.0' })
	await app.launchApp()
	await expect(app.getText("What's new")).toBeVisible()
	expect(await app.page.evaluate(() => inglenook.app.settings.getSettings().reviewAsked)).toBe(
		false,
	)
	await app.pressButton('Continue')
	await expect((await app.openDevPanel()).getByText('Review prompt shown')).toHaveCount(1)
})

test('a file that is not OPML is refused', async ({ app }) => {
	await app.pickFile('Import OPML', 'not XML')
	await expect(app.getText("Couldn't read this file.")).toBeVisible()
})

test('an import can be cancelled, and lists its failures with their reasons', async ({ app }) => {
	const { url, getFeedUrl } = app.host
	await app.pickFile(
		'Import OPML',
		createOpml([getFeedUrl('mended'), `${url}/status/404`, `${url}/hang`]),
	)
	await expect(app.getText('Importing 2 of 3')).toBeVisible()
	await app.pressButton('Cancel')
	await expect(app.getText('1 added, 0 skipped, 1 failed.')).toBeVisible()
	await expect(app.getText('Nothing is at this address any more.')).toBeVisible()
})

test('an exported backup restores the library after a reset', async ({ app }) => {
	await app.subscribeToShows('Mended')
	await app.openPodcast('Mended')
	await app.markPlayed('The accordion')
	await app.openTab('Settings')
	await app.dismissNotice()
	const backup = await app.saveExport('Export backup')
	await app.pressButton('Reset data', await app.openDevPanel())
	await app.pressButton('Continue')
	await app.openTab('Settings')
	await app.pickFile(/^Restore backup/, backup, 'backup.json')
	await app.openLibrary()
	await expect(app.getButton('Mended, 2 unplayed')).toBeVisible()
})

test.describe("the copy in the phone's backup", () => {
	test.beforeEach(async ({ app }) => {
		await app.subscribeToShows('Mended')
		await expect
			.poll(() => app.page.evaluate(() => inglenook.app.services.documents.readBackupCopy()))
			.toContain('Mended')
	})

	test('is offered on a restored phone', async ({ app }) => {
		await app.pressButton('Restore phone from its backup', await app.openDevPanel())
		await app.pressButton('Restore my library')
		await expect(app.getButton('Mended, 3 unplayed')).toBeVisible()
	})

	test('is removed by resetting the data', async ({ app }) => {
		await app.pressButton('Reset data', await app.openDevPanel())
		await expect(app.getText('Welcome to Inglenook')).toBeVisible()
	})
})
