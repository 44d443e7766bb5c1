import { removeTrackingPrefixes } from '../url/trackingPrefix'

type EpisodeIdentity = { enclosureUrl: string; title: string; publishedAt: string | null }

const getAudioIdentity = ({ enclosureUrl }: EpisodeIdentity) =>
	removeTrackingPrefixes(enclosureUrl).replace(/^https?:/i, '')

const getTitleIdentity = ({ title, publishedAt }: EpisodeIdentity) =>
	`${publishedAt?.slice(0, 'yyyy-mm-dd'.length)} ${title}`

/** The strictest identity comes first, so that episodes sharing one audio file pair correctly. */
const IDENTITY_FUNCTIONS = [
	(episode: EpisodeIdentity) => getAudioIdentity(episode) + getTitleIdentity(episode),
	getAudioIdentity,
	getTitleIdentity,
]

/** Pairs each of `sources` with at most one of `candidates`: same audio URL, or title and day. */
export const matchEpisodes = <Source extends EpisodeIdentity, Candidate extends EpisodeIdentity>(
	sources: Source[],
	candidates: Candidate[],
): Map<Source, Candidate> => {
	const matches = new Map<Source, Candidate>()
	const unmatched = new Set(candidates)
	for (const getIdentity of IDENTITY_FUNCTIONS) {
		if (unmatched.size === 0 || matches.size === sources.length) break
		const byIdentity = new Map([...unmatched].map((episode) => [getIdentity(episode), episode]))
		for (const source of sources) {
			const candidate = matches.has(source) ? undefined : byIdentity.get(getIdentity(source))
			if (candidate && unmatched.delete(candidate)) matches.set(source, candidate)
		}
	}
	return matches
}
