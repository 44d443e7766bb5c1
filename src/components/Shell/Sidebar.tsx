import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { fonts, radius, sizes, spacing } from '@/constants/tokens'
import { usePalette } from '@/hooks/usePalette'
import { layoutStyles } from '@/styles'
import { Icon } from '../Controls/Icon'
import { Text } from '../Controls/Text'
import { Touchable } from '../Controls/Touchable'
import { TAB_ROLES, type TabItem } from './TabBar'

type SidebarProps = { items: TabItem[] }

export const Sidebar = ({ items }: SidebarProps) => {
	const { t } = useTranslation()
	const palette = usePalette()
	const insets = useSafeAreaInsets()
	return (
		<View
			style={{
				width: sizes.sidebar + insets.left,
				paddingLeft: insets.left,
				paddingTop: Math.max(insets.top, spacing.lg),
				backgroundColor: palette.card,
			}}
		>
			<ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
				<Text variant="title" maxFontSizeMultiplier={1.4} numberOfLines={1} style={styles.appName}>
					{t('common.appName')}
				</Text>
				<View accessibilityRole={TAB_ROLES.list}>
					{items.map(({ icon, label, isSelected, onPress }) => (
						<Touchable
							key={label}
							role={TAB_ROLES.item}
							aria-label={label}
							aria-selected={isSelected}
							onPress={onPress}
							style={[styles.item, isSelected && { backgroundColor: palette.page }]}
						>
							<Icon name={icon} size={20} color={isSelected ? 'accent' : 'quiet'} />
							<Text color={isSelected ? 'accent' : 'text'} style={styles.label}>
								{label}
							</Text>
						</Touchable>
					))}
				</View>
			</ScrollView>
		</View>
	)
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: spacing.md },
	appName: { paddingHorizontal: spacing.md, paddingTop: spacing.lg, marginBottom: 20 },
	item: {
		...layoutStyles.row,
		flexWrap: 'wrap',
		columnGap: spacing.md,
		padding: spacing.md,
		borderRadius: radius.large,
	},
	label: { fontFamily: fonts.medium },
})
