import { useTranslation } from 'react-i18next'
import { useApp, useSetting } from '@/hooks/useApp'
import { useSheet } from '@/hooks/useSheet'
import { AUTO_DELETE_DAYS } from '@/types/settings'
import { Card } from '../Controls/Card'
import { ChoiceList } from '../Controls/ChoiceList'
import { LinkRow } from '../Controls/Row'
import { SwitchRow } from '../Controls/SwitchRow'

export const DownloadSettings = () => {
	const { t } = useTranslation()
	const { updateSettings } = useApp().settings
	const { openSheet, closeSheet } = useSheet()
	const selectedDays = useSetting('autoDeleteDays')
	const formatDays = (count: number | null) =>
		count === null ? t('common.off') : t('settings.autoDeleteDays', { count })

	const openAutoDeletePicker = () =>
		openSheet(
			t('settings.autoDeleteTitle'),
			<ChoiceList
				label={t('settings.autoDeleteTitle')}
				options={[null, ...AUTO_DELETE_DAYS].map((value) => ({
					value,
					label: formatDays(value),
					hint: value === 0 ? t('settings.autoDeleteImmediately') : undefined,
				}))}
				selectedValue={selectedDays}
				onSelect={(autoDeleteDays) => {
					updateSettings({ autoDeleteDays })
					closeSheet()
				}}
			/>,
		)

	return (
		<Card title={t('downloads.title')}>
			<LinkRow
				icon="trash"
				label={t('settings.autoDelete')}
				value={formatDays(selectedDays)}
				onPress={openAutoDeletePicker}
			/>
			<SwitchRow
				icon="cellular"
				label={t('settings.cellular')}
				isOn={useSetting('cellularDownloads')}
				onChange={(cellularDownloads) => updateSettings({ cellularDownloads })}
			/>
		</Card>
	)
}
