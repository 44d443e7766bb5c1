import { waitForIdle } from '../../support/fakeClock'
import { expectWholeLibrary, fillLibrary } from '../../support/sampleLibrary'
import { getId, getKey, launchTestApp } from '../../support/testDevice'

let source, backupText

beforeEach(async () => {
	source = await launchTestApp()
	await fillLibrary(source)
	await source.backup.exportBackup()
	backupText = source.services.documents.sharedDocuments[0].text
})

const restoreFile = async (app, content = backupText) => {
	app.services.documents.pickedContent = content
	await app.backup.restoreFromFile()
	await waitForIdle()
}

test.each([
	['as exported', (text) => text],
	[
		'reformatted as UTF-16',
		(text) => Buffer.from(`\ufeff${JSON.stringify(JSON.parse(text), null, 2)}`, 'utf16le'),
	],
])('a backup %s restores the whole library offline', async (_name, convertText) => {
	const app = await launchTestApp({ networkState: { isOnline: false } })
	await restoreFile(app, convertText(backupText))
	await expectWholeLibrary(app)
})

test('a restore fetches the episodes and auto-downloads none of them', async () => {
	const app = await launchTestApp({ internet: source.internet })
	app.preferences.updatePrefs(getId('a'), { autoDownload: true })
	await restoreFile(app)
	expect(await app.listTitles('a')).toHaveLength(3)
	expect(app.downloads.listKeys()).toEqual(app.travel.listKeys())
})

test('a restore into the same library duplicates nothing', async () => {
	await restoreFile(source)
	await expectWholeLibrary(source)
})

test('a restore keeps newer progress and local choices', async () => {
	await source.playUntil(getKey('a', 2), 900)
	source.settings.updateSettings({ sortMode: 'recent' })
	await restoreFile(source)
	expect(source.progress.getProgress(getKey('a', 2)).positionSec).toBe(900)
	expect(source.settings.getSettings().sortMode).toBe('recent')
})

test('a restore subscribes again, and never unsubscribes', async () => {
	await source.library.unsubscribeFromPodcast(getId('a'))
	await source.subscribeToFeed('dropped')
	await restoreFile(source)
	expect(source.podcasts.listSubscribed()).toHaveLength(3)
})

test.each([
	['fileUnreadable', (text) => text.slice(0, -20)],
	['fileUnreadable', (text) => text.replace('"speed":1.5', '"speed":99')],
	['fileUnreadable', (text) => text.replace('https://b.test/1.mp3', 'file:///1.mp3')],
	['backupTooNew', (text) => text.replace('"version":1', '"version":2')],
])('a bad backup is refused with %s and changes nothing', async (code, damageText) => {
	const app = await launchTestApp()
	await expect(restoreFile(app, damageText(backupText))).rejects.toMatchObject({ code })
	expect(app.podcasts.listAll()).toEqual([])
})

describe("the copy in the device's backup", () => {
	const launchRestoredDevice = () =>
		launchTestApp({ disk: { files: [['backup.json', source.disk.files.get('backup.json')]] } })

	test('is offered when there is no library', async () => {
		const app = await launchRestoredDevice()
		await app.backupCopy.acceptOffer(app.backupCopy.store.getState().offer)
		await expectWholeLibrary(app)
	})

	test('is not offered when there is a library', async () => {
		expect((await source.relaunchApp()).backupCopy.store.getState().offer).toBeNull()
	})

	test('is not replaced by an empty library', async () => {
		const app = await launchRestoredDevice()
		app.backupCopy.declineOffer()
		app.settings.updateSettings({ sortMode: 'recent' })
		await app.setForeground(false)
		expect(app.disk.files.get('backup.json')).toBe(source.disk.files.get('backup.json'))
	})

	test('is brought up to date on backgrounding', async () => {
		await source.playUntil(getKey('a', 2), 987)
		await source.setForeground(false)
		expect(source.disk.files.get('backup.json')).toContain(',987,')
	})

	test('is brought up to date by a pause in the background, with no timer', async () => {
		await source.setForeground(false)
		await source.playUntil(getKey('a', 2), 1234)
		source.player.pausePlayback()
		await waitForIdle()
		expect(source.disk.files.get('backup.json')).toContain(',1234,')
	})
})
