import { useTranslation } from 'react-i18next'
import { getPodcastId } from '@/helpers/episodeKey'
import { useApp } from '@/hooks/useApp'
import { useProgress } from '@/hooks/useEpisodes'
import type { EpisodeKey } from '@/types/episode'
import { useSubscriptionPrompts } from '../Podcast/useSubscriptionPrompts'
import { Menu, type MenuItem } from '../Sheets/Menu'
import { useDownloadAction, useQueueAction, useTravelAction } from './useEpisodeActions'

type EpisodeMenuProps = { episodeKey: EpisodeKey; leadingItems?: (MenuItem | false)[] }

export const EpisodeMenu = ({ episodeKey: key, leadingItems }: EpisodeMenuProps) => {
	const { t } = useTranslation()
	const { queue, playedMarks, notices } = useApp()
	const { runWhenSubscribed } = useSubscriptionPrompts()
	const { played, positionSec } = useProgress(key)
	const queueAction = useQueueAction(key)

	const createItem = (
		icon: MenuItem['icon'],
		label: string,
		runAction: () => Promise<void> | void,
	): MenuItem => ({
		icon,
		label,
		onSelect: () => runWhenSubscribed(getPodcastId(key), runAction),
	})

	const addAsNext = () => {
		queue.addAsNext(key)
		notices.showNotice(t('queue.addedNext'))
	}

	return (
		<>
			{leadingItems && <Menu items={leadingItems} />}
			<Menu
				items={[
					createItem('return-down-forward', t('queue.playNext'), addAsNext),
					!!queueAction.isActive &&
						createItem('arrow-down', t('queue.moveToEnd'), () => queue.addToEnd(key)),
					queueAction,
					useTravelAction(key),
					useDownloadAction(key),
				]}
			/>
			<Menu
				items={[
					!played &&
						createItem('checkmark', t('episode.markPlayed'), () =>
							playedMarks.markEpisode(key, true),
						),
					(played || positionSec > 0) &&
						createItem('ellipse-outline', t('episode.markUnplayed'), () =>
							playedMarks.markEpisode(key, false),
						),
					createItem('checkmark-done', t('episode.markOlderPlayed'), () =>
						playedMarks.markOlderEpisodes(key, true),
					),
					createItem('ellipse-outline', t('episode.markOlderUnplayed'), () =>
						playedMarks.markOlderEpisodes(key, false),
					),
				]}
			/>
		</>
	)
}
