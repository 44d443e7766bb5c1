import { DeviceEventEmitter } from 'react-native'
import { createNetworkMonitor } from '@/service/network'

// Only the native module is replaced, so NetInfo's own reachability logic runs. Like iOS, it leaves
// out `isInternetReachable`, which is what makes NetInfo probe.
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
	configure: jest.fn(),
	addListener: jest.fn(),
	removeListeners: jest.fn(),
	getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
}))

const emitNativeState = (type: string, isConnected: boolean | null) =>
	DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type, isConnected })

beforeEach(() => {
	jest.useFakeTimers()
	globalThis.fetch = jest.fn().mockResolvedValue({ status: 204 })
})
afterEach(() => jest.useRealTimers())

test('no reachability probe is sent', async () => {
	await createNetworkMonitor().getState()
	emitNativeState('cellular', true)
	await jest.advanceTimersByTimeAsync(5 * 60_000)
	expect(globalThis.fetch).not.toHaveBeenCalled()
})

test('getState reads the native state', async () => {
	expect(await createNetworkMonitor().getState()).toEqual({ isOnline: true, isCellular: false })
})

test.each([
	['cellular', true, { isOnline: true, isCellular: true }],
	['vpn', true, { isOnline: true, isCellular: false }],
	['unknown', null, { isOnline: true, isCellular: false }],
	['none', false, { isOnline: false, isCellular: false }],
])('type %s with isConnected %s is reported as %j', async (type, isConnected, expected) => {
	const network = createNetworkMonitor()
	await network.getState()
	const listener = jest.fn()
	network.addListener(listener)
	emitNativeState(type, isConnected)
	expect(listener).toHaveBeenLastCalledWith(expected)
})
