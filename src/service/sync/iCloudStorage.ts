import { AppError } from '@/helpers/errors'
import { getCloudStoreModule } from '../../../modules/cloud-store'
import type { CloudStorage } from './types'

/** Returns null on Android. */
export const createICloudStorage = (): CloudStorage | null => {
	const cloudStore = getCloudStoreModule()
	if (!cloudStore) return null

	const synchronizeStore = async () => {
		if (await cloudStore.synchronize()) return
		throw new AppError('cloudUnreachable', 'NSUbiquitousKeyValueStore.synchronize returned false')
	}

	return {
		getValues: async () => {
			await synchronizeStore()
			return cloudStore.getValues()
		},
		setValues: async (values) => {
			const removedKeys: string[] = []
			const storedValues: Record<string, string> = {}
			for (const [key, value] of Object.entries(values)) {
				if (value === null) removedKeys.push(key)
				else storedValues[key] = value
			}
			await cloudStore.updateValues(removedKeys, storedValues)
			await synchronizeStore()
		},
		getAccountId: async () => (await cloudStore.getIdentityToken()) ?? null,
		addListener: (listener) => {
			const subscription = cloudStore.addListener('onChange', ({ reason }) =>
				listener(reason ?? 'server'),
			)
			return () => subscription.remove()
		},
	}
}
