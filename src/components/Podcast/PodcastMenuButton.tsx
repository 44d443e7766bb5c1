import { useTranslation } from 'react-i18next'
import { useApp } from '@/hooks/useApp'
import { useReportedTask } from '@/hooks/useAsync'
import { useSheet } from '@/hooks/useSheet'
import type { PodcastView } from '@/types/podcast'
import { IconButton } from '../Controls/IconButton'
import { Form } from '../Sheets/Form'
import { Menu, type MenuItem } from '../Sheets/Menu'
import { navigateBack } from '../Shell/Screen'
import { AddressForm } from './AddressForm'
import { Preferences } from './Preferences'
import { useSubscriptionPrompts } from './useSubscriptionPrompts'

type PodcastMenuButtonProps = { podcast: PodcastView }

export const PodcastMenuButton = ({ podcast }: PodcastMenuButtonProps) => {
	const { t } = useTranslation()
	const { library, playedMarks, notices } = useApp()
	const { openSheet } = useSheet()
	const { confirmUnsubscribe } = useSubscriptionPrompts()
	const [isBusy, runTask] = useReportedTask()
	const { id } = podcast

	const runFullRefresh = async () => {
		await library.refreshPodcast(id, { isFull: true })
		notices.showNotice(t('podcast.fullRefreshDone'))
	}

	const confirmFullRefresh = () =>
		openSheet(
			t('podcast.fullRefreshTitle'),
			<Form
				message={t('podcast.fullRefreshMessage')}
				submitLabel={t('podcast.fullRefresh')}
				onSubmit={runFullRefresh}
			/>,
		)

	const items: MenuItem[] = [
		{
			icon: 'options',
			label: t('preferences.title'),
			onSelect: () => openSheet(t('preferences.title'), <Preferences podcastId={id} />),
		},
		{
			icon: 'refresh',
			label: t('podcast.refresh'),
			onSelect: () => runTask(library.refreshPodcast(id)),
		},
		{ icon: 'sync', label: t('podcast.fullRefresh'), onSelect: confirmFullRefresh },
		{
			icon: 'checkmark-done',
			label: t('podcast.markAllPlayed'),
			onSelect: () => runTask(playedMarks.markAllEpisodes(id, true)),
		},
		{
			icon: 'ellipse-outline',
			label: t('podcast.markAllUnplayed'),
			onSelect: () => runTask(playedMarks.markAllEpisodes(id, false)),
		},
		{
			icon: 'link',
			label: t('podcast.editAddress'),
			onSelect: () => openSheet(t('podcast.editAddress'), <AddressForm podcast={podcast} />),
		},
		{
			icon: 'remove-circle',
			label: t('podcast.unsubscribe'),
			onSelect: () => confirmUnsubscribe(podcast, navigateBack),
		},
	]

	return (
		<IconButton
			hasBackground
			icon="ellipsis-horizontal"
			size={20}
			label={t('podcast.menu')}
			isBusy={isBusy}
			onPress={() => openSheet(podcast.title, <Menu items={items} />)}
		/>
	)
}
