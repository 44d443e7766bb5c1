import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { formatClockTime } from '@/helpers/format'
import { useApp } from '@/hooks/useApp'
import { useSheet } from '@/hooks/useSheet'
import { MAX_NOTE_LENGTH, type Bookmark } from '@/types/bookmark'
import { Button, ButtonRow } from '../Controls/Button'
import { IconButton } from '../Controls/IconButton'
import { TextField } from '../Controls/TextField'

type BookmarkProps = { bookmark: Bookmark }

/** The note is saved as it is typed, so dismissing the sheet loses nothing. */
const BookmarkEditor = ({ bookmark }: BookmarkProps) => {
	const { t } = useTranslation()
	const { bookmarks } = useApp()
	const { closeSheet } = useSheet()
	const [note, setNote] = useState(bookmark.note)

	const changeNote = (text: string) => {
		setNote(text)
		bookmarks.setNote(bookmark.id, text)
	}

	const deleteBookmark = () => {
		bookmarks.removeWithUndo({ ...bookmark, note })
		closeSheet()
	}

	return (
		<>
			<TextField
				multiline
				autoCorrect
				autoCapitalize="sentences"
				maxLength={MAX_NOTE_LENGTH}
				label={t('bookmarks.note')}
				value={note}
				onChangeText={changeNote}
			/>
			<ButtonRow>
				<Button icon="trash-outline" label={t('common.delete')} onPress={deleteBookmark} />
				<Button isPrimary label={t('common.done')} onPress={closeSheet} />
			</ButtonRow>
		</>
	)
}

export const useBookmarkEditor = () => {
	const { t } = useTranslation()
	const { openSheet } = useSheet()
	return (bookmark: Bookmark): void =>
		openSheet(
			t('bookmarks.at', { time: formatClockTime(bookmark.positionSec) }),
			<BookmarkEditor bookmark={bookmark} />,
		)
}

export const EditBookmarkButton = ({ bookmark }: BookmarkProps) => {
	const { t } = useTranslation()
	const openEditor = useBookmarkEditor()
	const label = t('bookmarks.edit', { time: formatClockTime(bookmark.positionSec) })
	return (
		<IconButton
			icon="create-outline"
			size={20}
			color="quiet"
			label={label}
			onPress={() => openEditor(bookmark)}
		/>
	)
}
