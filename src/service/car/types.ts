import type { Unsubscribe } from '@/types/async'
import type { CarCommand, CarLimits, CarList, CarNowPlaying, CarTab } from '@/types/car'

export type CarEvent =
	| ({ type: 'connect' } & CarLimits)
	| { type: 'disconnect' }
	/** Answered with `setList`. The Up Next button opens the list with id "queue". */
	| { type: 'openList'; listId: string }
	/** Sent for rows that are not browsable; answered with `showNowPlaying` or `showMessage`. */
	| { type: 'selectRow'; rowId: string }
	| { type: 'command'; command: CarCommand }
	| { type: 'seek'; positionSec: number }

export type CarDisplay = {
	/** Events that occurred before the first listener was added are delivered to it in order. */
	addListener: (listener: (event: CarEvent) => void) => Unsubscribe
	setTabs: (tabs: CarTab[]) => void
	/** Provides or updates the content of a tab or of an opened list. */
	setList: (list: CarList) => void
	setNowPlaying: (nowPlaying: CarNowPlaying | null) => void
	showNowPlaying: () => void
	showMessage: (text: string, dismissLabel: string) => void
}
