import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { radius, sizes, spacing } from '@/constants/tokens'
import { useHardwareBack } from '@/hooks/useHardwareBack'
import { usePalette } from '@/hooks/usePalette'
import { useSheet } from '@/hooks/useSheet'
import { layoutStyles } from '@/styles'
import { DialogHeader, Scrim } from './DialogParts'

type SheetProps = { title: string; isOpen: boolean; onClosed: () => void; children: ReactNode }

const ANIMATION = { duration: 220 }

export const Sheet = ({ title, isOpen, onClosed, children }: SheetProps) => {
	const palette = usePalette()
	const insets = useSafeAreaInsets()
	const { width } = useWindowDimensions()
	const { closeSheet } = useSheet()
	const sheetRef = useRef<BottomSheet>(null)
	const animatedIndex = useSharedValue(-1)
	const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }))
	const notifyClosed = useEffectEvent(onClosed)

	// `close` does nothing before the first layout, so a timer ends the sheet in every case.
	useEffect(() => {
		if (isOpen) return
		sheetRef.current?.close()
		const timeoutId = setTimeout(() => notifyClosed(), ANIMATION.duration)
		return () => clearTimeout(timeoutId)
	}, [isOpen])

	useHardwareBack(isOpen ? closeSheet : null)

	return (
		<KeyboardAvoidingView
			role="dialog"
			aria-modal={isOpen}
			aria-hidden={!isOpen}
			aria-label={title}
			onAccessibilityEscape={closeSheet}
			behavior="padding"
			style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
		>
			<Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
				<Scrim onPress={closeSheet} />
			</Animated.View>
			<View style={[styles.container, { width: Math.min(width, sizes.maxSheet) }]}>
				<BottomSheet
					ref={sheetRef}
					accessible={false}
					accessibilityRole={null}
					accessibilityLabel={null}
					animatedIndex={animatedIndex}
					animationConfigs={ANIMATION}
					backgroundComponent={null}
					handleComponent={null}
					enablePanDownToClose
					enableOverDrag={false}
					topInset={insets.top + spacing.lg}
					onClose={onClosed}
					style={[styles.sheet, { backgroundColor: palette.page, borderColor: palette.separator }]}
				>
					<BottomSheetScrollView keyboardShouldPersistTaps="handled">
						<DialogHeader title={title} onClose={closeSheet} />
						<View
							style={[
								layoutStyles.margins,
								layoutStyles.stack,
								{ paddingBottom: insets.bottom + spacing.margin },
							]}
						>
							{children}
						</View>
					</BottomSheetScrollView>
				</BottomSheet>
			</View>
		</KeyboardAvoidingView>
	)
}

const styles = StyleSheet.create({
	closing: { pointerEvents: 'none' },
	container: { flex: 1, alignSelf: 'center', pointerEvents: 'box-none' },
	sheet: {
		borderTopLeftRadius: radius.sheet,
		borderTopRightRadius: radius.sheet,
		borderWidth: StyleSheet.hairlineWidth,
		borderBottomWidth: 0,
		overflow: 'hidden',
	},
})
