import { useCallback, useContext, type ReactElement } from 'react'
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist'
import { BottomBarsContext } from '@/hooks/useLayout'
import { layoutStyles } from '@/styles'
import type { EpisodeKey } from '@/types/episode'
import { ReorderableRow, type ListActions } from './ReorderableRow'

type ReorderableListProps = ListActions & {
	keys: EpisodeKey[]
	header: ReactElement
	emptyState: ReactElement
}

const getItemKey = (key: EpisodeKey) => key

/** The list of the Queue and of Travel: drag to reorder, swipe to remove. */
export const ReorderableList = ({
	keys,
	header,
	emptyState,
	onMove,
	onRemove,
	showsDownload,
}: ReorderableListProps) => {
	const bottomBars = useContext(BottomBarsContext)
	const renderItem = useCallback(
		({ item, getIndex, drag, isActive }: RenderItemParams<EpisodeKey>) => (
			<ReorderableRow
				episodeKey={item}
				index={getIndex() ?? 0}
				isLast={item === keys.at(-1)}
				isDragging={isActive}
				startDrag={drag}
				onMove={onMove}
				onRemove={onRemove}
				showsDownload={showsDownload}
			/>
		),
		[keys, onMove, onRemove, showsDownload],
	)

	return (
		<DraggableFlatList
			data={keys}
			keyExtractor={getItemKey}
			renderItem={renderItem}
			onDragEnd={({ data, from, to }) => from !== to && data[to] && onMove(data[to], to)}
			ListHeaderComponent={keys.length > 0 ? header : undefined}
			ListEmptyComponent={emptyState}
			activationDistance={20}
			initialNumToRender={10}
			maxToRenderPerBatch={1}
			updateCellsBatchingPeriod={10}
			windowSize={3}
			// The list ends above the bottom bars, so that a drag can reach its edge and scroll it.
			containerStyle={[layoutStyles.fill, { marginBottom: bottomBars.height }]}
			style={layoutStyles.fill}
		/>
	)
}
