import { StyleSheet, View } from 'react-native'
import { LibraryPane } from '@/components/Library/LibraryPane'
import { TabStack } from '@/components/Shell/TabStack'
import { sizes } from '@/constants/tokens'
import { useLayout } from '@/hooks/useLayout'
import { usePalette } from '@/hooks/usePalette'

export const unstable_settings = { anchor: 'index' }

const LibraryLayout = () => {
	const palette = usePalette()
	const { hasTwoPanes } = useLayout()
	return (
		<View style={styles.panes}>
			{hasTwoPanes && (
				<View style={[styles.listPane, { borderColor: palette.separator }]}>
					<LibraryPane />
				</View>
			)}
			<TabStack />
		</View>
	)
}

const styles = StyleSheet.create({
	panes: { flex: 1, flexDirection: 'row' },
	listPane: { width: sizes.libraryPane, borderRightWidth: StyleSheet.hairlineWidth },
})

export default LibraryLayout
