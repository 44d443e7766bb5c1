import { MINUTE_MS } from '@/constants/time'
import { waitForIdle } from '../../support/fakeClock'
import { createFeedXml, getAudioUrl, getFeedUrl } from '../../support/feeds'
import { getKey, launchTestApp, launchWithFeeds } from '../../support/testDevice'

const KEY = getKey('a', 1)

test('a password in an enclosure URL is in no backup', async () => {
	const app = await launchWithFeeds()
	const item = { number: 1, url: 'https://ann:secret@a.test/1.mp3' }
	app.internet.resources.set(getFeedUrl('a'), { body: createFeedXml('a', [item]) })
	await app.library.subscribeToAddress({ address: 'https://ann:secret@a.test/feed.xml' })
	app.queue.addToEnd(KEY)
	await app.backup.exportBackup()
	expect(app.services.documents.sharedDocuments[0].text).not.toContain('secret')
})

test('a backup copy that could not be read is not overwritten', async () => {
	const first = await launchWithFeeds('a')
	await first.clock.advanceTime(MINUTE_MS)
	const app = await launchTestApp({
		disk: { files: first.disk.files },
		beforeLaunch: ({ services }) =>
			jest.spyOn(services.documents, 'readBackupCopy').mockRejectedValueOnce(new Error('EIO')),
	})
	await app.subscribeToFeed('b')
	await app.clock.advanceTime(MINUTE_MS)
	expect([...app.disk.files.values()].join()).toContain(getFeedUrl('a'))
})

test('a backup is readable after an import with a far-future timestamp', async () => {
	const app = await launchWithFeeds('a')
	const { documents } = app.services
	documents.pickedContent =
		`<opml><body><outline xmlUrl="${getFeedUrl('a')}"><outline type="podcast-episode" played="1" ` +
		`enclosureUrl="${getAudioUrl('a', 1)}" userUpdatedDate="2206-01-01T00:00:00Z"/></outline></body></opml>`
	await app.opml.startImport()
	await waitForIdle()
	await app.backup.exportBackup()
	documents.pickedContent = documents.sharedDocuments[0].text
	await expect(app.backup.restoreFromFile()).resolves.toBeUndefined()
})

test('restoring an old backup does not switch auto-delete on again', async () => {
	const app = await launchWithFeeds('a')
	const { documents } = app.services
	app.settings.updateSettings({ autoDeleteDays: 0 })
	await app.backup.exportBackup()
	app.settings.updateSettings({ autoDeleteDays: null })
	await app.completeDownloads(KEY)
	await app.playedMarks.markEpisode(KEY, true)
	documents.pickedContent = documents.sharedDocuments[0].text
	await app.backup.restoreFromFile()
	await app.setForeground(false)
	await app.setForeground(true)
	expect(app.listAudioPaths()).toHaveLength(1)
})
