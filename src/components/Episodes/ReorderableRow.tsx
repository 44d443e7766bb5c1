import { compact } from 'es-toolkit'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { spacing } from '@/constants/tokens'
import { useApp } from '@/hooks/useApp'
import { usePalette } from '@/hooks/usePalette'
import { layoutStyles } from '@/styles'
import type { EpisodeKey } from '@/types/episode'
import { Icon } from '../Controls/Icon'
import { Touchable } from '../Controls/Touchable'
import { DownloadControl, DownloadStatus } from '../Downloads/DownloadStatus'
import type { MenuItem } from '../Sheets/Menu'
import { CompactEpisodeRow, RowMenuButton } from './CompactEpisodeRow'

export type ListActions = {
	onMove: (key: EpisodeKey, index: number) => void
	onRemove: (key: EpisodeKey) => void
	showsDownload?: boolean
}

type ReorderableRowProps = ListActions & {
	episodeKey: EpisodeKey
	index: number
	rowCount: number
	isDragging: boolean
	startDrag: () => void
}

const REMOVE_THRESHOLD = 100
// Without it, a browser scrolls the list instead of dragging the row.
const DRAG_HANDLE_STYLE = { ...layoutStyles.center, touchAction: 'none' }

const RemoveIndicator = () => {
	const palette = usePalette()
	return (
		<View style={[styles.removeIndicator, { backgroundColor: palette.accent }]}>
			<Icon name="trash" color="onAccent" />
		</View>
	)
}

export const ReorderableRow = (props: ReorderableRowProps) => {
	const { episodeKey, index, rowCount, isDragging, startDrag, onMove, onRemove, showsDownload } =
		props
	const { t } = useTranslation()
	const { player, notices } = useApp()
	const isSwiping = useRef(false)

	const menuItems = compact<MenuItem | false>([
		index > 1 && {
			icon: 'arrow-up-circle',
			label: t('common.moveToTop'),
			onSelect: () => onMove(episodeKey, 0),
		},
		index > 0 && {
			icon: 'arrow-up',
			label: t('common.moveUp'),
			onSelect: () => onMove(episodeKey, index - 1),
		},
		index < rowCount - 1 && {
			icon: 'arrow-down',
			label: t('common.moveDown'),
			onSelect: () => onMove(episodeKey, index + 1),
		},
	])
	const actions = [
		...menuItems,
		{ label: t('common.remove'), onSelect: () => onRemove(episodeKey) },
	]

	return (
		<Swipeable
			enabled={!isDragging}
			rightThreshold={REMOVE_THRESHOLD}
			renderRightActions={() => <RemoveIndicator />}
			onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
			onSwipeableClose={() => (isSwiping.current = false)}
			onSwipeableOpen={() => onRemove(episodeKey)}
			containerStyle={isDragging && layoutStyles.shadow}
		>
			<CompactEpisodeRow
				episodeKey={episodeKey}
				menuItems={menuItems}
				accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
				onAccessibilityAction={({ nativeEvent }) =>
					actions.find(({ label }) => label === nativeEvent.actionName)?.onSelect()
				}
				detail={showsDownload ? <DownloadStatus episodeKey={episodeKey} /> : undefined}
				onPress={() => !isSwiping.current && notices.reportFailure(player.playEpisode(episodeKey))}
				renderButtons={(openMenu) => (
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
				)}
			/>
		</Swipeable>
	)
}

const styles = StyleSheet.create({
	removeIndicator: {
		flex: 1,
		alignItems: 'flex-end',
		justifyContent: 'center',
		paddingRight: spacing.margin,
	},
})
