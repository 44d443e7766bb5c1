import { View } from 'react-native'
import { Card } from './Card'
import { Icon } from './Icon'
import { Row } from './Row'
import type { ChoiceProps } from './SegmentedControl'

export const ChoiceList = <Value,>({
	label,
	options,
	selectedValue,
	onSelect,
}: ChoiceProps<Value>) => (
	<View role="radiogroup" aria-label={label}>
		<Card>
			{options.map(({ value, ...option }) => {
				const isSelected = value === selectedValue
				return (
					<Row
						key={option.label}
						{...option}
						role="radio"
						aria-checked={isSelected}
						onPress={() => onSelect(value)}
					>
						<CheckMark isChecked={isSelected} />
					</Row>
				)
			})}
		</Card>
	</View>
)

type CheckMarkProps = { isChecked: boolean }

export const CheckMark = ({ isChecked }: CheckMarkProps) => (
	<Icon
		name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
		color={isChecked ? 'accent' : 'quiet'}
		size={24}
	/>
)
