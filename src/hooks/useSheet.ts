import { noop } from 'es-toolkit'
import { createContext, useContext, type ReactNode } from 'react'

export type SheetControls = {
	/** Replaces the sheet that is open, if any. */
	openSheet: (title: string, content: ReactNode) => void
	closeSheet: () => void
}

export const SheetContext = createContext<SheetControls>({ openSheet: noop, closeSheet: noop })

export const IsSheetOpenContext = createContext(false)

export const useSheet = (): SheetControls => useContext(SheetContext)
