import { createAudioPlayer, setAudioModeAsync, type AudioStatus as ExpoStatus } from 'expo-audio'
import { Platform } from 'react-native'
import { SKIP_BACK_SEC, SKIP_FORWARD_SEC, STATUS_INTERVAL_MS } from '@/constants/playback'
import { createEmitter } from '@/helpers/emitter'
import type { AudioEngine, AudioSource, AudioStatus } from './types'

type PendingLoad = { resolve: (durationSec: number | null) => void; reject: (error: Error) => void }

const LOCK_SCREEN_OPTIONS = {
	showSeekBackward: true,
	showSeekForward: true,
	seekBackwardIntervalSeconds: SKIP_BACK_SEC,
	seekForwardIntervalSeconds: SKIP_FORWARD_SEC,
	// iOS otherwise takes a source that is still loading for a live stream, and hides the scrubber.
	isLiveStream: false,
}

// On iOS, `medium` selects the time-domain algorithm for speech and `high` the one for music.
const PITCH_CORRECTION_QUALITY = Platform.OS === 'ios' ? 'medium' : 'high'

const getDurationSec = ({ duration }: ExpoStatus) =>
	Number.isFinite(duration) && duration > 0 ? duration : null

export const createAudioEngine = (): AudioEngine => {
	const player = createAudioPlayer(null, {
		updateInterval: STATUS_INTERVAL_MS,
		keepAudioSessionActive: true,
		// AirPlay receives the audio, and not the source's URL to play by itself.
		allowsExternalPlayback: false,
	})
	const statusChanged = createEmitter<AudioStatus>()
	let pendingLoad: PendingLoad | null = null
	let isOnLockScreen = false
	let isAudioModeSet = false

	// Not at launch, which can be a background refresh: on Android this reroutes a call's audio.
	const ensureAudioMode = async () => {
		if (isAudioModeSet) return
		await setAudioModeAsync({
			shouldPlayInBackground: true,
			playsInSilentMode: true,
			interruptionMode: 'doNotMixPersistent',
		})
		isAudioModeSet = true
	}

	const rejectPendingLoad = (message: string) => {
		pendingLoad?.reject(new Error(message))
		pendingLoad = null
	}

	const replaceSource = (source: AudioSource) =>
		new Promise<number | null>((resolve, reject) => {
			rejectPendingLoad('Source replaced while loading')
			pendingLoad = { resolve, reject }
			player.pause()
			player.replace(source)
		})

	// `status` can predate the last command, whereas the player's properties are current. iOS clears
	// `paused` at the play command, but sets `playing` only once audio has started.
	const getState = (status: ExpoStatus): AudioStatus['state'] => {
		if (status.error) return 'failed'
		if (status.didJustFinish) return 'finished'
		if (status.isBuffering || !status.isLoaded || player.isBuffering) return 'buffering'
		return player.paused ? 'paused' : 'playing'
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
		loadSource: async (source) => {
			const [durationSec] = await Promise.all([replaceSource(source), ensureAudioMode()])
			return durationSec
		},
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
		setSpeed: (speed) => player.setPlaybackRate(speed, PITCH_CORRECTION_QUALITY),
		startPlayback: () => player.play(),
		pausePlayback: () => player.pause(),
		addListener: statusChanged.addListener,
	}
}
