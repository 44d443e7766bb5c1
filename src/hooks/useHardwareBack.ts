import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While `onPress` is not null, it replaces the action of Android's Back button. */
export const useHardwareBack = (onPress: (() => void) | null): void =>
	useEffect(() => {
		if (Platform.OS !== 'android' || !onPress) return
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			onPress()
			return true
		})
		return () => subscription.remove()
	}, [onPress])
