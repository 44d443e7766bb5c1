export type Chapter = { startSec: number; title: string }

export type TranscriptLine = { startSec: number; speaker: string | null; text: string }
