import { range } from 'es-toolkit'
import { DAY_MS } from '@/constants/time'
import { waitForIdle } from '../../support/fakeClock'
import { createFeedXml, getFeedUrl } from '../../support/feeds'
import { getId, getKey, launchWithFeeds } from '../../support/testDevice'

const KEY = getKey('a', 1)

let app

beforeEach(async () => {
	app = await launchWithFeeds('a')
})

const listDownloadedNumbers = () =>
	range(10).filter((number) => app.disk.files.has(`audio/${getKey('a', number)}.mp3`))

const reopenApp = async (afterMs = 0) => {
	await app.setForeground(false)
	await app.clock.advanceTime(afterMs)
	await app.setForeground(true)
}

describe('auto-delete', () => {
	beforeEach(() => app.completeDownloads(KEY))

	test('at 0 days deletes on completion, and takes the episode out of Travel', async () => {
		app.settings.updateSettings({ autoDeleteDays: 0 })
		await app.travel.addEpisodes([KEY])
		await app.playUntil(KEY, 1800)
		expect([listDownloadedNumbers(), app.travel.listKeys()]).toEqual([[], []])
	})

	test.each([
		[3, 3 * DAY_MS - 1, [1]],
		[3, 3 * DAY_MS, []],
		[null, 365 * DAY_MS, [1]],
	])(
		'at %s days, %i ms after completion, leaves %j',
		async (autoDeleteDays, elapsedMs, expected) => {
			app.settings.updateSettings({ autoDeleteDays })
			await app.playUntil(KEY, 1800)
			await reopenApp(elapsedMs)
			expect(listDownloadedNumbers()).toEqual(expected)
		},
	)

	test('waits while the played episode is paused in the player', async () => {
		app.settings.updateSettings({ autoDeleteDays: 0 })
		await app.playUntil(KEY, 1750)
		app = await app.relaunchApp()
		expect(listDownloadedNumbers()).toEqual([1])
		await app.playUntil(getKey('a', 2), 0)
		expect(listDownloadedNumbers()).toEqual([])
	})

	test.each([
		['downloading again', () => app.downloads.downloadEpisode(KEY)],
		['adding to Travel', () => app.travel.addEpisodes([KEY])],
		['marking unplayed', () => app.playedMarks.markEpisode(KEY, false)],
	])('is cancelled by %s', async (_name, runAction) => {
		app.settings.updateSettings({ autoDeleteDays: 1 })
		await app.playUntil(KEY, 1800)
		await runAction()
		await reopenApp(2 * DAY_MS)
		expect(listDownloadedNumbers()).toEqual([1])
	})
})

test('deleting the download in the player waits until it leaves the player', async () => {
	await app.completeDownloads(KEY)
	await app.player.playEpisode(KEY)
	app.retention.deleteDownloads([KEY])
	await waitForIdle()
	expect(listDownloadedNumbers()).toEqual([1])
	app.player.closePlayer()
	await waitForIdle()
	expect(listDownloadedNumbers()).toEqual([])
})

describe('auto-download', () => {
	const publishEpisodes = async (newestNumber) => {
		await app.refreshFeed('a', range(newestNumber + 1))
		await app.completeDownloads()
	}

	test('takes new episodes, and no back catalogue', async () => {
		app.preferences.updatePrefs(getId('a'), { autoDownload: true })
		await publishEpisodes(5)
		expect(listDownloadedNumbers()).toEqual([4, 5])
	})

	describe('keeping the latest one', () => {
		beforeEach(async () => {
			app.preferences.updatePrefs(getId('a'), { autoDownload: true, keepLatest: 1 })
			await publishEpisodes(4)
		})

		test('removes the older automatic download for good, and spares manual ones', async () => {
			await app.completeDownloads(KEY)
			await publishEpisodes(5)
			await app.refreshFeed('a', range(6), { isFull: true })
			await app.completeDownloads()
			expect(listDownloadedNumbers()).toEqual([1, 5])
		})

		test('keeps the older download until the newer one has arrived', async () => {
			await app.setNetwork({ isCellular: true })
			await publishEpisodes(5)
			await reopenApp()
			expect(listDownloadedNumbers()).toEqual([4])
		})

		test.each([
			['in Travel', (key) => app.travel.addEpisodes([key])],
			['queued', (key) => app.queue.addToEnd(key)],
			['in the player', (key) => app.player.playEpisode(key)],
			['started', (key) => app.playUntil(key, 60).then(app.player.closePlayer)],
		])('spares a download that is %s', async (_name, protectEpisode) => {
			await protectEpisode(getKey('a', 4))
			await publishEpisodes(5)
			expect(listDownloadedNumbers()).toEqual([4, 5])
		})
	})
})

test('the rest of a truncated first fetch is not auto-downloaded', async () => {
	app = await launchWithFeeds()
	const xml = createFeedXml('a', [1, 2, 3, 4, 5, 6])
	app.internet.resources.set(getFeedUrl('a'), { body: xml.slice(0, xml.indexOf('guid-3')) })
	await app.library.subscribeToAddress({ address: getFeedUrl('a') })
	app.preferences.updatePrefs(getId('a'), { autoDownload: true })
	await app.refreshFeed('a', [1, 2, 3, 4, 5, 6])
	expect(app.downloads.listKeys()).toHaveLength(0)
})
