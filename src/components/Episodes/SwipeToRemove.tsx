import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { sizes, spacing } from '@/constants/tokens'
import { usePalette } from '@/hooks/usePalette'
import { Icon } from '../Controls/Icon'

type SwipeToRemoveProps = {
	/** The horizontal translation of `children`, which is 0 at rest. */
	offset: SharedValue<number>
	onRemove: () => void
	children: ReactNode
}

const REMOVE_DISTANCE = 100

export const SwipeToRemove = ({ offset, onRemove, children }: SwipeToRemoveProps) => {
	const palette = usePalette()
	const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
	const gesture = usePanGesture({
		activeOffsetX: -12,
		failOffsetY: [-10, 10],
		onUpdate: ({ translationX }) => {
			'worklet'
			offset.set(Math.min(0, translationX))
		},
		onDeactivate: ({ canceled }) => {
			'worklet'
			if (canceled || offset.get() > -REMOVE_DISTANCE) offset.set(withTiming(0))
			else
				offset.set(withTiming(-sizes.maxContent, { duration: 200 }, () => scheduleOnRN(onRemove)))
		},
	})

	return (
		<View style={styles.container}>
			<View style={[styles.indicator, { backgroundColor: palette.accent }]}>
				<Icon name="trash" color="onAccent" />
			</View>
			<GestureDetector gesture={gesture} touchAction="pan-y">
				<Animated.View style={offsetStyle}>{children}</Animated.View>
			</GestureDetector>
		</View>
	)
}

const styles = StyleSheet.create({
	container: { overflow: 'hidden' },
	// The inset keeps it from showing at the edges of a row with a fractional size.
	indicator: {
		position: 'absolute',
		inset: 1,
		alignItems: 'flex-end',
		justifyContent: 'center',
		paddingRight: spacing.margin,
	},
})
