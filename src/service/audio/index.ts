import { createAudioPlayer, setAudioModeAsync, type AudioStatus as ExpoStatus } from 'expo-audio'
import { SKIP_BACK_SEC, SKIP_FORWARD_SEC, STATUS_INTERVAL_MS } from '@/constants/playback'
import { createEmitter } from '@/helpers/emitter'
import type { AudioEngine, AudioStatus } from './types'

type PendingLoad = { resolve: (durationSec: number | null) => void; reject: (error: Error) => void }

const LOCK_SCREEN_OPTIONS = {
	showSeekBackward: true,
	showSeekForward: true,
	seekBackwardIntervalSeconds: SKIP_BACK_SEC,
	seekForwardIntervalSeconds: SKIP_FORWARD_SEC,
}

const getDurationSec = ({ duration }: ExpoStatus) =>
	Number.isFinite(duration) && duration > 0 ? duration : null

export const createAudioEngine = (): AudioEngine => {
	void setAudioModeAsync({
		shouldPlayInBackground: true,
		playsInSilentMode: true,
		interruptionMode: 'doNotMixPersistent',
	})
	const player = createAudioPlayer(null, {
		updateInterval: STATUS_INTERVAL_MS,
		keepAudioSessionActive: true,
	})
	const statusChanged = createEmitter<AudioStatus>()
	let pendingLoad: PendingLoad | null = null
	let isOnLockScreen = false

	const rejectPendingLoad = (message: string) => {
		pendingLoad?.reject(new Error(message))
		pendingLoad = null
	}

	// `player.playing` is current, whereas `status.playing` can predate the last command.
	const getState = (status: ExpoStatus): AudioStatus['state'] => {
		if (status.error) return 'failed'
		if (status.didJustFinish) return 'finished'
		if (status.isBuffering || !status.isLoaded) return 'buffering'
		return player.playing ? 'playing' : 'paused'
	}

	player.addListener('playbackStatusUpdate', (status) => {
		if (!pendingLoad) {
			const durationSec = getDurationSec(status)
			statusChanged.emitEvent({
				state: getState(status),
				positionSec: status.currentTime,
				durationSec,
			})
		} else if (status.error) {
			rejectPendingLoad(status.error)
		} else if (player.isLoaded) {
			// `status` can belong to the previous source.
			pendingLoad.resolve(getDurationSec(player.currentStatus))
			pendingLoad = null
		}
	})

	return {
		loadSource: (source) =>
			new Promise((resolve, reject) => {
				rejectPendingLoad('Source replaced while loading')
				pendingLoad = { resolve, reject }
				player.pause()
				player.replace(source)
			}),
		unloadSource: () => {
			rejectPendingLoad('Source unloaded while loading')
			player.pause()
			player.replace(null)
			player.clearLockScreenControls()
			isOnLockScreen = false
		},
		setMetadata: (metadata) => {
			if (isOnLockScreen) player.updateLockScreenMetadata(metadata)
			else player.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS)
			isOnLockScreen = true
		},
		// Without zero tolerances, iOS seeks to an approximate position.
		setPosition: (positionSec) => player.seekTo(positionSec, 0, 0),
		setSpeed: (speed) => player.setPlaybackRate(speed, 'high'),
		startPlayback: () => player.play(),
		pausePlayback: () => player.pause(),
		addListener: statusChanged.addListener,
	}
}
