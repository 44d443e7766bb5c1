import { clamp } from 'es-toolkit'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { usePalette } from '@/hooks/usePalette'

type ProgressBarProps = { fraction: number; style?: StyleProp<ViewStyle> }

/** Decorative: the text beside it states the value. */
export const ProgressBar = ({ fraction, style }: ProgressBarProps) => {
	const palette = usePalette()
	return (
		<View style={[styles.track, { backgroundColor: palette.track }, style]}>
			<View
				style={[
					styles.fill,
					{ backgroundColor: palette.accent, width: `${clamp(fraction || 0, 0, 1) * 100}%` },
				]}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	track: { height: 4, borderRadius: 2, overflow: 'hidden' },
	fill: { height: '100%', borderRadius: 2 },
})
