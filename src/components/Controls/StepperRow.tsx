import { clamp, round } from 'es-toolkit'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { MAX_SPEED, MIN_SPEED, SPEED_STEP } from '@/constants/playback'
import { spacing } from '@/constants/tokens'
import { formatSpeed } from '@/helpers/format'
import { layoutStyles } from '@/styles'
import { IconButton } from './IconButton'
import { Text } from './Text'

type ValueProps = { value: number; onChange: (value: number) => void }

type StepperRowProps = ValueProps & {
	label: string
	min: number
	max: number
	step: number
	/** Displays or edits the value. */
	children: ReactNode
}

export const StepperRow = ({
	label,
	value,
	min,
	max,
	step,
	onChange,
	children,
}: StepperRowProps) => {
	const { t } = useTranslation()
	const addToValue = (amount: number) => {
		const newValue = round(clamp(value + amount, min, max), 1)
		onChange(newValue)
		AccessibilityInfo.announceForAccessibility(String(newValue))
	}
	return (
		<View style={styles.row}>
			<Text style={styles.label}>{label}</Text>
			<View style={styles.controls}>
				<IconButton
					icon="remove"
					color={value > min ? 'accent' : 'track'}
					label={t('common.decrease', { label })}
					onPress={() => addToValue(-step)}
				/>
				{typeof children === 'string' ? (
					<Text variant="label" isCentered style={styles.value}>
						{children}
					</Text>
				) : (
					children
				)}
				<IconButton
					icon="add"
					color={value < max ? 'accent' : 'track'}
					label={t('common.increase', { label })}
					onPress={() => addToValue(step)}
				/>
			</View>
		</View>
	)
}

export const SpeedStepperRow = (props: ValueProps) => {
	const { t } = useTranslation()
	return (
		<StepperRow
			{...props}
			label={t('preferences.speed')}
			min={MIN_SPEED}
			max={MAX_SPEED}
			step={SPEED_STEP}
		>
			{formatSpeed(props.value)}
		</StepperRow>
	)
}

const styles = StyleSheet.create({
	row: { ...layoutStyles.row, flexWrap: 'wrap', paddingLeft: spacing.lg, padding: spacing.xs },
	label: { flexGrow: 1, flexBasis: 110, paddingVertical: spacing.xs },
	controls: { ...layoutStyles.row, marginLeft: 'auto' },
	value: { minWidth: 52 },
})
