import { coalesceCalls } from '@/helpers/async'
import { formatSpeed } from '@/helpers/format'
import { t } from '@/locales'
import type { Core } from '../core'
import type { PlayerState } from '../player/state'
import type { CarDependencies } from './menu'

/** A larger step between two status events is a seek. */
const MAX_TICK_SEC = 3

/** False for a position tick, which the car extrapolates. */
export const isNowPlayingChanged = (state: PlayerState, previous: PlayerState): boolean =>
	state.episode !== previous.episode ||
	state.isPlaying !== previous.isPlaying ||
	state.isBuffering !== previous.isBuffering ||
	state.speed !== previous.speed ||
	state.durationSec !== previous.durationSec ||
	Math.abs(state.positionSec - previous.positionSec) > MAX_TICK_SEC

export const createNowPlayingSender = (
	{ services, podcasts }: Core,
	{ player, artwork }: CarDependencies,
) =>
	coalesceCalls(async () => {
		const artworkUri = await artwork.loadUri(player.store.getState().episode?.podcastId ?? '')
		const { episode, isPlaying, positionSec, durationSec, speed } = player.store.getState()
		services.car.setNowPlaying(
			episode && {
				episodeKey: episode.key,
				title: episode.title,
				subtitle: podcasts.getPodcast(episode.podcastId)?.title ?? '',
				artworkUri,
				isPlaying,
				positionSec,
				durationSec: durationSec ?? episode.durationSec,
				speed,
				labels: {
					skipBack: t('player.skipBack'),
					skipForward: t('player.skipForward'),
					speed: formatSpeed(speed),
					upNext: t('player.upNext'),
				},
			},
		)
	})
