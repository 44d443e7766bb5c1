import NetInfo, { type NetInfoState } from '@react-native-community/netinfo'
import { AppState } from 'react-native'
import type { Unsubscribe } from '@/types/async'

export type NetworkState = { isOnline: boolean; isCellular: boolean }

export type NetworkMonitor = {
	getState: () => Promise<NetworkState>
	addListener: (listener: (state: NetworkState) => void) => Unsubscribe
}

const convertState = ({ isConnected, type }: NetInfoState): NetworkState => ({
	isOnline: isConnected !== false,
	isCellular: type === 'cellular',
})

export const createNetworkMonitor = (): NetworkMonitor => {
	// By default NetInfo polls a Google host to test reachability.
	NetInfo.configure({ reachabilityShouldRun: () => false })
	// iOS sends no network events to an app in the background.
	AppState.addEventListener('change', (state) => state === 'active' && void NetInfo.refresh())
	return {
		getState: async () => convertState(await NetInfo.fetch()),
		addListener: (listener) => NetInfo.addEventListener((state) => listener(convertState(state))),
	}
}
