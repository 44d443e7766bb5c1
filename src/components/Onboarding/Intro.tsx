import { Image, StyleSheet, View } from 'react-native'
import appIcon from '../../../assets/icon.png'
import { radius, spacing } from '@/constants/tokens'
import { Text } from '../Controls/Text'

type IntroProps = { title: string; message: string }

/** The app icon above a title and a message. */
export const Intro = ({ title, message }: IntroProps) => (
	<View style={styles.container}>
		<Image aria-hidden source={appIcon} style={styles.icon} />
		<Text role="heading" variant="title" isCentered>
			{title}
		</Text>
		<Text color="quiet" isCentered>
			{message}
		</Text>
	</View>
)

const styles = StyleSheet.create({
	container: { gap: spacing.sm, marginBottom: spacing.md },
	icon: {
		alignSelf: 'center',
		width: 88,
		height: 88,
		marginBottom: spacing.sm,
		borderRadius: radius.sheet,
	},
})
