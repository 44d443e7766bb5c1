import { hashText } from '@/helpers/hash'
import { formatIsoDate } from '@/helpers/time'
import { t } from '@/locales'
import { bookmarkSchema, MAX_NOTE_LENGTH, type Bookmark } from '@/types/bookmark'
import type { EpisodeKey } from '@/types/episode'
import type { Core } from '../core'
import { createTable } from '../database/table'

/** A bookmark keeps its episode stored, through Full refresh and unsubscribing. */
export const createBookmarks = ({ services: { clock }, database, notices, references }: Core) => {
	const table = createTable(database, {
		name: 'bookmarks',
		bucketCount: 4,
		rowSchema: bookmarkSchema,
	})
	const saveBookmarks = (bookmarks: Bookmark[]) =>
		table.setRows(bookmarks.map((bookmark) => [bookmark.id, bookmark]))

	references.addHolder({
		listKeys: () => table.listRows().map(({ episodeKey }) => episodeKey),
		replaceKeys: (keyChanges) =>
			saveBookmarks(
				table
					.listRows()
					.map((row) => ({ ...row, episodeKey: keyChanges.get(row.episodeKey) ?? row.episodeKey })),
			),
	})

	return {
		store: table.store,
		loadState: table.loadRows,
		listBookmarks: table.listRows,
		/** Returns the existing bookmark if there is one at the same second. */
		addBookmark: (episodeKey: EpisodeKey, exactPositionSec: number): Bookmark => {
			const positionSec = Math.floor(exactPositionSec)
			const id = hashText(`${episodeKey} ${positionSec}`)
			const createdAt = formatIsoDate(clock.getTime())
			const bookmark = table.getRow(id) ?? { id, episodeKey, positionSec, note: '', createdAt }
			saveBookmarks([bookmark])
			return bookmark
		},
		setNote: (id: string, note: string): void => {
			const bookmark = table.getRow(id)
			if (bookmark) saveBookmarks([{ ...bookmark, note: note.trim().slice(0, MAX_NOTE_LENGTH) }])
		},
		removeWithUndo: (bookmark: Bookmark): void => {
			table.setRow(bookmark.id, null)
			notices.showNotice(t('bookmarks.removed'), () => saveBookmarks([bookmark]))
		},
		/** Adds `bookmarks`, keeping any local bookmark that has a note. */
		mergeBookmarks: (bookmarks: Bookmark[]): void =>
			saveBookmarks(bookmarks.filter(({ id }) => !table.getRow(id)?.note)),
	}
}

export type Bookmarks = ReturnType<typeof createBookmarks>
