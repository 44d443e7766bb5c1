import { StyleSheet } from 'react-native'
import { radius, type Palette } from '@/constants/tokens'
import { usePalette } from '@/hooks/usePalette'
import { layoutStyles } from '@/styles'
import { Icon, type IconName } from './Icon'
import { Spinner } from './Spinner'
import { Touchable } from './Touchable'

type IconButtonProps = {
	icon: IconName
	label: string
	onPress: () => void
	color?: keyof Palette
	size?: number
	hasBackground?: boolean
	isBusy?: boolean
}

export const IconButton = ({
	icon,
	label,
	onPress,
	color,
	size,
	hasBackground,
	isBusy,
}: IconButtonProps) => {
	const palette = usePalette()
	return (
		<Touchable
			aria-label={label}
			aria-busy={isBusy}
			onPress={onPress}
			style={[
				layoutStyles.center,
				styles.button,
				hasBackground && { backgroundColor: palette.card },
			]}
		>
			{isBusy ? <Spinner isDecorative /> : <Icon name={icon} color={color} size={size} />}
		</Touchable>
	)
}

const styles = StyleSheet.create({ button: { borderRadius: radius.round } })
