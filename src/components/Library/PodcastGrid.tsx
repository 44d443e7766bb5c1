import { useGlobalSearchParams } from 'expo-router'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'
import { sizes, spacing } from '@/constants/tokens'
import { useApp } from '@/hooks/useApp'
import { useReportedTask } from '@/hooks/useAsync'
import { useLayout } from '@/hooks/useLayout'
import { useSortedPodcastIds } from '@/hooks/usePodcasts'
import { OfflineBanner } from '../Controls/Banner'
import { Button } from '../Controls/Button'
import { EmptyState } from '../Controls/EmptyState'
import { ProgressBar } from '../Controls/ProgressBar'
import { Text } from '../Controls/Text'
import { ScreenList } from '../Shell/ScreenList'
import { useOpmlImport } from '../Transfer/useOpmlImport'
import { openFromLibrary } from './navigation'
import { PodcastTile, TILE_PADDING } from './PodcastTile'

const MIN_TILE_WIDTH = 108

const useColumnCount = (): number => {
	const { width, fontScale } = useWindowDimensions()
	const { hasSidebar, hasTwoPanes } = useLayout()
	const paneWidth = hasTwoPanes
		? sizes.libraryPane
		: Math.min(width - (hasSidebar ? sizes.sidebar : 0), sizes.maxContent)
	const gridWidth = paneWidth - 2 * (spacing.margin - TILE_PADDING)
	return Math.max(2, Math.floor(gridWidth / (MIN_TILE_WIDTH * Math.max(1, fontScale))))
}

const LibraryStatus = () => {
	const { t } = useTranslation()
	const counts = useStore(useApp().library.refreshStore)
	return (
		<View style={styles.status}>
			<OfflineBanner />
			{counts.totalCount > 0 && (
				<>
					<Text variant="caption" color="quiet">
						{t('library.refreshing', counts)}
					</Text>
					<ProgressBar fraction={counts.doneCount / counts.totalCount} />
				</>
			)}
		</View>
	)
}

const EmptyLibrary = () => {
	const { t } = useTranslation()
	const { isReading, startImport } = useOpmlImport()
	return (
		<EmptyState icon="albums" title={t('library.empty')} hint={t('library.emptyHint')}>
			<Button
				isPrimary
				icon="search"
				label={t('search.title')}
				onPress={() => openFromLibrary('/library/search')}
			/>
			<Button
				icon="download"
				label={t('transfer.importOpml')}
				isBusy={isReading}
				onPress={startImport}
			/>
		</EmptyState>
	)
}

type GridProps = { podcastIds: string[] }

const Grid = ({ podcastIds }: GridProps) => {
	const { library } = useApp()
	const columnCount = useColumnCount()
	const { hasTwoPanes } = useLayout()
	const { id: selectedId } = useGlobalSearchParams<{ id?: string }>()
	const [isRefreshing, runTask] = useReportedTask()

	return (
		<ScreenList
			data={podcastIds}
			numColumns={columnCount}
			drawDistance={MIN_TILE_WIDTH}
			keyExtractor={(id) => id}
			renderItem={({ item }) => (
				<PodcastTile podcastId={item} isSelected={hasTwoPanes && item === selectedId} />
			)}
			ListHeaderComponent={LibraryStatus}
			ListEmptyComponent={EmptyLibrary}
			refreshing={isRefreshing}
			onRefresh={() => runTask(library.refreshLibrary())}
			contentContainerStyle={styles.grid}
		/>
	)
}

const MemoizedGrid = memo(Grid)

export const PodcastGrid = () => <MemoizedGrid podcastIds={useSortedPodcastIds()} />

const styles = StyleSheet.create({
	grid: { paddingHorizontal: spacing.margin - TILE_PADDING },
	status: { gap: spacing.xs, paddingHorizontal: TILE_PADDING, paddingBottom: spacing.xs },
})
