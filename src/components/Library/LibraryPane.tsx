import { useTranslation } from 'react-i18next'
import { useApp } from '@/hooks/useApp'
import { useLayout } from '@/hooks/useLayout'
import { useSheet } from '@/hooks/useSheet'
import { IconButton } from '../Controls/IconButton'
import { Menu, type MenuItem } from '../Sheets/Menu'
import { Screen } from '../Shell/Screen'
import { openFromLibrary } from './navigation'
import { PodcastGrid } from './PodcastGrid'
import { SortPicker } from './SortPicker'

export const LibraryPane = () => {
	const { t } = useTranslation()
	const { library, notices } = useApp()
	const { openSheet } = useSheet()
	const { hasSidebar } = useLayout()

	const menuItems: MenuItem[] = [
		{ icon: 'search', label: t('library.find'), onSelect: () => openFromLibrary('/library/find') },
		{
			icon: 'play',
			label: t('library.started'),
			onSelect: () => openFromLibrary('/library/continue'),
		},
		{
			icon: 'time',
			label: t('library.history'),
			onSelect: () => openFromLibrary('/library/history'),
		},
		{
			icon: 'bookmark',
			label: t('bookmarks.title'),
			onSelect: () => openFromLibrary('/library/bookmarks'),
		},
		{
			icon: 'refresh',
			label: t('library.refresh'),
			onSelect: () => notices.reportFailure(library.refreshLibrary()),
		},
	]

	return (
		<Screen
			title={t('library.title')}
			actions={
				<>
					<IconButton
						hasBackground
						icon="swap-vertical"
						size={20}
						label={t('library.sort')}
						onPress={() => openSheet(t('library.sort'), <SortPicker />)}
					/>
					{!hasSidebar && (
						<IconButton
							hasBackground
							icon="search"
							size={20}
							label={t('search.title')}
							onPress={() => openFromLibrary('/library/search')}
						/>
					)}
					<IconButton
						hasBackground
						icon="ellipsis-horizontal"
						size={20}
						label={t('library.menu')}
						onPress={() => openSheet(t('library.title'), <Menu items={menuItems} />)}
					/>
				</>
			}
		>
			<PodcastGrid />
		</Screen>
	)
}
