import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useApp } from '@/hooks/useApp'
import { layoutStyles } from '@/styles'
import { OfflineBanner } from '../Controls/Banner'
import { Button, ButtonRow } from '../Controls/Button'
import { EmptyState } from '../Controls/EmptyState'
import { ReorderableList } from '../Episodes/ReorderableList'

export const QueueList = () => {
	const { t } = useTranslation()
	const { queue, player, notices } = useApp()
	const keys = useStore(queue.store, (state) => state.keys)

	const playQueue = () => {
		const firstKey = keys.find(player.canPlay) ?? keys[0]
		if (firstKey) notices.reportFailure(player.playEpisode(firstKey))
	}

	return (
		<ReorderableList
			keys={keys}
			onMove={queue.moveEpisode}
			onRemove={queue.removeWithUndo}
			emptyState={<EmptyState icon="list" title={t('queue.empty')} hint={t('queue.emptyHint')} />}
			header={
				<View style={layoutStyles.listHeader}>
					<OfflineBanner />
					<ButtonRow>
						<Button icon="play" label={t('queue.play')} onPress={playQueue} />
						<Button
							icon="trash-outline"
							label={t('common.clear')}
							onPress={() => queue.replaceWithUndo([])}
						/>
					</ButtonRow>
				</View>
			}
		/>
	)
}
