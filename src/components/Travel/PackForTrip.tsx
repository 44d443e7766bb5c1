import { sumBy, xor } from 'es-toolkit'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatBytes, formatDuration, joinLabels } from '@/helpers/format'
import { estimateBytes } from '@/helpers/travel/estimates'
import { useApp } from '@/hooks/useApp'
import { useAsyncValue } from '@/hooks/useAsync'
import { layoutStyles } from '@/styles'
import type { Episode, EpisodeKey } from '@/types/episode'
import { Button } from '../Controls/Button'
import { Card } from '../Controls/Card'
import { EmptyState, LoadingState } from '../Controls/EmptyState'
import { RowDetail } from '../Controls/MediaRow'
import { StepperRow } from '../Controls/StepperRow'
import { Text } from '../Controls/Text'
import { CheckableEpisodeRow } from '../Episodes/CheckableEpisodeRow'
import { ModalScreen } from '../Shell/ModalScreen'
import { navigateBack } from '../Shell/Screen'
import { ScreenList } from '../Shell/ScreenList'

const DEFAULT_HOURS = 3
const MAX_HOURS = 48

export const PackForTrip = () => {
	const { t } = useTranslation()
	const { packing, travel, notices } = useApp()
	const [hours, setHours] = useState(DEFAULT_HOURS)
	const [excludedKeys, setExcludedKeys] = useState<EpisodeKey[]>([])
	const proposeEpisodes = useCallback(() => packing.proposeEpisodes(hours * 3600), [packing, hours])
	const { value: proposal = [], isLoading } = useAsyncValue(proposeEpisodes)
	const selected = proposal.filter(({ key }) => !excludedKeys.includes(key))

	const formatTotals = (episodes: Episode[]) =>
		joinLabels(
			formatDuration(sumBy(episodes, packing.getListeningSec)),
			formatBytes(sumBy(episodes, estimateBytes)),
		)

	const addSelected = () => {
		notices.reportFailure(travel.addEpisodes(selected.map(({ key }) => key)))
		navigateBack()
	}

	return (
		<ModalScreen
			title={t('travel.pack')}
			isFullHeight
			hasOwnScrolling
			footer={
				<>
					<Text variant="detail" color="quiet" isCentered>
						{formatTotals(selected)}
					</Text>
					<Button
						isPrimary
						icon="airplane"
						label={t('travel.packConfirm', { count: selected.length })}
						isDisabled={isLoading || selected.length === 0}
						onPress={addSelected}
					/>
				</>
			}
		>
			<ScreenList
				data={proposal}
				keyExtractor={({ key }) => key}
				renderItem={({ item }) => (
					<CheckableEpisodeRow
						episodeKey={item.key}
						detail={<RowDetail text={formatTotals([item])} />}
						isChecked={!excludedKeys.includes(item.key)}
						onToggle={() => setExcludedKeys(xor(excludedKeys, [item.key]))}
					/>
				)}
				ListHeaderComponent={
					<View style={layoutStyles.listHeader}>
						<Card>
							<StepperRow
								label={t('travel.packHours')}
								min={1}
								max={MAX_HOURS}
								step={1}
								value={hours}
								onChange={setHours}
							>
								{formatDuration(hours * 3600)}
							</StepperRow>
						</Card>
						<Text variant="detail" color="quiet">
							{t('travel.packHint')}
						</Text>
					</View>
				}
				ListEmptyComponent={
					isLoading ? (
						<LoadingState />
					) : (
						<EmptyState
							icon="briefcase"
							title={t('travel.packEmpty')}
							hint={t('travel.packEmptyHint')}
						/>
					)
				}
			/>
		</ModalScreen>
	)
}
