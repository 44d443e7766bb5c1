import { AppError } from '@/helpers/errors'
import { parseFeedAddress } from '@/helpers/url/feedUrl'
import type { Keychain } from '@/service/keychain'
import type { Login } from '@/types/podcast'
import type { Podcasts } from './podcasts'

const getSecretName = (podcastId: string) => `login-${podcastId}`

const throwKeychainError = (cause: unknown): never => {
	throw new AppError('keychainFailed', 'Keychain access failed', { cause })
}

/** Passwords of private feeds. The database holds only `Podcast.hasLogin`. */
export const createLogins = (keychain: Keychain, podcasts: Podcasts) => ({
	/** Credentials that the feed has put into `mediaUrl` take precedence. */
	getLogin: async (podcastId: string, mediaUrl = ''): Promise<Login | null> => {
		const urlLogin = parseFeedAddress(mediaUrl)?.login
		if (urlLogin) return urlLogin
		const preview = podcasts.getPreview(podcastId)
		if (preview) return preview.login
		if (!podcasts.getStoredPodcast(podcastId)?.hasLogin) return null
		const secret = await keychain.getSecret(getSecretName(podcastId)).catch(throwKeychainError)
		return secret ? (JSON.parse(secret) as Login) : null
	},
	saveLogin: (podcastId: string, login: Login): Promise<void> =>
		keychain.setSecret(getSecretName(podcastId), JSON.stringify(login)).catch(throwKeychainError),
	deleteLogin: async (podcastId: string): Promise<void> => {
		await keychain.deleteSecret(getSecretName(podcastId)).catch(throwKeychainError)
		podcasts.updatePodcast(podcastId, { hasLogin: false })
	},
})
