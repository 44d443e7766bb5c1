import { useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { radius } from '@/constants/tokens'
import { usePalette } from '@/hooks/usePalette'
import { useArtworkUri, useImageSource, usePodcast } from '@/hooks/usePodcasts'
import { layoutStyles } from '@/styles'
import loadingImage from '../../../assets/adaptive-icon.png'
import { Icon } from './Icon'

const MAX_SMALL_SIZE = 64

/** Without `size`, the artwork fills the width of its parent. */
type ArtworkProps = { uri: string | null; size?: number }

export const Artwork = ({ uri, size }: ArtworkProps) => {
	const palette = usePalette()
	const source = useImageSource(uri)
	const [failedUri, setFailedUri] = useState<string | null>(null)
	const borderRadius = size && size <= MAX_SMALL_SIZE ? radius.small : radius.large
	return (
		<View
			aria-hidden
			style={[
				layoutStyles.center,
				styles.frame,
				{ width: size ?? '100%', borderRadius, backgroundColor: palette.accentTint },
			]}
		>
			{source && uri !== failedUri ? (
				<Image
					source={source}
					defaultSource={source.headers ? loadingImage : undefined}
					resizeMethod="resize"
					fadeDuration={0}
					onError={() => setFailedUri(uri)}
					style={StyleSheet.absoluteFill}
				/>
			) : (
				<Icon name="mic" color="accent" size={(size ?? 100) * 0.4} />
			)}
		</View>
	)
}

type PodcastArtworkProps = { podcastId: string; size?: number }

export const PodcastArtwork = ({ podcastId, size }: PodcastArtworkProps) => {
	const uri = useArtworkUri(usePodcast(podcastId))
	return <Artwork uri={uri} size={size} />
}

const styles = StyleSheet.create({ frame: { aspectRatio: 1, overflow: 'hidden' } })
