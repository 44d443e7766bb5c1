import { MINUTE_MS } from '@/constants/time'
import { waitForIdle } from '../../support/fakeClock'
import { getAudioUrl } from '../../support/feeds'
import { getKey, launchWithFeeds } from '../../support/testDevice'

const [KEY, OTHER_KEY] = [getKey('a', 1), getKey('a', 2)]

let app

beforeEach(async () => {
	app = await launchWithFeeds('a')
})

test('a stream cut off 10 minutes before the end keeps its position', async () => {
	app.audio.state.durationSec = 14_400
	await app.playUntil(KEY, 13_800)
	app.audio.emitStatus({ state: 'finished' })
	await waitForIdle()
	expect(app.progress.getProgress(KEY).tailPositionSec).toBe(13_800)
})

test('a short notice served in place of the audio keeps the tail position', async () => {
	app.audio.state.durationSec = 14_400
	await app.playUntil(KEY, 13_800)
	app = await app.relaunchApp()
	app.audio.state.durationSec = 20
	await app.player.resumePlayback()
	await waitForIdle()
	expect(app.progress.getProgress(KEY).tailPositionSec).toBe(13_800)
})

test('Retry uses the enclosure URL of the latest refresh', async () => {
	app.audio.state.failingUris = [getAudioUrl('a', 1)]
	await app.player.playEpisode(KEY)
	await app.refreshFeed('a', [3, 2, { number: 1, url: 'https://a.test/renewed.mp3' }])
	await app.player.playEpisode(KEY)
	expect(app.audio.state.source?.uri).toBe('https://a.test/renewed.mp3')
})

test('an episode plays after a start position past its duration', async () => {
	await app.completeDownloads(KEY)
	await app.player.playEpisode(KEY, 5000)
	await waitForIdle()
	app = await app.relaunchApp()
	await app.player.playEpisode(KEY)
	expect(app.player.store.getState().errorCode).toBeNull()
})

test('an initial seek that never settles times out', async () => {
	jest.spyOn(app.audio, 'setPosition').mockImplementationOnce(() => new Promise(() => {}))
	void app.player.playEpisode(KEY, 600)
	await app.clock.advanceTime(10 * MINUTE_MS)
	expect(app.player.store.getState().errorCode).toBe('playbackFailed')
})

test('a seek that never settles does not stop position saves of the next episode', async () => {
	jest.spyOn(app.audio, 'setPosition').mockImplementationOnce(() => new Promise(() => {}))
	await app.playUntil(KEY, 600)
	await app.player.playEpisode(OTHER_KEY)
	await app.audio.playFor(20)
	expect(app.progress.getProgress(OTHER_KEY).positionSec).toBeGreaterThan(14)
})
