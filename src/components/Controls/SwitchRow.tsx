import { StyleSheet, Switch } from 'react-native'
import { usePalette } from '@/hooks/usePalette'
import { Row, type RowContent } from './Row'

type SwitchRowProps = RowContent & {
	isOn: boolean
	isDisabled?: boolean
	onChange: (isOn: boolean) => void
}

export const SwitchRow = ({ isOn, isDisabled, onChange, ...content }: SwitchRowProps) => {
	const palette = usePalette()
	// react-native-web colors the thumb of a switch that is on with `activeThumbColor`.
	const thumbColors = { thumbColor: palette.knob, activeThumbColor: palette.knob }
	return (
		<Row {...content}>
			<Switch
				{...thumbColors}
				accessibilityLabel={content.label}
				value={isOn}
				disabled={isDisabled}
				onValueChange={onChange}
				trackColor={{ false: palette.track, true: palette.accent }}
				hitSlop={10}
				style={styles.switch}
			/>
		</Row>
	)
}

const styles = StyleSheet.create({ switch: { alignSelf: 'center' } })
