import { SECOND_MS } from '@/constants/time'
import { throwIfAborted } from '@/helpers/async'
import { getErrorCode } from '@/helpers/errors'
import {
	clampBeforeEnd,
	getStartPosition,
	isCutOff,
	isSubstituteAudio,
} from '@/helpers/playback/bounds'
import type { AudioStatus } from '@/service/audio/types'
import { createRestartableTimer } from '@/service/clock'
import type { Episode } from '@/types/episode'
import type { ErrorCode } from '@/types/errors'
import type { Core } from '../core'
import type { Downloads } from '../downloads'
import { createAudioLoader } from './loadAudio'

type SessionCallbacks = {
	/** The engine moved to the start position without user action. */
	onStartPosition: (positionSec: number) => void
	/** A status event updated the player store. */
	onStatus: () => void
	onEnd: () => void
}

/** iOS reports neither a stall nor a failure in mid-stream. */
const STALL_TIMEOUT_MS = 30 * SECOND_MS

/** Keeps the audio engine and the player store consistent for the current episode. */
export const createAudioSession = (
	core: Core,
	downloads: Downloads,
	callbacks: SessionCallbacks,
) => {
	const { playerStore, preferences } = core
	const { audio, clock } = core.services
	const { findFileUri, loadAudio } = createAudioLoader(core, downloads)
	const stallTimer = createRestartableTimer(clock, () => recoverFromFailure('playbackFailed'))
	let phase: 'unloaded' | 'loading' | 'loaded' = 'unloaded'
	let loadController = new AbortController()
	let pendingSeek: Promise<void> | null = null
	let hadFileAtLoad = false
	let isStream = false
	let hasStatusSinceLoad = false

	const hasNewFile = () => {
		const { episode } = playerStore.getState()
		return !hadFileAtLoad && !!episode && downloads.getLocalPath(episode.key) !== null
	}

	/** Status events are ignored from here until the next load completes. */
	const detachSource = (): void => {
		loadController.abort()
		pendingSeek = null
		stallTimer.stopTimer()
		if (phase !== 'unloaded') audio.pausePlayback()
		phase = 'unloaded'
	}

	const applyPlayingState = () => {
		const { isPlaying, speed } = playerStore.getState()
		audio.setSpeed(speed)
		if (!isPlaying) return
		audio.startPlayback()
		stallTimer.startTimer(STALL_TIMEOUT_MS)
	}

	const seekToStart = async (episode: Episode, durationSec: number | null, signal: AbortSignal) => {
		const { positionSec: requestedSec, durationSec: knownSec } = playerStore.getState()
		const reachableSec = clampBeforeEnd(requestedSec, durationSec)
		if (
			isStream &&
			reachableSec < requestedSec &&
			isSubstituteAudio(durationSec, knownSec ?? episode.durationSec)
		) {
			throw new Error(`positionSec ${requestedSec} is past durationSec ${durationSec}`)
		}
		const startSec = getStartPosition(
			reachableSec,
			durationSec,
			preferences.getPrefs(episode.podcastId),
		)
		if (startSec !== requestedSec) callbacks.onStartPosition(startSec)
		playerStore.setState({ durationSec, positionSec: startSec })

		stallTimer.startTimer(STALL_TIMEOUT_MS)
		// The user can seek again while a seek is pending.
		let enginePositionSec = 0
		while (enginePositionSec !== playerStore.getState().positionSec) {
			enginePositionSec = playerStore.getState().positionSec
			await audio.setPosition(enginePositionSec)
			throwIfAborted(signal)
		}
		stallTimer.stopTimer()
	}

	/** With `fileUri` given, the engine starts to load before the screens render the new state. */
	const loadEpisode = async (fileUri?: string | null): Promise<void> => {
		const { episode } = playerStore.getState()
		if (!episode) return
		detachSource()
		phase = 'loading'
		loadController = new AbortController()
		hadFileAtLoad = downloads.getLocalPath(episode.key) !== null
		const { signal } = loadController
		// A file loads so quickly that a spinner would only flicker.
		playerStore.setState({ isBuffering: !hadFileAtLoad, errorCode: null })
		try {
			const loaded = await loadAudio(episode, fileUri ?? (await findFileUri(episode.key)), signal)
			throwIfAborted(signal)
			isStream = loaded.isStream
			await seekToStart(episode, loaded.durationSec, signal)
			throwIfAborted(signal)
			phase = 'loaded'
			hasStatusSinceLoad = false
			applyPlayingState()
			playerStore.setState({ isBuffering: false })
		} catch (error) {
			if (signal.aborted) return
			// Otherwise a lock screen command could play the source from 0 while statuses are ignored.
			audio.unloadSource()
			phase = 'unloaded'
			recoverFromFailure(
				getErrorCode(error) === 'notDownloaded' ? 'notDownloaded' : 'playbackFailed',
			)
		}
	}

	const pauseAudio = (): void => {
		stallTimer.stopTimer()
		playerStore.setState({ isPlaying: false })
		if (phase === 'loaded') audio.pausePlayback()
	}

	const recoverFromFailure = (errorCode: ErrorCode): void => {
		if (hasNewFile()) return void loadEpisode()
		pauseAudio()
		playerStore.setState({ isBuffering: false, errorCode })
	}

	const applyStatus = ({ state, positionSec, durationSec }: AudioStatus) => {
		const current = playerStore.getState()
		// After a failure the engine can report position 0; only a remote play command counts.
		if (current.errorCode && state !== 'playing') return
		// A finish that precedes every other status belongs to the previous source.
		if (state === 'finished' && !hasStatusSinceLoad) return
		hasStatusSinceLoad = true
		if (state === 'failed') return recoverFromFailure('playbackFailed')
		if (state === 'buffering') return playerStore.setState({ isBuffering: true })
		if (state === 'finished') {
			const endPositionSec = Math.max(positionSec, current.positionSec)
			return isStream && isCutOff(endPositionSec, current.durationSec)
				? recoverFromFailure('playbackFailed')
				: callbacks.onEnd()
		}

		const isPlaying = state === 'playing'
		if (!isPlaying) stallTimer.stopTimer()
		else if (positionSec !== current.positionSec || !current.isPlaying)
			stallTimer.startTimer(STALL_TIMEOUT_MS)
		playerStore.setState({
			isPlaying,
			isBuffering: false,
			errorCode: null,
			positionSec,
			durationSec: durationSec ?? current.durationSec,
		})
		callbacks.onStatus()
	}

	audio.addListener((status) => {
		if (phase === 'loaded' && !pendingSeek) applyStatus(status)
		clock.runDueTimers()
	})

	return {
		findFileUri,
		loadEpisode,
		detachSource,
		pauseAudio,
		isSounding: (): boolean => phase === 'loaded' && playerStore.getState().isPlaying,
		hasSource: (): boolean => phase !== 'unloaded' && !playerStore.getState().errorCode,
		resumeAudio: async (): Promise<void> => {
			const needsLoad = phase === 'unloaded' || playerStore.getState().errorCode || hasNewFile()
			playerStore.setState({ isPlaying: true })
			if (needsLoad) await loadEpisode()
			else if (phase === 'loaded') applyPlayingState()
		},
		setSpeed: (speed: number): void => {
			playerStore.setState({ speed })
			if (phase === 'loaded') audio.setSpeed(speed)
		},
		setPosition: (positionSec: number): void => {
			playerStore.setState({ positionSec })
			if (phase !== 'loaded') return
			const seek = audio.setPosition(positionSec).catch(() => recoverFromFailure('playbackFailed'))
			pendingSeek = seek
			void seek.then(() => {
				if (pendingSeek === seek) pendingSeek = null
			})
		},
	}
}
