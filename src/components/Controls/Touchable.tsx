import {
	Pressable,
	StyleSheet,
	type PressableProps,
	type StyleProp,
	type ViewStyle,
} from 'react-native'
import { layoutStyles } from '@/styles'

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }

/** The base of every control: a button of at least 44 pt that dims when pressed or disabled. */
export const Touchable = ({ style, ...props }: TouchableProps) => (
	<Pressable
		role="button"
		style={({ pressed }) => [
			layoutStyles.touchTarget,
			style,
			(pressed || props.disabled) && styles.dimmed,
		]}
		{...props}
	/>
)

const styles = StyleSheet.create({ dimmed: { opacity: 0.5 } })
