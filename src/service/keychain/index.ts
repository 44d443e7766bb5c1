import * as SecureStore from 'expo-secure-store'

export type Keychain = {
	getSecret: (name: string) => Promise<string | null>
	setSecret: (name: string, value: string) => Promise<void>
	deleteSecret: (name: string) => Promise<void>
}

// The default accessibility blocks reads while the phone is locked, as in a car.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK }

export const createKeychain = (): Keychain => ({
	getSecret: (name) => SecureStore.getItemAsync(name, OPTIONS),
	setSecret: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
	deleteSecret: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
})
