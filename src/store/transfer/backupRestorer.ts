import { groupBy, pick } from 'es-toolkit'
import {
	BACKUP_SETTING_NAMES,
	decodeProgressRow,
	type Backup,
	type BackupPodcast,
} from '@/helpers/backup/format'
import { getPodcastId, replacePodcastId } from '@/helpers/episodeKey'
import { getNextTimestamp } from '@/helpers/time'
import type { Episode, EpisodeKey } from '@/types/episode'
import type { Subscription } from '@/types/podcast'
import type { Core } from '../core'
import { createEpisodeWriter } from '../episodes/writer'
import { DEFAULT_SETTINGS } from '../settings'
import type { BackupDependencies } from './backupWriter'

/** Merges a backup into the library. It adds, and never removes or overrides a local choice. */
export const createBackupRestorer = (
	core: Core,
	{ library, queue, travel, downloads, bookmarks }: BackupDependencies,
) => {
	const { services, device, settings, podcasts, preferences, progress } = core
	const { addEpisodes } = createEpisodeWriter(core)

	/** A podcast stays or becomes subscribed if either side has it subscribed. */
	const resolveSubscription = (backedUp: Subscription): Subscription => {
		const [local] = podcasts.listMatches(backedUp)
		if (!local || local.isSubscribed === backedUp.isSubscribed) return backedUp
		const updatedAt = local.isSubscribed
			? 0
			: getNextTimestamp(local.updatedAt, services.clock.getTime())
		return { ...backedUp, isSubscribed: true, updatedAt }
	}

	/** Resolves with the podcast's local id, which can differ from its id in the backup. */
	const restorePodcast = async ({
		subscription,
		metadata,
		prefs,
		progress: rows,
	}: BackupPodcast) => {
		const podcastId = await library.mergeSubscription(resolveSubscription(subscription))
		if (!podcasts.getStoredPodcast(podcastId)?.lastFetchedAt)
			podcasts.updatePodcast(podcastId, metadata)
		if (prefs && !preferences.getCustomPrefs(podcastId)) preferences.updatePrefs(podcastId, prefs)
		await progress.loadPodcast(podcastId)
		progress.mergeRecords(
			podcastId,
			rows.map((row) => decodeProgressRow(podcastId, row)),
		)
		return podcastId
	}

	const restoreSettings = (backedUp: Backup['settings']) => {
		const names = BACKUP_SETTING_NAMES.filter(
			(name) => settings.getSettings()[name] === DEFAULT_SETTINGS[name],
		)
		// Where there are downloads, a default can be a choice, and auto-delete could remove them.
		const hasDownloads = downloads.listKeys().length > 0
		settings.updateSettings(
			pick(backedUp, hasDownloads ? names.filter((name) => name === 'sortMode') : names),
		)
	}

	const restoreBackup = async (backup: Backup): Promise<void> => {
		const episodesByPodcast: Partial<Record<string, Episode[]>> = groupBy(
			backup.episodes,
			({ key }) => getPodcastId(key),
		)
		const localKeys = new Map<EpisodeKey, EpisodeKey>()
		for (const podcast of backup.podcasts) {
			const podcastId = await restorePodcast(podcast)
			const episodes = episodesByPodcast[podcast.subscription.id] ?? []
			for (const { key } of episodes) localKeys.set(key, replacePodcastId(key, podcastId))
			if (episodes.length > 0) await addEpisodes(podcastId, episodes)
			await device.yieldIfBusy()
		}

		const mapKeys = (keys: EpisodeKey[]) => keys.flatMap((key) => localKeys.get(key) ?? [])
		restoreSettings(backup.settings)
		queue.setKeys([...queue.listKeys(), ...mapKeys(backup.queue)])
		bookmarks.mergeBookmarks(
			backup.bookmarks.flatMap((bookmark) =>
				mapKeys([bookmark.episodeKey]).map((episodeKey) => ({ ...bookmark, episodeKey })),
			),
		)
		await travel.addEpisodes(mapKeys(backup.travel))
		void library.refreshUnfetched()
	}

	return { restoreBackup }
}
