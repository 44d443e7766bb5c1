import { useIsFocused } from 'expo-router'
import { noop } from 'es-toolkit'
import { useContext, useEffect, type ReactNode } from 'react'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { radius, spacing } from '@/constants/tokens'
import { BottomBarsContext, NO_BOTTOM_BARS, useLayout } from '@/hooks/useLayout'
import { usePalette } from '@/hooks/usePalette'
import { useHardwareBack } from '@/hooks/useHardwareBack'
import { IsSheetOpenContext } from '@/hooks/useSheet'
import { layoutStyles } from '@/styles'
import { DialogHeader, Scrim } from '../Sheets/DialogParts'
import { navigateBack } from './Screen'

type ModalScreenProps = {
	title: string
	/** Stays visible below the scrolling content. */
	footer?: ReactNode
	/** If false, only `footer` closes the modal. */
	isDismissible?: boolean
	/** Keeps the height constant while the content loads or changes. */
	isFullHeight?: boolean
	/** Set if `children` is a virtualized list. */
	hasOwnScrolling?: boolean
	children: ReactNode
}

/** A card over the current screen: at the bottom of a narrow window, centered in a wide one. */
export const ModalScreen = ({
	title,
	footer,
	isDismissible = true,
	isFullHeight,
	hasOwnScrolling,
	children,
}: ModalScreenProps) => {
	const palette = usePalette()
	const insets = useSafeAreaInsets()
	const isFocused = useIsFocused()
	const { hasSidebar: isCentered } = useLayout()
	const onClose = isDismissible ? navigateBack : undefined
	const isSheetOpen = useContext(IsSheetOpenContext)
	useHardwareBack(isFocused && !isDismissible && !isSheetOpen ? noop : null)
	useEffect(() => Keyboard.dismiss(), [])
	return (
		<View
			role="dialog"
			aria-label={title}
			aria-modal={isFocused}
			aria-hidden={!isFocused}
			onAccessibilityEscape={onClose}
			style={[
				styles.container,
				isCentered && styles.centered,
				{ paddingTop: insets.top + spacing.lg },
			]}
		>
			<Scrim onPress={onClose} />
			<View
				style={[
					styles.card,
					isCentered && styles.centeredCard,
					isFullHeight && styles.fullHeight,
					{
						backgroundColor: palette.page,
						borderColor: palette.separator,
						paddingBottom: isCentered ? 0 : insets.bottom,
					},
				]}
			>
				<DialogHeader title={title} onClose={onClose} />
				{hasOwnScrolling ? (
					<BottomBarsContext value={NO_BOTTOM_BARS}>{children}</BottomBarsContext>
				) : (
					<ScrollView tabIndex={0} contentContainerStyle={styles.content}>
						{children}
					</ScrollView>
				)}
				{footer && <View style={styles.footer}>{footer}</View>}
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
	centered: { justifyContent: 'center', paddingBottom: spacing.margin },
	card: {
		flexShrink: 1,
		width: '100%',
		borderTopLeftRadius: radius.sheet,
		borderTopRightRadius: radius.sheet,
		borderTopWidth: StyleSheet.hairlineWidth,
		overflow: 'hidden',
	},
	centeredCard: {
		maxWidth: 620,
		maxHeight: 860,
		borderRadius: radius.sheet,
		borderWidth: StyleSheet.hairlineWidth,
	},
	fullHeight: { flexGrow: 1 },
	content: { ...layoutStyles.margins, ...layoutStyles.stack, paddingBottom: spacing.margin },
	footer: {
		...layoutStyles.margins,
		gap: spacing.sm,
		paddingTop: spacing.sm,
		paddingBottom: spacing.lg,
	},
})
