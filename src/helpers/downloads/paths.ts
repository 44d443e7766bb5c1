import type { EpisodeKey } from '@/types/episode'

export const AUDIO_DIRECTORY = 'audio'

export const getAudioPath = (key: EpisodeKey, extension: string): string =>
	`${AUDIO_DIRECTORY}/${key}.${extension}`

export const getPartialPath = (key: EpisodeKey): string => getAudioPath(key, 'part')
