import { createDriver } from './support/driver'
import { expect, test } from './support/fixtures'

const enableSync = async (app) => {
	await app.openTab('Settings')
	await app.getSwitch('Cloud sync').click()
	await expect(app.getText('Synced just now')).toBeVisible()
}

test.describe('cloud sync', { tag: '@sync' }, () => {
	test('a subscription, a position, a played mark and an unsubscribe cross between two windows', async ({
		app: phone,
		context,
		environment,
	}) => {
		test.slow()
		const ipad = await createDriver(await context.newPage(), environment, 'ipad')
		await ipad.launchApp()
		await ipad.pressButton('Continue')
		for (const app of [phone, ipad]) await enableSync(app)

		await phone.subscribeToShows('Last Bus')
		await ipad.openPodcast('Last Bus')

		await phone.openPodcast('Last Bus')
		await phone.playEpisode('The 47 to the quarry')
		await phone.openPlayer()
		await phone.scrubToPosition(600)
		await phone.pressButton('Pause')
		await expect(ipad.getRow('The 47 to the quarry')).toContainText('20 min left')

		await ipad.markPlayed('Request stop')
		await phone.pressButton('Close player')
		await expect(phone.getRow('Request stop')).toContainText('Played')

		await ipad.selectMenuItem('Subscribed', 'Unsubscribe')
		await phone.openLibrary()
		await expect(phone.getText('No podcasts yet')).toBeVisible()
	})

	test('signed out, the toggle is disabled with an explanation', async ({ app }) => {
		await app.openTab('Settings')
		await (await app.openDevPanel()).getByLabel('Signed out').click()
		await expect(app.getText('Sign in to iCloud on this device to sync.')).toBeVisible()
		await expect(app.getSwitch('Cloud sync')).toBeDisabled()
	})

	test('a change of account switches sync off and says why', async ({ app }) => {
		await enableSync(app)
		await app.pressButton('Change account', await app.openDevPanel())
		await expect(app.getText('Switched off because the iCloud account changed.')).toBeVisible()
		await expect(app.getSwitch('Cloud sync')).not.toBeChecked()
	})
})
