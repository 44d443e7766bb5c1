import { Redirect } from 'expo-router'
import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { RestoreOffer } from '@/components/Onboarding/RestoreOffer'
import { Welcome } from '@/components/Onboarding/Welcome'
import { spacing } from '@/constants/tokens'
import { useApp } from '@/hooks/useApp'
import { layoutStyles } from '@/styles'

const OnboardingScreen = () => {
	const { backupCopy, settings } = useApp()
	const offer = useStore(backupCopy.store, (state) => state.offer)
	const [wasDoneAtMount] = useState(settings.getSettings().onboardingDone)

	if (wasDoneAtMount && !offer) return <Redirect href="/library" />
	return (
		<SafeAreaView style={layoutStyles.fill}>
			<ScrollView contentContainerStyle={styles.content}>
				{offer ? <RestoreOffer offer={offer} /> : <Welcome />}
			</ScrollView>
		</SafeAreaView>
	)
}

const styles = StyleSheet.create({
	content: {
		...layoutStyles.column,
		maxWidth: 460,
		flexGrow: 1,
		justifyContent: 'center',
		gap: spacing.md,
		padding: spacing.margin,
	},
})

export default OnboardingScreen
