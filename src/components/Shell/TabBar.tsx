import { BlurView } from 'expo-blur'
import { Platform, StyleSheet, useColorScheme, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { radius, spacing } from '@/constants/tokens'
import { usePalette } from '@/hooks/usePalette'
import { layoutStyles } from '@/styles'
import { Icon, type IconName } from '../Controls/Icon'
import { Text } from '../Controls/Text'
import { Touchable } from '../Controls/Touchable'

export type TabItem = { icon: IconName; label: string; isSelected: boolean; onPress: () => void }

/** VoiceOver has no tab role; it reads the buttons of a "tabbar" as tabs. */
export const TAB_ROLES =
	Platform.OS === 'ios'
		? ({ list: 'tabbar', item: 'button' } as const)
		: ({ list: 'tablist', item: 'tab' } as const)

type TabBarProps = { items: TabItem[] }

export const TabBar = ({ items }: TabBarProps) => {
	const palette = usePalette()
	const insets = useSafeAreaInsets()
	const tint = useColorScheme() === 'dark' ? 'dark' : 'light'
	return (
		<BlurView intensity={90} tint={tint} style={styles.blur}>
			<View
				accessibilityRole={TAB_ROLES.list}
				style={[
					styles.tabs,
					{ backgroundColor: palette.tabBar, paddingBottom: Math.max(insets.bottom, spacing.sm) },
				]}
			>
				{items.map(({ icon, label, isSelected, onPress }) => {
					const color = isSelected ? 'accent' : 'quiet'
					return (
						<Touchable
							key={label}
							role={TAB_ROLES.item}
							aria-label={label}
							aria-selected={isSelected}
							accessibilityShowsLargeContentViewer
							accessibilityLargeContentTitle={label}
							onPress={onPress}
							style={[layoutStyles.center, styles.tab]}
						>
							<Icon name={icon} size={24} color={color} />
							<Text variant="tab" color={color} allowFontScaling={false}>
								{label}
							</Text>
						</Touchable>
					)
				})}
			</View>
		</BlurView>
	)
}

const styles = StyleSheet.create({
	blur: {
		borderTopLeftRadius: radius.sheet,
		borderTopRightRadius: radius.sheet,
		overflow: 'hidden',
	},
	tabs: { flexDirection: 'row', paddingTop: spacing.sm },
	tab: { flex: 1, gap: 2 },
})
