import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/tokens'
import { layoutStyles } from '@/styles'
import type { Episode } from '@/types/episode'
import { ActionButton } from './ActionButton'
import { PlayButton } from './PlayButton'
import { useDownloadAction, useQueueAction, useTravelAction } from './useEpisodeActions'

type EpisodeActionsProps = { episode: Episode }

/** Play, Download, Add to queue and Add to Travel. */
export const EpisodeActions = ({ episode }: EpisodeActionsProps) => (
	<View style={styles.row}>
		<PlayButton episode={episode} />
		<View style={styles.icons}>
			<ActionButton action={useDownloadAction(episode.key)} />
			<ActionButton action={useQueueAction(episode.key)} />
			<ActionButton action={useTravelAction(episode.key)} />
		</View>
	</View>
)

const styles = StyleSheet.create({
	row: { ...layoutStyles.row, flexWrap: 'wrap', paddingBottom: spacing.xs },
	icons: { flexDirection: 'row', marginLeft: 'auto', marginRight: -10 },
})
