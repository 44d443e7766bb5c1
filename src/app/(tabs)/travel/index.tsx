import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Button, ButtonRow } from '@/components/Controls/Button'
import { EmptyState } from '@/components/Controls/EmptyState'
import { IconButton } from '@/components/Controls/IconButton'
import { ReorderableList } from '@/components/Episodes/ReorderableList'
import { Screen } from '@/components/Shell/Screen'
import { TravelSummary } from '@/components/Travel/TravelSummary'
import { useApp } from '@/hooks/useApp'
import { layoutStyles } from '@/styles'

const openPacking = () => router.push('/pack')

const TravelScreen = () => {
	const { t } = useTranslation()
	const { travel, notices } = useApp()
	const keys = useStore(travel.store, (state) => state.keys)

	return (
		<Screen
			title={t('travel.title')}
			actions={
				keys.length > 0 && (
					<IconButton
						hasBackground
						icon="briefcase-outline"
						size={20}
						label={t('travel.pack')}
						onPress={openPacking}
					/>
				)
			}
		>
			<ReorderableList
				showsDownload
				keys={keys}
				onMove={travel.moveEpisode}
				onRemove={(key) => travel.removeWithUndo([key])}
				emptyState={
					<EmptyState icon="airplane" title={t('travel.empty')} hint={t('travel.emptyHint')}>
						<Button isPrimary icon="briefcase" label={t('travel.pack')} onPress={openPacking} />
					</EmptyState>
				}
				header={
					<View style={layoutStyles.listHeader}>
						<TravelSummary keys={keys} />
						<ButtonRow>
							<Button
								icon="play"
								label={t('travel.playAll')}
								onPress={() => notices.reportFailure(travel.playAll())}
							/>
							<Button
								icon="trash-outline"
								label={t('common.clear')}
								onPress={() => travel.removeWithUndo(keys)}
							/>
						</ButtonRow>
					</View>
				}
			/>
		</Screen>
	)
}

export default TravelScreen
