import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'
import type { Palette } from '@/constants/tokens'
import { usePalette } from '@/hooks/usePalette'
import { textStyles } from '@/styles'

type TextProps = NativeTextProps & {
	variant?: keyof typeof textStyles
	color?: keyof Palette
	isCentered?: boolean
}

export const Text = ({
	variant = 'body',
	color = 'text',
	isCentered,
	style,
	...props
}: TextProps) => {
	const palette = usePalette()
	return (
		<NativeText
			maxFontSizeMultiplier={2}
			style={[
				textStyles[variant],
				isCentered ? styles.centered : styles.leading,
				{ color: palette[color] },
				style,
			]}
			{...props}
		/>
	)
}

const styles = StyleSheet.create({
	centered: { textAlign: 'center' },
	leading: { textAlign: 'left' },
})
