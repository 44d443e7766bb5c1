import { orderBy } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { EditBookmarkButton } from '@/components/Bookmarks/useBookmarkEditor'
import { EmptyState } from '@/components/Controls/EmptyState'
import { RowDetail } from '@/components/Controls/MediaRow'
import { CompactEpisodeRow } from '@/components/Episodes/CompactEpisodeRow'
import { DetailScreen } from '@/components/Library/DetailScreen'
import { ScreenList } from '@/components/Shell/ScreenList'
import { formatClockTime, joinLabels } from '@/helpers/format'
import { useApp } from '@/hooks/useApp'

const BookmarksScreen = () => {
	const { t } = useTranslation()
	const { bookmarks, player, notices } = useApp()
	const { rows } = useStore(bookmarks.store)

	return (
		<DetailScreen title={t('bookmarks.title')}>
			<ScreenList
				data={orderBy([...rows.values()], ['createdAt'], ['desc'])}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => (
					<CompactEpisodeRow
						episodeKey={item.episodeKey}
						detail={<RowDetail text={joinLabels(formatClockTime(item.positionSec), item.note)} />}
						onPress={() =>
							notices.reportFailure(player.playEpisode(item.episodeKey, item.positionSec))
						}
						renderButtons={() => <EditBookmarkButton bookmark={item} />}
					/>
				)}
				ListEmptyComponent={
					<EmptyState
						icon="bookmark"
						title={t('bookmarks.empty')}
						hint={t('bookmarks.emptyHint')}
					/>
				}
			/>
		</DetailScreen>
	)
}

export default BookmarksScreen
