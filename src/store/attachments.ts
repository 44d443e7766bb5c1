import { isString } from 'es-toolkit'
import { MAX_ATTACHMENT_BYTES } from '@/constants/limits'
import { SECOND_MS } from '@/constants/time'
import { getPodcastId } from '@/helpers/episodeKey'
import { assertSuccessStatus } from '@/helpers/errors'
import { decodeText } from '@/helpers/text/decode'
import type { EpisodeKey } from '@/types/episode'
import type { Core } from './core'

const ATTACHMENT_TYPES = ['chapters', 'transcript'] as const
const TIMEOUT_MS = 20 * SECOND_MS

type AttachmentType = (typeof ATTACHMENT_TYPES)[number]

const getStorageKey = (key: EpisodeKey, type: AttachmentType) => `${type}/${key}`

/** The chapter and transcript files that a feed names. They are stored only for downloads. */
export const createAttachments = ({
	services: { http },
	database,
	device,
	episodes,
	logins,
}: Core) => {
	const readText = (key: EpisodeKey, type: AttachmentType) =>
		database.readValue(getStorageKey(key, type), isString)

	const fetchText = async (key: EpisodeKey, type: AttachmentType): Promise<string | null> => {
		const url = (await episodes.loadDetails(key))[`${type}Url`]
		if (!url) return null
		device.assertOnline()
		const login = await logins.getLogin(getPodcastId(key), url)
		const response = await http.sendRequest({
			url,
			login,
			maxBytes: MAX_ATTACHMENT_BYTES,
			timeoutMs: TIMEOUT_MS,
		})
		assertSuccessStatus(response.status)
		return decodeText(response.body)
	}

	/** Reading first lets the database remove every part of a large value. */
	const moveTexts = async (key: EpisodeKey, newKey?: EpisodeKey): Promise<void> => {
		for (const type of ATTACHMENT_TYPES) {
			const text = await readText(key, type)
			if (text === null) continue
			database.removeValue(getStorageKey(key, type))
			if (newKey) database.writeValue(getStorageKey(newKey, type), text)
		}
	}

	return {
		/** Resolves with null if the episode has no attachment of `type`. */
		loadText: async (key: EpisodeKey, type: AttachmentType): Promise<string | null> =>
			(await readText(key, type)) ?? fetchText(key, type),
		/** Never rejects. Resolves with a function that stores whatever was fetched. */
		fetchForDownload: async (key: EpisodeKey): Promise<() => void> => {
			const texts = await Promise.all(
				ATTACHMENT_TYPES.map((type) => fetchText(key, type).catch(() => null)),
			)
			return () =>
				ATTACHMENT_TYPES.forEach((type, index) => {
					if (texts[index]) database.writeValue(getStorageKey(key, type), texts[index])
				})
		},
		moveForDownload: (key: EpisodeKey, newKey: EpisodeKey) => moveTexts(key, newKey),
		removeForDownload: (key: EpisodeKey) => moveTexts(key),
	}
}

export type Attachments = ReturnType<typeof createAttachments>
