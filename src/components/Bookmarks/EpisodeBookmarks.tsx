import { sortBy } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { formatClockTime } from '@/helpers/format'
import { useApp } from '@/hooks/useApp'
import { layoutStyles } from '@/styles'
import type { EpisodeKey } from '@/types/episode'
import { Card } from '../Controls/Card'
import { Row } from '../Controls/Row'
import { EditBookmarkButton } from './useBookmarkEditor'

type EpisodeBookmarksProps = { episodeKey: EpisodeKey; onPlay: (positionSec: number) => void }

export const EpisodeBookmarks = ({ episodeKey, onPlay }: EpisodeBookmarksProps) => {
	const { t } = useTranslation()
	const { rows } = useStore(useApp().bookmarks.store)
	const bookmarks = [...rows.values()].filter((bookmark) => bookmark.episodeKey === episodeKey)

	if (bookmarks.length === 0) return null
	return (
		<Card title={t('bookmarks.title')}>
			{sortBy(bookmarks, ['positionSec']).map((bookmark) => (
				<View key={bookmark.id} style={layoutStyles.row}>
					<View style={layoutStyles.fill}>
						<Row
							icon="bookmark"
							label={formatClockTime(bookmark.positionSec)}
							hint={bookmark.note}
							onPress={() => onPlay(bookmark.positionSec)}
						/>
					</View>
					<EditBookmarkButton bookmark={bookmark} />
				</View>
			))}
		</Card>
	)
}
