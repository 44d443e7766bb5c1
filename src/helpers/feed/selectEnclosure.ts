import { resolveHttpUrl } from '../url/httpUrl'
import { getAttribute, type XmlElement } from '../xml/parseXml'
import type { Children } from './indexChildren'

export type Enclosure = { element: XmlElement; url: string; type: string; isAudio: boolean }

const AUDIO_TYPE = /^audio|^application\/(?:x-)?ogg/
const AUDIO_EXTENSION = /\.(?:mp3|m4a|m4b|aac|ogg|oga|opus|flac|wav|mp2|aiff?)(?:[?#&]|$)/i
const VIDEO_EXTENSION = /\.(?:mp4|m4v|mov|webm|mkv)(?:[?#&]|$)/i

const readEnclosure = (element: XmlElement, baseUrl?: string): Enclosure | null => {
	const url = resolveHttpUrl(getAttribute(element, 'url') || getAttribute(element, 'href'), baseUrl)
	if (!url) return null
	const type = (getAttribute(element, 'type') || getAttribute(element, 'medium')).toLowerCase()
	const isAudio = AUDIO_TYPE.test(type) || AUDIO_EXTENSION.test(url)
	const isPlayable = isAudio || type.startsWith('video') || VIDEO_EXTENSION.test(url)
	return isPlayable ? { element, url, type, isAudio } : null
}

const selectPlayable = (elements: XmlElement[], baseUrl?: string): Enclosure | null => {
	const enclosures = elements.map((element) => readEnclosure(element, baseUrl))
	return enclosures.find((enclosure) => enclosure?.isAudio) ?? enclosures.find(Boolean) ?? null
}

const listEnclosureLinks = (item: Children) =>
	item
		.parseElements('link')
		.filter((link) => getAttribute(link, 'rel').toLowerCase() === 'enclosure')

const listMediaContent = (item: Children) => [
	...item.parseElements('media:content'),
	...item.parseElements('media:group').flatMap(({ children }) => children),
]

/** Prefers audio to video, and an enclosure to `media:content`. */
export const selectEnclosure = (item: Children, baseUrl?: string): Enclosure | null =>
	selectPlayable(item.parseElements('enclosure'), baseUrl) ??
	selectPlayable(listEnclosureLinks(item), baseUrl) ??
	selectPlayable(listMediaContent(item), baseUrl)
