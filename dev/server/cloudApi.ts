import { memoize, pick } from 'es-toolkit'
import type { CloudChangeReason } from '@/service/sync/types'
import { createMemoryCloud, type CloudConditions } from '../memoryCloud'

/** Returns a function that gives the methods that one browser window can call on a shared cloud. */
export const createCloudApi = () => {
	const cloud = createMemoryCloud()
	return memoize((_deviceName: string) => {
		const { addListener, setOnline, ...storage } = cloud.connectDevice()
		const reasons: CloudChangeReason[] = []
		addListener((reason) => reasons.push(reason))
		return {
			...storage,
			setConditions: cloud.setConditions,
			changeAccount: cloud.changeAccount,
			pollChanges: (isOnline: boolean) => {
				setOnline(isOnline)
				const conditions: CloudConditions = pick(cloud.state, [
					'isSignedIn',
					'isReachable',
					'isFull',
				])
				return { reasons: reasons.splice(0), conditions }
			},
		}
	})
}

export type CloudApi = ReturnType<ReturnType<typeof createCloudApi>>
