import Ionicons from '@expo/vector-icons/Ionicons'
import type { Palette } from '@/constants/tokens'
import { usePalette } from '@/hooks/usePalette'

export type IconName = keyof typeof Ionicons.glyphMap

type IconProps = { name: IconName; size?: number; color?: keyof Palette }

export const Icon = ({ name, size = 22, color = 'text' }: IconProps) => {
	const palette = usePalette()
	return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />
}
