import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { MINUTE_MS } from '@/constants/time'
import { spacing } from '@/constants/tokens'
import { formatSpeed } from '@/helpers/format'
import { useApp, usePlayerState, useSetting } from '@/hooks/useApp'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { useSheet } from '@/hooks/useSheet'
import { Icon } from '../Controls/Icon'
import { Text } from '../Controls/Text'
import { Touchable, type TouchableProps } from '../Controls/Touchable'
import { SleepTimerPicker } from './SleepTimerPicker'
import { SpeedPicker } from './SpeedPicker'

type ToolbarButtonProps = Omit<TouchableProps, 'children'> & { label: string; children: ReactNode }

const ToolbarButton = ({ label, children, ...props }: ToolbarButtonProps) => (
	<Touchable aria-label={label} {...props} style={styles.button}>
		{children}
		<Text variant="caption" color="quiet">
			{label}
		</Text>
	</Touchable>
)

const SleepButton = () => {
	const { t } = useTranslation()
	const { openSheet } = useSheet()
	const { deadlineMs } = useStore(useApp().player.sleepStore)
	const nowMs = useCurrentTime()
	const isOn = useSetting('sleepTimer') !== 'off'
	const status = deadlineMs
		? t('units.minutes', { value: Math.ceil((deadlineMs - nowMs) / MINUTE_MS) })
		: t('player.atEnd')
	return (
		<ToolbarButton
			label={isOn ? status : t('player.sleep')}
			aria-label={`${t('player.sleepTimer')}, ${isOn ? status : t('common.off')}`}
			onPress={() => openSheet(t('player.sleepTimer'), <SleepTimerPicker />)}
		>
			<Icon name={isOn ? 'moon' : 'moon-outline'} color={isOn ? 'accent' : 'text'} />
		</ToolbarButton>
	)
}

type PlayerToolbarProps = {
	podcastId: string
	showsTranscript: boolean
	onToggleTranscript?: () => void
}

export const PlayerToolbar = ({
	podcastId,
	showsTranscript,
	onToggleTranscript,
}: PlayerToolbarProps) => {
	const { t } = useTranslation()
	const { openSheet } = useSheet()
	const speed = formatSpeed(usePlayerState((state) => state.speed))
	return (
		<View style={styles.toolbar}>
			<ToolbarButton
				label={t('player.speed')}
				aria-label={`${t('player.speed')}, ${speed}`}
				onPress={() => openSheet(t('player.speed'), <SpeedPicker podcastId={podcastId} />)}
			>
				<Text variant="label">{speed}</Text>
			</ToolbarButton>
			<SleepButton />
			{onToggleTranscript && (
				<ToolbarButton
					label={t('transcript.title')}
					aria-expanded={showsTranscript}
					onPress={onToggleTranscript}
				>
					<Icon
						name={showsTranscript ? 'chatbox-ellipses' : 'chatbox-ellipses-outline'}
						color={showsTranscript ? 'accent' : 'text'}
					/>
				</ToolbarButton>
			)}
			<ToolbarButton label={t('player.upNext')} onPress={() => router.push('/up-next')}>
				<Icon name="list" />
			</ToolbarButton>
		</View>
	)
}

const styles = StyleSheet.create({
	toolbar: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'space-around',
		gap: spacing.xs,
	},
	button: { minWidth: 62, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
})
