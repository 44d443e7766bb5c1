import * as v from 'valibot'
import { createStore } from 'zustand/vanilla'
import { MAX_ATTACHMENT_BYTES } from '@/constants/limits'
import { AppError } from '@/helpers/errors'
import {
	getId3TagSize,
	ID3_HEADER_BYTES,
	parseId3Chapters,
	parseJsonChapters,
	parsePodloveChapters,
} from '@/helpers/listening/parseChapters'
import { findIndexAtPosition } from '@/helpers/listening/timeline'
import type { EpisodeKey } from '@/types/episode'
import type { Chapter } from '@/types/listening'
import { createTypeGuard } from '@/types/schema'
import { xor } from 'es-toolkit'
import type { Attachments } from '../attachments'
import type { Core } from '../core'
import type { Downloads } from '../downloads'
import type { Player } from '../player'

type Dependencies = { attachments: Attachments; downloads: Downloads; player: Player }

type ChaptersState = {
	chapters: Chapter[]
	/** The `startSec` of each chapter that the user has unticked. */
	skippedStarts: number[]
	hasLoadFailed: boolean
}

const EMPTY_STATE: ChaptersState = { chapters: [], skippedStarts: [], hasLoadFailed: false }

const isNumberList = createTypeGuard(v.array(v.number()))
const getStorageKey = (key: EpisodeKey) => `skipped-chapters/${key}`

/** The chapters of the episode in the player. */
export const createChapters = (core: Core, { attachments, downloads, player }: Dependencies) => {
	const { database, device, episodes, progress, events } = core
	const { files } = core.services
	const store = createStore(() => EMPTY_STATE)
	const getPlayerKey = () => player.store.getState().episode?.key

	const readJsonChapters = async (key: EpisodeKey) => {
		const json = await attachments.loadText(key, 'chapters')
		return json === null ? [] : parseJsonChapters(json)
	}

	const readPodloveChapters = async (key: EpisodeKey) => {
		const { podloveXml } = await episodes.loadDetails(key)
		return podloveXml ? parsePodloveChapters(podloveXml) : []
	}

	const readId3Chapters = async (key: EpisodeKey) => {
		const path = downloads.getLocalPath(key)
		const tagSize = path ? getId3TagSize(await files.readHead(path, ID3_HEADER_BYTES)) : 0
		if (tagSize > MAX_ATTACHMENT_BYTES)
			throw new AppError('tooLarge', `tagSize ${tagSize} exceeds the limit`)
		return path && tagSize > 0 ? parseId3Chapters(await files.readHead(path, tagSize)) : []
	}

	const readChapters = async (key: EpisodeKey): Promise<ChaptersState> => {
		let hasLoadFailed = false
		for (const readSource of [readPodloveChapters, readJsonChapters, readId3Chapters]) {
			try {
				const chapters = await readSource(key)
				if (chapters.length === 0) continue
				const skippedStarts = (await database.readValue(getStorageKey(key), isNumberList)) ?? []
				return { chapters, skippedStarts, hasLoadFailed: false }
			} catch {
				hasLoadFailed = true
			}
		}
		return { ...EMPTY_STATE, hasLoadFailed }
	}

	const loadChapters = async () => {
		const key = getPlayerKey()
		const state = key ? await readChapters(key) : EMPTY_STATE
		if (key === getPlayerKey()) store.setState(state)
	}

	const skipUntickedChapter = (positionSec: number) => {
		const { chapters, skippedStarts } = store.getState()
		const index = findIndexAtPosition(chapters, positionSec)
		if (!skippedStarts.includes(chapters[index]?.startSec ?? -1)) return
		const next = chapters.slice(index).find(({ startSec }) => !skippedStarts.includes(startSec))
		if (next) player.seekToPosition(next.startSec)
		else player.finishEpisode()
	}

	return {
		store,
		toggleSkipped: ({ startSec }: Chapter): void => {
			const key = getPlayerKey()
			const skippedStarts = xor(store.getState().skippedStarts, [startSec])
			store.setState({ skippedStarts })
			if (key && progress.isEpisodeStored(key))
				database.writeValue(getStorageKey(key), skippedStarts)
		},
		startTracking: (): void => {
			player.store.subscribe((state, previous) => {
				if (state.episode?.key === previous.episode?.key) return
				store.setState(EMPTY_STATE)
				void loadChapters()
			})
			player.positionAdvanced.addListener(skipUntickedChapter)
			events.downloadFinished.addListener((key) => key === getPlayerKey() && void loadChapters())
			device.networkChanged.addListener(() => store.getState().hasLoadFailed && void loadChapters())
			events.episodeFinished.addListener(({ key }) => database.removeValue(getStorageKey(key)))
			void loadChapters()
		},
	}
}
