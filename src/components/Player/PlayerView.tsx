import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { spacing } from '@/constants/tokens'
import { useEpisodeDetails } from '@/hooks/useEpisodes'
import { usePalette } from '@/hooks/usePalette'
import { layoutStyles } from '@/styles'
import type { Episode } from '@/types/episode'
import { Touchable } from '../Controls/Touchable'
import { navigateBack } from '../Shell/Screen'
import { Transcript } from '../Transcript/Transcript'
import { PlayerArtwork, PlayerBackdrop } from './PlayerArtwork'
import { PlayerHeading } from './PlayerHeading'
import { PlayerToolbar } from './PlayerToolbar'
import { Scrubber } from './Scrubber'
import { PlaybackToggle, SkipButton } from './TransportButtons'
import { useDismissGesture, useDismissOffset } from './useSwipeToDismiss'

type PlayerViewProps = { episode: Episode }

export const PlayerView = ({ episode }: PlayerViewProps) => {
	const { t } = useTranslation()
	const palette = usePalette()
	const insets = useSafeAreaInsets()
	const isFocused = useIsFocused()
	const { width, height } = useWindowDimensions()
	const { offset, offsetStyle } = useDismissOffset()
	const handleGesture = useDismissGesture(offset)
	const [isTranscriptOpen, setIsTranscriptOpen] = useState(false)
	const hasTranscript = !!useEpisodeDetails(episode.key)?.transcriptUrl
	const showsTranscript = hasTranscript && isTranscriptOpen
	const isLandscape = width > height
	const isCompact = height < 700 || (showsTranscript && !isLandscape)
	const safeAreaStyle = {
		paddingTop: insets.top,
		paddingLeft: insets.left,
		paddingRight: insets.right,
		paddingBottom: Math.max(insets.bottom, isCompact ? spacing.sm : spacing.xl),
	}

	return (
		<Animated.View
			role="dialog"
			aria-label={t('player.title')}
			aria-modal={isFocused}
			aria-hidden={!isFocused}
			onAccessibilityEscape={navigateBack}
			style={[styles.screen, safeAreaStyle, { backgroundColor: palette.page }, offsetStyle]}
		>
			<PlayerBackdrop podcastId={episode.podcastId} />
			<GestureDetector gesture={handleGesture}>
				<View collapsable={false}>
					<Touchable
						aria-label={t('player.close')}
						onPress={() => offset.get() === 0 && navigateBack()}
						style={layoutStyles.center}
					>
						<View style={[styles.handle, { backgroundColor: palette.quiet }]} />
					</Touchable>
				</View>
			</GestureDetector>
			<View style={[styles.content, isLandscape && styles.landscapeContent]}>
				<View style={layoutStyles.fill}>
					{showsTranscript ? (
						<Transcript key={episode.key} episodeKey={episode.key} />
					) : (
						<PlayerArtwork podcastId={episode.podcastId} dismissOffset={offset} />
					)}
				</View>
				<ScrollView
					alwaysBounceVertical={false}
					style={isLandscape ? layoutStyles.fill : styles.portraitControls}
					contentContainerStyle={[styles.controls, { gap: isCompact ? spacing.xs : spacing.lg }]}
				>
					<PlayerHeading episode={episode} showsArtwork={showsTranscript} isCompact={isCompact} />
					<Scrubber />
					<View style={styles.transport}>
						<SkipButton direction="back" size={52} />
						<PlaybackToggle isLarge />
						<SkipButton direction="forward" size={52} />
					</View>
					<PlayerToolbar
						podcastId={episode.podcastId}
						showsTranscript={showsTranscript}
						onToggleTranscript={
							hasTranscript ? () => setIsTranscriptOpen(!isTranscriptOpen) : undefined
						}
					/>
				</ScrollView>
			</View>
		</Animated.View>
	)
}

const styles = StyleSheet.create({
	screen: { flex: 1, overflow: 'hidden' },
	handle: { width: 48, height: 5, borderRadius: 3 },
	content: { ...layoutStyles.column, flex: 1, maxWidth: 640 },
	landscapeContent: { flexDirection: 'row', maxWidth: 1100 },
	portraitControls: { flexGrow: 0, maxHeight: '75%' },
	controls: {
		...layoutStyles.margins,
		flexGrow: 1,
		justifyContent: 'center',
		paddingTop: spacing.sm,
	},
	transport: { ...layoutStyles.row, justifyContent: 'space-evenly', marginBottom: spacing.xs },
})
