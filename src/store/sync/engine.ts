import { listFeedUrlHashes } from '@/helpers/url/feedUrl'
import type { SyncStore } from '@/service/sync/types'
import type { ProgressMap } from '@/types/progress'
import type { Core } from '../core'
import type { Library } from '../library'
import { createReconciler } from './reconcile'

/** One sync pass. It visits only the podcasts that changed, here or in the cloud, since the last. */
export const createSyncEngine = (core: Core, library: Library, syncStore: SyncStore) => {
	const { device, settings, podcasts, progress } = core
	const { reconcileSubscriptions, reconcileProgress } = createReconciler(core, library)
	const syncedPodcastIds = new Set<string>()

	progress.recordsChanged.addListener(({ podcastId }) => syncedPodcastIds.delete(podcastId))
	podcasts.subscriptionChanged.addListener((podcastId) => syncedPodcastIds.delete(podcastId))

	const exchangeRecords = async (shouldUpload: boolean) => {
		const cloud = await syncStore.read()
		const subscriptions = await reconcileSubscriptions(cloud)
		const outgoing: ProgressMap = new Map()

		for (const podcast of podcasts.listAll()) {
			const isChangedInCloud =
				cloud.changedPodcastIds.size > 0 &&
				listFeedUrlHashes(podcast).some((id) => cloud.changedPodcastIds.has(id))
			if (syncedPodcastIds.has(podcast.id) && !isChangedInCloud) continue
			// Marked first, so that a change during the await below unmarks it.
			syncedPodcastIds.add(podcast.id)
			const records = await reconcileProgress(cloud, podcast)
			for (const [key, record] of records) outgoing.set(key, record)
			if (!shouldUpload && records.length > 0) syncedPodcastIds.delete(podcast.id)
			await device.yieldIfBusy()
		}

		const hasOutgoing = subscriptions.length > 0 || outgoing.size > 0
		if (!settings.getSettings().syncEnabled) syncedPodcastIds.clear()
		else if (shouldUpload && hasOutgoing)
			await syncStore.write({ subscriptions, progress: outgoing })
		return { hasUnreadableValue: cloud.hasUnreadableValue }
	}

	return {
		runSync: (shouldUpload: boolean) =>
			exchangeRecords(shouldUpload).catch((error: unknown) => {
				syncedPodcastIds.clear()
				throw error
			}),
	}
}
