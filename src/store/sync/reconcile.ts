import { isEqual } from 'es-toolkit'
import { replacePodcastId } from '@/helpers/episodeKey'
import { pickSubscription } from '@/helpers/library/subscription'
import { EMPTY_PROGRESS, isNewerProgress } from '@/helpers/playback/progress'
import { groupSubscriptions } from '@/helpers/sync/groupSubscriptions'
import { listFeedUrlHashes } from '@/helpers/url/feedUrl'
import type { CloudRecords } from '@/service/sync/types'
import type { EpisodeKey } from '@/types/episode'
import type { Podcast, Subscription } from '@/types/podcast'
import type { Progress, ProgressMap } from '@/types/progress'
import type { Core } from '../core'
import type { Library } from '../library'

type ReadonlyProgressMap = ReadonlyMap<EpisodeKey, Progress>

const listNewerRecords = (records: ReadonlyProgressMap, others: ReadonlyProgressMap) =>
	[...records].filter(([key, record]) => isNewerProgress(record, others.get(key) ?? EMPTY_PROGRESS))

/** Each function applies the cloud's newer records locally and returns the newer local ones. */
export const createReconciler = ({ device, podcasts, progress }: Core, library: Library) => {
	const isUpToDate = (podcastId: string, record: Subscription) => {
		const local = podcasts.getStoredPodcast(podcastId)
		return !!local && isEqual(pickSubscription(local), { ...record, id: podcastId })
	}

	const reconcileSubscriptions = async (cloud: CloudRecords): Promise<Subscription[]> => {
		const cloudRecords = new Map<string, Subscription>()
		for (const record of groupSubscriptions(cloud.subscriptions)) {
			const podcastId = isUpToDate(record.id, record)
				? record.id
				: await library.mergeSubscription(record)
			cloudRecords.set(podcastId, record)
			await device.yieldIfBusy()
		}
		return podcasts
			.listAll()
			.filter(({ id }) => {
				const record = cloudRecords.get(id)
				return !record || !isUpToDate(id, record)
			})
			.map(pickSubscription)
	}

	const reconcileProgress = async (cloud: CloudRecords, podcast: Podcast) => {
		// A podcast id is the hash of one of its feed URLs, and another device can use any of them.
		const remote: ProgressMap = new Map()
		for (const aliasId of listFeedUrlHashes(podcast)) {
			cloud.getProgress(aliasId).forEach((record, aliasKey) => {
				const key = replacePodcastId(aliasKey, podcast.id)
				if (isNewerProgress(record, remote.get(key) ?? EMPTY_PROGRESS)) remote.set(key, record)
			})
		}

		const local = await progress.readRecords(podcast.id)
		const incoming = listNewerRecords(remote, local)
		if (incoming.length === 0) return listNewerRecords(local, remote)
		await progress.loadPodcast(podcast.id)
		progress.mergeRecords(podcast.id, incoming)
		return listNewerRecords(await progress.readRecords(podcast.id), remote)
	}

	return { reconcileSubscriptions, reconcileProgress }
}
