import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { fonts, radius, sizes, spacing } from '@/constants/tokens'
import { usePalette } from '@/hooks/usePalette'
import { layoutStyles } from '@/styles'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Text } from './Text'

type FieldProps = TextInputProps & {
	label: string
	value: string
	onChangeText: (text: string) => void
}

export const Input = ({ label, style, ...props }: FieldProps) => {
	const palette = usePalette()
	return (
		<TextInput
			aria-label={label}
			autoCapitalize="none"
			autoCorrect={false}
			maxFontSizeMultiplier={2}
			placeholderTextColor={palette.quiet}
			cursorColor={palette.accent}
			style={[styles.input, { color: palette.text }, style]}
			{...props}
		/>
	)
}

export const TextField = (props: FieldProps) => {
	const palette = usePalette()
	return (
		<View style={styles.labelled}>
			<Text aria-hidden variant="smallLabel" color="quiet">
				{props.label}
			</Text>
			<View style={[styles.box, { backgroundColor: palette.card }]}>
				<Input {...props} style={styles.boxedInput} />
			</View>
		</View>
	)
}

export const SearchField = (props: FieldProps) => {
	const { t } = useTranslation()
	const palette = usePalette()
	return (
		<View style={[styles.box, styles.searchBox, { backgroundColor: palette.card }]}>
			<Icon name="search" size={18} color="quiet" />
			<Input
				role="searchbox"
				returnKeyType="search"
				placeholder={props.label}
				{...props}
				style={styles.boxedInput}
			/>
			{props.value !== '' && (
				<IconButton
					icon="close-circle"
					size={18}
					color="quiet"
					label={t('common.clearText')}
					onPress={() => props.onChangeText('')}
				/>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	labelled: { gap: spacing.xs },
	box: {
		...layoutStyles.row,
		gap: spacing.sm,
		paddingLeft: spacing.md,
		borderRadius: radius.large,
	},
	searchBox: { marginHorizontal: spacing.margin, marginBottom: spacing.sm },
	input: {
		minHeight: sizes.touchTarget,
		padding: 0,
		fontFamily: fonts.regular,
		fontSize: 16,
		outlineWidth: 0,
		outlineStyle: 'solid',
	},
	boxedInput: { flex: 1, minWidth: 0, paddingVertical: spacing.sm, paddingRight: spacing.sm },
})
