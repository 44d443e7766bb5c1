import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { EmptyState } from '@/components/Controls/EmptyState'
import { DownloadList } from '@/components/Downloads/DownloadList'
import { Screen } from '@/components/Shell/Screen'
import { ScreenScrollView } from '@/components/Shell/ScreenList'
import { useApp } from '@/hooks/useApp'

const DownloadsScreen = () => {
	const { t } = useTranslation()
	const { store, listDownloads } = useApp().downloads
	const downloads = useStore(store, useShallow(listDownloads))

	if (downloads.length > 0) return <DownloadList downloads={downloads} />
	return (
		<Screen title={t('downloads.title')}>
			<ScreenScrollView>
				<EmptyState
					icon="arrow-down-circle"
					title={t('downloads.empty')}
					hint={t('downloads.emptyHint')}
				/>
			</ScreenScrollView>
		</Screen>
	)
}

export default DownloadsScreen
