import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useMemo } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { SheetHost } from '@/components/Sheets/SheetHost'
import { BottomBarsProvider } from '@/components/Shell/BottomBarsProvider'
import { Notices } from '@/components/Shell/Notices'
import { palettes } from '@/constants/tokens'

import { usePalette } from '@/hooks/usePalette'

const MODAL_ROUTES = ['episode/[key]', 'import', 'pack', 'up-next', 'whats-new']

const OVERLAY_OPTIONS = {
	presentation: 'transparentModal',
	contentStyle: { backgroundColor: 'transparent' },
} as const

const RootStack = () => {
	const isMotionReduced = useReducedMotion()
	return (
		<Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
			<Stack.Screen name="index" />
			<Stack.Screen
				name="player"
				options={{ ...OVERLAY_OPTIONS, animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
			/>
			{MODAL_ROUTES.map((name) => (
				<Stack.Screen key={name} name={`(modals)/${name}`} options={OVERLAY_OPTIONS} />
			))}
		</Stack>
	)
}

const RootLayout = () => {
	const palette = usePalette()
	const theme = useMemo(() => {
		const baseTheme = palette === palettes.dark ? DarkTheme : DefaultTheme
		return { ...baseTheme, colors: { ...baseTheme.colors, background: palette.page } }
	}, [palette])

	return (
		<ThemeProvider value={theme}>
			<StatusBar style="auto" />
			<BottomBarsProvider>
				<SheetHost overlay={<Notices />}>
					<RootStack />
				</SheetHost>
			</BottomBarsProvider>
		</ThemeProvider>
	)
}

export default RootLayout
