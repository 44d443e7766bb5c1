import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '@/constants/tokens'
import { usePalette } from '@/hooks/usePalette'
import { layoutStyles } from '@/styles'
import { Icon, type IconName } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

export type RowContent = { label: string; hint?: string; icon?: IconName }

type RowProps = RowContent &
	Omit<TouchableProps, 'children'> & { value?: string; children?: ReactNode }

/** A row of a `Card`. `children` is its trailing control. */
export const Row = ({ label, hint, icon, value, children, ...touchableProps }: RowProps) => {
	const palette = usePalette()
	const content = (
		<>
			{icon && (
				<View
					style={[layoutStyles.center, styles.iconTile, { backgroundColor: palette.accentTint }]}
				>
					<Icon name={icon} size={17} color="accent" />
				</View>
			)}
			<View style={styles.texts}>
				<View style={styles.labelLine}>
					<Text style={layoutStyles.shrink}>{label}</Text>
					{value && (
						<Text color="quiet" style={layoutStyles.shrink}>
							{value}
						</Text>
					)}
				</View>
				{!!hint && (
					<Text variant="caption" color="quiet">
						{hint}
					</Text>
				)}
			</View>
			{children}
		</>
	)
	if (!touchableProps.onPress) return <View style={styles.row}>{content}</View>
	return (
		<Touchable
			aria-label={[label, value, hint].filter(Boolean).join(', ')}
			style={styles.row}
			{...touchableProps}
		>
			{content}
		</Touchable>
	)
}

type LinkRowProps = RowContent & { value?: string; isBusy?: boolean; onPress: () => void }

export const LinkRow = ({ isBusy, ...props }: LinkRowProps) => (
	<Row {...props} disabled={isBusy}>
		{isBusy ? <Spinner isDecorative /> : <Icon name="chevron-forward" size={18} color="quiet" />}
	</Row>
)

const styles = StyleSheet.create({
	row: { ...layoutStyles.spacedRow, minHeight: 52, paddingHorizontal: spacing.lg },
	iconTile: { width: 30, height: 30, borderRadius: radius.small },
	texts: { flex: 1, paddingVertical: 10 },
	labelLine: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'space-between',
		columnGap: spacing.sm,
	},
})
