import { xor } from 'es-toolkit'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/tokens'
import { comparePriority } from '@/helpers/downloads/records'
import { useApp } from '@/hooks/useApp'
import { layoutStyles } from '@/styles'
import { DOWNLOAD_STATES, type Download } from '@/types/download'
import type { EpisodeKey } from '@/types/episode'
import { Button, ButtonRow } from '../Controls/Button'
import { IconButton } from '../Controls/IconButton'
import { Text } from '../Controls/Text'
import { CheckableEpisodeRow } from '../Episodes/CheckableEpisodeRow'
import { Screen } from '../Shell/Screen'
import { ScreenList } from '../Shell/ScreenList'
import { DownloadRow } from './DownloadRow'
import { DownloadStatus } from './DownloadStatus'
import { StorageCard } from './StorageCard'
import { useDeletePrompt } from './useDeletePrompt'

/** A state is the heading of the downloads that follow it. */
type ListItem = Download | Download['state']

const groupByState = (downloads: Download[]): ListItem[] =>
	DOWNLOAD_STATES.flatMap((state) => {
		const group = downloads.filter((download) => download.state === state).sort(comparePriority)
		return group.length > 0 ? [state, ...group] : []
	})

type DownloadListProps = { downloads: Download[] }

export const DownloadList = ({ downloads }: DownloadListProps) => {
	const { t } = useTranslation()
	const { retention, notices } = useApp()
	const confirmDelete = useDeletePrompt()
	/** Null outside selection mode. */
	const [selection, setSelection] = useState<EpisodeKey[] | null>(null)
	const endSelection = () => setSelection(null)

	const deletePlayed = async () => {
		const keys = await retention.listPlayedKeys()
		if (keys.length > 0) confirmDelete(keys)
		else notices.showNotice(t('downloads.nonePlayed'))
	}

	const renderItem = ({ item }: { item: ListItem }) => {
		if (typeof item === 'string') {
			return (
				<Text role="heading" variant="smallLabel" color="quiet" style={styles.heading}>
					{t(`downloads.states.${item}`)}
				</Text>
			)
		}
		const { episodeKey, state } = item
		if (!selection) return <DownloadRow episodeKey={episodeKey} isDone={state === 'done'} />
		return (
			<CheckableEpisodeRow
				episodeKey={episodeKey}
				detail={<DownloadStatus episodeKey={episodeKey} />}
				isChecked={selection.includes(episodeKey)}
				onToggle={() => setSelection(xor(selection, [episodeKey]))}
			/>
		)
	}

	const buttons = selection ? (
		<ButtonRow>
			<Button label={t('common.cancel')} onPress={endSelection} />
			<Button
				isPrimary
				icon="trash-outline"
				label={t('downloads.deleteSelected', { count: selection.length })}
				isDisabled={selection.length === 0}
				onPress={() => confirmDelete(selection, endSelection)}
			/>
		</ButtonRow>
	) : (
		<ButtonRow>
			<Button
				icon="checkmark-done"
				label={t('downloads.deletePlayed')}
				onPress={() => notices.reportFailure(deletePlayed())}
			/>
			<Button
				icon="trash-outline"
				label={t('downloads.deleteAll')}
				onPress={() => confirmDelete(downloads.map(({ episodeKey }) => episodeKey))}
			/>
		</ButtonRow>
	)

	return (
		<Screen
			title={t('downloads.title')}
			actions={
				!selection && (
					<IconButton
						hasBackground
						icon="checkmark-circle-outline"
						label={t('downloads.select')}
						onPress={() => setSelection([])}
					/>
				)
			}
		>
			<ScreenList
				data={groupByState(downloads)}
				keyExtractor={(item) => (typeof item === 'string' ? item : item.episodeKey)}
				getItemType={(item) => typeof item}
				renderItem={renderItem}
				ListHeaderComponent={
					<View style={layoutStyles.listHeader}>
						<StorageCard downloads={downloads} />
						{buttons}
					</View>
				}
			/>
		</Screen>
	)
}

const styles = StyleSheet.create({ heading: { ...layoutStyles.margins, paddingTop: spacing.lg } })
