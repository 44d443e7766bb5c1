import { persist } from 'zustand/middleware'
import { createStore } from 'zustand/vanilla'

/** A window opened with `?device=<name>` is a separate device with its own data. */
export const deviceName =
	new URLSearchParams(location.search).get('device') ?? sessionStorage.getItem('device') ?? 'phone'
sessionStorage.setItem('device', deviceName)

export const storageName = `inglenook-${deviceName}`

const DEFAULT_CONDITIONS = {
	isOffline: false,
	isCellular: false,
	isSlowNetwork: false,
	isBackground: false,
	isDiskFull: false,
	isStorageFailing: false,
	clockOffsetMs: 0,
	appVersion: '1.0.0',
}

/** The device conditions that a browser cannot set. They survive a reload. */
export const conditions = createStore(
	persist(() => DEFAULT_CONDITIONS, { name: `${storageName}/conditions` }),
)

/** System UI that the app has requested, listed in the dev panel. */
export const systemLog = createStore<{ entries: string[] }>(() => ({ entries: [] }))
