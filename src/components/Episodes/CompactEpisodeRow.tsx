import { router } from 'expo-router'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { sizes } from '@/constants/tokens'
import { getPodcastId } from '@/helpers/episodeKey'
import { formatListeningState, joinLabels } from '@/helpers/format'
import { useApp } from '@/hooks/useApp'
import { useEpisode, useIsInPlayer, useProgress } from '@/hooks/useEpisodes'
import { usePodcast } from '@/hooks/usePodcasts'
import { useSheet } from '@/hooks/useSheet'
import type { Episode, EpisodeKey } from '@/types/episode'
import { PodcastArtwork } from '../Controls/Artwork'
import { IconButton } from '../Controls/IconButton'
import { MediaRow, RowDetail, type MediaRowProps } from '../Controls/MediaRow'
import type { MenuItem } from '../Sheets/Menu'
import { EpisodeMenu } from './EpisodeMenu'

type ListeningDetailProps = { episode: Episode }

const ListeningDetail = ({ episode }: ListeningDetailProps) => {
	const podcast = usePodcast(episode.podcastId)
	const progress = useProgress(episode.key)
	return <RowDetail text={joinLabels(formatListeningState(episode, progress), podcast?.title)} />
}

type RowMenuButtonProps = { onPress: () => void }

export const RowMenuButton = ({ onPress }: RowMenuButtonProps) => {
	const { t } = useTranslation()
	return (
		<IconButton
			icon="ellipsis-horizontal"
			size={20}
			color="quiet"
			label={t('episode.menu')}
			onPress={onPress}
		/>
	)
}

type CompactEpisodeRowProps = Partial<Omit<MediaRowProps, 'children'>> & {
	episodeKey: EpisodeKey
	/** Listed first in the row's menu. */
	menuItems?: MenuItem[]
	/** Replaces the menu button. */
	renderButtons?: (openMenu: () => void) => ReactNode
}

/** An episode in a list that mixes podcasts. A tap plays it, and a long press opens its menu. */
const Row = ({
	episodeKey,
	menuItems = [],
	renderButtons,
	detail,
	...rowProps
}: CompactEpisodeRowProps) => {
	const { t } = useTranslation()
	const { player, notices } = useApp()
	const { openSheet } = useSheet()
	const episode = useEpisode(episodeKey)
	const title = episode === null ? t('errors.episodeMissing') : (episode?.title ?? '')

	const openMenu = () => {
		const detailsItem: MenuItem = {
			icon: 'information-circle',
			label: t('episode.details'),
			onSelect: () => router.push(`/episode/${episodeKey}`),
		}
		openSheet(
			title,
			<EpisodeMenu episodeKey={episodeKey} leadingItems={[detailsItem, ...menuItems]} />,
		)
	}

	return (
		<MediaRow
			artwork={<PodcastArtwork podcastId={getPodcastId(episodeKey)} size={sizes.rowArtwork} />}
			title={title}
			detail={detail ?? (episode && <ListeningDetail episode={episode} />)}
			isHighlighted={useIsInPlayer(episodeKey)}
			onPress={() => notices.reportFailure(player.playEpisode(episodeKey))}
			onLongPress={openMenu}

			{...rowProps}
		>
			{renderButtons ? renderButtons(openMenu) : <RowMenuButton onPress={openMenu} />}
		</MediaRow>
	)
}

export const CompactEpisodeRow = memo(Row)
