import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio'
import { Platform } from 'react-native'
import { createAudioEngine } from '@/service/audio'
import type { AudioStatus } from '@/service/audio/types'
import { createMockPlayer } from './mocks/audioPlayer'

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }))

const SOURCE = { uri: 'https://media.example/a.mp3', headers: { 'User-Agent': 'Inglenook/1' } }
const METADATA = { title: 'Episode', artist: 'Podcast' }

const createFixture = () => {
	const player = createMockPlayer()
	jest.mocked(createAudioPlayer).mockReturnValue(player as unknown as AudioPlayer)
	const audio = createAudioEngine()
	const statuses: AudioStatus[] = []
	audio.addListener((status) => statuses.push(status))

	const finishLoading = (duration: number) => {
		player.setState({ isLoaded: true, isBuffering: false, duration })
		player.emitStatus()
	}
	const loadSource = (duration = 600) => {
		const load = audio.loadSource(SOURCE)
		finishLoading(duration)
		return load
	}
	return { audio, player, statuses, finishLoading, loadSource }
}

beforeEach(() => jest.mocked(setAudioModeAsync).mockReset())

describe('the audio mode', () => {
	test('is not set at launch', () => {
		createFixture()
		expect(setAudioModeAsync).not.toHaveBeenCalled()
	})

	test('is set for background playback by the first load only', async () => {
		const { loadSource } = createFixture()
		await loadSource()
		await loadSource()
		expect(jest.mocked(setAudioModeAsync).mock.calls).toEqual([
			[
				{
					shouldPlayInBackground: true,
					playsInSilentMode: true,
					interruptionMode: 'doNotMixPersistent',
				},
			],
		])
	})

	test('is set again by the next load after a failure', async () => {
		const { loadSource } = createFixture()
		jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session busy'))
		await expect(loadSource()).rejects.toThrow('Session busy')
		await loadSource()
		expect(setAudioModeAsync).toHaveBeenCalledTimes(2)
	})
})

describe('loading', () => {
	test('a new source is paused even if the previous one was playing', async () => {
		const { audio, player, loadSource } = createFixture()
		await loadSource()
		audio.startPlayback()
		await loadSource()
		expect(player.replace).toHaveBeenLastCalledWith(SOURCE)
		expect(player.paused).toBe(true)
	})

	test.each([0, NaN, Infinity])('duration %d is unknown', async (duration) => {
		expect(await createFixture().loadSource(duration)).toBeNull()
	})

	test('a late event of the previous source is ignored', async () => {
		const { audio, player, statuses, finishLoading } = createFixture()
		const load = audio.loadSource(SOURCE)
		player.emitStatus({ isLoaded: true, duration: 600, didJustFinish: true })
		finishLoading(900)
		expect(await load).toBe(900)
		expect(statuses).toEqual([])
	})

	test('a player error rejects the load', async () => {
		const { audio, player } = createFixture()
		const load = audio.loadSource(SOURCE)
		player.emitStatus({ error: 'Source error' })
		await expect(load).rejects.toThrow('Source error')
	})

	test('a later load rejects the pending one', async () => {
		const { audio, loadSource } = createFixture()
		const results = await Promise.allSettled([audio.loadSource(SOURCE), loadSource()])
		expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled'])
	})

	test('an unload rejects the pending load', async () => {
		const { audio } = createFixture()
		const load = audio.loadSource(SOURCE)
		audio.unloadSource()
		await expect(load).rejects.toThrow('unloaded')
	})
})

describe('the state while playing', () => {
	test.each([
		['finished', 'the end', { paused: true }, { didJustFinish: true, isBuffering: true }],
		['failed', 'an error', { isLoaded: false }, { error: 'Source error' }],
		['paused', 'a remote pause', { paused: true }, {}],
		['playing', 'an event that predates the play command', {}, { playing: false }],
		['buffering', 'a stall', { isBuffering: true }, {}],
		[
			'buffering',
			'an event that predates a stall',
			{ isBuffering: true, paused: true },
			{ isBuffering: false },
		],
	])('is %s after %s', async (state, _description, nativeState, event) => {
		const { audio, player, statuses, loadSource } = createFixture()
		await loadSource()
		audio.startPlayback()
		player.setState({ ...nativeState, currentTime: 12 })
		player.emitStatus(event)
		expect(statuses).toEqual([{ state, positionSec: 12, durationSec: 600 }])
	})
})

describe('commands', () => {
	test('a seek has zero tolerance', async () => {
		const { audio, player } = createFixture()
		await audio.setPosition(750)
		expect(player.seekTo).toHaveBeenCalledWith(750, 0, 0)
	})

	test("a speed change uses the platform's pitch correction for speech", () => {
		const { audio, player } = createFixture()
		audio.setSpeed(3)
		expect(player.setPlaybackRate).toHaveBeenCalledWith(
			3,
			Platform.OS === 'ios' ? 'medium' : 'high',
		)
	})
})

describe('the lock screen', () => {
	test('has skips and a scrubber even if activated before the source has loaded', () => {
		const { audio, player } = createFixture()
		audio.setMetadata(METADATA)
		expect(player.setActiveForLockScreen).toHaveBeenCalledWith(true, METADATA, {
			showSeekBackward: true,
			showSeekForward: true,
			seekBackwardIntervalSeconds: 15,
			seekForwardIntervalSeconds: 30,
			isLiveStream: false,
		})
	})

	test('is activated once and then updated', () => {
		const { audio, player } = createFixture()
		audio.setMetadata({ ...METADATA, title: 'Earlier episode' })
		audio.setMetadata(METADATA)
		expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(1)
		expect(player.updateLockScreenMetadata).toHaveBeenCalledWith(METADATA)
	})

	test('is activated again after an unload has cleared it', () => {
		const { audio, player } = createFixture()
		audio.setMetadata(METADATA)
		audio.unloadSource()
		audio.setMetadata(METADATA)
		expect(player.clearLockScreenControls).toHaveBeenCalledTimes(1)
		expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(2)
	})
})
