import { Redirect, useIsFocused } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { Prompts } from '@/components/Shell/Prompts'
import { TabNavigation, TABS } from '@/components/Shell/TabNavigation'
import { useApp, useSetting } from '@/hooks/useApp'
import { useLayout } from '@/hooks/useLayout'
import { layoutStyles } from '@/styles'

const TabsLayout = () => {
	const insets = useSafeAreaInsets()
	const isFocused = useIsFocused()
	const { hasSidebar } = useLayout()
	const isOnboardingDone = useSetting('onboardingDone')
	const hasRestoreOffer = useStore(useApp().backupCopy.store, ({ offer }) => offer !== null)

	if (!isOnboardingDone || hasRestoreOffer) return <Redirect href="/onboarding" />
	return (
		<View aria-hidden={!isFocused} collapsable={false} style={layoutStyles.fill}>
			<Tabs
				tabBar={(props) => <TabNavigation {...props} />}
				screenOptions={{
					headerShown: false,
					tabBarPosition: hasSidebar ? 'left' : 'bottom',
					sceneStyle: { paddingLeft: hasSidebar ? 0 : insets.left, paddingRight: insets.right },
				}}
			>
				{TABS.map(({ name }) => (
					<Tabs.Screen key={name} name={name} />
				))}
			</Tabs>
			<Prompts />
		</View>
	)
}

export default TabsLayout
