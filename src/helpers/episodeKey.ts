import type { EpisodeKey } from '@/types/episode'
import { HASH_LENGTH, hashText } from './hash'

export const joinEpisodeKey = (podcastId: string, episodeHash: string): EpisodeKey =>
	`${podcastId}-${episodeHash}`

export const createEpisodeKey = (podcastId: string, episodeId: string): EpisodeKey =>
	joinEpisodeKey(podcastId, hashText(episodeId))

export const getPodcastId = (key: EpisodeKey): string => key.slice(0, HASH_LENGTH)

export const getEpisodeHash = (key: EpisodeKey): string => key.slice(HASH_LENGTH + 1)

export const replacePodcastId = (key: EpisodeKey, podcastId: string): EpisodeKey =>
	joinEpisodeKey(podcastId, getEpisodeHash(key))
