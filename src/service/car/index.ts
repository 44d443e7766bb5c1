import type { CarLimits } from '@/types/car'
import { getCarModule, type NativeConnectEvent } from '../../../modules/car'
import type { CarDisplay, CarEvent } from './types'

/** Android Auto reports no row limit, and its tab limit is an optional hint. */
const DEFAULT_LIMITS: CarLimits = { maxTabCount: 4, maxRowCount: 100 }

const applyDefaultLimits = (event: NativeConnectEvent): CarEvent => ({
	type: 'connect',
	maxTabCount: event.maxTabCount ?? DEFAULT_LIMITS.maxTabCount,
	maxRowCount: event.maxRowCount ?? DEFAULT_LIMITS.maxRowCount,
})

export const createCarDisplay = (): CarDisplay => {
	const carModule = getCarModule()

	return {
		addListener: (listener) => {
			const subscription = carModule.addListener('onCarEvent', (event) =>
				listener(event.type === 'connect' ? applyDefaultLimits(event) : event),
			)
			return () => subscription.remove()
		},
		setTabs: (tabs) => carModule.setTabs(tabs),
		setList: (list) => carModule.setList(list),
		setNowPlaying: (nowPlaying) => carModule.setNowPlaying(nowPlaying),
		showNowPlaying: () => carModule.showNowPlaying(),
		showMessage: (text, dismissLabel) => carModule.showMessage(text, dismissLabel),
	}
}
