import { FlashList, type FlashListProps } from '@shopify/flash-list'
import { useContext, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/tokens'
import { BottomBarsContext } from '@/hooks/useLayout'
import { layoutStyles } from '@/styles'

/** The last child of scrolling content, which keeps its end clear of the mini bar and tab bar. */
export const BottomSpacer = () => {
	const { height } = useContext(BottomBarsContext)
	return <View style={{ height: height + spacing.lg }} />
}

export const ScreenList = <Item,>(props: FlashListProps<Item>) => (
	<FlashList
		keyboardShouldPersistTaps="handled"
		keyboardDismissMode="on-drag"
		maintainVisibleContentPosition={{ disabled: true }}
		ListFooterComponent={BottomSpacer}
		{...props}
	/>
)

type ScreenScrollViewProps = { children: ReactNode }

export const ScreenScrollView = ({ children }: ScreenScrollViewProps) => (
	<ScrollView>
		<View style={styles.content}>{children}</View>
		<BottomSpacer />
	</ScrollView>
)

const styles = StyleSheet.create({ content: { ...layoutStyles.margins, gap: 20 } })
