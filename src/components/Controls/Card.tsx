import { Children, Fragment, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '@/constants/tokens'
import { usePalette } from '@/hooks/usePalette'
import { ProgressBar } from './ProgressBar'
import { Text } from './Text'

type SeparatorProps = { inset?: number }

export const Separator = ({ inset = 0 }: SeparatorProps) => {
	const palette = usePalette()
	return (
		<View style={[styles.separator, { marginLeft: inset, backgroundColor: palette.separator }]} />
	)
}

type CardProps = { title?: string; children: ReactNode }

/** A rounded group with a separator between its children. */
export const Card = ({ title, children }: CardProps) => {
	const palette = usePalette()
	return (
		<View>
			{title && (
				<Text role="heading" variant="smallLabel" color="quiet" style={styles.title}>
					{title}
				</Text>
			)}
			<View style={[styles.card, { backgroundColor: palette.card }]}>
				{Children.toArray(children).map((child, index) => (
					<Fragment key={index}>
						{index > 0 && <Separator inset={spacing.lg} />}
						{child}
					</Fragment>
				))}
			</View>
		</View>
	)
}

type SummaryCardProps = { title: string; detail?: string; fraction?: number }

export const SummaryCard = ({ title, detail, fraction }: SummaryCardProps) => (
	<Card>
		<View style={styles.summary}>
			<Text variant="heading">{title}</Text>
			{!!detail && (
				<Text variant="detail" color="quiet">
					{detail}
				</Text>
			)}
			{fraction !== undefined && <ProgressBar fraction={fraction} style={styles.progress} />}
		</View>
	</Card>
)

const styles = StyleSheet.create({
	separator: { height: StyleSheet.hairlineWidth },
	title: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
	card: { borderRadius: radius.card, overflow: 'hidden' },
	summary: { padding: spacing.lg, gap: 2 },
	progress: { marginTop: spacing.sm },
})
