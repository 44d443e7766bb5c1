import { createContext, useContext } from 'react'
import { useStore } from 'zustand'
import type { App } from '@/store'
import type { PlayerState } from '@/store/player/state'
import type { Settings } from '@/types/settings'

export const AppContext = createContext<App | null>(null)

export const useApp = (): App => {
	const app = useContext(AppContext)
	if (!app) throw new Error('useApp requires an AppProvider ancestor')
	return app
}

export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
	useStore(useApp().settings.store, (settings) => settings[name])

export const usePlayerState = <Slice>(selectSlice: (state: PlayerState) => Slice): Slice =>
	useStore(useApp().player.store, selectSlice)

export const useIsOnline = (): boolean =>
	useStore(useApp().device.store, ({ isOnline }) => isOnline)

export const useIsForeground = (): boolean =>
	useStore(useApp().device.store, ({ isForeground }) => isForeground)
