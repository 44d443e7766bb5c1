import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { spacing } from '@/constants/tokens'
import { formatClockTime } from '@/helpers/format'
import { useApp } from '@/hooks/useApp'
import { useCurrentIndex } from '@/hooks/usePlayerPosition'
import { useSheet } from '@/hooks/useSheet'
import { layoutStyles } from '@/styles'
import type { Chapter } from '@/types/listening'
import { Card } from '../Controls/Card'
import { CheckMark } from '../Controls/ChoiceList'
import { Text } from '../Controls/Text'
import { Touchable } from '../Controls/Touchable'

const ChapterList = () => {
	const { t } = useTranslation()
	const app = useApp()
	const { closeSheet } = useSheet()
	const { chapters, skippedStarts } = useStore(app.chapters.store)
	const currentIndex = useCurrentIndex(chapters)

	const jumpToChapter = (chapter: Chapter) => {
		if (skippedStarts.includes(chapter.startSec)) app.chapters.toggleSkipped(chapter)
		app.player.seekToPosition(chapter.startSec)
		closeSheet()
	}

	return (
		<Card title={t('chapters.hint')}>
			{chapters.map((chapter, index) => {
				const { startSec, title } = chapter
				const isIncluded = !skippedStarts.includes(startSec)
				const idleColor = isIncluded ? 'text' : 'quiet'
				return (
					<View key={startSec} style={styles.row}>
						<Touchable onPress={() => jumpToChapter(chapter)} style={styles.chapter}>
							<Text color={index === currentIndex ? 'accent' : idleColor}>{title}</Text>
							<Text variant="caption" color="quiet">
								{formatClockTime(startSec)}
							</Text>
						</Touchable>
						<Touchable
							role="checkbox"
							aria-checked={isIncluded}
							aria-label={t('chapters.include', { title })}
							onPress={() => app.chapters.toggleSkipped(chapter)}
							style={layoutStyles.center}
						>
							<CheckMark isChecked={isIncluded} />
						</Touchable>
					</View>
				)
			})}
		</Card>
	)
}

/** Names the current chapter and opens the list. It renders nothing for an episode without any. */
export const CurrentChapter = () => {
	const { t } = useTranslation()
	const { openSheet } = useSheet()
	const { chapters, hasLoadFailed } = useStore(useApp().chapters.store)
	const index = useCurrentIndex(chapters)
	const title = chapters[index]?.title

	if (hasLoadFailed)
		return (
			<Text variant="caption" color="quiet" isCentered>
				{t('chapters.unavailable')}
			</Text>
		)
	if (chapters.length === 0) return null
	const label = title
		? t('chapters.current', { number: index + 1, totalCount: chapters.length, title })
		: ''
	return (
		<Touchable
			aria-label={`${t('chapters.title')} ${label}`}
			onPress={() => openSheet(t('chapters.title'), <ChapterList />)}
		>
			<Text variant="smallLabel" isCentered numberOfLines={2}>
				{label || t('chapters.title')}
			</Text>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	row: { ...layoutStyles.row, paddingRight: spacing.xs },
	chapter: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.sm },
})
