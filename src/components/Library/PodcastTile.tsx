import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '@/constants/tokens'
import { usePalette } from '@/hooks/usePalette'
import { usePodcast } from '@/hooks/usePodcasts'
import { layoutStyles } from '@/styles'
import { PodcastArtwork } from '../Controls/Artwork'
import { Icon } from '../Controls/Icon'
import { Text } from '../Controls/Text'
import { Touchable } from '../Controls/Touchable'
import { openFromLibrary } from './navigation'

type PodcastTileProps = { podcastId: string; isSelected: boolean }

export const TILE_PADDING = 6

const Tile = ({ podcastId, isSelected }: PodcastTileProps) => {
	const { t } = useTranslation()
	const palette = usePalette()
	const podcast = usePodcast(podcastId)
	if (!podcast) return null
	const { id, title, fetchError, episodeCount, unplayedCount } = podcast
	const countText =
		episodeCount > 0 ? t('library.unplayed', { count: unplayedCount }) : t('library.noEpisodes')
	const status = fetchError ? t('library.refreshFailed') : countText

	return (
		<Touchable
			testID="podcast-tile"
			aria-label={`${title}, ${status}`}
			onPress={() => openFromLibrary(`/library/podcast/${id}`)}
			style={styles.tile}
		>
			<View style={styles.artwork}>
				<PodcastArtwork podcastId={id} />
				{isSelected && <View style={[styles.selection, { borderColor: palette.accent }]} />}
			</View>
			<Text testID="title" variant="smallLabel" numberOfLines={1}>
				{title}
			</Text>
			<View style={styles.status}>
				{fetchError && <Icon name="alert-circle" size={14} color="accent" />}
				<Text variant="caption" color={fetchError ? 'accent' : 'quiet'} style={layoutStyles.shrink}>
					{status}
				</Text>
			</View>
		</Touchable>
	)
}

export const PodcastTile = memo(Tile)

const styles = StyleSheet.create({
	tile: { padding: TILE_PADDING, paddingBottom: 10 },
	artwork: { marginBottom: 6 },
	selection: { position: 'absolute', inset: -4, borderWidth: 2, borderRadius: radius.card },
	status: { ...layoutStyles.row, gap: spacing.xs },
})
