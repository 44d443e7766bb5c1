import { range } from 'es-toolkit'
import { HOUR_MS } from '@/constants/time'
import { waitForIdle } from '../../support/fakeClock'
import { createAudioBytes } from '../../support/fakeInternet'
import { getAudioUrl, publishFeed } from '../../support/feeds'
import { getId, getKey, launchWithFeeds } from '../../support/testDevice'

const KEY = getKey('a', 1)
const AUDIO_URL = getAudioUrl('a', 1)

let app

beforeEach(async () => {
	app = await launchWithFeeds('a')
})

const getDownload = () => app.downloads.getDownload(KEY)
const listRunningKeys = () =>
	app.downloads.listKeys().filter((key) => app.downloads.getDownload(key).state === 'downloading')

const downloadFirstHalf = async () => {
	await app.downloads.downloadEpisode(KEY)
	await app.clock.advanceTime(2000)
}

test('three downloads run at once, and manual ones go before automatic ones', async () => {
	await app.setNetwork({ isCellular: true })
	app.preferences.updatePrefs(getId('a'), { autoDownload: true })
	await app.refreshFeed('a', range(1, 7))
	await app.downloads.downloadEpisode(KEY)
	await app.setNetwork({ isCellular: false })
	expect(listRunningKeys().sort()).toEqual([KEY, getKey('a', 6), getKey('a', 5)].sort())
})

test('progress changes no download record', async () => {
	await downloadFirstHalf()
	const { rows } = app.downloads.store.getState()
	await app.clock.advanceTime(1000)
	expect(app.downloads.progressStore.getState()[KEY]).toEqual({ bytesDone: 3000, bytesTotal: 4000 })
	expect(app.downloads.store.getState().rows).toBe(rows)
})

test('a file gets its final name only when complete', async () => {
	await downloadFirstHalf()
	expect(app.listAudioPaths()).toEqual([`audio/${KEY}.part`])
	await app.completeDownloads()
	expect(app.listAudioPaths()).toEqual([`audio/${KEY}.mp3`])
})

test.each([
	[
		'a pause',
		async () => {
			app.downloads.pauseDownload(KEY)
			await app.clock.advanceTime(HOUR_MS)
			app.downloads.resumeDownload(KEY)
		},
	],
	['a kill', async () => (app = await app.relaunchApp())],
	[
		'an hour offline',
		async () => {
			await app.setNetwork({ isOnline: false })
			await app.clock.advanceTime(HOUR_MS)
			await app.setNetwork({ isOnline: true })
		},
	],
])('a download resumes after %s, using no retry', async (_name, interruptDownload) => {
	await downloadFirstHalf()
	await interruptDownload()
	await app.completeDownloads()
	expect(app.internet.listRequests(AUDIO_URL).at(-1).headers.Range).toBe('bytes=2000-')
	expect(app.disk.files.get(getDownload().localPath)).toEqual(createAudioBytes())
	expect(getDownload().retryCount).toBe(0)
})

test('cancelling leaves no file', async () => {
	await downloadFirstHalf()
	app.retention.deleteDownloads([KEY])
	await waitForIdle()
	expect([getDownload(), app.listAudioPaths()]).toEqual([undefined, []])
})

test('moving to cellular sends a running download back to wait', async () => {
	await downloadFirstHalf()
	await app.setNetwork({ isCellular: true })
	await app.completeDownloads()
	expect(getDownload()).toMatchObject({ state: 'queued', bytesDone: 2000 })
})

test('allowing cellular starts a waiting download', async () => {
	await app.setNetwork({ isCellular: true })
	await app.downloads.downloadEpisode(KEY)
	app.settings.updateSettings({ cellularDownloads: true })
	expect(listRunningKeys()).toEqual([KEY])
})

test('a failure retries after 10 s, 60 s and 5 min, across a relaunch, and then fails', async () => {
	const startTime = app.clock.getTime()
	const attemptSeconds = []
	app.internet.resources.set(AUDIO_URL, () => {
		attemptSeconds.push((app.clock.getTime() - startTime) / 1000)
		return { status: 500 }
	})
	await app.completeDownloads(KEY)
	app = await app.relaunchApp()
	await app.clock.advanceTime(HOUR_MS)
	expect(attemptSeconds).toEqual([0, 10, 70, 370])
	expect(getDownload()).toMatchObject({ state: 'failed', error: 'serverError' })
})

describe('at launch', () => {
	test('a missing file is noticed', async () => {
		await app.completeDownloads(KEY)
		app.disk.files.clear()
		app = await app.relaunchApp()
		expect(getDownload()).toMatchObject({ state: 'failed', error: 'fileMissing' })
	})

	test('a missing Travel file is downloaded again', async () => {
		await app.travel.addEpisodes([KEY])
		await app.completeDownloads()
		app.disk.files.clear()
		app = await app.relaunchApp()
		expect(listRunningKeys()).toEqual([KEY])
	})

	test('a file without a record is deleted', async () => {
		app.disk.files.set('audio/orphan.mp3', createAudioBytes())
		expect((await app.relaunchApp()).listAudioPaths()).toEqual([])
	})
})

describe('background refresh', () => {
	test('is registered only while a podcast has auto-download on', () => {
		app.preferences.updatePrefs(getId('a'), { autoDownload: true })
		app.preferences.updatePrefs(getId('a'), { autoDownload: false })
		expect(app.services.backgroundTask.setEnabled.mock.calls).toEqual([[false], [true], [false]])
	})

	test('fetches only those podcasts, and ends after their downloads', async () => {
		await app.subscribeToFeed('b')
		app.preferences.updatePrefs(getId('a'), { autoDownload: true })
		for (const name of ['a', 'b']) publishFeed(app.internet, name, [4])
		const [runTask] = app.services.backgroundTask.setHandler.mock.lastCall
		const [downloadsAtEnd] = await Promise.all([
			runTask().then(app.downloads.listDownloads),
			app.completeDownloads(),
		])
		expect(downloadsAtEnd).toMatchObject([{ episodeKey: getKey('a', 4), state: 'done' }])
		expect(await app.listTitles('b')).toHaveLength(3)
	})
})
