import { StyleSheet } from 'react-native'
import { fonts, sizes, spacing } from '@/constants/tokens'

export const textStyles = StyleSheet.create({
	largeTitle: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
	title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
	heading: { fontFamily: fonts.semibold, fontSize: 19, lineHeight: 26, letterSpacing: -0.2 },
	label: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
	body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
	detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
	smallLabel: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
	caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
	tab: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 15 },
})

export const layoutStyles = StyleSheet.create({
	fill: { flex: 1 },
	shrink: { flexShrink: 1 },
	center: { alignItems: 'center', justifyContent: 'center' },
	row: { flexDirection: 'row', alignItems: 'center' },
	spacedRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
	stack: { gap: spacing.lg },
	margins: { paddingHorizontal: spacing.margin },
	column: { width: '100%', maxWidth: sizes.maxContent, alignSelf: 'center' },
	listHeader: { gap: spacing.lg, paddingHorizontal: spacing.margin, paddingBottom: spacing.sm },
	touchTarget: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
	shadow: { boxShadow: '0 2px 14px rgba(0, 0, 0, 0.22)' },
})
