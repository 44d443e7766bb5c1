import { useLayout } from '@/hooks/useLayout'
import { Screen, type ScreenProps } from '../Shell/Screen'

/** A screen opened from the Library. It needs no Back button while the Library is beside it. */
export const DetailScreen = (props: ScreenProps) => {
	const { hasTwoPanes } = useLayout()
	return <Screen {...props} hasBackButton={props.hasBackButton || !hasTwoPanes} />
}
