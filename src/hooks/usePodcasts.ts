import { omit } from 'es-toolkit'
import { useDeferredValue, useEffect, useMemo } from 'react'
import type { ImageURISource } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { sortPodcasts } from '@/helpers/library/sortPodcasts'
import { HIDDEN_PODCAST_FIELDS, type Podcast, type PodcastView } from '@/types/podcast'
import { useApp, useSetting } from './useApp'

/** A stored podcast, or one that is being previewed. */
export const usePodcast = (podcastId: string): PodcastView | undefined => {
	const { podcasts } = useApp()
	useStore(podcasts.previewStore, () => podcasts.getPreview(podcastId))
	return useStore(
		podcasts.store,
		useShallow(() => {
			const podcast = podcasts.getPodcast(podcastId)
			return podcast && omit(podcast, HIDDEN_PODCAST_FIELDS)
		}),
	)
}

/** Returns the same array until the order changes. */
export const useSortedPodcastIds = (): string[] => {
	const { podcasts, services } = useApp()
	const rows = useDeferredValue(useStore(podcasts.store, (state) => state.rows))
	const sortMode = useSetting('sortMode')
	const selectIds = useShallow((sorted: Podcast[]) => sorted.map(({ id }) => id))
	const sorted = useMemo(() => {
		const subscribed = [...rows.values()].filter(({ isSubscribed }) => isSubscribed)
		return sortPodcasts(subscribed, sortMode, services.clock.getTime())
	}, [rows, sortMode, services])
	return selectIds(sorted)
}

/** A remote image is requested with the app's user agent instead of the platform's. */
export const useImageSource = (uri: string | null): ImageURISource | null => {
	const { http } = useApp().services
	return useMemo(() => {
		if (uri?.startsWith('http')) return { uri, headers: http.getBaseHeaders(uri) }
		return uri ? { uri } : null
	}, [http, uri])
}

/** The artwork file of a stored podcast, or the remote artwork of a preview. */
export const useArtworkUri = (podcast: PodcastView | undefined): string | null => {
	const { artwork } = useApp()
	const { id, artworkPath, artworkUrl = null, isSubscribed } = podcast ?? {}
	const uri = useStore(artwork.store, (uris) => uris[artworkPath ?? ''])
	useEffect(() => {
		if (id && artworkPath) void artwork.loadUri(id)
	}, [artwork, id, artworkPath])
	return uri ?? (isSubscribed || artworkPath ? null : artworkUrl)
}
