import { waitForIdle } from '../../support/fakeClock'
import { HANGING_RESOURCE } from '../../support/fakeInternet'
import { getKey, launchWithFeeds } from '../../support/testDevice'

const KEY = getKey('a', 1)
const CHAPTERS_URL = 'https://a.test/chapters.json'

let app

beforeEach(async () => {
	app = await launchWithFeeds()
	const chapters = [0, 600, 1200].map((startTime) => ({ startTime, title: `From ${startTime}` }))
	app.internet.resources.set(CHAPTERS_URL, { body: JSON.stringify({ chapters }) })
	await app.subscribeToFeed('a', [
		{ number: 3, title: 'Crème BRÛLÉE' },
		2,
		{ number: 1, extraXml: `<podcast:chapters url="${CHAPTERS_URL}"/>` },
	])
})

describe('an unticked chapter', () => {
	test('is skipped, also after a relaunch', async () => {
		await app.playUntil(KEY, 599)
		app.chapters.toggleSkipped({ startSec: 600 })
		await waitForIdle()
		app = await app.relaunchApp()
		await app.player.resumePlayback()
		await app.audio.playFor(2)
		expect(app.audio.state.positionSec).toBe(1201)
	})

	test('finishes the episode if it is the last', async () => {
		await app.playUntil(KEY, 1199)
		app.chapters.toggleSkipped({ startSec: 1200 })
		await app.audio.playFor(2)
		expect(app.progress.getProgress(KEY).played).toBe(true)
	})
})

test('chapters are stored and deleted with the download', async () => {
	await app.completeDownloads(KEY)
	expect(app.disk.values.has(`chapters/${KEY}`)).toBe(true)
	app.retention.deleteDownloads([KEY])
	await waitForIdle()
	expect(app.disk.values.has(`chapters/${KEY}`)).toBe(false)
})

describe.each([
	['missing', { status: 404 }],
	['malformed', { body: '{"chapters": "none"}' }],
	['oversized', { body: Buffer.alloc(5 * 1024 * 1024 + 1) }],
	['hanging', HANGING_RESOURCE],
])('a %s chapter file', (_name, resource) => {
	beforeEach(() => void app.internet.resources.set(CHAPTERS_URL, resource))

	test('is noted without disturbing playback', async () => {
		await app.playUntil(KEY, 0)
		await app.audio.playFor(25)
		expect([app.chapters.store.getState().hasLoadFailed, app.audio.state.positionSec]).toEqual([
			true,
			25,
		])
	})

	test('does not fail the download', async () => {
		await app.downloads.downloadEpisode(KEY)
		await app.clock.advanceTime(30_000)
		expect(app.downloads.getDownload(KEY).state).toBe('done')
	})
})

describe('finding episodes', () => {
	const collectResults = async (runScan) => {
		const handleResults = jest.fn()
		await runScan(handleResults, new AbortController().signal)
		return handleResults.mock.lastCall[0]
	}

	test('title search ignores case, accents and word order, and reads no episode list', async () => {
		app.storage.clearLog()
		expect(await collectResults(app.librarySearch.searchTitles('brulee CREME'))).toEqual([
			getKey('a', 3),
		])
		expect(app.storage.readKeys.filter((key) => key.startsWith('episodes/'))).toEqual([])
	})

	test.each([
		['scanStarted', [3, 1]],
		['scanHistory', [3, 2, 1]],
	])('%s lists episodes %j', async (scanName, numbers) => {
		for (const [number, positionSec] of [
			[1, 60],
			[2, 1800],
			[3, 60],
		]) {
			await app.playUntil(getKey('a', number), positionSec)
			await app.clock.advanceTime(1000)
		}
		expect(await collectResults(app.librarySearch[scanName])).toEqual(
			numbers.map((number) => getKey('a', number)),
		)
	})
})
