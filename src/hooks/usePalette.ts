import { createContext, useContext } from 'react'
import { palettes, type Palette } from '@/constants/tokens'

export const PaletteContext = createContext(palettes.dark)

export const usePalette = (): Palette => useContext(PaletteContext)
