import type { Episode } from '@/types/episode'
import type { PodcastPrefs } from '@/types/podcast'
import { compareStrings } from '../text/compare'

/** A `publishedAt` in the future counts as the time the episode was first seen. */
export const getEffectiveDate = ({ publishedAt, firstSeenAt }: Episode): string =>
	publishedAt < firstSeenAt ? publishedAt : firstSeenAt

const compareAge = (first: Episode, second: Episode) =>
	compareStrings(getEffectiveDate(first), getEffectiveDate(second)) ||
	first.sequence - second.sequence

export const sortEpisodes = (episodes: Episode[], order: PodcastPrefs['order']): Episode[] =>
	[...episodes].sort(order === 'oldest' ? compareAge : (a, b) => compareAge(b, a))
