import { clamp, round } from 'es-toolkit'
import { MAX_SPEED, MIN_SPEED, SKIP_BACK_SEC, SKIP_FORWARD_SEC } from '@/constants/playback'
import { createEmitter } from '@/helpers/emitter'
import { AppError } from '@/helpers/errors'
import { clampBeforeEnd, isInLastSecond, isInOutro } from '@/helpers/playback/bounds'
import { getResumePosition } from '@/helpers/playback/progress'
import type { Episode, EpisodeKey } from '@/types/episode'
import type { Artwork } from '../artwork'
import type { Core } from '../core'
import type { Downloads } from '../downloads'
import type { Library } from '../library'
import type { Queue } from '../queue'
import { createNextEpisodeFinder } from './nextEpisode'
import { createPlayerPersistence } from './persistence'
import { createAudioSession } from './session'
import { createSleepTimer } from './sleepTimer'
import { IDLE_PLAYER_STATE } from './state'

type Dependencies = { library: Library; queue: Queue; downloads: Downloads; artwork: Artwork }

type StartOptions = { isPlaying: boolean; startSec?: number; fileUri?: string | null }

export const createPlayer = (core: Core, { library, queue, downloads, artwork }: Dependencies) => {
	const {
		playerStore: store,
		notices,
		settings,
		podcasts,
		episodes,
		progress,
		preferences,
		events,
	} = core
	const { audio } = core.services
	const persistence = createPlayerPersistence(core)
	const { canPlay, findNextEpisode } = createNextEpisodeFinder(core, library, downloads)
	const positionAdvanced = createEmitter<number>()
	const session = createAudioSession(core, downloads, {
		onStartPosition: persistence.setSavedPosition,
		onEnd: () => finishEpisode(),
		onStatus: () => {
			const { episode, isPlaying, positionSec, durationSec } = store.getState()
			if (!episode) return
			// iOS sends no finish event for a lock screen seek to the end while paused.
			const hasEnded = isPlaying
				? isInOutro(positionSec, durationSec, preferences.getPrefs(episode.podcastId))
				: isInLastSecond(positionSec, durationSec)
			if (hasEnded) return finishEpisode()
			persistence.saveDuePosition()
			if (isPlaying) positionAdvanced.emitEvent(positionSec)
		},
	})
	const sleepTimer = createSleepTimer(core, session.pauseAudio)
	/** Incremented by each request to change the episode, so that a slower, older one is dropped. */
	let requestId = 0
	/** True from a finish until the next episode replaces the finished one in the store. */
	let isFinishing = false

	const assertPlayable = (key: EpisodeKey) => {
		if (!canPlay(key)) throw new AppError('notDownloaded', `Episode ${key} needs a connection`)
	}

	const updateLockScreen = async (episode: Episode) => {
		const artworkUrl = (await artwork.loadUri(episode.podcastId)) ?? undefined
		if (store.getState().episode?.key !== episode.key) return
		const artist = podcasts.getPodcast(episode.podcastId)?.title ?? ''
		audio.setMetadata({ title: episode.title, artist, artworkUrl })
	}

	const startEpisode = async (episode: Episode, { isPlaying, startSec, fileUri }: StartOptions) => {
		persistence.saveChangedPosition()
		const record = progress.getProgress(episode.key)
		const positionSec = startSec ?? record.positionSec
		const { speed } = preferences.getPrefs(episode.podcastId)
		isFinishing = false
		persistence.setSavedPosition(positionSec)
		store.setState({ episode, isPlaying, positionSec, durationSec: record.durationSec, speed })
		if (startSec !== undefined && startSec !== getResumePosition(record)) persistence.savePosition()
		await Promise.all([session.loadEpisode(fileUri), updateLockScreen(episode)])
	}

	const closePlayer = (): void => {
		requestId++
		isFinishing = false
		persistence.saveChangedPosition()
		persistence.removePlayer()
		session.detachSource()
		audio.unloadSource()
		store.setState(IDLE_PLAYER_STATE)
	}

	const startNextEpisode = async (finished: Episode, queueKeys: EpisodeKey[]) => {
		const ownRequestId = ++requestId
		const next = await findNextEpisode(finished, queueKeys).catch(() => undefined)
		if (ownRequestId === requestId && next) {
			const startSec = getResumePosition(progress.getProgress(next.key))
			notices.reportFailure(startEpisode(next, { isPlaying: store.getState().isPlaying, startSec }))
		} else if (ownRequestId === requestId) {
			closePlayer()
		}
		events.episodeFinished.emitEvent(finished)
	}

	/** The one path by which an episode finishes. */
	const finishEpisode = ({ shouldPlayNext = true } = {}): void => {
		const { episode } = store.getState()
		if (!episode || isFinishing) return
		isFinishing = true
		session.detachSource()
		const queueKeys = queue.listKeys()
		const isSleepDue = settings.getSettings().sleepTimer === 'endOfEpisode'
		persistence.saveCompletion()
		queue.removeEpisodes([episode.key])
		if (isSleepDue) sleepTimer.setSleepTimer('off')
		store.setState({ isPlaying: shouldPlayNext && !isSleepDue })
		notices.reportFailure(startNextEpisode(episode, queueKeys))
	}

	const seekToPosition = (targetSec: number): void => {
		const { episode, durationSec } = store.getState()
		if (!episode || isFinishing) return
		if (isInLastSecond(targetSec, durationSec)) return finishEpisode()
		session.setPosition(Math.max(0, targetSec))
		persistence.saveChangedPosition()
	}

	const resumePlayback = async (): Promise<void> => {
		const { episode } = store.getState()
		if (!episode || isFinishing) return
		if (session.hasSource()) return session.resumeAudio()
		assertPlayable(episode.key)
		await Promise.all([session.resumeAudio(), updateLockScreen(episode)])
	}

	/** Plays `key` from `startSec`, or from its saved position. The queue is unchanged. */
	const playEpisode = async (key: EpisodeKey, startSec?: number): Promise<void> => {
		if (key === store.getState().episode?.key && !isFinishing) {
			if (startSec !== undefined) seekToPosition(startSec)
			return resumePlayback()
		}
		assertPlayable(key)
		const ownRequestId = ++requestId
		const [episode, fileUri] = await Promise.all([
			episodes.loadEpisode(key),
			session.findFileUri(key),
			progress.loadForEpisodes([key]),
		])
		if (!episode) throw new AppError('episodeMissing', `Episode ${key} is not stored`)
		if (ownRequestId === requestId)
			await startEpisode(episode, { isPlaying: true, startSec, fileUri })
	}

	/** Moves the player to the stored progress of its episode, without a new timestamp. */
	const applyStoredProgress = (): void => {
		const { episode, isPlaying, durationSec } = store.getState()
		if (!episode || isFinishing) return
		const record = progress.getProgress(episode.key)
		const positionSec = clampBeforeEnd(getResumePosition(record), durationSec)
		persistence.setSavedPosition(positionSec)
		session.setPosition(positionSec)
		if (!isPlaying && record.played && record.tailPositionSec === null) closePlayer()
	}

	// Merged progress never moves the playing episode; saving again keeps its position the latest.
	progress.recordsMerged.addListener((records) => {
		const { episode } = store.getState()
		if (!episode || isFinishing || !records.has(episode.key)) return
		if (session.isSounding()) persistence.savePosition()
		else applyStoredProgress()
	})

	return {
		store,
		/** Emits the position of each status event during playback. */
		positionAdvanced,
		...sleepTimer,
		loadState: persistence.loadState,
		canPlay,
		playEpisode,
		resumePlayback,
		pausePlayback: session.pauseAudio,
		seekToPosition,
		skipBack: (): void => seekToPosition(store.getState().positionSec - SKIP_BACK_SEC),
		skipForward: (): void => seekToPosition(store.getState().positionSec + SKIP_FORWARD_SEC),
		setSpeed: (speed: number): void =>
			session.setSpeed(round(clamp(speed, MIN_SPEED, MAX_SPEED), 1)),
		finishEpisode,
		applyStoredProgress,
		closePlayer,
	}
}

export type Player = ReturnType<typeof createPlayer>
