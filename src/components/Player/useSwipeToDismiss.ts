import { usePanGesture } from 'react-native-gesture-handler'
import {
	useAnimatedStyle,
	useSharedValue,
	withTiming,
	type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { navigateBack } from '../Shell/Screen'

const DISMISS_DISTANCE = 120
const DISMISS_VELOCITY = 900

export const useDismissOffset = () => {
	const offset = useSharedValue(0)
	const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))
	return { offset, offsetStyle }
}

/** A downward pan that moves `offset`, and closes the screen if it is long or fast enough. */
export const useDismissGesture = (offset: SharedValue<number>) =>
	usePanGesture({
		activeOffsetY: 12,
		onUpdate: ({ translationY }) => {
			'worklet'
			offset.set(Math.max(0, translationY))
		},
		onDeactivate: ({ translationY, velocityY }) => {
			'worklet'
			if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)
				scheduleOnRN(navigateBack)
			else offset.set(withTiming(0))
		},
	})
