import type { ReactNode } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { FullWindowOverlay } from 'react-native-screens'

type OverlayProps = { isModal?: boolean; children: ReactNode }

/** Draws `children` above modal screens, which iOS presents outside the root view. */
export const Overlay = ({ isModal = false, children }: OverlayProps) => {
	if (Platform.OS !== 'ios') return children
	return (
		<FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
			<GestureHandlerRootView style={styles.root}>{children}</GestureHandlerRootView>
		</FullWindowOverlay>
	)
}

const styles = StyleSheet.create({ root: { flex: 1, pointerEvents: 'box-none' } })
