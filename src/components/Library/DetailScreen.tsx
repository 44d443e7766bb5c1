import { useRoute } from 'expo-router'
import { useNavigationState } from 'expo-router/react-navigation'
import { useLayout } from '@/hooks/useLayout'
import { Screen, type ScreenProps } from '../Shell/Screen'

/** A screen in the Library's stack. Back is omitted if it would lead to the Library beside it. */
export const DetailScreen = (props: Omit<ScreenProps, 'hasBackButton'>) => {
	const { hasTwoPanes } = useLayout()
	const { key } = useRoute()
	const stackIndex = useNavigationState(({ routes }) =>
		routes.findIndex((route) => route.key === key),
	)
	return <Screen {...props} hasBackButton={!hasTwoPanes || stackIndex > 1} />
}
