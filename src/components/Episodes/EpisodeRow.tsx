import { router } from 'expo-router'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { spacing } from '@/constants/tokens'
import { formatDay } from '@/helpers/format'
import { getEffectiveDate } from '@/helpers/library/sortEpisodes'
import { useApp } from '@/hooks/useApp'
import { useIsInPlayer } from '@/hooks/useEpisodes'
import { useSheet } from '@/hooks/useSheet'
import { layoutStyles } from '@/styles'
import type { Episode } from '@/types/episode'
import { Separator } from '../Controls/Card'
import { Text } from '../Controls/Text'
import { Touchable } from '../Controls/Touchable'
import { EpisodeActions } from './EpisodeActions'
import { EpisodeMenu } from './EpisodeMenu'

type EpisodeRowProps = { episode: Episode }

const Row = ({ episode }: EpisodeRowProps) => {
	const { services, progress } = useApp()
	const { openSheet } = useSheet()
	const played = useStore(progress.store, () => progress.getProgress(episode.key).played)
	const isInPlayer = useIsInPlayer(episode.key)
	const idleColor = played ? 'quiet' : 'text'

	return (
		<View testID="row" style={layoutStyles.margins}>
			<Touchable
				onPress={() => router.push(`/episode/${episode.key}`)}
				onLongPress={() => openSheet(episode.title, <EpisodeMenu episodeKey={episode.key} />)}
				style={styles.texts}
			>
				<Text variant="caption" color="quiet">
					{formatDay(getEffectiveDate(episode), services.clock.getTime())}
				</Text>
				<Text
					testID="title"
					variant="label"
					color={isInPlayer ? 'accent' : idleColor}
					numberOfLines={3}
				>
					{episode.title}
				</Text>
			</Touchable>
			<EpisodeActions episode={episode} />
			<Separator />
		</View>
	)
}

export const EpisodeRow = memo(Row)

const styles = StyleSheet.create({ texts: { gap: 2, paddingTop: spacing.md } })
