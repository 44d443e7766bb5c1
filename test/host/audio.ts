import NodeID3 from 'node-id3'
import { listChapters } from './shows'

const SAMPLE_RATE = 16_000
const BITRATE_KBPS = 16
const FRAME_BYTES = 72
const FRAME_SEC = 0.036
const NOTE_SEMITONES = [0, 4, 7, 9, 7, 4, 2, 4]

/** Encodes eight quiet notes. The encoder uses no bit reservoir, so its frames can be repeated. */
export const encodeMelody = async (): Promise<Buffer> => {
	const { Mp3Encoder } = await import('@breezystack/lamejs')
	const samples = Int16Array.from({ length: SAMPLE_RATE * NOTE_SEMITONES.length }, (_, index) => {
		const frequency = 220 * 2 ** ((NOTE_SEMITONES[Math.floor(index / SAMPLE_RATE)] ?? 0) / 12)
		const noteSec = (index % SAMPLE_RATE) / SAMPLE_RATE
		const envelope = Math.min(1, noteSec * 50) * Math.exp(-4 * noteSec)
		return 5000 * envelope * Math.sin(2 * Math.PI * frequency * noteSec)
	})
	const encoder = new Mp3Encoder(1, SAMPLE_RATE, BITRATE_KBPS)
	return Buffer.concat([Buffer.from(encoder.encodeBuffer(samples)), Buffer.from(encoder.flush())])
}

/** A constant-bitrate MP3 that repeats `melody` for `durationSec`. */
export const createAudio = (melody: Buffer, durationSec: number): Buffer =>
	Buffer.alloc(Math.round(durationSec / FRAME_SEC) * FRAME_BYTES, melody)

export const createChapterTag = (durationSec: number): Buffer =>
	NodeID3.create({
		chapter: listChapters(durationSec).map(({ title, startSec }, index, chapters) => ({
			elementID: `chapter${index}`,
			startTimeMs: startSec * 1000,
			endTimeMs: (chapters[index + 1]?.startSec ?? durationSec) * 1000,
			tags: { title },
		})),
	})
