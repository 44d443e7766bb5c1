import { LinearGradient } from 'expo-linear-gradient'
import { router, usePathname } from 'expo-router'
import type { BottomTabBarProps } from 'expo-router/js-tabs'
import { useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { sizes } from '@/constants/tokens'
import { BottomBarsContext, useLayout } from '@/hooks/useLayout'
import { usePalette } from '@/hooks/usePalette'
import { MiniBar } from '../Player/MiniBar'
import { Sidebar } from './Sidebar'
import { TabBar, type TabItem } from './TabBar'

export const TABS = [
	{ name: 'library', icon: 'albums' },
	{ name: 'queue', icon: 'list' },
	{ name: 'travel', icon: 'airplane' },
	{ name: 'downloads', icon: 'arrow-down-circle' },
	{ name: 'settings', icon: 'settings' },
] as const

/** The tab bar or the sidebar, by window width, and the mini bar. */
export const TabNavigation = ({ state, emitter, navigateToTab, insets }: BottomTabBarProps) => {
	const { t } = useTranslation()
	const palette = usePalette()
	const { hasSidebar } = useLayout()
	const bottomBars = useContext(BottomBarsContext)
	const isSearchSelected = usePathname() === '/library/search' && hasSidebar

	const tabItems = TABS.map(({ name, icon }): TabItem => {
		const routeKey = state.routes.find((route) => route.name === name)?.key ?? name
		const isFocused = state.routes[state.index]?.name === name
		const onPress = () => {
			emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true })
			if (!isFocused) navigateToTab(routeKey)
		}
		return { icon, label: t(`${name}.title`), isSelected: isFocused && !isSearchSelected, onPress }
	})
	const searchItem: TabItem = {
		icon: 'search',
		label: t('search.title'),
		isSelected: isSearchSelected,
		onPress: () => router.navigate('/library/search', { withAnchor: true }),
	}

	return (
		<>
			{hasSidebar && (
				<Sidebar items={[...tabItems.slice(0, 1), searchItem, ...tabItems.slice(1)]} />
			)}
			<View
				onLayout={({ nativeEvent }) => bottomBars.setHeight(nativeEvent.layout.height)}
				style={[
					styles.bottomBars,
					hasSidebar && {
						left: sizes.sidebar + insets.left,
						right: insets.right,
						paddingBottom: insets.bottom,
					},
				]}
			>
				<LinearGradient
					colors={[`${palette.page}00`, palette.page]}
					locations={[0, 0.5]}
					style={styles.fade}
				/>
				<MiniBar />
				{!hasSidebar && <TabBar items={tabItems} />}
			</View>
		</>
	)
}

const styles = StyleSheet.create({
	fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
	bottomBars: {
		position: 'absolute',
		left: 0,
		right: 0,
		bottom: 0,
		zIndex: 1,
		pointerEvents: 'box-none',
	},
})
