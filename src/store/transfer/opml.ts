import { clamp } from 'es-toolkit'
import { createStore } from 'zustand/vanilla'
import { MAX_CONCURRENT_FEEDS } from '@/constants/limits'
import { runConcurrently } from '@/helpers/async'
import { getErrorCode, LoginRequiredError } from '@/helpers/errors'
import { matchEpisodes } from '@/helpers/library/matchEpisodes'
import { parseOpml, type OpmlEpisode, type OpmlPodcast } from '@/helpers/opml/parseOpml'
import { serializeOpml } from '@/helpers/opml/serializeOpml'
import { createExternalProgress } from '@/helpers/playback/progress'
import { OLDEST_TIMESTAMP } from '@/helpers/time'
import { t } from '@/locales'
import type { ErrorCode } from '@/types/errors'
import type { Login } from '@/types/podcast'
import type { ProgressMap } from '@/types/progress'
import type { Core } from '../core'
import type { Library } from '../library'
import { pickDocumentBytes } from './pickDocument'

export type ImportFailure = {
	podcast: OpmlPodcast
	errorCode: ErrorCode
	/** Set if the feed at this URL asked for a login. */
	loginUrl: string | null
}

const INITIAL_STATE = {
	isRunning: false,
	totalCount: 0,
	addedCount: 0,
	skippedCount: 0,
	failures: [] as ImportFailure[],
}

export const createOpmlTransfer = (core: Core, library: Library) => {
	const { device, episodes, progress } = core
	const { clock, documents } = core.services
	const store = createStore(() => INITIAL_STATE)
	let controller = new AbortController()

	const importProgress = async (podcastId: string, opmlEpisodes: OpmlEpisode[]) => {
		const listened = opmlEpisodes.filter(({ played, positionSec }) => played || positionSec > 0)
		if (listened.length === 0) return
		const [stored] = await Promise.all([
			episodes.listEpisodes(podcastId),
			progress.loadPodcast(podcastId),
		])
		const records: ProgressMap = new Map()
		matchEpisodes(listened, stored).forEach(({ key }, { played, positionSec, updatedAt }) => {
			const timestamp = updatedAt
				? clamp(Date.parse(updatedAt), OLDEST_TIMESTAMP, clock.getTime())
				: OLDEST_TIMESTAMP
			records.set(key, createExternalProgress(played, played ? 0 : positionSec, timestamp))
		})
		progress.mergeRecords(podcastId, records)
	}

	const importPodcast = async (
		podcast: OpmlPodcast,
		options: { signal?: AbortSignal; login?: Login },
	) => {
		const result =
			podcast.isSubscribed &&
			(await library.subscribeToAddress({ address: podcast.feedUrl, ...options }))
		if (result) await importProgress(result.podcastId, podcast.episodes)
		store.setState(({ addedCount, skippedCount }) =>
			result && result.isNew ? { addedCount: addedCount + 1 } : { skippedCount: skippedCount + 1 },
		)
	}

	const importPodcasts = async (opmlPodcasts: OpmlPodcast[]): Promise<void> => {
		controller = new AbortController()
		const { signal } = controller
		store.setState({ isRunning: true, failures: [] })
		await runConcurrently(opmlPodcasts, MAX_CONCURRENT_FEEDS, async (podcast) => {
			try {
				if (!signal.aborted) await importPodcast(podcast, { signal })
			} catch (error) {
				const loginUrl = error instanceof LoginRequiredError ? error.feedUrl : null
				const failure = { podcast, loginUrl, errorCode: getErrorCode(error, 'feedUnreadable') }
				if (!signal.aborted)
					store.setState(({ failures }) => ({ failures: [...failures, failure] }))
			}
			await device.yieldIfBusy()
		})
		store.setState({ isRunning: false })
	}

	return {
		store,
		/** Resolves with true once an import is running, or with false if no file was picked. */
		startImport: async (): Promise<boolean> => {
			if (store.getState().isRunning) return true
			const bytes = await pickDocumentBytes(documents)
			if (!bytes) return false
			const opmlPodcasts = await parseOpml(bytes, device.yieldIfBusy)
			store.setState({ ...INITIAL_STATE, totalCount: opmlPodcasts.length })
			void importPodcasts(opmlPodcasts)
			return true
		},
		cancelImport: (): void => controller.abort(),
		retryFailures: (): Promise<void> =>
			importPodcasts(store.getState().failures.map(({ podcast }) => podcast)),
		retryWithLogin: async (failure: ImportFailure, login: Login): Promise<void> => {
			await importPodcast(failure.podcast, { login })
			store.setState(({ failures }) => ({
				failures: failures.filter((other) => other !== failure),
			}))
		},
		exportSubscriptions: (): Promise<void> =>
			documents.shareDocument({
				name: 'Inglenook.opml',
				mimeType: 'text/xml',
				text: serializeOpml(t('transfer.opmlTitle'), library.listSortedPodcasts()),
			}),
	}
}
