import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Slider } from 'react-native-awesome-slider'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useStore } from 'zustand'
import { sizes } from '@/constants/tokens'
import { formatClockTime } from '@/helpers/format'
import { useApp } from '@/hooks/useApp'
import { usePalette } from '@/hooks/usePalette'
import { usePlayerPosition } from '@/hooks/usePlayerPosition'
import { layoutStyles } from '@/styles'
import { Text } from '../Controls/Text'
import { CurrentChapter } from './Chapters'

const TRACK_HEIGHT = 7
const ACTIVE_SCALE = 1.7

const renderNothing = () => null

type ChapterMarksProps = { durationSec: number }

const ChapterMarks = ({ durationSec }: ChapterMarksProps) => {
	const palette = usePalette()
	const chapters = useStore(useApp().chapters.store, (state) => state.chapters)
	return chapters
		.filter(({ startSec }) => startSec > 0 && startSec < durationSec)
		.map(({ startSec }) => (
			<View
				key={startSec}
				testID="chapter-mark"
				style={[
					styles.mark,
					{ left: `${(100 * startSec) / durationSec}%`, backgroundColor: palette.page },
				]}
			/>
		))
}

export const Scrubber = () => {
	const { t } = useTranslation()
	const { player, scrubbing } = useApp()
	const palette = usePalette()
	const { positionSec, durationSec } = usePlayerPosition()
	const totalSec = durationSec ?? 0
	/** The fraction under the finger, or null when not dragging. */
	const [dragFraction, setDragFraction] = useState<number | null>(null)
	const isDragging = dragFraction !== null
	const shownSec = isDragging ? dragFraction * totalSec : positionSec
	const fraction = useSharedValue(0)
	const minimumValue = useSharedValue(0)
	const maximumValue = useSharedValue(1)
	const trackStyle = useAnimatedStyle(() => ({
		transform: [{ scaleY: withTiming(isDragging ? ACTIVE_SCALE : 1, { duration: 120 }) }],
	}))

	useEffect(() => {
		if (!isDragging) fraction.set(totalSec > 0 ? Math.min(1, positionSec / totalSec) : 0)
	}, [fraction, isDragging, positionSec, totalSec])

	const finishDrag = (value: number) => {
		scrubbing.seekWithUndo(value * totalSec)
		setDragFraction(null)
	}

	const adjustPosition = (actionOrKey: string) => {
		if (actionOrKey === 'increment' || actionOrKey === 'ArrowRight') player.skipForward()
		if (actionOrKey === 'decrement' || actionOrKey === 'ArrowLeft') player.skipBack()
	}

	return (
		<View>
			<View
				accessible
				tabIndex={0}
				accessibilityRole="adjustable"
				aria-label={t('player.position')}
				aria-valuemin={0}
				aria-valuemax={Math.round(totalSec)}
				aria-valuenow={positionSec}
				aria-valuetext={t('player.positionValue', {
					position: formatClockTime(positionSec),
					duration: formatClockTime(totalSec),
				})}
				accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
				onAccessibilityAction={({ nativeEvent }) => adjustPosition(nativeEvent.actionName)}
				onKeyDown={({ nativeEvent }) => adjustPosition(nativeEvent.key)}
			>
				<Animated.View style={[styles.track, trackStyle]}>
					<Slider
						progress={fraction}
						minimumValue={minimumValue}
						maximumValue={maximumValue}
						disable={totalSec === 0}
						sliderHeight={TRACK_HEIGHT}
						thumbWidth={0}
						renderThumb={renderNothing}
						renderBubble={renderNothing}
						theme={{ minimumTrackTintColor: palette.text, maximumTrackTintColor: palette.track }}
						onValueChange={setDragFraction}
						onSlidingComplete={finishDrag}
						style={styles.slider}
						containerStyle={styles.bar}
					/>
					<ChapterMarks durationSec={totalSec} />
				</Animated.View>
			</View>
			<View style={styles.labels}>
				<Text variant="caption" color="quiet" style={styles.time}>
					{formatClockTime(shownSec)}
				</Text>
				<View style={styles.chapter}>
					<CurrentChapter />
				</View>
				{durationSec !== null && (
					<Text variant="caption" color="quiet" style={styles.time}>
						−{formatClockTime(durationSec - shownSec)}
					</Text>
				)}
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	track: { height: sizes.touchTarget, justifyContent: 'center' },
	slider: { height: sizes.touchTarget },
	bar: { borderRadius: TRACK_HEIGHT },
	mark: { position: 'absolute', width: 2, height: TRACK_HEIGHT, pointerEvents: 'none' },
	labels: { flexDirection: 'row', gap: 8, marginTop: -10, pointerEvents: 'box-none' },
	chapter: { ...layoutStyles.fill, pointerEvents: 'box-none' },
	time: { fontVariant: ['tabular-nums'] },
})
