import { once } from 'es-toolkit'
import { coalesceCalls } from '@/helpers/async'
import { getErrorCode } from '@/helpers/errors'
import type { Services } from '@/service'
import { createArtwork } from './artwork'
import { createAttachments } from './attachments'
import { createBackgroundRefresh } from './backgroundRefresh'
import { createCar } from './car'
import { createCore } from './core'
import { checkFormatVersion } from './database/version'
import { createDownloads } from './downloads'
import { createLibrary } from './library'
import { createBookmarks } from './listening/bookmarks'
import { createChapters } from './listening/chapters'
import { createLibrarySearch } from './listening/librarySearch'
import { createScrubbing } from './listening/scrubbing'
import { createPlayedMarks } from './playedMarks'
import { createPlayer } from './player'
import { createPrompts } from './prompts'
import { createQueue } from './queue'
import { createRetention } from './retention'
import { createSync } from './sync'
import { createBackupFiles } from './transfer/backup'
import { createBackupCopy } from './transfer/backupCopy'
import { createOpmlTransfer } from './transfer/opml'
import { createTravel } from './travel'
import { createPacking } from './travel/packing'

const createStores = (services: Services) => {
	const core = createCore(services)
	const library = createLibrary(core)
	const queue = createQueue(core)
	const artwork = createArtwork(core)
	const attachments = createAttachments(core)
	const downloads = createDownloads(core, attachments)
	const player = createPlayer(core, { library, queue, downloads, artwork })
	const travel = createTravel(core, { queue, downloads, player })
	const bookmarks = createBookmarks(core)
	const backupDependencies = { library, queue, travel, downloads, bookmarks }
	const backup = createBackupFiles(core, backupDependencies)

	return {
		...core,
		library,
		queue,
		artwork,
		attachments,
		downloads,
		player,
		travel,
		bookmarks,
		playedMarks: createPlayedMarks(core, player, queue),
		prompts: createPrompts(core),
		packing: createPacking(core, { library, queue, travel }),
		retention: createRetention(core, { queue, downloads, travel }),
		backgroundRefresh: createBackgroundRefresh(core, library, downloads),
		opml: createOpmlTransfer(core, library),
		backup,
		backupCopy: createBackupCopy(core, backupDependencies, backup),
		sync: createSync(core, library),
		car: createCar(core, { library, queue, travel, downloads, player, artwork }),
		chapters: createChapters(core, { attachments, downloads, player }),
		scrubbing: createScrubbing(core, player, queue),
		librarySearch: createLibrarySearch(core, library),
	}
}

type Stores = ReturnType<typeof createStores>

const loadStores = async (stores: Stores) => {
	const { device, settings, podcasts, preferences, progress, queue, travel, downloads, bookmarks } =
		stores
	await checkFormatVersion(stores.database)
	const independentStores = [
		device,
		settings,
		podcasts,
		preferences,
		progress,
		queue,
		travel,
		downloads,
		bookmarks,
	]
	await Promise.all(independentStores.map((store) => store.loadState()))
	await Promise.all([stores.player.loadState(), stores.backupCopy.loadOffer()])
}

const startBackgroundWork = (stores: Stores) => {
	const { device, notices, library } = stores
	const refreshStaleFeeds = () => {
		if (device.store.getState().isForeground) notices.reportFailure(library.refreshStaleFeeds())
	}
	stores.downloads.startScheduler()
	notices.reportFailure(stores.travel.downloadMissingFiles())
	stores.retention.startChecks()
	stores.chapters.startTracking()
	stores.backgroundRefresh.startRegistration()
	stores.backupCopy.startUpdates()
	stores.sync.startSync()
	notices.reportFailure(stores.artwork.startUpdates())
	notices.reportFailure(library.pruneUnsubscribed())
	device.store.subscribe(refreshStaleFeeds)
	refreshStaleFeeds()
}

/** The whole app without its screens: the car and background refresh run on this object alone. */
export const createApp = (services: Services) => {
	const stores = createStores(services)
	const { launchStore } = stores
	const startCar = once(stores.car.startListening)

	/** Loads the library and starts the app's work. After a failure it can be called again. */
	const launchApp = coalesceCalls(async () => {
		if (launchStore.getState().isReady) return
		try {
			await loadStores(stores)
			startBackgroundWork(stores)
			launchStore.setState({ isReady: true, errorCode: null })
		} catch (error) {
			launchStore.setState({ errorCode: getErrorCode(error, 'storageReadFailed') })
		}
		startCar()
	})

	services.backgroundTask.setHandler(async () => {
		await launchApp()
		if (launchStore.getState().isReady) await stores.backgroundRefresh.runRefresh()
	})

	return { ...stores, launchApp }
}

export type App = ReturnType<typeof createApp>
