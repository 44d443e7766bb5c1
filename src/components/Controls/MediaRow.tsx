import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '@/constants/tokens'
import { usePalette } from '@/hooks/usePalette'
import { layoutStyles } from '@/styles'
import { Separator } from './Card'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

export type MediaRowProps = Omit<TouchableProps, 'children'> & {
	artwork: ReactNode
	title: string
	detail: ReactNode
	isHighlighted?: boolean
	/** Shown inside the touchable area, after the text. */
	indicator?: ReactNode
	/** Trailing buttons. */
	children?: ReactNode
}

export const MediaRow = ({
	artwork,
	title,
	detail,
	isHighlighted,
	indicator,
	children,
	...touchableProps
}: MediaRowProps) => {
	const palette = usePalette()
	return (
		<View testID="row" style={[layoutStyles.margins, { backgroundColor: palette.page }]}>
			<View style={[layoutStyles.row, !!children && styles.withButtons]}>
				<Touchable {...touchableProps} style={styles.content}>
					{artwork}
					<View style={styles.texts}>
						<Text
							testID="title"
							variant="label"
							color={isHighlighted ? 'accent' : 'text'}
							numberOfLines={2}
						>
							{title}
						</Text>
						{detail}
					</View>
					{indicator}
				</Touchable>
				{children}
			</View>
			<Separator inset={sizes.rowArtwork + spacing.md} />
		</View>
	)
}

type RowDetailProps = { text: string; isError?: boolean }

export const RowDetail = ({ text, isError }: RowDetailProps) => (
	<Text
		variant="detail"
		color={isError ? 'accent' : 'quiet'}
		numberOfLines={isError ? undefined : 2}
	>
		{text}
	</Text>
)

const styles = StyleSheet.create({
	// Aligns the last button's icon, rather than its touch target, with the margin.
	withButtons: { marginRight: -10 },
	content: { ...layoutStyles.spacedRow, flex: 1, paddingVertical: 10 },
	texts: { flex: 1, gap: 2 },
})
