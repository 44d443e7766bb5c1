import { waitForIdle } from '../../support/fakeClock'
import { getId, getKey, launchWithFeeds } from '../../support/testDevice'

const KEY = getKey('a', 1)

let app

beforeEach(async () => {
	app = await launchWithFeeds('a', 'b')
})

const packEpisodes = async (...keys) => {
	await app.travel.addEpisodes(keys)
	await app.completeDownloads()
}

test('an added episode appears once and is downloaded', async () => {
	await packEpisodes(KEY, KEY)
	expect(app.travel.listKeys()).toEqual([KEY])
	expect(app.downloads.getDownload(KEY)).toMatchObject({ source: 'travel', state: 'done' })
})

test.each([
	['a Travel download', () => {}, 0],
	['a queued episode', () => app.queue.addToEnd(KEY), 1],
	['a manual download', () => app.downloads.downloadEpisode(KEY), 1],
])('removing %s from Travel', async (_name, prepareEpisode, fileCount) => {
	await prepareEpisode()
	await packEpisodes(KEY)
	app.travel.removeWithUndo([KEY])
	await app.clock.advanceTime(10_000)
	expect(app.listAudioPaths()).toHaveLength(fileCount)
})

test('Undo restores a removed episode with its file while offline', async () => {
	await packEpisodes(KEY)
	await app.setNetwork({ isOnline: false })
	app.travel.removeWithUndo([KEY])
	await app.clock.advanceTime(5000)
	app.notices.runNoticeAction()
	await app.clock.advanceTime(10_000)
	expect([app.travel.countReady(), app.listAudioPaths().length]).toEqual([1, 1])
})

test('Play all replaces the queue, and Undo restores it', async () => {
	app.queue.addToEnd(getKey('b', 3))
	await packEpisodes(KEY, getKey('b', 1))
	await app.travel.playAll()
	await waitForIdle()
	expect([app.audio.state.metadata.title, app.queue.listKeys()]).toEqual([
		'a 1',
		[KEY, getKey('b', 1)],
	])
	app.notices.runNoticeAction()
	expect(app.queue.listKeys()).toEqual([getKey('b', 3)])
})

describe('Pack for a trip', () => {
	const proposeTitles = async (hours) =>
		(await app.packing.proposeEpisodes(hours * 3600)).map(({ title }) => title)

	test("proposes the queue, then each podcast's next unplayed episode in turn", async () => {
		app.queue.addToEnd(getKey('b', 1))
		await app.playedMarks.markEpisode(getKey('a', 3), true)
		expect(await proposeTitles(2)).toEqual(['b 1', 'a 2', 'b 3', 'a 1'])
	})

	test("counts time at each podcast's speed", async () => {
		app.preferences.updatePrefs(getId('a'), { speed: 2 })
		expect(await proposeTitles(1)).toEqual(['a 3', 'b 3', 'a 2'])
	})

	test('omits what is already in Travel', async () => {
		await packEpisodes(KEY)
		expect(await proposeTitles(48)).toEqual(['a 3', 'b 3', 'a 2', 'b 2', 'b 1'])
	})
})
