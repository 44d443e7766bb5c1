import { useNavigation, useRoute } from 'expo-router'
import { useLayout } from '@/hooks/useLayout'
import { Screen, type ScreenProps } from '../Shell/Screen'

/** A screen in the Library's stack. Back is omitted if it would lead to the Library beside it. */
export const DetailScreen = (props: Omit<ScreenProps, 'hasBackButton'>) => {
	const { hasTwoPanes } = useLayout()
	const { key } = useRoute()
	const stackIndex =
		useNavigation()
			.getState()
			?.routes.findIndex((route) => route.key === key) ?? 0
	return <Screen {...props} hasBackButton={!hasTwoPanes || stackIndex > 1} />
}
