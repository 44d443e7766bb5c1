import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Controls/Card'
import { LinkRow } from '@/components/Controls/Row'
import { SortPicker } from '@/components/Library/SortPicker'
import { DownloadSettings } from '@/components/Settings/DownloadSettings'
import { SyncSettings } from '@/components/Settings/SyncSettings'
import { TransferSettings } from '@/components/Settings/TransferSettings'
import { Screen } from '@/components/Shell/Screen'
import { ScreenScrollView } from '@/components/Shell/ScreenList'
import { useSetting } from '@/hooks/useApp'
import { useSheet } from '@/hooks/useSheet'

const SettingsScreen = () => {
	const { t } = useTranslation()
	const { openSheet } = useSheet()
	const sortMode = useSetting('sortMode')

	return (
		<Screen title={t('settings.title')}>
			<ScreenScrollView>
				<Card title={t('library.title')}>
					<LinkRow
						icon="swap-vertical"
						label={t('library.sort')}
						value={t(`library.sortModes.${sortMode}`)}
						onPress={() => openSheet(t('library.sort'), <SortPicker />)}
					/>
				</Card>
				<DownloadSettings />
				<SyncSettings />
				<TransferSettings />
				<Card>
					<LinkRow
						icon="information-circle"
						label={t('about.title')}
						value={t('about.noAnalytics')}
						onPress={() => router.push('/settings/about')}
					/>
				</Card>
			</ScreenScrollView>
		</Screen>
	)
}

export default SettingsScreen
