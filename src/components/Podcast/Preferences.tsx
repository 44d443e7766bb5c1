import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { useStore } from 'zustand'
import { MAX_SKIP_SEC } from '@/constants/playback'
import { fonts } from '@/constants/tokens'
import { useApp } from '@/hooks/useApp'
import type { PodcastPrefs } from '@/types/podcast'
import { Card } from '../Controls/Card'
import { SegmentedControl } from '../Controls/SegmentedControl'
import { SpeedStepperRow, StepperRow } from '../Controls/StepperRow'
import { SwitchRow } from '../Controls/SwitchRow'
import { Input } from '../Controls/TextField'

const MAX_KEEP_LATEST = 99
const EPISODE_ORDERS = ['newest', 'oldest'] as const

type SkipRowProps = { label: string; value: number; onChange: (seconds: number) => void }

const SkipRow = (props: SkipRowProps) => {
	const { fontScale } = useWindowDimensions()
	return (
		<StepperRow {...props} min={0} max={MAX_SKIP_SEC} step={5}>
			<Input
				label={props.label}
				inputMode="numeric"
				selectTextOnFocus
				value={String(props.value)}
				onChangeText={(text) =>
					props.onChange(Math.min(Number(text.replace(/\D/g, '')), MAX_SKIP_SEC))
				}
				style={[styles.input, { width: 52 * fontScale }]}
			/>
		</StepperRow>
	)
}

type PreferencesProps = { podcastId: string }

export const Preferences = ({ podcastId }: PreferencesProps) => {
	const { t } = useTranslation()
	const { preferences } = useApp()
	const prefs = useStore(preferences.store, () => preferences.getPrefs(podcastId))
	const updatePrefs = (changes: Partial<PodcastPrefs>) =>
		preferences.updatePrefs(podcastId, changes)

	return (
		<>
			<Card>
				<SpeedStepperRow value={prefs.speed} onChange={(speed) => updatePrefs({ speed })} />
				<SkipRow
					label={t('preferences.skipIntro')}
					value={prefs.skipIntroSec}
					onChange={(skipIntroSec) => updatePrefs({ skipIntroSec })}
				/>
				<SkipRow
					label={t('preferences.skipOutro')}
					value={prefs.skipOutroSec}
					onChange={(skipOutroSec) => updatePrefs({ skipOutroSec })}
				/>
				<SwitchRow
					label={t('preferences.continuePlaying')}
					isOn={prefs.continuePlaying}
					onChange={(continuePlaying) => updatePrefs({ continuePlaying })}
				/>
			</Card>
			<Card>
				<SwitchRow
					label={t('preferences.autoQueue')}
					isOn={prefs.autoQueue}
					onChange={(autoQueue) => updatePrefs({ autoQueue })}
				/>
				<SwitchRow
					label={t('preferences.autoDownload')}
					isOn={prefs.autoDownload}
					onChange={(autoDownload) => updatePrefs({ autoDownload })}
				/>
				<StepperRow
					label={t('preferences.keepLatest')}
					min={0}
					max={MAX_KEEP_LATEST}
					step={1}
					value={prefs.keepLatest}
					onChange={(keepLatest) => updatePrefs({ keepLatest })}
				>
					{prefs.keepLatest === 0 ? t('preferences.unlimited') : String(prefs.keepLatest)}
				</StepperRow>
			</Card>
			<SegmentedControl
				label={t('preferences.order')}
				options={EPISODE_ORDERS.map((value) => ({
					value,
					label: t(`preferences.orders.${value}`),
				}))}
				selectedValue={prefs.order}
				onSelect={(order) => updatePrefs({ order })}
			/>
		</>
	)
}

const styles = StyleSheet.create({ input: { fontFamily: fonts.semibold, textAlign: 'center' } })
