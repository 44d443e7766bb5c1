import { useTranslation } from 'react-i18next'
import { useApp, useSetting } from '@/hooks/useApp'
import { useSheet } from '@/hooks/useSheet'
import { SORT_MODES } from '@/types/settings'
import { ChoiceList } from '../Controls/ChoiceList'

export const SortPicker = () => {
	const { t } = useTranslation()
	const { settings } = useApp()
	const { closeSheet } = useSheet()
	return (
		<ChoiceList
			label={t('library.sort')}
			options={SORT_MODES.map((value) => ({
				value,
				label: t(`library.sortModes.${value}`),
				hint: t(`library.sortHints.${value}`),
			}))}
			selectedValue={useSetting('sortMode')}
			onSelect={(sortMode) => {
				settings.updateSettings({ sortMode })
				closeSheet()
			}}
		/>
	)
}
