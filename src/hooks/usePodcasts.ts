import { useDeferredValue, useEffect, useMemo } from 'react'
import type { ImageURISource } from 'react-native'
import { useStore } from 'zustand'
import { sortPodcasts } from '@/helpers/library/sortPodcasts'
import type { Podcast } from '@/types/podcast'
import { useApp, useSetting } from './useApp'

/** A stored podcast, or one that is being previewed. */
export const usePodcast = (podcastId: string): Podcast | undefined => {
	const { podcasts } = useApp()
	useStore(podcasts.previewStore, () => podcasts.getPreview(podcastId))
	return useStore(podcasts.store, () => podcasts.getPodcast(podcastId))
}

export const useSortedPodcasts = (): Podcast[] => {
	const { podcasts, services } = useApp()
	const rows = useDeferredValue(useStore(podcasts.store, (state) => state.rows))
	const sortMode = useSetting('sortMode')
	return useMemo(() => {
		const subscribed = [...rows.values()].filter(({ isSubscribed }) => isSubscribed)
		return sortPodcasts(subscribed, sortMode, services.clock.getTime())
	}, [rows, sortMode, services])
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
export const useArtworkUri = (podcast: Podcast | undefined): string | null => {
	const { artwork } = useApp()
	const { id, artworkPath, artworkUrl = null, isSubscribed } = podcast ?? {}
	const uri = useStore(artwork.store, (uris) => uris[artworkPath ?? ''])
	useEffect(() => {
		if (id && artworkPath) void artwork.loadUri(id)
	}, [artwork, id, artworkPath])
	return uri ?? (isSubscribed || artworkPath ? null : artworkUrl)
}
