import { useEffect, useReducer } from 'react'
import { SECOND_MS } from '@/constants/time'
import { useApp } from './useApp'

const RENDER_INTERVAL_MS = 15 * SECOND_MS

/** The clock's time. The caller renders often enough for text that counts minutes. */
export const useCurrentTime = (): number => {
	const { clock } = useApp().services
	const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0)
	useEffect(() => {
		const intervalId = setInterval(forceRender, RENDER_INTERVAL_MS)
		return () => clearInterval(intervalId)
	}, [])
	return clock.getTime()
}
