import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import Ionicons from '@expo/vector-icons/Ionicons'
import { useFonts } from 'expo-font'
import { SplashScreen } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { StyleSheet, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useStore } from 'zustand'
import { palettes } from '@/constants/tokens'
import { AppContext } from '@/hooks/useApp'
import { PaletteContext } from '@/hooks/usePalette'
import { i18n, t } from '@/locales'
import type { App } from '@/store'
import { ErrorState } from '../Controls/EmptyState'

type AppProviderProps = { app: App; children: ReactNode }

const FONTS = {
	Inter_400Regular,
	Inter_500Medium,
	Inter_600SemiBold,
	Inter_700Bold,
	...Ionicons.font,
}

/** Renders `children` once the library and fonts have loaded; the splash screen shows until then. */
export const AppProvider = ({ app, children }: AppProviderProps) => {
	const palette = palettes[useColorScheme() === 'dark' ? 'dark' : 'light']
	const [areFontsLoaded, fontError] = useFonts(FONTS)
	const { isReady, errorCode } = useStore(app.launchStore)

	useEffect(() => {
		if (errorCode) SplashScreen.hide()
	}, [errorCode])

	if (!(areFontsLoaded || fontError) || !(isReady || errorCode)) return null
	return (
		<AppContext value={app}>
			<I18nextProvider i18n={i18n}>
				<PaletteContext value={palette}>
					<GestureHandlerRootView style={[styles.root, { backgroundColor: palette.page }]}>
						{errorCode ? (
							<ErrorState
								title={t('common.launchFailed')}
								hint={t(`errors.${errorCode}`)}
								onRetry={() => void app.launchApp()}
							/>
						) : (
							children
						)}
					</GestureHandlerRootView>
				</PaletteContext>
			</I18nextProvider>
		</AppContext>
	)
}

const styles = StyleSheet.create({
	root: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
})
