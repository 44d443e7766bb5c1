import { noop } from 'es-toolkit'
import { createStore } from 'zustand/vanilla'
import { MAX_ARTWORK_BYTES } from '@/constants/limits'
import { coalesceCalls, runConcurrently } from '@/helpers/async'
import { getContentLength, isTextContent, SNIFF_BYTES } from '@/helpers/downloads/responses'
import { assertSuccessStatus } from '@/helpers/errors'
import { hashText } from '@/helpers/hash'
import type { Podcast } from '@/types/podcast'
import type { Core } from './core'
import { createFileFetcher } from './fileFetcher'

const ARTWORK_DIRECTORY = 'artwork'
const MAX_CONCURRENT_FETCHES = 3

/** Null if the podcast needs no file. Image decoders detect the format from the content. */
const getExpectedPath = ({ id, artworkUrl, isSubscribed, episodeCount }: Podcast): string | null =>
	artworkUrl && (isSubscribed || episodeCount > 0)
		? `${ARTWORK_DIRECTORY}/${id}-${hashText(artworkUrl)}.jpg`
		: null

/** Keeps each stored podcast's artwork on disk. */
export const createArtwork = (core: Core) => {
	const { device, podcasts } = core
	const { files } = core.services
	const { resolveFile, transferFile } = createFileFetcher(core)
	/** File URIs by relative path. */
	const store = createStore<Partial<Record<string, string>>>(() => ({}))
	const failedPaths = new Set<string>()
	const checkedPodcasts = new WeakSet<Podcast>()

	const fetchArtwork = async (podcastId: string, url: string, path: string) => {
		const { response, ...request } = await resolveFile(url, podcastId)
		let expectedSize = getContentLength(response.headers)
		await transferFile({
			...request,
			path,
			allowsCellular: true,
			onResponse: ({ status, headers }) => {
				assertSuccessStatus(status)
				expectedSize = getContentLength(headers)
			},
			onProgress: (byteCount) => {
				if (byteCount > MAX_ARTWORK_BYTES)
					throw new Error(`Artwork exceeds ${MAX_ARTWORK_BYTES} bytes`)
			},
		})
		const isComplete = expectedSize === null || expectedSize === (await files.getSize(path))
		if (!isComplete || isTextContent(await files.readHead(path, SNIFF_BYTES))) {
			throw new Error('Artwork is incomplete or is not an image')
		}
	}

	const updateArtwork = async (podcast: Podcast) => {
		const path = getExpectedPath(podcast)
		try {
			if (path && podcast.artworkUrl) await fetchArtwork(podcast.id, podcast.artworkUrl, path)
			podcasts.updatePodcast(podcast.id, { artworkPath: path })
			if (podcast.artworkPath) await files.deleteFile(podcast.artworkPath).catch(noop)
		} catch {
			if (path) failedPaths.add(path)
			if (path) await files.deleteFile(path).catch(noop)
		}
	}

	const isOutdated = (podcast: Podcast): boolean => {
		if (checkedPodcasts.has(podcast)) return false
		const path = getExpectedPath(podcast)
		if (path === podcast.artworkPath) checkedPodcasts.add(podcast)
		return (
			path !== podcast.artworkPath &&
			(path === null || (device.isOnline() && !failedPaths.has(path)))
		)
	}

	const updateAllArtwork = coalesceCalls(() =>
		runConcurrently(podcasts.listAll().filter(isOutdated), MAX_CONCURRENT_FETCHES, updateArtwork),
	)

	const reconcileFiles = async () => {
		const orphanPaths = new Set((await files.listFiles(ARTWORK_DIRECTORY)).map(({ path }) => path))
		for (const { id, artworkPath } of podcasts.listAll()) {
			if (artworkPath && !orphanPaths.delete(artworkPath))
				podcasts.updatePodcast(id, { artworkPath: null })
		}
		await Promise.all([...orphanPaths].map(files.deleteFile))
	}

	return {
		store,
		/** The URI of the podcast's artwork file, or null if there is none. */
		loadUri: async (podcastId: string): Promise<string | null> => {
			const path = podcasts.getStoredPodcast(podcastId)?.artworkPath
			if (!path) return null
			const uri = store.getState()[path] ?? (await files.getUri(path).catch(() => null))
			if (uri && !store.getState()[path]) store.setState({ [path]: uri })
			return uri
		},
		startUpdates: async (): Promise<void> => {
			await reconcileFiles().catch(noop)
			podcasts.store.subscribe(() => void updateAllArtwork())
			device.store.subscribe(() => {
				failedPaths.clear()
				void updateAllArtwork()
			})
			await updateAllArtwork()
		},
	}
}

export type Artwork = ReturnType<typeof createArtwork>
