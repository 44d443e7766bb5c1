import type { AudioEngine } from './audio/types'
import type { BackgroundTask } from './backgroundTask/types'
import type { CarDisplay } from './car/types'
import type { Clock } from './clock'
import type { DirectoryClient } from './directory'
import type { Documents } from './documents/types'
import type { FileStore } from './files/types'
import type { HttpClient } from './http/types'
import type { Keychain } from './keychain'
import type { Lifecycle } from './lifecycle'
import type { NetworkMonitor } from './network'
import type { KeyValueStorage } from './storage'
import type { CloudStorage } from './sync/types'
import type { System } from './system'

/** Everything outside the app. An entry point builds this object and passes it to `startApp`. */
export type Services = {
	audio: AudioEngine
	backgroundTask: BackgroundTask
	car: CarDisplay
	clock: Clock
	/** Null on a platform that has no personal cloud. */
	cloud: CloudStorage | null
	directory: DirectoryClient
	documents: Documents
	files: FileStore
	http: HttpClient
	keychain: Keychain
	lifecycle: Lifecycle
	network: NetworkMonitor
	storage: KeyValueStorage
	system: System
}
