import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '@/constants/tokens'
import { usePalette } from '@/hooks/usePalette'
import { layoutStyles } from '@/styles'
import { Text } from './Text'
import { Touchable } from './Touchable'

export type ChoiceProps<Value> = {
	label: string
	options: { value: Value; label: string; hint?: string }[]
	selectedValue: Value
	onSelect: (value: Value) => void
}

export const SegmentedControl = <Value,>({
	label,
	options,
	selectedValue,
	onSelect,
}: ChoiceProps<Value>) => {
	const palette = usePalette()
	return (
		<View
			role="radiogroup"
			aria-label={label}
			style={[styles.group, { backgroundColor: palette.card }]}
		>
			{options.map((option) => {
				const isSelected = option.value === selectedValue
				return (
					<Touchable
						key={option.label}
						role="radio"
						aria-checked={isSelected}
						onPress={() => onSelect(option.value)}
						style={[styles.segment, { minWidth: `${96 / options.length}%` }]}
					>
						<View
							style={[
								layoutStyles.center,
								styles.thumb,
								isSelected && { backgroundColor: palette.selected },
							]}
						>
							<Text
								variant={isSelected ? 'smallLabel' : 'detail'}
								color={isSelected ? 'text' : 'quiet'}
								style={styles.label}
							>
								{option.label}
							</Text>
						</View>
					</Touchable>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create({
	group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.large },
	segment: { flexGrow: 1, padding: spacing.xs },
	thumb: { flexGrow: 1, paddingHorizontal: spacing.xs, borderRadius: radius.small },
	label: { fontSize: 14, lineHeight: 20 },
})
