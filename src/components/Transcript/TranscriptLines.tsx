import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { fonts, radius, spacing } from '@/constants/tokens'
import { usePalette } from '@/hooks/usePalette'
import { layoutStyles } from '@/styles'
import type { TranscriptLine } from '@/types/listening'
import { Button } from '../Controls/Button'
import { Text } from '../Controls/Text'
import { Touchable } from '../Controls/Touchable'

type TranscriptLinesProps = {
	lines: TranscriptLine[]
	/** The line to highlight and follow, or -1. */
	currentIndex: number
	onSelect: (line: TranscriptLine) => void
}

const AUTO_SCROLL_MS = 1500

/** Follows the audio until the user scrolls the list. */
export const TranscriptLines = ({ lines, currentIndex, onSelect }: TranscriptLinesProps) => {
	const { t } = useTranslation()
	const palette = usePalette()
	const isMotionReduced = useReducedMotion()
	const listRef = useRef<FlashListRef<TranscriptLine>>(null)
	const autoScrollEndMs = useRef(Infinity)
	const [initialIndex] = useState(currentIndex > 0 ? currentIndex : undefined)
	const [isLoaded, setIsLoaded] = useState(false)
	const [isFollowing, setIsFollowing] = useState(true)

	useEffect(() => {
		if (!isLoaded || !isFollowing || currentIndex < 0) return
		autoScrollEndMs.current = performance.now() + AUTO_SCROLL_MS
		void listRef.current?.scrollToIndex({
			index: currentIndex,
			viewPosition: 0.3,
			animated: !isMotionReduced,
		})
	}, [currentIndex, isFollowing, isLoaded, isMotionReduced])

	const selectLine = (line: TranscriptLine) => {
		onSelect(line)
		setIsFollowing(true)
	}

	return (
		<View style={layoutStyles.fill}>
			<FlashList
				ref={listRef}
				data={lines}
				initialScrollIndex={initialIndex}
				keyboardShouldPersistTaps="handled"
				onLoad={() => setIsLoaded(true)}
				onScrollBeginDrag={() => setIsFollowing(false)}
				// A screen reader or a wheel scrolls without a drag.
				onScroll={() => performance.now() > autoScrollEndMs.current && setIsFollowing(false)}
				ListEmptyComponent={
					<Text color="quiet" isCentered>
						{t('library.noMatches')}
					</Text>
				}
				renderItem={({ item, index }) => {
					const isCurrent = index === currentIndex
					return (
						<Touchable
							testID={isCurrent ? 'current-line' : 'line'}
							onPress={() => selectLine(item)}
							style={[styles.line, isCurrent && { backgroundColor: palette.card }]}
						>
							{item.speaker && (
								<Text variant="smallLabel" color="accent">
									{item.speaker}
								</Text>
							)}
							<Text variant="heading" color={isCurrent ? 'text' : 'quiet'} style={styles.text}>
								{item.text}
							</Text>
						</Touchable>
					)
				}}
			/>
			{!isFollowing && currentIndex >= 0 && (
				<View style={styles.followButton}>
					<Button
						isPrimary
						icon="locate"
						label={t('transcript.follow')}
						onPress={() => setIsFollowing(true)}
					/>
				</View>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	line: {
		justifyContent: 'center',
		marginHorizontal: spacing.md,
		paddingHorizontal: spacing.md,
		paddingVertical: spacing.sm,
		borderRadius: radius.large,
	},
	text: { fontFamily: fonts.medium },
	followButton: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
})
