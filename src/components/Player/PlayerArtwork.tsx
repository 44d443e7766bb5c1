import { LinearGradient } from 'expo-linear-gradient'
import { Image, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import type { SharedValue } from 'react-native-reanimated'
import { spacing } from '@/constants/tokens'
import { useMeasuredSize } from '@/hooks/useLayout'
import { useArtworkUri, useImageSource, usePodcast } from '@/hooks/usePodcasts'
import { layoutStyles } from '@/styles'
import { PodcastArtwork } from '../Controls/Artwork'
import { useDismissGesture } from './useSwipeToDismiss'

/** Dark enough that the player's text has 4.5:1 contrast over white artwork. */
const SHADE_COLORS = ['rgba(12, 12, 14, 0.7)', 'rgba(12, 12, 14, 0.86)'] as const

type PlayerBackdropProps = { podcastId: string }

export const PlayerBackdrop = ({ podcastId }: PlayerBackdropProps) => {
	const source = useImageSource(useArtworkUri(usePodcast(podcastId)))
	return (
		<View aria-hidden style={styles.backdrop}>
			{source && (
				<Image
					source={source}
					resizeMethod="resize"
					blurRadius={60}
					style={styles.blurredArtwork}
				/>
			)}
			<LinearGradient colors={SHADE_COLORS} style={StyleSheet.absoluteFill} />
		</View>
	)
}

type PlayerArtworkProps = PlayerBackdropProps & { dismissOffset: SharedValue<number> }

/** The largest square that fits the available space. */
export const PlayerArtwork = ({ podcastId, dismissOffset }: PlayerArtworkProps) => {
	const gesture = useDismissGesture(dismissOffset)
	const [{ width, height }, handleLayout] = useMeasuredSize()
	const size = Math.min(width, height)
	return (
		<GestureDetector gesture={gesture}>
			<View collapsable={false} onLayout={handleLayout} style={styles.area}>
				{size > 0 && <PodcastArtwork podcastId={podcastId} size={size} />}
			</View>
		</GestureDetector>
	)
}

const styles = StyleSheet.create({
	backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
	// Extends past the edges, where a blur fades out.
	blurredArtwork: { position: 'absolute', inset: -120 },
	area: {
		...layoutStyles.center,
		flex: 1,
		marginHorizontal: spacing.margin,
		marginBottom: spacing.sm,
	},
})
