import { SECOND_MS } from '@/constants/time'
import { throwIfAborted } from '@/helpers/async'
import { AppError, assertSuccessStatus } from '@/helpers/errors'
import { parseHttpUrl } from '@/helpers/url/httpUrl'
import { listMediaUrls } from '@/helpers/url/trackingPrefix'
import type { AudioSource } from '@/service/audio/types'
import type { Episode } from '@/types/episode'
import type { Core } from '../core'
import type { Downloads } from '../downloads'

const LOAD_TIMEOUT_MS = 30 * SECOND_MS

export const createAudioLoader = (core: Core, downloads: Downloads) => {
	const { device, logins } = core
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

	/** Loads the first source that works: the downloaded file, then each stream URL. */
	const loadAudio = async (episode: Episode, signal: AbortSignal) => {
		const localPath = downloads.getLocalPath(episode.key)
		// A refresh can have changed the URL since `episode` entered the player.
		const { enclosureUrl } = (await core.episodes.loadEpisode(episode.key)) ?? episode
		const streamUrls = device.isOnline() ? listMediaUrls(enclosureUrl) : []
		let cause: unknown
		for (const location of localPath ? [localPath, ...streamUrls] : streamUrls) {
			const isStream = location !== localPath
			try {
				const source = isStream
					? await getStreamSource(location, episode.podcastId, signal)
					: { uri: await files.getUri(location) }
				return { isStream, durationSec: await loadWithTimeout(source, signal) }
			} catch (error) {
				cause = error
			}
		}
		const code = localPath || device.isOnline() ? 'playbackFailed' : 'notDownloaded'
		throw new AppError(code, `No source loaded for episode ${episode.key}`, { cause })
	}

	return { loadAudio }
}
