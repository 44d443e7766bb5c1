import type { Login, Subscription } from '@/types/podcast'
import { hashText } from '../hash'
import { decodeUrlComponent, getHostName, parseHttpUrl } from './httpUrl'

export type FeedAddress = { feedUrl: string; login: Login | null }

const FEED_SCHEME = /^(?:feed|pcast|itpc|podcasts?):(?:\/\/)?/i
const HTTP_SCHEME = /^https?:\/\//i
const SCHEMELESS_URL =
	/^(?:[^\s/@:]+:[^\s/]*@)?(?:(?:[^\s/@:.]+\.)+[a-z]{2,}|[\d.]{7,15}|localhost)(?::\d+)?(?:[/?#]|$)/i
const ENCLOSING_CHARACTERS = /^[\s<"'\u200b]+|[\s>"'\u200b]+$/g
const URL_PARTS = /^https?:\/\/(?:[^/?#]*@)?([^/?#]*)([^?#]*)([^#]*)/i

/** Hashes `feedUrl`, ignoring its scheme, host case, credentials, final slash and fragment. */
export const hashFeedUrl = (feedUrl: string): string => {
	const [, host = '', path = '', query = ''] = URL_PARTS.exec(feedUrl) ?? []
	return hashText(host.toLowerCase() + path.replace(/\/$/, '') + query)
}

export const listFeedUrlHashes = ({ feedUrl, formerFeedUrls }: Subscription): string[] =>
	[feedUrl, ...formerFeedUrls].map(hashFeedUrl)

const stripDecoration = (input: string) =>
	input.replace(ENCLOSING_CHARACTERS, '').replace(FEED_SCHEME, '')

export const hasHttpScheme = (input: string): boolean => HTTP_SCHEME.test(stripDecoration(input))

/** True for a complete or partial URL, which can be secret and must not reach the directory. */
export const isUrlLike = (input: string): boolean =>
	/:\/|:\S*@|\w\.[\w:]+[/?]|^(?:https?|feed):/i.test(input)

/** Normalizes a pasted `input` and separates its credentials. A missing scheme becomes https. */
export const parseFeedAddress = (input: string): FeedAddress | null => {
	const text = stripDecoration(input)
	if (!HTTP_SCHEME.test(text) && !SCHEMELESS_URL.test(text)) return null
	const url = parseHttpUrl(HTTP_SCHEME.test(text) ? text : `https://${text}`)
	if (!url) return null

	const username = decodeUrlComponent(url.username)
	const password = decodeUrlComponent(url.password)
	url.username = url.password = url.hash = ''
	return {
		feedUrl: url.href,
		login: username || password ? { origin: url.origin, username, password } : null,
	}
}

/** Returns the directory id in an Apple Podcasts page `url`, or null for any other URL. */
export const parseApplePodcastsId = (url: string): string | null => {
	if (!/(?:^|\.)(?:podcasts|itunes)\.apple\.com$/.test(getHostName(url))) return null
	return /(?:\/id|[?&]id=)(\d+)(?:[/?&]|$)/.exec(url)?.[1] ?? null
}
