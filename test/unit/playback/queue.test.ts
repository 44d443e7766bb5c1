import { waitForIdle } from '../../support/fakeClock'
import { getId, getKey, launchWithFeeds } from '../../support/testDevice'

const [A, B, C] = [getKey('a', 1), getKey('b', 1), getKey('b', 2)]
const UNQUEUED = getKey('a', 3)

let app

beforeEach(async () => {
	app = await launchWithFeeds('a', 'b')
	app.queue.setKeys([A, B, C])
})

const getPlayerKey = () => app.player.store.getState().episode?.key

test('Play leaves the queue unchanged', async () => {
	await app.player.playEpisode(B)
	expect(app.queue.listKeys()).toEqual([A, B, C])
})

test('adding a queued episode moves it to the end', () => {
	app.queue.addToEnd(A)
	expect(app.queue.listKeys()).toEqual([B, C, A])
})

test.each([
	['a queued episode', B, A, [B, A, C]],
	['an unqueued episode', UNQUEUED, C, [C, A, B]],
	['that same episode', B, B, [A, B, C]],
])('Play next while playing %s', async (_name, playingKey, nextKey, expected) => {
	await app.player.playEpisode(playingKey)
	app.queue.addAsNext(nextKey)
	expect(app.queue.listKeys()).toEqual(expected)
})

test.each([
	['its end', () => app.audio.playFor(20)],
	['a seek to its last second', () => app.player.seekToPosition(1799)],
	['a skip while paused', () => (app.player.pausePlayback(), app.player.skipForward())],
	[
		'a lock screen seek while paused',
		() => app.audio.emitStatus({ state: 'paused', positionSec: 1800 }),
	],
	[
		'the outro skip',
		() => (app.preferences.updatePrefs(getId('a'), { skipOutroSec: 15 }), app.audio.playFor(5)),
	],
])(
	'an episode finished by %s is played and gives way to the next',
	async (_name, finishEpisode) => {
		await app.playUntil(A, 1780)
		await finishEpisode()
		await waitForIdle()
		expect(app.progress.getProgress(A)).toMatchObject({ played: true, tailPositionSec: null })
		expect(app.queue.listKeys()).toEqual([B, C])
		expect([getPlayerKey(), app.audio.state.isPlaying]).toEqual([B, true])
	},
)

test.each([
	['streamed', () => {}],
	['downloaded', () => app.completeDownloads(B)],
])('repeated finish events do not finish a %s next episode', async (_name, prepareNext) => {
	await prepareNext()
	await app.playUntil(A, 1790)
	app.audio.emitStatus({ state: 'finished' })
	app.audio.emitStatus({ state: 'finished' })
	await waitForIdle()
	app.audio.emitStatus({ state: 'finished', positionSec: 1800 })
	await waitForIdle()
	expect(app.queue.listKeys()).toEqual([B, C])
	expect(app.player.store.getState()).toMatchObject({ episode: { key: B }, isPlaying: true })
})

test.each([
	['the following item', B, C],
	['the first item, after the last', C, A],
	['the first item, after an unqueued episode', UNQUEUED, A],
])('a finish plays %s', async (_name, finishedKey, nextKey) => {
	await app.playUntil(finishedKey, 1800)
	expect(getPlayerKey()).toBe(nextKey)
})

test("the next item resumes at its own position and its podcast's speed", async () => {
	app.preferences.updatePrefs(getId('b'), { speed: 2 })
	await app.playUntil(B, 300)
	await app.playUntil(A, 1800)
	expect(app.audio.state).toMatchObject({ positionSec: 300, speed: 2 })
})

test('offline, items that are not downloaded are passed over and kept', async () => {
	await app.completeDownloads(A, C)
	await app.setNetwork({ isOnline: false })
	await app.playUntil(A, 1800)
	expect([getPlayerKey(), app.queue.listKeys()]).toEqual([C, [B, C]])
})

test('the player is unloaded when the queue runs out', async () => {
	app.queue.setKeys([A])
	await app.playUntil(A, 1800)
	expect([getPlayerKey(), app.audio.state.source]).toEqual([undefined, null])
})

test.each([
	['Clear', () => app.queue.replaceWithUndo([])],
	['a removal', () => app.queue.removeWithUndo(B)],
])('Undo reverses %s', (_name, changeQueue) => {
	changeQueue()
	app.notices.runNoticeAction()
	expect(app.queue.listKeys()).toEqual([A, B, C])
})

test('Undo reverses a scrub that finished the episode', async () => {
	await app.playUntil(A, 600)
	app.scrubbing.seekWithUndo(1800)
	await waitForIdle()
	app.notices.runNoticeAction()
	await waitForIdle()
	expect(app.queue.listKeys()).toEqual([A, B, C])
	expect(app.progress.getProgress(A)).toMatchObject({ played: false, positionSec: 600 })
	expect(getPlayerKey()).toBe(A)
})

test('the queue resumes an episode from its tail position', async () => {
	app.audio.state.durationSec = 14_400
	await app.playUntil(A, 13_800)
	await app.playUntil(UNQUEUED, 14_400)
	await app.audio.playFor(6)
	expect(app.audio.state.positionSec).toBeGreaterThan(13_800)
})
