import { createStore } from 'zustand/vanilla'
import { createEmitter } from '@/helpers/emitter'
import { t } from '@/locales'
import type { Services } from '@/service'
import type { Episode, EpisodeKey } from '@/types/episode'
import type { ErrorCode } from '@/types/errors'
import { createDatabase } from './database'
import { createDevice } from './device'
import { createEpisodes } from './episodes'
import { createTitleIndex } from './episodes/titleIndex'
import { createLogins } from './logins'
import { createNotices } from './notices'
import { createPlayerStore } from './player/state'
import { createPodcasts } from './podcasts'
import { createPreferences } from './preferences'
import { createProgress } from './progress'
import { createReferences } from './references'
import { createSettings } from './settings'

/** The state that every feature shares. */
export const createCore = (services: Services) => {
	const notices = createNotices(services.clock)
	const valueDamaged = createEmitter()
	valueDamaged.addListener(() => notices.showNotice(t('errors.storageValueDamaged')))
	const database = createDatabase(services, valueDamaged.emitEvent)
	const device = createDevice(services)
	const podcasts = createPodcasts(database)
	const titleIndex = createTitleIndex(database, device.yieldIfBusy)

	return {
		services,
		notices,
		database,
		device,
		podcasts,
		titleIndex,
		settings: createSettings(database, services.clock),
		preferences: createPreferences(database),
		logins: createLogins(services.keychain, podcasts),
		episodes: createEpisodes(database, podcasts, device.yieldIfBusy),
		progress: createProgress(database, podcasts, titleIndex),
		references: createReferences(),
		playerStore: createPlayerStore(),
		launchStore: createStore<{ isReady: boolean; errorCode: ErrorCode | null }>(() => ({
			isReady: false,
			errorCode: null,
		})),
		/** Listeners run synchronously, so their writes join the emitter's batch. */
		events: {
			/** Unplayed episodes that a refresh found, newest first, without any back catalogue. */
			episodesPublished: createEmitter<{ podcastId: string; episodes: Episode[] }>(),
			/** Emitted after the next episode, if any, has replaced the finished one. */
			episodeFinished: createEmitter<Episode>(),
			valueDamaged,
			downloadFinished: createEmitter<EpisodeKey>(),

			podcastUnsubscribed: createEmitter<{ podcastId: string; isRemote: boolean }>(),
		},
	}
}

export type Core = ReturnType<typeof createCore>
