import { formatListeningState, joinLabels } from '@/helpers/format'
import { getPlayedFraction } from '@/helpers/playback/progress'
import { t } from '@/locales'
import type { CarList, CarRow, CarTab } from '@/types/car'
import type { Episode, EpisodeKey } from '@/types/episode'
import type { Podcast } from '@/types/podcast'
import type { Artwork } from '../artwork'
import type { Core } from '../core'
import type { Downloads } from '../downloads'
import type { Library } from '../library'
import type { Player } from '../player'
import type { Queue } from '../queue'
import type { Travel } from '../travel'

export type CarDependencies = {
	library: Library
	queue: Queue
	travel: Travel
	downloads: Downloads
	player: Player
	artwork: Artwork
}

export const PLAY_ALL_ROW_ID = 'playAll'

const TAB_IDS: CarTab['id'][] = ['queue', 'library', 'travel']
const ROW_DEFAULTS = { artworkUri: null, progress: null, isPlaying: false, isBrowsable: false }

/** The car menu as plain data. A list id is a tab id or a podcast id; an episode row's is its key. */
export const createCarMenu = (
	core: Core,
	{ library, queue, travel, player, artwork }: CarDependencies,
) => {
	const { podcasts, episodes, progress, launchStore } = core

	const createEpisodeRow = async (episode: Episode, showsPodcast: boolean): Promise<CarRow> => {
		const record = progress.getProgress(episode.key)
		return {
			id: episode.key,
			title: episode.title,
			subtitle: joinLabels(
				player.canPlay(episode.key)
					? formatListeningState(episode, record)
					: t('downloads.notDownloaded'),
				showsPodcast && podcasts.getPodcast(episode.podcastId)?.title,
			),
			artworkUri: await artwork.loadUri(episode.podcastId),
			progress: getPlayedFraction(episode, record),
			isPlaying: player.store.getState().episode?.key === episode.key,
			isBrowsable: false,
		}
	}

	const createPodcastRow = async ({ id, title, unplayedCount }: Podcast): Promise<CarRow> => ({
		...ROW_DEFAULTS,
		id,
		title,
		subtitle: t('library.unplayed', { count: unplayedCount }),
		artworkUri: await artwork.loadUri(id),
		isBrowsable: true,
	})

	const listEpisodeRows = async (keys: EpisodeKey[]): Promise<CarRow[]> => {
		const [loaded] = await Promise.all([
			episodes.loadEpisodes(keys),
			progress.loadForEpisodes(keys),
		])
		return Promise.all(loaded.map((episode) => createEpisodeRow(episode, true)))
	}

	const listTravelRows = async (maxRowCount: number): Promise<CarRow[]> => {
		const keys = travel.listKeys()
		if (keys.length === 0) return []
		const subtitle = t('travel.readyCount', {
			readyCount: travel.countReady(),
			totalCount: keys.length,
		})
		const playAllRow = {
			...ROW_DEFAULTS,
			id: PLAY_ALL_ROW_ID,
			title: t('travel.playAll'),
			subtitle,
		}
		return [playAllRow, ...(await listEpisodeRows(keys.slice(0, maxRowCount - 1)))]
	}

	const listRows = async (listId: string, maxRowCount: number): Promise<CarRow[]> => {
		if (!launchStore.getState().isReady) throw new Error('The library is not loaded')
		if (listId === 'queue') return listEpisodeRows(queue.listKeys().slice(0, maxRowCount))
		if (listId === 'travel') return listTravelRows(maxRowCount)
		if (listId === 'library')
			return Promise.all(library.listSortedPodcasts().slice(0, maxRowCount).map(createPodcastRow))
		const sorted = await library.listEpisodesByProgress(listId)
		return Promise.all(
			sorted.slice(0, maxRowCount).map((episode) => createEpisodeRow(episode, false)),
		)
	}

	return {
		listTabs: (maxTabCount: number): CarTab[] =>
			TAB_IDS.slice(0, maxTabCount).map((id) => ({ id, title: t(`${id}.title`) })),
		/** Never rejects: a failure becomes an empty list with a message. */
		loadList: async (id: string, maxRowCount: number): Promise<CarList> => {
			const tabId = TAB_IDS.find((tabId) => tabId === id)
			const title = tabId ? t(`${tabId}.title`) : (podcasts.getPodcast(id)?.title ?? '')
			try {
				return {
					id,
					title,
					emptyText: t(`${tabId ?? 'podcast'}.empty`),
					rows: await listRows(id, maxRowCount),
				}
			} catch {
				return { id, title, emptyText: t('car.listFailed'), rows: [] }
			}
		},
	}
}
