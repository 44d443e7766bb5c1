import type { SampleShow } from './shows'

const CUE_SEC = 6

const SENTENCES = [
	'We set out a little after seven, while the path was still wet.',
	'I had been told to bring boots, and I had not listened.',
	'Nobody listens the first time.',
	'You can see the old marker post from here, just left of the gate.',
	'My grandmother kept a notebook of all this.',
	'Does anyone still write it down?',
	'A few of us do, mostly out of habit.',
	'Then let us go and see what has changed.',
]

export const formatTimestamp = (totalSec: number): string =>
	new Date(totalSec * 1000).toISOString().slice(11, 23)

const listCues = (durationSec: number) =>
	Array.from({ length: Math.floor(durationSec / CUE_SEC) }, (_, index) => ({
		startTime: index * CUE_SEC,
		endTime: (index + 1) * CUE_SEC,
		speaker: index % 4 < 2 ? 'Mara' : 'Joel',
		body:
			index === 100
				? 'We stopped at the café by the slipway.'
				: SENTENCES[index % SENTENCES.length],
	}))

export const createTranscript = (format: SampleShow['transcript'], durationSec: number): string => {
	const cues = listCues(durationSec)
	if (format === 'json') return JSON.stringify({ version: '1.0.0', segments: cues })
	const blocks = cues.map(({ startTime, endTime, speaker, body }, index) => {
		const timing = `${formatTimestamp(startTime)} --> ${formatTimestamp(endTime)}`
		return format === 'vtt'
			? `${timing}\n<v ${speaker}>${body}`
			: `${index + 1}\n${timing.replaceAll('.', ',')}\n${speaker}: ${body}`
	})
	return `${format === 'vtt' ? 'WEBVTT\n\n' : ''}${blocks.join('\n\n')}\n`
}
