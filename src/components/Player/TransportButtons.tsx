import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SKIP_BACK_SEC, SKIP_FORWARD_SEC } from '@/constants/playback'
import { radius } from '@/constants/tokens'
import { useApp, usePlayerState } from '@/hooks/useApp'
import { usePalette } from '@/hooks/usePalette'
import { layoutStyles } from '@/styles'
import { Icon } from '../Controls/Icon'
import { Spinner } from '../Controls/Spinner'
import { Text } from '../Controls/Text'
import { Touchable } from '../Controls/Touchable'

const TOGGLE_APPEARANCES = {
	playing: { icon: 'pause', label: 'player.pause' },
	paused: { icon: 'play', label: 'player.play' },
	failed: { icon: 'refresh', label: 'common.retry' },
} as const

type PlaybackToggleProps = { isLarge?: boolean }

export const PlaybackToggle = ({ isLarge }: PlaybackToggleProps) => {
	const { t } = useTranslation()
	const { player, notices } = useApp()
	const palette = usePalette()
	const isWaiting = usePlayerState(({ isPlaying, isBuffering }) => isPlaying && isBuffering)
	const state = usePlayerState(({ isPlaying, errorCode }) => {
		if (errorCode) return 'failed'
		return isPlaying ? 'playing' : 'paused'
	})
	const { icon, label } = TOGGLE_APPEARANCES[state]
	const color = isLarge ? 'page' : 'text'

	return (
		<Touchable
			aria-label={t(label)}
			aria-busy={isWaiting}
			onPress={() =>
				state === 'playing'
					? player.pausePlayback()
					: notices.reportFailure(player.resumePlayback())
			}
			style={[
				layoutStyles.center,
				isLarge && [styles.largeToggle, { backgroundColor: palette.text }],
			]}
		>
			{isWaiting ? (
				<Spinner color={color} isDecorative />
			) : (
				<Icon name={icon} color={color} size={isLarge ? 36 : 26} />
			)}
		</Touchable>
	)
}

type SkipButtonProps = { direction: 'back' | 'forward'; size: number }

export const SkipButton = ({ direction, size }: SkipButtonProps) => {
	const { t } = useTranslation()
	const { player } = useApp()
	const isBack = direction === 'back'
	return (
		<Touchable
			aria-label={t(isBack ? 'player.skipBack' : 'player.skipForward')}
			onPress={isBack ? player.skipBack : player.skipForward}
			style={layoutStyles.center}
		>
			<View style={[{ top: -size * 0.1 }, isBack && styles.mirrored]}>
				<Icon name="refresh-outline" size={size} />
			</View>
			<Text
				aria-hidden
				variant="smallLabel"
				allowFontScaling={false}
				style={[styles.seconds, { fontSize: size * 0.26 }]}
			>
				{isBack ? SKIP_BACK_SEC : SKIP_FORWARD_SEC}
			</Text>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	largeToggle: { width: 76, height: 76, borderRadius: radius.round },
	mirrored: { transform: [{ scaleX: -1 }] },
	seconds: { position: 'absolute' },
})
