export type CarRow = {
	id: string
	title: string
	subtitle: string
	/** A local file URI. */
	artworkUri: string | null
	/** The fraction played, from 0 to 1, or null if the episode is not started. */
	progress: number | null
	isPlaying: boolean
	/** If true, `id` is the id of the list that the row opens. */
	isBrowsable: boolean
}

export type CarList = { id: string; title: string; emptyText: string; rows: CarRow[] }

export type CarTab = { id: 'queue' | 'library' | 'travel'; title: string }

export type CarNowPlaying = {
	episodeKey: string
	title: string
	subtitle: string
	artworkUri: string | null
	isPlaying: boolean
	/** The position when this value was sent; the car extrapolates it with `speed`. */
	positionSec: number
	durationSec: number | null
	speed: number
	labels: { skipBack: string; skipForward: string; speed: string; upNext: string }
}

export type CarLimits = { maxTabCount: number; maxRowCount: number }

export type CarCommand = 'play' | 'pause' | 'skipBack' | 'skipForward' | 'cycleSpeed'
