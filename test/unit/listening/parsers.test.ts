import { asyncNoop } from 'es-toolkit'
import {
	getId3TagSize,
	parseId3Chapters,
	parseJsonChapters,
	parsePodloveChapters,
} from '@/helpers/listening/parseChapters'
import { parseTranscript } from '@/helpers/listening/parseTranscript'
import { splitNotes } from '@/helpers/listening/splitNotes'
import { createChapterTag } from '../../host/audio'
import { listChapters } from '../../host/shows'

describe('chapters', () => {
	test('Podlove chapters are sorted, and those without a time are dropped', () => {
		const xml =
			'<psc:chapter start="1:30.5" title="B &amp; C"/><psc:chapter start="0"/><psc:chapter start="later" title="D"/>'
		expect(parsePodloveChapters(xml)).toEqual([
			{ startSec: 0, title: 'Chapter 1' },
			{ startSec: 90.5, title: 'B & C' },
		])
	})

	test('JSON chapters outside the table of contents are dropped', () => {
		const chapters = [
			{ startTime: '0', title: 'A' },
			{ startTime: 5, toc: false },
		]
		expect(parseJsonChapters(JSON.stringify({ chapters }))).toEqual([{ startSec: 0, title: 'A' }])
	})

	test('ID3 chapters are read from the tag alone', async () => {
		const tag = createChapterTag(1000)
		expect(getId3TagSize(tag)).toBe(tag.length)
		expect(await parseId3Chapters(tag)).toEqual(listChapters(1000))
	})
})

describe('transcripts', () => {
	const vtt =
		'WEBVTT\nKind: captions\n\nNOTE a comment\n\nintro\n00:01.000 --> 00:04.000 align:start\n<v Ann>Salt &amp;\n<i>pepper</i>.\n\n01:00:00.500 --> 01:00:02.000\n<v.loud Bo>Yes.</v>\n'
	const srt =
		'1\n00:00:01,000 --> 00:00:04,000\nAnn: Salt &\npepper.\n\n2\n01:00:00,500 --> 01:00:02,000\nBo: Yes.\n'
	const words = [
		[1, 'Ann', 'Salt'],
		[2, 'Ann', '&'],
		[3, 'Ann', 'pepper.'],
		[3600.5, 'Bo', 'Yes.'],
	]
	const json = JSON.stringify({
		segments: words.map(([startTime, speaker, body]) => ({ startTime, speaker, body })),
	})

	test.each([
		['WebVTT', vtt],
		['SRT', srt],
		['SRT with CRLF line ends', srt.replaceAll('\n', '\r\n')],
		['SRT with decimal points', srt.replaceAll(',', '.')],
		['SRT with an empty cue', `0\n00:00:00,000 --> 00:00:01,000\n\n${srt}`],
		['word-by-word JSON', json],
	])('%s gives timed lines with speakers', async (_name, source) => {
		expect(await parseTranscript(source, asyncNoop)).toEqual([
			{ startSec: 1, speaker: 'Ann', text: 'Salt & pepper.' },
			{ startSec: 3600.5, speaker: 'Bo', text: 'Yes.' },
		])
	})

	test.each(['', '<html></html>', '{"segments": 1}', '{"segments": ['])(
		'%j is rejected',
		(source) => expect(parseTranscript(source, asyncNoop)).rejects.toThrow(),
	)
})

test.each([
	[
		'At 12:30, and (1:02:03).',
		[
			{ text: '12:30', positionSec: 750 },
			{ text: '1:02:03', positionSec: 3723 },
		],
	],
	['Live at 7:30 pm, 16:9 video, score 3:75, after the end 9:00:00', []],
	[
		'See (https://a.test/x_(y)?t=1:20).',
		[{ text: 'https://a.test/x_(y)?t=1:20', url: 'https://a.test/x_(y)?t=1:20' }],
	],
	['Or www.a.test, never javascript:run()', [{ text: 'www.a.test', url: 'https://www.a.test' }]],
])('the notes %j have the links %j', (notes, links) => {
	const segments = splitNotes(notes, 7200)
	expect(segments.filter((segment) => Object.keys(segment).length > 1)).toEqual(links)
	expect(segments.map(({ text }) => text).join('')).toBe(notes)
})
