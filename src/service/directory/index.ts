import { uniqBy } from 'es-toolkit'
import * as v from 'valibot'
import { MAX_ATTACHMENT_BYTES } from '@/constants/limits'
import { SECOND_MS } from '@/constants/time'
import { AppError, assertSuccessStatus, getErrorCode } from '@/helpers/errors'
import { decodeText } from '@/helpers/text/decode'
import { resolveHttpUrl } from '@/helpers/url/httpUrl'
import { createTypeGuard, httpUrlSchema } from '@/types/schema'
import type { HttpClient } from '../http/types'

export type DirectoryEntry = {
	directoryId: string
	title: string
	author: string
	feedUrl: string
	artworkUrl: string | null
}

export type DirectoryClient = {
	search: (term: string, signal?: AbortSignal) => Promise<DirectoryEntry[]>
	findEntry: (directoryId: string, signal?: AbortSignal) => Promise<DirectoryEntry | undefined>
}

const TIMEOUT_MS = 10 * SECOND_MS
const MAX_CACHE_ENTRIES = 100

const responseSchema = v.object({ results: v.array(v.unknown()) })
const isUsableResult = createTypeGuard(
	v.object({
		collectionId: v.number(),
		collectionName: v.string(),
		feedUrl: httpUrlSchema,
		artistName: v.nullish(v.string()),
		artworkUrl600: v.nullish(v.string()),
	}),
)

const parseEntries = (body: Uint8Array): DirectoryEntry[] => {
	const { results } = v.parse(responseSchema, JSON.parse(decodeText(body)))
	const entries = results.filter(isUsableResult).map((result) => ({
		directoryId: String(result.collectionId),
		title: result.collectionName,
		author: result.artistName ?? '',
		feedUrl: result.feedUrl,
		artworkUrl: resolveHttpUrl(result.artworkUrl600 ?? ''),
	}))
	return uniqBy(entries, ({ directoryId }) => directoryId)
}

/** The iTunes Search API. Results are cached because it allows about 20 calls a minute. */
export const createDirectoryClient = (
	http: HttpClient,
	baseUrl = 'https://itunes.apple.com',
): DirectoryClient => {
	const cache = new Map<string, DirectoryEntry[]>()

	const fetchEntries = async (path: string, signal?: AbortSignal): Promise<DirectoryEntry[]> => {
		try {
			const { status, body } = await http.sendRequest({
				url: baseUrl + path,
				maxBytes: MAX_ATTACHMENT_BYTES,
				timeoutMs: TIMEOUT_MS,
				signal,
			})
			assertSuccessStatus(status)
			return parseEntries(body)
		} catch (cause) {
			const code = getErrorCode(cause) === 'unreachable' ? 'searchOffline' : 'searchFailed'
			throw new AppError(code, 'Directory request failed', { cause })
		}
	}

	const getEntries = async (path: string, signal?: AbortSignal): Promise<DirectoryEntry[]> => {
		const entries = cache.get(path) ?? (await fetchEntries(path, signal))
		if (cache.size >= MAX_CACHE_ENTRIES) cache.clear()
		cache.set(path, entries)
		return entries
	}

	return {
		search: (term, signal) =>
			getEntries(`/search?${new URLSearchParams({ media: 'podcast', term, limit: '25' })}`, signal),
		findEntry: async (id, signal) =>
			(await getEntries(`/lookup?${new URLSearchParams({ id })}`, signal))[0],
	}
}
