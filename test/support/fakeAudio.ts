import { STATUS_INTERVAL_MS } from '@/constants/playback'
import { createEmitter } from '@/helpers/emitter'
import { waitForIdle } from './fakeClock'

export const createFakeAudio = (clock) => {
	const { addListener, emitEvent } = createEmitter()
	const state = {
		source: null,
		metadata: null,
		isPlaying: false,
		positionSec: 0,
		durationSec: 1800,
		speed: 1,
		/** The position at each start of playback. */
		startPositions: [],
		failingUris: [],
	}

	const emitStatus = (changes = {}) =>
		emitEvent({
			state: state.isPlaying ? 'playing' : 'paused',
			positionSec: state.positionSec,
			durationSec: state.durationSec,
			...changes,
		})

	return {
		state,
		emitStatus,
		addListener,
		// Like expo-audio, a new source first reports position 0.
		loadSource: async (source) => {
			Object.assign(state, { source, isPlaying: false, positionSec: 0 })
			emitStatus()
			if (state.failingUris.includes(source.uri)) throw new Error(`Cannot load ${source.uri}`)
			return state.durationSec
		},
		unloadSource: () => Object.assign(state, { source: null, metadata: null, isPlaying: false }),
		setMetadata: (metadata) => Object.assign(state, { metadata }),
		setPosition: async (positionSec) => void Object.assign(state, { positionSec }),
		setSpeed: (speed) => Object.assign(state, { speed }),
		startPlayback: () => {
			state.isPlaying = true
			state.startPositions.push(state.positionSec)
		},
		pausePlayback: () => Object.assign(state, { isPlaying: false }),
		/** Emits status events for `wallClockSec`. No timer runs unless the app polls for it. */
		playFor: async (wallClockSec) => {
			for (
				let elapsedMs = 0;
				elapsedMs < wallClockSec * 1000 && state.isPlaying;
				elapsedMs += STATUS_INTERVAL_MS
			) {
				clock.skipTime(STATUS_INTERVAL_MS)
				state.positionSec = Math.min(
					state.positionSec + (state.speed * STATUS_INTERVAL_MS) / 1000,
					state.durationSec ?? Infinity,
				)
				emitStatus(state.positionSec === state.durationSec ? { state: 'finished' } : {})
				await waitForIdle()
			}
		},
	}
}
