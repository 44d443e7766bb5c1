import { SECOND_MS } from '@/constants/time'
import { throwIfAborted } from '@/helpers/async'
import { AppError, assertSuccessStatus } from '@/helpers/errors'
import { parseHttpUrl } from '@/helpers/url/httpUrl'
import { listMediaUrls } from '@/helpers/url/trackingPrefix'
import type { AudioSource } from '@/service/audio/types'
import type { Episode, EpisodeKey } from '@/types/episode'
import type { Core } from '../core'
import type { Downloads } from '../downloads'

const LOAD_TIMEOUT_MS = 30 * SECOND_MS

export const createAudioLoader = (core: Core, downloads: Downloads) => {
	const { device, episodes, logins } = core
	const { audio, clock, files, http } = core.services

	const getStreamSource = async (
		url: string,
		podcastId: string,
		signal: AbortSignal,
	): Promise<AudioSource> => {
		const login = await logins.getLogin(podcastId, url)
		if (!login) return { uri: parseHttpUrl(url)?.href ?? url, headers: http.getBaseHeaders(url) }
		// The native players forward headers on a redirect, which would leak the password.
		const { status, finalUrl } = await http.sendRequest({ url, login, signal, maxBytes: 0 })
		assertSuccessStatus(status)
		return { uri: finalUrl, headers: http.getBaseHeaders(finalUrl, login) }
	}

	const loadWithTimeout = (source: AudioSource, signal: AbortSignal) =>
		new Promise<number | null>((resolve, reject) => {
			throwIfAborted(signal)
			const cancelTimeout = clock.setTimer(LOAD_TIMEOUT_MS, () =>
				reject(new Error(`Audio load exceeded ${LOAD_TIMEOUT_MS} ms`)),
			)
			audio.loadSource(source).finally(cancelTimeout).then(resolve, reject)
		})

	const loadStream = async (episode: Episode, signal: AbortSignal): Promise<number | null> => {
		// A refresh can have changed the URL since `episode` entered the player.
		const { enclosureUrl } = (await episodes.loadEpisode(episode.key)) ?? episode
		let lastError: unknown
		for (const url of listMediaUrls(enclosureUrl)) {
			try {
				return await loadWithTimeout(await getStreamSource(url, episode.podcastId, signal), signal)
			} catch (error) {
				lastError = error
			}
		}
		throw lastError
	}

	return {
		/** Null if `key` is not downloaded. */
		findFileUri: async (key: EpisodeKey): Promise<string | null> => {
			const path = downloads.getLocalPath(key)
			return path && files.getUri(path).catch(() => null)
		},

		/** Loads the first source that works: `fileUri`, then each stream URL. */
		loadAudio: async (episode: Episode, fileUri: string | null, signal: AbortSignal) => {
			try {
				if (fileUri)
					return { isStream: false, durationSec: await loadWithTimeout({ uri: fileUri }, signal) }
			} catch (error) {
				if (!device.isOnline()) throw error
			}
			if (!device.isOnline())
				throw new AppError('notDownloaded', `Episode ${episode.key} has no file`)
			return { isStream: true, durationSec: await loadStream(episode, signal) }
		},
	}
}
