import { encode } from 'js-base64'
import type { Login } from '@/types/podcast'
import { parseHttpUrl } from './httpUrl'

/** Returns an Authorization header only if `url` has `login.origin` or its https upgrade. */
export const getLoginHeaders = (url: string, login?: Login | null): Record<string, string> => {
	if (!login) return {}
	const origin = parseHttpUrl(url)?.origin
	if (origin !== login.origin && origin !== login.origin.replace(/^http:/, 'https:')) return {}
	return { Authorization: `Basic ${encode(`${login.username}:${login.password}`)}` }
}
