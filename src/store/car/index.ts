import { isEqual } from 'es-toolkit'
import { SPEED_PRESETS } from '@/constants/playback'
import { coalesceCalls } from '@/helpers/async'
import { getErrorCode } from '@/helpers/errors'
import { t } from '@/locales'
import type { CarEvent } from '@/service/car/types'
import type { CarCommand, CarLimits, CarList } from '@/types/car'
import type { EpisodeKey } from '@/types/episode'
import type { ErrorCode } from '@/types/errors'
import type { Core } from '../core'
import { createCarMenu, PLAY_ALL_ROW_ID, type CarDependencies } from './menu'
import { createNowPlayingSender, isNowPlayingChanged } from './nowPlaying'

/** Serves the car menu to the connected car, and runs the car's commands on the one player. */
export const createCar = (core: Core, dependencies: CarDependencies) => {
	const { device, settings, podcasts, preferences, progress } = core
	const { car, clock } = core.services
	const { queue, travel, downloads, player } = dependencies
	const menu = createCarMenu(core, dependencies)
	const sendNowPlaying = createNowPlayingSender(core, dependencies)
	const sentLists = new Map<string, CarList>()
	let limits: CarLimits | null = null
	let openListId: string | null = null

	const sendList = async (listId: string) => {
		if (!limits) return
		const list = await menu.loadList(listId, limits.maxRowCount)
		if (!limits || isEqual(list, sentLists.get(listId))) return
		sentLists.set(listId, list)
		car.setList(list)
	}

	const sendChangedLists = coalesceCalls(async () => {
		const tabIds = menu.listTabs(limits?.maxTabCount ?? 0).map(({ id }) => id)
		for (const listId of new Set(openListId ? [openListId, ...tabIds] : tabIds))
			await sendList(listId)
	})

	const updateLists = () => {
		if (limits) void sendChangedLists()
	}

	/** Other messages tell the user to act on the phone, which a driver must not do. */
	const showError = (errorCode: ErrorCode) =>
		car.showMessage(
			t(errorCode === 'notDownloaded' ? 'errors.notDownloaded' : 'car.playFailed'),
			t('common.ok'),
		)

	const selectRow = async (rowId: string) => {
		const keys = rowId === PLAY_ALL_ROW_ID ? travel.listKeys() : [rowId as EpisodeKey]
		const playableKey = keys.find(player.canPlay)
		if (!playableKey) return showError('notDownloaded')
		car.showNowPlaying()
		await (rowId === PLAY_ALL_ROW_ID ? travel.playAll() : player.playEpisode(playableKey))
	}

	const commands: Record<CarCommand, () => Promise<void> | void> = {
		play: () => {
			const key = player.store.getState().episode?.key ?? queue.listKeys().find(player.canPlay)
			return key ? player.playEpisode(key) : sendNowPlaying()
		},
		pause: player.pausePlayback,
		skipBack: player.skipBack,
		skipForward: player.skipForward,
		cycleSpeed: () => {
			const { speed } = player.store.getState()
			player.setSpeed(SPEED_PRESETS.find((preset) => preset > speed) ?? Math.min(...SPEED_PRESETS))
		},
	}

	const handleEvent = async (event: CarEvent): Promise<unknown> => {
		switch (event.type) {
			case 'connect':
				limits = event
				sentLists.clear()
				car.setTabs(menu.listTabs(event.maxTabCount))
				return Promise.all([sendNowPlaying(), sendChangedLists()])
			case 'disconnect':
				limits = openListId = null
				return
			case 'openList':
				openListId = event.listId
				sentLists.delete(event.listId)
				return sendChangedLists()
			case 'selectRow':
				return selectRow(event.rowId)
			case 'command':
				return commands[event.command]()
			case 'seek':
				return player.seekToPosition(event.positionSec)
		}
	}

	return {
		startListening: (): void => {
			for (const { store } of [queue, travel, downloads, podcasts, preferences, device])
				store.subscribe(updateLists)
			core.launchStore.subscribe(updateLists)
			settings.store.subscribe(
				(state, previous) => state.sortMode !== previous.sortMode && updateLists(),
			)
			progress.recordsChanged.addListener(({ isPositionSave }) => !isPositionSave && updateLists())
			player.store.subscribe((state, previous) => {
				if (!limits) return
				if (state.errorCode && !previous.errorCode) showError(state.errorCode)
				if (state.episode !== previous.episode || state.isPlaying !== previous.isPlaying)
					updateLists()
				if (isNowPlayingChanged(state, previous)) void sendNowPlaying()
			})
			car.addListener((event) => {
				if (event.type === 'connect' || event.type === 'disconnect')
					device.store.setState({ isCarConnected: event.type === 'connect' })
				clock.runDueTimers()
				handleEvent(event).catch((error: unknown) => showError(getErrorCode(error)))
			})
		},
	}
}
