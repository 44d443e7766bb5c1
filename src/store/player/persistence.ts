import * as v from 'valibot'
import { getPodcastId } from '@/helpers/episodeKey'
import { isSaveDue } from '@/helpers/playback/bounds'
import { applyPlayedState, applyPosition, getResumePosition } from '@/helpers/playback/progress'
import { formatIsoDate } from '@/helpers/time'
import { episodeKeySchema, type Episode } from '@/types/episode'
import { podcastPrefsSchema } from '@/types/podcast'
import { createTypeGuard } from '@/types/schema'
import type { Core } from '../core'

const STORAGE_KEY = 'player'
/** Audio engines round a requested position to a frame or a millisecond. */
const MIN_POSITION_CHANGE_SEC = 0.1

const isStoredPlayer = createTypeGuard(
	v.object({ episodeKey: episodeKeySchema, speed: podcastPrefsSchema.entries.speed }),
)

/** Stores the player's episode and position. Nothing is stored for an episode of a preview. */
export const createPlayerPersistence = (core: Core) => {
	const { database, device, podcasts, episodes, progress, references, playerStore } = core
	const { clock } = core.services
	let savedPositionSec = 0
	let savedPlayerJson = ''

	const getStoredEpisode = (): Episode | null => {
		const { episode } = playerStore.getState()
		return episode && progress.isEpisodeStored(episode.key) ? episode : null
	}

	const savePlayer = () => {
		const episode = getStoredEpisode()
		if (!episode) return
		const json = JSON.stringify({ episodeKey: episode.key, speed: playerStore.getState().speed })
		if (json === savedPlayerJson) return
		savedPlayerJson = json
		database.writeJson(STORAGE_KEY, json)
		progress.reserveJournal(episode.key)
	}

	const removePlayer = (): void => {
		savedPlayerJson = ''
		database.removeValue(STORAGE_KEY)
	}

	const savePosition = (): void => {
		const episode = getStoredEpisode()
		if (!episode) return
		const state = playerStore.getState()
		savedPositionSec = state.positionSec
		savePlayer()
		progress.savePosition(
			episode.key,
			applyPosition(progress.getProgress(episode.key), state, clock.getTime()),
		)
	}

	/** An unchanged position is not saved: its new timestamp would override another device's. */
	const saveChangedPosition = (): void => {
		if (Math.abs(playerStore.getState().positionSec - savedPositionSec) >= MIN_POSITION_CHANGE_SEC)
			savePosition()
	}

	playerStore.subscribe((state, previous) => {
		const hasEpisodeChanged = state.episode !== previous.episode
		if (hasEpisodeChanged || state.speed !== previous.speed) savePlayer()
		if (!hasEpisodeChanged && previous.isPlaying && !state.isPlaying) saveChangedPosition()
		const startedEpisode =
			state.isPlaying && (hasEpisodeChanged || !previous.isPlaying) && getStoredEpisode()
		if (startedEpisode) {
			podcasts.updatePodcast(startedEpisode.podcastId, {
				lastPlayedAt: formatIsoDate(clock.getTime()),
			})
		}
	})
	device.backgrounded.addListener(saveChangedPosition)
	// Subscribing makes the episode of a preview storable.
	podcasts.subscriptionChanged.addListener(() => {
		savePlayer()
		saveChangedPosition()
	})
	references.addHolder({
		listKeys: () => {
			const { episode } = playerStore.getState()
			return episode ? [episode.key] : []
		},
		replaceKeys: (keyChanges) => {
			const { episode } = playerStore.getState()
			const key = episode && keyChanges.get(episode.key)
			if (key) playerStore.setState({ episode: { ...episode, key, podcastId: getPodcastId(key) } })
		},
	})

	return {
		savePosition,
		saveChangedPosition,
		removePlayer,
		/** Declares that `positionSec` needs no save, because the user did not move there. */
		setSavedPosition: (positionSec: number): void => {
			savedPositionSec = positionSec
		},
		saveDuePosition: (): void => {
			const { positionSec, speed, isPlaying } = playerStore.getState()
			if (!isPlaying || isSaveDue(positionSec - savedPositionSec, speed)) saveChangedPosition()
		},
		saveCompletion: (): void => {
			const episode = getStoredEpisode()
			if (!episode) return
			const { positionSec, durationSec } = playerStore.getState()
			const record = {
				...applyPlayedState(progress.getProgress(episode.key), true, clock.getTime()),
				playedAt: formatIsoDate(clock.getTime()),
				durationSec,
			}
			savedPositionSec = positionSec
			progress.setRecords(episode.podcastId, new Map([[episode.key, record]]))
			removePlayer()
		},
		/** Restores the last episode paused, without loading its audio. */
		loadState: async (): Promise<void> => {
			const stored = await database.readValue(STORAGE_KEY, isStoredPlayer)
			if (!stored) return
			const [episode] = await Promise.all([
				episodes.loadEpisode(stored.episodeKey),
				progress.loadForEpisodes([stored.episodeKey]),
			])
			if (!episode) return
			const record = progress.getProgress(episode.key)
			savedPlayerJson = JSON.stringify(stored)
			savedPositionSec = getResumePosition(record)
			playerStore.setState({
				episode,
				speed: stored.speed,
				positionSec: savedPositionSec,
				durationSec: record.durationSec,
			})
		},
	}
}
