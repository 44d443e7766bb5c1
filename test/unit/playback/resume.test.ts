import { range } from 'es-toolkit'
import { waitForIdle } from '../../support/fakeClock'
import { getAudioUrl } from '../../support/feeds'
import { getKey, launchWithFeeds } from '../../support/testDevice'

const KEY = getKey('a', 1)

let app

beforeEach(async () => {
	app = await launchWithFeeds('a')
})

const getProgress = () => app.progress.getProgress(KEY)
const getPlayerState = () => app.player.store.getState()

test.each([0.5, 1, 1.7, 3])(
	'at %s× the stored position is never more than 5 s behind',
	async (speed) => {
		await app.player.playEpisode(KEY)
		app.player.setSpeed(speed)
		for (const halfSecondCount of range(1, 60)) {
			const storedSec = JSON.parse(app.disk.values.get('position') ?? '[]')[0]?.positionSec ?? 0
			expect((halfSecondCount * speed) / 2 - storedSec).toBeLessThanOrEqual(5)
			await app.audio.playFor(0.5)
		}
	},
)

test.each([
	['a pause', () => app.player.pausePlayback()],
	['a lock screen pause', () => app.audio.emitStatus({ state: 'paused' })],
	['backgrounding', () => app.setForeground(false)],
	['playing another episode', () => app.player.playEpisode(getKey('a', 2))],
])('%s saves the position', async (_name, runAction) => {
	await app.playUntil(KEY, 600)
	await app.audio.playFor(1)
	await runAction()
	await waitForIdle()
	expect((await (await app.relaunchApp()).loadProgress(KEY)).positionSec).toBe(601)
})

describe('after a relaunch', () => {
	beforeEach(async () => {
		await app.playUntil(KEY, 750)
		app = await app.relaunchApp()
	})

	test('the episode is in the player, paused, with no audio loaded', () => {
		expect(getPlayerState()).toMatchObject({
			episode: { key: KEY },
			isPlaying: false,
			positionSec: 750,
		})
		expect(app.audio.state.source).toBeNull()
	})

	test('playback seeks before it sounds', async () => {
		await app.player.resumePlayback()
		expect(app.audio.state.startPositions).toEqual([750])
	})

	test('audio that is shorter than the position fails and keeps the position', async () => {
		app.audio.state.durationSec = 20
		await app.player.resumePlayback()
		expect(getPlayerState().errorCode).toBe('playbackFailed')
		expect(getProgress()).toMatchObject({ positionSec: 750, played: false })
	})

	test('backgrounding gives the unchanged position no new timestamp', async () => {
		const { updatedAt } = getProgress()
		await app.clock.advanceTime(1000)
		await app.setForeground(false)
		expect(getProgress().updatedAt).toBe(updatedAt)
	})
})

describe('the played threshold', () => {
	test.each([
		[1800, 1709, false],
		[1800, 1710, true],
		[300, 269, false],
		[300, 270, true],
		[null, 1790, false],
		[3600, 1790, false],
	])(
		'with a measured duration of %s, position %i is played: %s',
		async (durationSec, positionSec, played) => {
			app.audio.state.durationSec = durationSec
			await app.playUntil(KEY, positionSec)
			expect(getProgress()).toMatchObject({ played, positionSec: played ? 0 : positionSec })
		},
	)

	test('does not stop playback', async () => {
		await app.playUntil(KEY, 1705)
		await app.audio.playFor(20)
		expect(getPlayerState()).toMatchObject({ isPlaying: true, positionSec: 1725 })
		expect(getProgress().completedAt).not.toBeNull()
	})

	test('resumes in the last stretch after a relaunch', async () => {
		await app.playUntil(KEY, 1750)
		expect((await app.relaunchApp()).player.store.getState().positionSec).toBe(1750)
	})

	test('keeps the position in the last stretch after the episode leaves the player', async () => {
		await app.playUntil(KEY, 1750)
		await app.player.playEpisode(getKey('a', 2))
		expect(getProgress().tailPositionSec).toBe(1750)
	})

	test('is undone by seeking back out of the last stretch', async () => {
		await app.playUntil(KEY, 1750)
		await app.playUntil(KEY, 600)
		expect(getProgress()).toMatchObject({ played: false, positionSec: 600, completedAt: null })
	})

	test('is not reached by loading a 25 s trailer', async () => {
		app.audio.state.durationSec = 25
		await app.player.playEpisode(KEY)
		app.audio.emitStatus()
		app.player.pausePlayback()
		expect(getProgress().played).toBe(false)
	})
})

describe.each([
	['an error', () => app.audio.emitStatus({ state: 'failed', positionSec: 0 })],
	['a silent stall', () => app.clock.advanceTime(30_000)],
	['an early end', () => app.audio.emitStatus({ state: 'finished' })],
])('a stream with %s', (_name, dropStream) => {
	beforeEach(() => app.playUntil(KEY, 600))

	test('keeps its position, unplayed', async () => {
		await dropStream()
		app.audio.emitStatus({ state: 'paused', positionSec: 0 })
		expect(getPlayerState()).toMatchObject({ errorCode: 'playbackFailed', isPlaying: false })
		expect(getProgress()).toMatchObject({ positionSec: 600, played: false })
	})

	test('resumes there on Retry', async () => {
		await dropStream()
		await app.player.resumePlayback()
		expect(app.audio.state).toMatchObject({ isPlaying: true, positionSec: 600 })
	})

	test('continues from a file downloaded meanwhile', async () => {
		await app.completeDownloads(KEY)
		await dropStream()
		await waitForIdle()
		expect(app.audio.state).toMatchObject({
			isPlaying: true,
			positionSec: 600,
			source: { uri: expect.stringMatching(/^file:/) },
		})
	})
})

test('offline, an episode that is not downloaded is refused and the current one plays on', async () => {
	await app.completeDownloads(KEY)
	await app.setNetwork({ isOnline: false })
	await app.player.playEpisode(KEY)
	await expect(app.player.playEpisode(getKey('a', 2))).rejects.toMatchObject({
		code: 'notDownloaded',
	})
	expect(getPlayerState()).toMatchObject({ episode: { key: KEY }, isPlaying: true })
})

test('of two simultaneous play requests the later wins', async () => {
	await Promise.all([app.player.playEpisode(KEY), app.player.playEpisode(getKey('a', 2))])
	expect(app.audio.state).toMatchObject({
		source: { uri: getAudioUrl('a', 2) },
		startPositions: [0],
	})
})

describe('an enclosure behind a measuring redirect', () => {
	const publishedUrl = 'https://pdst.fm/e/a.test/1.mp3'
	beforeEach(() => app.refreshFeed('a', [{ number: 1, url: publishedUrl }]))

	test('streams from the inner URL', async () => {
		await app.player.playEpisode(KEY)
		expect(app.audio.state.source.uri).toBe(getAudioUrl('a', 1))
	})

	test('streams from the published URL if the inner one fails', async () => {
		app.audio.state.failingUris = [getAudioUrl('a', 1)]
		await app.player.playEpisode(KEY)
		expect(app.audio.state).toMatchObject({ isPlaying: true, source: { uri: publishedUrl } })
	})
})
