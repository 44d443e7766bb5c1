import { createEmitter } from '@/helpers/emitter'
import { createCarDisplay } from '@/service/car'
import type { CarEvent } from '@/service/car/types'
import type { CarList, CarTab } from '@/types/car'
import type { NativeCarEvent } from '../../modules/car'

const createCarModule = () => {
	const events = createEmitter<NativeCarEvent>()
	return {
		emitEvent: events.emitEvent,
		addListener: (_eventName: string, listener: (event: NativeCarEvent) => void) => ({
			remove: events.addListener(listener),
		}),
		setTabs: jest.fn(),
		setList: jest.fn(),
		setNowPlaying: jest.fn(),
		showNowPlaying: jest.fn(),
		showMessage: jest.fn(),
	}
}

let mockCarModule: ReturnType<typeof createCarModule>

jest.mock('../../modules/car', () => ({ getCarModule: () => mockCarModule }))

beforeEach(() => {
	mockCarModule = createCarModule()
})

const recordEvents = () => {
	const events: CarEvent[] = []
	const removeListener = createCarDisplay().addListener((event) => events.push(event))
	return { events, removeListener }
}

describe('events', () => {
	test('keeps the limits that the car reports', () => {
		const { events } = recordEvents()
		mockCarModule.emitEvent({ type: 'connect', maxTabCount: 2, maxRowCount: 12 })
		expect(events).toEqual([{ type: 'connect', maxTabCount: 2, maxRowCount: 12 }])
	})

	test('applies default limits when the car reports none', () => {
		const { events } = recordEvents()
		mockCarModule.emitEvent({ type: 'connect', maxTabCount: null, maxRowCount: null })
		expect(events).toEqual([{ type: 'connect', maxTabCount: 4, maxRowCount: 100 }])
	})

	test('forwards other events unchanged and in order', () => {
		const expectedEvents: CarEvent[] = [
			{ type: 'openList', listId: 'queue' },
			{ type: 'selectRow', rowId: 'playAll' },
			{ type: 'command', command: 'skipForward' },
			{ type: 'seek', positionSec: 12.5 },
			{ type: 'disconnect' },
		]
		const { events } = recordEvents()
		for (const event of expectedEvents) mockCarModule.emitEvent(event)
		expect(events).toEqual(expectedEvents)
	})

	test('adds no native listener on creation, so that early events stay buffered', () => {
		const addListener = jest.spyOn(mockCarModule, 'addListener')
		createCarDisplay()
		expect(addListener).not.toHaveBeenCalled()
	})

	test('delivers no event to a removed listener', () => {
		const { events, removeListener } = recordEvents()
		removeListener()
		mockCarModule.emitEvent({ type: 'disconnect' })
		expect(events).toEqual([])
	})
})

describe('display calls', () => {
	test('sends the tabs', () => {
		const tabs: CarTab[] = [{ id: 'queue', title: 'Queue' }]
		createCarDisplay().setTabs(tabs)
		expect(mockCarModule.setTabs).toHaveBeenCalledWith(tabs)
	})

	test('sends a list', () => {
		const list: CarList = { id: 'queue', title: 'Queue', emptyText: 'Nothing queued', rows: [] }
		createCarDisplay().setList(list)
		expect(mockCarModule.setList).toHaveBeenCalledWith(list)
	})

	test('sends null when no episode is loaded', () => {
		createCarDisplay().setNowPlaying(null)
		expect(mockCarModule.setNowPlaying).toHaveBeenCalledWith(null)
	})

	test('shows Now Playing', () => {
		createCarDisplay().showNowPlaying()
		expect(mockCarModule.showNowPlaying).toHaveBeenCalledTimes(1)
	})

	test('sends a message with its dismiss label', () => {
		createCarDisplay().showMessage('Not downloaded', 'OK')
		expect(mockCarModule.showMessage).toHaveBeenCalledWith('Not downloaded', 'OK')
	})
})
