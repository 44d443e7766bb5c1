import { useTranslation } from 'react-i18next'
import { useApp, useSetting } from '@/hooks/useApp'
import { useSheet } from '@/hooks/useSheet'
import { SLEEP_TIMER_MODES, type SleepTimerMode } from '@/types/settings'
import { ChoiceList } from '../Controls/ChoiceList'

export const SleepTimerPicker = () => {
	const { t } = useTranslation()
	const { player } = useApp()
	const { closeSheet } = useSheet()

	const formatMode = (mode: SleepTimerMode) => {
		if (typeof mode === 'number') return t('units.minutes', { value: mode })
		return t(mode === 'off' ? 'common.off' : 'player.endOfEpisode')
	}

	return (
		<ChoiceList
			label={t('player.sleepTimer')}
			options={SLEEP_TIMER_MODES.map((value) => ({ value, label: formatMode(value) }))}
			selectedValue={useSetting('sleepTimer')}
			onSelect={(mode) => {
				player.setSleepTimer(mode)
				closeSheet()
			}}
		/>
	)
}
