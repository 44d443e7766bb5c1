import { useSegments } from 'expo-router'
import { useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { sizes, spacing } from '@/constants/tokens'
import { useApp } from '@/hooks/useApp'
import { BottomBarsContext } from '@/hooks/useLayout'
import { IsSheetOpenContext } from '@/hooks/useSheet'
import { Banner } from '../Controls/Banner'
import { DIALOG_HEADER_HEIGHT } from '../Sheets/DialogParts'
import { Overlay } from './Overlay'

/** The transient notice, and the warning that stays while writes are failing. */
export const Notices = () => {
	const { t } = useTranslation()
	const { notices, database } = useApp()
	const insets = useSafeAreaInsets()
	const notice = useStore(notices.store, (state) => state.notice)
	const hasWriteError = useStore(database.store, (state) => state.hasWriteError)
	const bottomBars = useContext(BottomBarsContext)
	const isSheetOpen = useContext(IsSheetOpenContext)
	const [rootSegment] = useSegments()
	const areTabsInFront = rootSegment === '(tabs)' && !isSheetOpen
	if (!notice && !hasWriteError) return null

	// Elsewhere the controls are at the bottom, and the Close button is at the very top.
	const position = areTabsInFront
		? { bottom: bottomBars.height }
		: { top: insets.top + DIALOG_HEADER_HEIGHT }
	return (
		// A new key mounts the overlay again, above a modal or sheet that has opened since.
		<Overlay key={`${rootSegment} ${isSheetOpen}`}>
			<View style={[styles.container, position]}>
				{hasWriteError && (
					<Banner
						isFloating
						icon="warning"
						text={t('common.saveFailed')}
						actions={[{ label: t('common.retry'), onPress: database.flushWrites }]}
					/>
				)}
				{notice && (
					<Banner
						isFloating
						text={notice.text}
						actions={[{ label: notice.actionLabel, onPress: notices.runNoticeAction }]}
					/>
				)}
			</View>
		</Overlay>
	)
}

const styles = StyleSheet.create({
	container: {
		position: 'absolute',
		alignSelf: 'center',
		width: '100%',
		maxWidth: sizes.maxSheet,
		gap: spacing.sm,
		padding: spacing.sm,
		pointerEvents: 'box-none',
	},
})
