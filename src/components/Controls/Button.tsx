import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '@/constants/tokens'
import { usePalette } from '@/hooks/usePalette'
import { layoutStyles } from '@/styles'
import { Icon, type IconName } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { Touchable } from './Touchable'

type ButtonProps = {
	label: string
	onPress: () => void
	icon?: IconName
	isPrimary?: boolean
	isBusy?: boolean
	isDisabled?: boolean
}

export const Button = ({ label, onPress, icon, isPrimary, isBusy, isDisabled }: ButtonProps) => {
	const palette = usePalette()
	const color = isPrimary ? 'onAccent' : 'accent'
	return (
		<Touchable
			aria-label={label}
			aria-busy={isBusy}
			disabled={isDisabled || isBusy}
			onPress={() => onPress()}
			style={[styles.button, { backgroundColor: isPrimary ? palette.accent : palette.card }]}
		>
			{isBusy ? (
				<Spinner color={color} isDecorative />
			) : (
				icon && <Icon name={icon} size={18} color={color} />
			)}
			<Text variant="label" color={color} isCentered style={layoutStyles.shrink}>
				{label}
			</Text>
		</Touchable>
	)
}

type ButtonRowProps = { children: ReactNode[] }

/** Wide buttons side by side, which wrap when their labels need the room. */
export const ButtonRow = ({ children }: ButtonRowProps) => (
	<View style={styles.row}>
		{children.map(
			(child, index) =>
				child && (
					<View key={index} style={styles.cell}>
						{child}
					</View>
				),
		)}
	</View>
)

const styles = StyleSheet.create({
	button: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: spacing.sm,
		paddingHorizontal: spacing.md,
		paddingVertical: spacing.sm,
		borderRadius: radius.small,
	},
	row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
	cell: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
})
