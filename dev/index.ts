import '@expo/metro-runtime'
import { createAudioEngine } from '@/service/audio'
import { createDirectoryClient } from '@/service/directory'
import { createHttpClient } from '@/service/http'
import { createLifecycle } from '@/service/lifecycle'
import { createStorage } from '@/service/storage'
import { startApp } from '@/start'
import { conditions, storageName } from './conditions'
import { mountDevPanel } from './panel/DevPanel'
import { addAuthorizedStreams } from './standIns/audio'
import { carSimulator } from './standIns/car'
import { cloudStandIn } from './standIns/cloud'
import {
	addSimulatedBackground,
	addSimulatedWriteFailure,
	backgroundTaskStandIn,
	clock,
	keychainStandIn,
	networkStandIn,
	systemStandIn,
} from './standIns/device'
import { documentsStandIn } from './standIns/documents'
import { filesStandIn } from './standIns/files'
import { relayTransport } from './standIns/transport'

const http = createHttpClient({
	transport: relayTransport,
	clock,
	appVersion: systemStandIn.appVersion,
})

const app = startApp({
	http,
	clock,
	directory: createDirectoryClient(http),
	audio: addAuthorizedStreams(createAudioEngine()),
	storage: addSimulatedWriteFailure(createStorage(storageName)),
	lifecycle: addSimulatedBackground(createLifecycle()),
	backgroundTask: backgroundTaskStandIn,
	car: carSimulator.display,
	cloud: cloudStandIn,
	documents: documentsStandIn,
	files: filesStandIn,
	keychain: keychainStandIn,
	network: networkStandIn,
	system: systemStandIn,
})

mountDevPanel(app)

// For the browser console, the browser tests and the benchmarks.
declare global {
	var inglenook: { app: typeof app; conditions: typeof conditions }
}
globalThis.inglenook = { app, conditions }
