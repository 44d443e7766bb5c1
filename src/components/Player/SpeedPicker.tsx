import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { SPEED_PRESETS } from '@/constants/playback'
import { formatSpeed } from '@/helpers/format'
import { useApp, usePlayerState } from '@/hooks/useApp'
import { usePodcast } from '@/hooks/usePodcasts'
import { useSheet } from '@/hooks/useSheet'
import { Button } from '../Controls/Button'
import { Card } from '../Controls/Card'
import { SegmentedControl } from '../Controls/SegmentedControl'
import { SpeedStepperRow } from '../Controls/StepperRow'

type SpeedPickerProps = { podcastId: string }

export const SpeedPicker = ({ podcastId }: SpeedPickerProps) => {
	const { t } = useTranslation()
	const { player, preferences } = useApp()
	const { closeSheet } = useSheet()
	const speed = usePlayerState((state) => state.speed)
	const podcastSpeed = useStore(preferences.store, () => preferences.getPrefs(podcastId).speed)
	const isSubscribed = usePodcast(podcastId)?.isSubscribed

	const keepSpeed = () => {
		preferences.updatePrefs(podcastId, { speed })
		closeSheet()
	}

	return (
		<>
			<Card title={t('player.speedHint')}>
				<SpeedStepperRow value={speed} onChange={player.setSpeed} />
			</Card>
			<SegmentedControl
				label={t('player.speed')}
				options={SPEED_PRESETS.map((value) => ({ value, label: formatSpeed(value) }))}
				selectedValue={speed}
				onSelect={player.setSpeed}
			/>
			{isSubscribed && (
				<Button
					label={t('player.keepSpeed', { speed: formatSpeed(speed) })}
					isDisabled={speed === podcastSpeed}
					onPress={keepSpeed}
				/>
			)}
		</>
	)
}
