import { parse as parseCaptions } from '@plussub/srt-vtt-parser'
import * as v from 'valibot'
import type { YieldIfBusy } from '@/types/async'
import type { TranscriptLine } from '@/types/listening'
import { createTypeGuard } from '@/types/schema'
import { iterateInSlices } from '../async'
import { parseClockTime } from '../feed/parseDuration'
import { decodeEntities } from '../xml/parseXml'

/** Word-by-word cues are joined until a sentence ends or the line has this length. */
const MIN_LINE_LENGTH = 80
const SENTENCE_END = /[.!?…。！？]["”’)]?$/
const VOICE_TAG = /<v(?:\.[^\s<>]*)?\s+([^<>]+)>/
const CUE_TAG = /<\/?(?:[vcibu]|ruby|rt|lang|font)(?:[.\s][^<>]*)?>|<[\d:.]+>/gi
const SPEAKER_PREFIX = /^([A-ZÀ-Þ][^\s:]*(?: [A-ZÀ-Þ\d][^\s:]*){0,3}): +/

const jsonTranscriptSchema = v.object({ segments: v.custom<unknown[]>(Array.isArray) })
const isSegment = createTypeGuard(
	v.object({
		startTime: v.union([v.number(), v.string()]),
		body: v.string(),
		speaker: v.nullish(v.string()),
	}),
)

const parseSegment = (segment: unknown): TranscriptLine | null => {
	if (!isSegment(segment)) return null
	const startSec = parseClockTime(String(segment.startTime))
	return startSec === null
		? null
		: { startSec, speaker: segment.speaker || null, text: segment.body }
}

/** Parses one WebVTT or SRT block. Headers, comments and malformed cues give null. */
const parseCueBlock = (block: string): TranscriptLine | null => {
	const timingLine = /^ *[\d:]+:\d\d([.,])\d{3} *--> *[\d:]+:\d\d[.,]\d{3}.*\n./m.exec(block)
	if (!timingLine) return null
	// The library selects its WebVTT or SRT parser by the header.
	const header = timingLine[1] === '.' ? 'WEBVTT\n\n' : ''
	const [cue] = parseCaptions(header + block.slice(timingLine.index)).entries
	if (!cue) return null

	const text = decodeEntities(cue.text.replace(CUE_TAG, '')).trim()
	const voice = VOICE_TAG.exec(cue.text)?.[1]
	const prefix = voice ? null : SPEAKER_PREFIX.exec(text)
	return {
		startSec: cue.from / 1000,
		speaker: voice ?? prefix?.[1] ?? null,
		text: text.slice(prefix?.[0].length),
	}
}

/** Parses WebVTT, SRT or Podcasting 2.0 JSON. `speaker` is set only where the speaker changes. */
export const parseTranscript = async (
	source: string,
	yieldIfBusy: YieldIfBusy,
): Promise<TranscriptLine[]> => {
	const lines: TranscriptLine[] = []
	let currentSpeaker: string | null = null

	const appendCue = (cue: TranscriptLine | null) => {
		const text = cue?.text.replace(/\s+/g, ' ').trim()
		if (!cue || !text) return
		const speaker = cue.speaker === currentSpeaker ? null : cue.speaker
		currentSpeaker = speaker ?? currentSpeaker
		const last = lines.at(-1)
		if (last && !speaker && last.text.length < MIN_LINE_LENGTH && !SENTENCE_END.test(last.text))
			last.text += ` ${text}`
		else lines.push({ startSec: Math.max(cue.startSec, last?.startSec ?? 0), speaker, text })
	}

	if (source.trimStart().startsWith('{')) {
		const { segments } = v.parse(jsonTranscriptSchema, JSON.parse(source))
		await iterateInSlices(segments, yieldIfBusy, (segment) => appendCue(parseSegment(segment)))
	} else {
		const blocks = source.replace(/\r\n?/g, '\n').split(/\n[ \t]*\n/)
		await iterateInSlices(blocks, yieldIfBusy, (block) => appendCue(parseCueBlock(block)))
	}
	if (lines.length === 0) throw new Error('Transcript source contains no cues')
	return lines
}
