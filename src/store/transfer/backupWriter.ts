import { pick } from 'es-toolkit'
import {
	BACKUP_METADATA_NAMES,
	BACKUP_SETTING_NAMES,
	encodeProgressRow,
	serializeBackup,
	type BackupPodcast,
} from '@/helpers/backup/format'
import { pickSubscription } from '@/helpers/library/subscription'
import { formatIsoDate } from '@/helpers/time'
import { removeCredentials } from '@/helpers/url/httpUrl'
import type { Podcast } from '@/types/podcast'
import type { Core } from '../core'
import type { Downloads } from '../downloads'
import type { Library } from '../library'
import type { Bookmarks } from '../listening/bookmarks'
import type { Queue } from '../queue'
import type { Travel } from '../travel'

export type BackupDependencies = {
	library: Library
	queue: Queue
	travel: Travel
	downloads: Downloads
	bookmarks: Bookmarks
}

export const createBackupWriter = (
	core: Core,
	{ queue, travel, bookmarks }: BackupDependencies,
) => {
	const { services, device, settings, podcasts, preferences, episodes, progress } = core
	/** Serialized podcasts, so that a later backup reads only the progress that changed. */
	const cache = new Map<string, { headerJson: string; json: Promise<string> }>()
	progress.recordsChanged.addListener(({ podcastId }) => cache.delete(podcastId))

	const serializePodcast = (podcast: Podcast): Promise<string> => {
		const header: Omit<BackupPodcast, 'progress'> = {
			subscription: pickSubscription(podcast),
			metadata: {
				...pick(podcast, BACKUP_METADATA_NAMES),
				artworkUrl: podcast.artworkUrl && removeCredentials(podcast.artworkUrl),
			},
			prefs: preferences.getCustomPrefs(podcast.id) ?? null,
		}
		const headerJson = JSON.stringify(header)
		const cached = cache.get(podcast.id)
		if (cached?.headerJson === headerJson) return cached.json

		const json = progress
			.readRecords(podcast.id)
			.then((records) =>
				JSON.stringify({ ...header, progress: Array.from(records, encodeProgressRow) }),
			)
		json.catch(() => cache.delete(podcast.id))
		cache.set(podcast.id, { headerJson, json })
		return json
	}

	const createBackupText = async (): Promise<string> => {
		const podcastJsons: string[] = []
		for (const podcast of podcasts.listAll()) {
			podcastJsons.push(await serializePodcast(podcast))
			await device.yieldIfBusy()
		}
		const lists = {
			queue: queue.listKeys(),
			travel: travel.listKeys(),
			bookmarks: bookmarks.listBookmarks(),
		}
		const keys = new Set([
			...lists.queue,
			...lists.travel,
			...lists.bookmarks.map(({ episodeKey }) => episodeKey),
		])
		return serializeBackup(
			{
				createdAt: formatIsoDate(services.clock.getTime()),
				settings: pick(settings.getSettings(), BACKUP_SETTING_NAMES),
				...lists,
				episodes: (await episodes.loadEpisodes([...keys])).map((episode) => ({
					...episode,
					enclosureUrl: removeCredentials(episode.enclosureUrl),
				})),
			},
			podcastJsons,
		)
	}

	return { createBackupText }
}
