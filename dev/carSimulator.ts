import { createStore } from 'zustand/vanilla'
import type { CarDisplay, CarEvent } from '@/service/car/types'
import type { CarLimits, CarList, CarNowPlaying, CarRow, CarTab } from '@/types/car'

export const NOW_PLAYING = 'nowPlaying'

const LIMITS: CarLimits = { maxTabCount: 4, maxRowCount: 12 }
const MAX_DEPTH = 5

const DISCONNECTED_STATE = {
	isConnected: false,
	tabs: [] as CarTab[],
	lists: {} as Partial<Record<string, CarList>>,
	/** List ids and `NOW_PLAYING`; the first is the selected tab. */
	stack: [] as string[],
	nowPlaying: null as CarNowPlaying | null,
	message: null as { text: string; dismissLabel: string } | null,
}

const assertAtMost = (name: string, value: number, limit: number) => {
	if (value > limit) throw new Error(`${name} ${value} exceeds the car's limit of ${limit}`)
}

/** A head unit without a view: it holds what the app sends, and enforces a strict car's limits. */
export const createCarSimulator = () => {
	const store = createStore(() => DISCONNECTED_STATE)
	const queuedEvents: CarEvent[] = []
	const queueEvent = (event: CarEvent): unknown => queuedEvents.push(event)
	let listener = queueEvent
	const sendEvent = (event: CarEvent): void => void listener(event)

	/** Returns to `screenId` if it is already in the stack. */
	const pushScreen = (screenId: string) => {
		const { stack } = store.getState()
		const newStack = stack.includes(screenId)
			? stack.slice(0, stack.indexOf(screenId) + 1)
			: [...stack, screenId]
		assertAtMost('Depth', newStack.length, MAX_DEPTH)
		store.setState({ stack: newStack })
	}

	const openList = (listId: string): void => {
		pushScreen(listId)
		sendEvent({ type: 'openList', listId })
	}

	const display: CarDisplay = {
		addListener: (newListener) => {
			listener = newListener
			queuedEvents.splice(0).forEach(sendEvent)
			return () => void (listener = queueEvent)
		},
		setTabs: (tabs) => {
			assertAtMost('Tab count', tabs.length, LIMITS.maxTabCount)
			store.setState({ tabs, stack: tabs.slice(0, 1).map(({ id }) => id) })
		},
		setList: (list) => {
			assertAtMost('Row count', list.rows.length, LIMITS.maxRowCount)
			store.setState(({ lists }) => ({ lists: { ...lists, [list.id]: list } }))
		},
		setNowPlaying: (nowPlaying) => store.setState({ nowPlaying }),
		showNowPlaying: () => pushScreen(NOW_PLAYING),
		showMessage: (text, dismissLabel) => store.setState({ message: { text, dismissLabel } }),
	}

	return {
		store,
		display,
		sendEvent,
		openList,
		setConnected: (isConnected: boolean): void => {
			store.setState({ ...DISCONNECTED_STATE, isConnected })
			sendEvent(isConnected ? { type: 'connect', ...LIMITS } : { type: 'disconnect' })
		},
		selectRow: ({ id, isBrowsable }: CarRow): void =>
			isBrowsable ? openList(id) : sendEvent({ type: 'selectRow', rowId: id }),
	}
}
