import { sortBy, uniqBy } from 'es-toolkit'
import * as v from 'valibot'
import { t } from '@/locales'
import type { Chapter } from '@/types/listening'
import { cleanTitle } from '../feed/feedText'
import { parseClockTime } from '../feed/parseDuration'
import { getAttribute, parseXml } from '../xml/parseXml'

export const ID3_HEADER_BYTES = 10

const MAX_CHAPTER_COUNT = 1000

const jsonChaptersSchema = v.object({
	chapters: v.array(
		v.object({
			startTime: v.union([v.number(), v.string()]),
			title: v.nullish(v.string()),
			toc: v.nullish(v.boolean()),
		}),
	),
})

const normalizeChapters = (
	entries: { startSec: number | null; title?: string | null }[],
): Chapter[] => {
	const timed = entries.flatMap(({ startSec, title }) =>
		startSec === null ? [] : [{ startSec, title }],
	)
	return sortBy(
		uniqBy(timed, ({ startSec }) => startSec),
		['startSec'],
	)
		.slice(0, MAX_CHAPTER_COUNT)
		.map(({ startSec, title }, index) => ({
			startSec,
			title: cleanTitle(title ?? '').trim() || t('chapters.untitled', { number: index + 1 }),
		}))
}

export const parsePodloveChapters = (xml: string): Chapter[] =>
	normalizeChapters(
		parseXml(xml).map((element) => ({
			startSec: parseClockTime(getAttribute(element, 'start')),
			title: getAttribute(element, 'title'),
		})),
	)

/** Podcasting 2.0 chapters. An entry with `toc: false` only changes the picture and is omitted. */
export const parseJsonChapters = (json: string): Chapter[] =>
	normalizeChapters(
		v
			.parse(jsonChaptersSchema, JSON.parse(json))
			.chapters.filter(({ toc }) => toc !== false)
			.map(({ startTime, title }) => ({ startSec: parseClockTime(String(startTime)), title })),
	)

/** The size of the ID3v2 tag that starts with `header`, or 0 if there is none. */
export const getId3TagSize = (header: Uint8Array): number => {
	if (String.fromCharCode(...header.subarray(0, 3)) !== 'ID3') return 0
	return (
		ID3_HEADER_BYTES +
		header.subarray(6, ID3_HEADER_BYTES).reduce((size, byte) => size * 128 + byte, 0)
	)
}

export const parseId3Chapters = async (tag: Uint8Array): Promise<Chapter[]> => {
	// Imported on first use, to keep this large library out of the launch.
	const { parseBuffer } = await import('music-metadata')
	const { format } = await parseBuffer(
		tag,
		{ mimeType: 'audio/mpeg' },
		{ skipCovers: true, skipPostHeaders: true },
	)
	return normalizeChapters(
		(format.chapters ?? []).map(({ start, timeScale = 1, title }) => ({
			startSec: start / timeScale,
			title,
		})),
	)
}
