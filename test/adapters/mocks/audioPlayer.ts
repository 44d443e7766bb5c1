import type { AudioStatus } from 'expo-audio'
import { createEmitter } from '@/helpers/emitter'

type NativeState = {
	isLoaded: boolean
	isBuffering: boolean
	paused: boolean
	currentTime: number
	duration: number
}

const EMPTY_STATE: NativeState = {
	isLoaded: false,
	isBuffering: true,
	paused: true,
	currentTime: 0,
	duration: 0,
}

/** expo-audio's player: properties change at once, and events are snapshots that arrive later. */
export const createMockPlayer = () => {
	const state = { ...EMPTY_STATE }
	const statusChanged = createEmitter<Partial<AudioStatus>>()
	const setState = (changes: Partial<NativeState>) => void Object.assign(state, changes)

	return {
		setState,
		/** `overrides` are the fields in which the event differs from the current state. */
		emitStatus: (overrides: Partial<AudioStatus> = {}) =>
			statusChanged.emitEvent({
				...state,
				playing: !state.paused,
				didJustFinish: false,
				error: null,
				...overrides,
			}),
		get isLoaded() {
			return state.isLoaded
		},
		get isBuffering() {
			return state.isBuffering
		},
		get paused() {
			return state.paused
		},
		get currentStatus() {
			return { ...state }
		},
		addListener: (_name: string, listener: (status: Partial<AudioStatus>) => void) => ({
			remove: statusChanged.addListener(listener),
		}),
		play: () => setState({ paused: false }),
		pause: () => setState({ paused: true }),
		// A player that was playing goes on to play the new source.
		replace: jest.fn(() => setState({ ...EMPTY_STATE, paused: state.paused })),
		seekTo: jest.fn(async () => {}),
		setPlaybackRate: jest.fn(),
		setActiveForLockScreen: jest.fn(),
		updateLockScreenMetadata: jest.fn(),
		clearLockScreenControls: jest.fn(),
	}
}
