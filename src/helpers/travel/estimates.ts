import type { Episode } from '@/types/episode'

const TYPICAL_BYTES_PER_SECOND = 16_000
const TYPICAL_DURATION_SEC = 45 * 60
/** Publishers write placeholders such as 0 or 1 as the enclosure length. */
const MIN_PLAUSIBLE_BYTES = 10_000

const getDeclaredBytes = ({ enclosureBytes }: Episode) =>
	enclosureBytes !== null && enclosureBytes >= MIN_PLAUSIBLE_BYTES ? enclosureBytes : null

export const estimateBytes = (episode: Episode): number =>
	getDeclaredBytes(episode) ??
	(episode.durationSec ?? TYPICAL_DURATION_SEC) * TYPICAL_BYTES_PER_SECOND

export const estimateDurationSec = (episode: Episode): number =>
	episode.durationSec ?? estimateBytes(episode) / TYPICAL_BYTES_PER_SECOND
