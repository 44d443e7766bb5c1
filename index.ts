import { fetch } from 'expo/fetch'
import { createAudioEngine } from '@/service/audio'
import { createBackgroundTask } from '@/service/backgroundTask'
import { createCarDisplay } from '@/service/car'
import { createClock } from '@/service/clock'
import { createDirectoryClient } from '@/service/directory'
import { createDocuments } from '@/service/documents'
import { createFileStore } from '@/service/files'
import { createHttpClient } from '@/service/http'
import { createKeychain } from '@/service/keychain'
import { createLifecycle } from '@/service/lifecycle'
import { createNetworkMonitor } from '@/service/network'
import { createStorage } from '@/service/storage'
import { createICloudStorage } from '@/service/sync/iCloudStorage'
import { createSystem } from '@/service/system'
import { startApp } from '@/start'

const clock = createClock()
const system = createSystem()
const http = createHttpClient({ transport: fetch, clock, appVersion: system.appVersion })

startApp({
	audio: createAudioEngine(),
	backgroundTask: createBackgroundTask(),
	car: createCarDisplay(),
	clock,
	cloud: createICloudStorage(),
	directory: createDirectoryClient(http),
	documents: createDocuments(),
	files: createFileStore(),
	http,
	keychain: createKeychain(),
	lifecycle: createLifecycle(),
	network: createNetworkMonitor(),
	storage: createStorage(),
	system,
})
