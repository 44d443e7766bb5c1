import { compact } from 'es-toolkit'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { useApp } from '@/hooks/useApp'
import { layoutStyles } from '@/styles'
import type { EpisodeKey } from '@/types/episode'
import { Icon } from '../Controls/Icon'
import { Touchable } from '../Controls/Touchable'
import { DownloadControl, DownloadStatus } from '../Downloads/DownloadStatus'
import type { MenuItem } from '../Sheets/Menu'
import { CompactEpisodeRow, RowMenuButton } from './CompactEpisodeRow'
import { SwipeToRemove } from './SwipeToRemove'

export type ListActions = {
	onMove: (key: EpisodeKey, index: number) => void
	onRemove: (key: EpisodeKey) => void
	showsDownload?: boolean
}

type ReorderableRowProps = ListActions & {
	episodeKey: EpisodeKey
	index: number
	isLast: boolean
	isDragging: boolean
	startDrag: () => void
}

// Without `touchAction`, a browser scrolls the list instead of dragging the row.
const DRAG_HANDLE_STYLE = { ...layoutStyles.center, touchAction: 'none' }

const Row = (props: ReorderableRowProps) => {
	const { episodeKey, index, isLast, isDragging, startDrag, onMove, onRemove, showsDownload } =
		props
	const { t } = useTranslation()
	const { player, notices } = useApp()
	const swipeOffset = useSharedValue(0)
	const removeRow = () => onRemove(episodeKey)

	const createMoveItem = (
		icon: MenuItem['icon'],
		label: string,
		targetIndex: number,
	): MenuItem => ({ icon, label, onSelect: () => onMove(episodeKey, targetIndex) })
	const menuItems = compact([
		index > 1 && createMoveItem('arrow-up-circle', t('common.moveToTop'), 0),
		index > 0 && createMoveItem('arrow-up', t('common.moveUp'), index - 1),
		!isLast && createMoveItem('arrow-down', t('common.moveDown'), index + 1),
	])
	const actions = [...menuItems, { label: t('common.remove'), onSelect: removeRow }]

	const playUnlessSwiped = () => {
		if (swipeOffset.get() === 0) notices.reportFailure(player.playEpisode(episodeKey))
	}

	const renderButtons = (openMenu: () => void) => (
		<>
			{showsDownload ? (
				<DownloadControl episodeKey={episodeKey} onPress={openMenu} />
			) : (
				<RowMenuButton onPress={openMenu} />
			)}
			<Touchable
				testID="drag-handle"
				aria-hidden
				tabIndex={-1}
				onPressIn={startDrag}
				style={DRAG_HANDLE_STYLE}
			>
				<Icon name="reorder-two" color={isDragging ? 'accent' : 'quiet'} />
			</Touchable>
		</>
	)

	return (
		<View style={isDragging && layoutStyles.shadow}>
			<SwipeToRemove offset={swipeOffset} onRemove={removeRow}>
				<CompactEpisodeRow
					episodeKey={episodeKey}
					detail={showsDownload ? <DownloadStatus episodeKey={episodeKey} /> : undefined}
					menuItems={menuItems}
					accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
					onAccessibilityAction={({ nativeEvent }) =>
						actions.find(({ label }) => label === nativeEvent.actionName)?.onSelect()
					}
					onPress={playUnlessSwiped}
					renderButtons={renderButtons}
				/>
			</SwipeToRemove>
		</View>
	)
}

export const ReorderableRow = memo(Row)
