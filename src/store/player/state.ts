import { createStore } from 'zustand/vanilla'
import type { Episode } from '@/types/episode'
import type { ErrorCode } from '@/types/errors'

export type PlayerState = {
	episode: Episode | null
	/** The user's intent: it stays true while the audio loads or buffers. */
	isPlaying: boolean
	isBuffering: boolean
	positionSec: number
	/** The duration that the audio engine measured, never the feed's. */
	durationSec: number | null
	speed: number
	errorCode: ErrorCode | null
}

export const IDLE_PLAYER_STATE: PlayerState = {
	episode: null,
	isPlaying: false,
	isBuffering: false,
	positionSec: 0,
	durationSec: null,
	speed: 1,
	errorCode: null,
}

export const createPlayerStore = () => createStore<PlayerState>(() => IDLE_PLAYER_STATE)
