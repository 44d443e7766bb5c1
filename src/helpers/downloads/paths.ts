import type { Episode, EpisodeKey } from '@/types/episode'

export const AUDIO_DIRECTORY = 'audio'

// AVPlayer selects a parser by file extension, and feeds often declare the wrong type.
const EXTENSIONS_BY_SIGNATURE: [RegExp, string][] = [
	[/^[^]{4}ftyp/, 'm4a'],
	[/^OggS/, 'ogg'],
	[/^fLaC/, 'flac'],
	[/^RIFF/, 'wav'],
	[/^FORM/, 'aiff'],
	[/^\xff[\xf0\xf1\xf8\xf9]/, 'aac'],
]

export const getPartialPath = (key: EpisodeKey): string => `${AUDIO_DIRECTORY}/${key}.part`

/** The final path of `episode`, whose file starts with the bytes in `head`. */
export const getAudioPath = (episode: Episode, head: Uint8Array): string => {
	const signature = String.fromCharCode(...head.subarray(0, 8))
	const detected = EXTENSIONS_BY_SIGNATURE.find(([pattern]) => pattern.test(signature))?.[1]
	const extension = detected ?? (episode.enclosureType.endsWith('aac') ? 'aac' : 'mp3')
	return `${AUDIO_DIRECTORY}/${episode.key}.${extension}`
}
