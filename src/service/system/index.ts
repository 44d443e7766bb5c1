import { nativeApplicationVersion } from 'expo-application'
import { openURL } from 'expo-linking'
import { isAvailableAsync, requestReview } from 'expo-store-review'

export type System = {
	appVersion: string
	requestReview: () => Promise<void>
	openUrl: (url: string) => Promise<unknown>
}

export const createSystem = (): System => ({
	appVersion: nativeApplicationVersion ?? '',
	requestReview: async () => {
		if (await isAvailableAsync()) await requestReview()
	},
	openUrl: openURL,
})
