import { Stack } from 'expo-router'
import { useReducedMotion } from 'react-native-reanimated'

/** The navigation stack inside one tab. */
export const TabStack = () => {
	const isMotionReduced = useReducedMotion()
	return (
		<Stack
			screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
		/>
	)
}
