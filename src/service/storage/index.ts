import { createAsyncStorage } from '@react-native-async-storage/async-storage'

export type KeyValueStorage = {
	getMany: (keys: string[]) => Promise<Record<string, string | null>>
	/** Atomic: stores all of `entries` or none. */
	setMany: (entries: Record<string, string>) => Promise<void>
	removeMany: (keys: string[]) => Promise<void>
	getAllKeys: () => Promise<string[]>
}

export const createStorage = (name = 'inglenook'): KeyValueStorage => createAsyncStorage(name)
