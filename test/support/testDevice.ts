import { createEmitter } from '@/helpers/emitter'
import { createEpisodeKey } from '@/helpers/episodeKey'
import { hashFeedUrl } from '@/helpers/url/feedUrl'
import { createDirectoryClient } from '@/service/directory'
import { createHttpClient } from '@/service/http'
import { createApp } from '@/store'
import { createCarSimulator } from '../../dev/carSimulator'
import { createFakeAudio } from './fakeAudio'
import { createFakeClock, waitForIdle } from './fakeClock'
import { createFakeFiles } from './fakeFiles'
import { createFakeInternet } from './fakeInternet'
import { getFeedUrl, publishFeed } from './feeds'

export const getId = (name) => hashFeedUrl(getFeedUrl(name))

export const getKey = (name, number) => createEpisodeKey(getId(name), `guid-${number}`)

/** Everything that survives a kill. */
export const copyDisk = (disk?) => ({
	values: new Map(disk?.values),
	files: new Map(disk?.files),
	secrets: new Map(disk?.secrets),
})

export const createFakeStorage = (values = new Map()) => {
	const storage = {
		readKeys: [],
		batches: [],
		/** Called before each write; it throws to fail the write. */
		onWrite: () => {},
		getAllKeys: async () => [...values.keys()],
		getMany: async (keys) => {
			storage.readKeys.push(...keys)
			return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]))
		},
		setMany: async (entries) => {
			storage.onWrite()
			storage.batches.push(entries)
			// The UTF-8 round trip corrupts lone surrogates, as SQLite does.
			for (const [key, value] of Object.entries(entries))
				values.set(key, Buffer.from(value).toString())
		},
		removeMany: async (keys) => {
			storage.onWrite()
			for (const key of keys) values.delete(key)
		},
		clearLog: () => Object.assign(storage, { readKeys: [], batches: [] }),
	}
	return storage
}

const createFakeDocuments = (files) => {
	const documents = {
		pickedContent: null,
		sharedDocuments: [],
		pickDocument: async () => {
			const bytes = documents.pickedContent === null ? null : Buffer.from(documents.pickedContent)
			return bytes && { size: bytes.length, readBytes: async () => bytes }
		},
		shareDocument: async (document) => void documents.sharedDocuments.push(document),
		readBackupCopy: async () => files.get('backup.json') ?? null,
		writeBackupCopy: async (text) => void files.set('backup.json', text),
	}
	return documents
}

/** Launches the app, with no screens, on fake services and the real HTTP and directory clients. */
export const launchTestApp = async (options = {}) => {
	const {
		internet = createFakeInternet(),
		cloud = null,
		appVersion = '1.0.0',
		isForeground = true,
	} = options
	const disk = copyDisk(options.disk)
	const clock = createFakeClock(options.time)
	const networkState = { isOnline: true, isCellular: false, ...options.networkState }
	const [networkChanged, lifecycleChanged] = [createEmitter(), createEmitter()]
	const carSimulator = createCarSimulator()
	const http = createHttpClient({ transport: internet.transport, clock, appVersion })
	let removeCloudListener

	const services = {
		http,
		clock,
		audio: createFakeAudio(clock),
		backgroundTask: { setHandler: jest.fn(), setEnabled: jest.fn(async () => {}) },
		car: carSimulator.display,
		cloud: cloud && {
			...cloud,
			addListener: (listener) => (removeCloudListener = cloud.addListener(listener)),
		},
		directory: createDirectoryClient(http),
		documents: createFakeDocuments(disk.files),
		files: createFakeFiles(disk.files, internet, clock),
		keychain: {
			getSecret: async (name) => disk.secrets.get(name) ?? null,
			setSecret: async (name, value) => void disk.secrets.set(name, value),
			deleteSecret: async (name) => void disk.secrets.delete(name),
		},
		lifecycle: { isForeground: () => isForeground, addListener: lifecycleChanged.addListener },
		network: { getState: async () => networkState, addListener: networkChanged.addListener },
		storage: createFakeStorage(disk.values),
		system: {
			appVersion,
			requestReview: jest.fn(async () => {}),
			openUrl: jest.fn(async () => {}),
		},
	}
	const app = createApp(services)
	options.beforeLaunch?.({ services, carSimulator })
	await app.launchApp()
	await waitForIdle()

	return {
		...app,
		disk,
		clock,
		internet,
		carSimulator,
		audio: services.audio,
		storage: services.storage,
		/** Kills the app at once, and launches it again on what is on disk. */
		relaunchApp: (overrides = {}) => {
			removeCloudListener?.()
			return launchTestApp({
				...options,
				internet,
				disk,
				networkState,
				time: clock.getTime(),
				...overrides,
			})
		},
		setNetwork: async (changes) => {
			networkChanged.emitEvent({ ...Object.assign(networkState, changes) })
			await waitForIdle()
		},
		setForeground: async (value) => {
			lifecycleChanged.emitEvent(value)
			await waitForIdle()
		},
		subscribeToFeed: async (name, items?, channelXml?) => {
			publishFeed(internet, name, items, channelXml)
			await app.library.subscribeToAddress({ address: getFeedUrl(name) })
			await waitForIdle()
		},
		refreshFeed: async (name, items, refreshOptions?) => {
			publishFeed(internet, name, items)
			await app.library.refreshPodcast(getId(name), refreshOptions)
			await waitForIdle()
		},
		completeDownloads: async (...keys) => {
			for (const key of keys) await app.downloads.downloadEpisode(key)
			await clock.advanceTime(20_000)
		},
		listTitles: async (name) =>
			(await app.library.listSortedEpisodes(getId(name))).map(({ title }) => title),
		listAudioPaths: () => [...disk.files.keys()].filter((path) => path.startsWith('audio/')),
		loadProgress: async (key) => {
			await app.progress.loadForEpisodes([key])
			return app.progress.getProgress(key)
		},
		playUntil: async (key, positionSec) => {
			await app.player.playEpisode(key)
			services.audio.emitStatus()
			app.player.seekToPosition(positionSec)
			await waitForIdle()
		},
	}
}

/** An app subscribed to the feeds `names`, each with episodes 3, 2 and 1. */
export const launchWithFeeds = async (...names) => {
	const app = await launchTestApp()
	app.prompts.finishOnboarding()
	for (const name of names) await app.subscribeToFeed(name)
	return app
}
