import { createContext, useCallback, useState } from 'react'
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native'
import { noop } from 'es-toolkit'
import { breakpoints } from '@/constants/tokens'

type BottomBars = { height: number; setHeight: (height: number) => void }

export const NO_BOTTOM_BARS: BottomBars = { height: 0, setHeight: noop }

/** The height of the mini bar and tab bar, which scrolling content must clear. */
export const BottomBarsContext = createContext(NO_BOTTOM_BARS)

export const useLayout = () => {
	const { width } = useWindowDimensions()
	return { hasSidebar: width >= breakpoints.sidebar, hasTwoPanes: width >= breakpoints.twoPanes }
}

/** Returns a view's size and the `onLayout` handler that measures it. */
export const useMeasuredSize = () => {
	const [size, setSize] = useState({ width: 0, height: 0 })
	const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
		setSize({ width: layout.width, height: layout.height })
	}, [])
	return [size, handleLayout] as const
}
