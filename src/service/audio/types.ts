import type { Unsubscribe } from '@/types/async'
import type { HttpHeaders } from '../http/types'

export type AudioSource = { uri: string; headers?: HttpHeaders }

type AudioMetadata = { title: string; artist: string; artworkUrl?: string }

export type AudioStatus = {
	/** `buffering` says nothing about whether playback is paused. */
	state: 'playing' | 'paused' | 'buffering' | 'finished' | 'failed'
	positionSec: number
	durationSec: number | null
}

export type AudioEngine = {
	/** Loads `source` paused and resolves with its duration. A later load or unload rejects it. */
	loadSource: (source: AudioSource) => Promise<number | null>
	unloadSource: () => void
	setMetadata: (metadata: AudioMetadata) => void
	setPosition: (positionSec: number) => Promise<void>
	setSpeed: (speed: number) => void
	startPlayback: () => void
	pausePlayback: () => void
	/** Lock screen and headset commands are handled natively and arrive only as statuses. */
	addListener: (listener: (status: AudioStatus) => void) => Unsubscribe
}
