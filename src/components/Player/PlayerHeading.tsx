import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { sizes } from '@/constants/tokens'
import { formatClockTime } from '@/helpers/format'
import { useApp, usePlayerState } from '@/hooks/useApp'
import { usePodcast } from '@/hooks/usePodcasts'
import { useSheet } from '@/hooks/useSheet'
import { layoutStyles } from '@/styles'
import type { Episode } from '@/types/episode'
import { useBookmarkEditor } from '../Bookmarks/useBookmarkEditor'
import { PodcastArtwork } from '../Controls/Artwork'
import { Banner } from '../Controls/Banner'
import { IconButton } from '../Controls/IconButton'
import { Text } from '../Controls/Text'
import { EpisodeMenu } from '../Episodes/EpisodeMenu'
import type { MenuItem } from '../Sheets/Menu'
import { navigateBack } from '../Shell/Screen'

type PlayerHeadingProps = { episode: Episode; showsArtwork: boolean; isCompact: boolean }

export const PlayerHeading = ({ episode, showsArtwork, isCompact }: PlayerHeadingProps) => {
	const { t } = useTranslation()
	const { player, bookmarks, notices } = useApp()
	const { openSheet } = useSheet()
	const openBookmarkEditor = useBookmarkEditor()
	const { key, podcastId, title } = episode
	const podcast = usePodcast(podcastId)
	const errorCode = usePlayerState((state) => state.errorCode)

	const addBookmark = () => {
		const bookmark = bookmarks.addBookmark(key, player.store.getState().positionSec)
		const text = t('bookmarks.added', { time: formatClockTime(bookmark.positionSec) })
		notices.showNotice(text, () => openBookmarkEditor(bookmark), t('bookmarks.addNote'))
	}

	const openPodcast = () => {
		navigateBack()
		router.navigate(`/library/podcast/${podcastId}`, { withAnchor: true })
	}

	const menuItems: MenuItem[] = [
		{
			icon: 'document-text',
			label: t('episode.notes'),
			onSelect: () => router.push(`/episode/${key}`),
		},
		{ icon: 'albums', label: t('episode.goToPodcast'), onSelect: openPodcast },
		{ icon: 'stop', label: t('player.stop'), onSelect: player.closePlayer },
	]

	return (
		<>
			<View style={layoutStyles.spacedRow}>
				{showsArtwork && <PodcastArtwork podcastId={podcastId} size={sizes.rowArtwork} />}
				<View style={layoutStyles.fill}>
					<Text role="heading" variant={isCompact ? 'label' : 'title'} numberOfLines={2}>
						{title}
					</Text>
					<Text variant={isCompact ? 'detail' : 'body'} color="quiet" numberOfLines={1}>
						{podcast?.title}
					</Text>
				</View>
				<View style={styles.buttons}>
					{podcast?.isSubscribed && (
						<IconButton icon="bookmark-outline" label={t('bookmarks.add')} onPress={addBookmark} />
					)}
					<IconButton
						icon="ellipsis-horizontal"
						label={t('player.menu')}
						onPress={() =>
							openSheet(title, <EpisodeMenu episodeKey={key} leadingItems={menuItems} />)
						}
					/>
				</View>
			</View>
			{errorCode && <Banner icon="alert-circle" text={t(`errors.${errorCode}`)} />}
		</>
	)
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', marginHorizontal: -10 } })
