import Ionicons from '@expo/vector-icons/Ionicons'
import { memo } from 'react'
import type { Palette } from '@/constants/tokens'
import { usePalette } from '@/hooks/usePalette'

export type IconName = keyof typeof Ionicons.glyphMap

type IconProps = { name: IconName; size?: number; color?: keyof Palette }

const ThemedIcon = ({ name, size = 22, color = 'text' }: IconProps) => {
	const palette = usePalette()
	return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />
}

export const Icon = memo(ThemedIcon)
