import { groupBy } from 'es-toolkit'
import { coalesceCalls } from '@/helpers/async'
import { getPodcastId } from '@/helpers/episodeKey'
import { sortEpisodes } from '@/helpers/library/sortEpisodes'
import { getResumePosition } from '@/helpers/playback/progress'
import { isAutoDeleteDue, listSurplusDownloads } from '@/helpers/retention'
import type { EpisodeKey } from '@/types/episode'
import type { Core } from './core'
import type { Downloads } from './downloads'
import type { Queue } from './queue'
import type { Travel } from './travel'

type Dependencies = { queue: Queue; downloads: Downloads; travel: Travel }

/** Decides which downloads are deleted: auto-delete, keep-latest and unsubscribing. */
export const createRetention = (core: Core, { queue, downloads, travel }: Dependencies) => {
	const {
		services,
		device,
		notices,
		settings,
		preferences,
		episodes,
		progress,
		playerStore,
		events,
	} = core

	const isInPlayer = (key: EpisodeKey) => playerStore.getState().episode?.key === key
	const isListed = (key: EpisodeKey) => queue.hasEpisode(key) || travel.hasEpisode(key)

	/** An episode without a download would never become ready, so it leaves Travel too. */
	const deleteDownloads = (keys: EpisodeKey[]): void => {
		if (keys.length === 0) return
		travel.removeEpisodes(keys)
		downloads.deleteDownloads(keys)
	}

	const listDoneKeys = async (): Promise<EpisodeKey[]> => {
		const keys = downloads.listKeys().filter((key) => downloads.getDownload(key)?.state === 'done')
		await progress.loadForEpisodes(keys)
		return keys
	}

	const applyAutoDelete = async () => {
		const { autoDeleteDays } = settings.getSettings()
		if (autoDeleteDays === null) return
		const isDue = (key: EpisodeKey) =>
			isAutoDeleteDue(
				progress.getProgress(key).completedAt,
				autoDeleteDays,
				services.clock.getTime(),
			)
		deleteDownloads((await listDoneKeys()).filter((key) => isDue(key) && !isInPlayer(key)))
	}

	const listAutoDownloads = (keys: EpisodeKey[]) =>
		keys
			.flatMap((key) => downloads.getDownload(key) ?? [])
			.filter(({ source }) => source === 'auto')

	const applyKeepLatest = async (podcastId: string, keys: EpisodeKey[]) => {
		const { keepLatest } = preferences.getPrefs(podcastId)
		if (keepLatest === 0 || listAutoDownloads(keys).length <= keepLatest) return
		const [loaded] = await Promise.all([
			episodes.loadEpisodes(keys),
			progress.loadPodcast(podcastId),
		])
		const newestFirst = listAutoDownloads(sortEpisodes(loaded, 'newest').map(({ key }) => key))
		const isProtected = (key: EpisodeKey) =>
			isListed(key) || isInPlayer(key) || getResumePosition(progress.getProgress(key)) > 0
		const surplusKeys = listSurplusDownloads(newestFirst, keepLatest).map(
			({ episodeKey }) => episodeKey,
		)
		deleteDownloads(surplusKeys.filter((key) => !isProtected(key)))
	}

	const applyRules = coalesceCalls(async () => {
		await applyAutoDelete()
		for (const [podcastId, keys] of Object.entries(groupBy(downloads.listKeys(), getPodcastId))) {
			await applyKeepLatest(podcastId, keys)
		}
	})
	const checkDownloads = () => notices.reportFailure(applyRules())

	events.podcastUnsubscribed.addListener(({ podcastId }) =>
		deleteDownloads(
			downloads.listKeys().filter((key) => getPodcastId(key) === podcastId && !isListed(key)),
		),
	)

	return {
		deleteDownloads,
		listPlayedKeys: async (): Promise<EpisodeKey[]> =>
			(await listDoneKeys()).filter((key) => progress.getProgress(key).played),
		startChecks: (): void => {
			device.foregrounded.addListener(checkDownloads)
			events.episodeFinished.addListener(checkDownloads)
			events.downloadFinished.addListener(checkDownloads)
			playerStore.subscribe(
				(state, previous) => state.episode !== previous.episode && checkDownloads(),
			)
			checkDownloads()
		},
	}
}
