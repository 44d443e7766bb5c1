import type { IncomingHttpHeaders, RequestListener } from 'node:http'
import { memoize } from 'es-toolkit'
import { TEST_LOGIN } from '../../dev/testLogin'
import { renderArtwork } from './artwork'
import { createAudio, createChapterTag, encodeMelody } from './audio'
import { createDirectoryResponse } from './directory'
import { createSampleFeed } from './feeds'
import { sendContent, startServer } from './http'
import { getEpisodeDurationSec, listChapters, SAMPLE_SHOWS, type SampleShow } from './shows'
import { createTranscript } from './transcripts'

const HOUR_MS = 3_600_000
const WEEK_MS = 7 * 24 * HOUR_MS
const AUTHORIZATION = `Basic ${btoa(`${TEST_LOGIN.username}:${TEST_LOGIN.password}`)}`

const getMelody = memoize(encodeMelody)
const getArtwork = memoize((showIndex: number) => {
	const { title = '', colors } = SAMPLE_SHOWS[showIndex] ?? {}
	return colors && renderArtwork(title, colors, showIndex)
})

/**
 * A podcast host and directory on loopback.
 *
 * - `/search?term=`, `/lookup?id=`: the directory
 * - `/<slug>/feed.xml`, `/<slug>/artwork.png`, `/<slug>/<number>.mp3|chapters|transcript`
 * - `/status/<code>`, `/redirect/<code>/<path>`, `/hang`: faults
 */
export const startPodcastHost = async (port = 0) => {
	const melody = await getMelody()
	const shows = structuredClone(SAMPLE_SHOWS)
	const handlers = new Map<string, RequestListener>()
	const requests: { path: string; headers: IncomingHttpHeaders }[] = []
	const newestEpisodeMs = new Date().setHours(-12, 0, 0, 0)

	/** Each show is a little older than the one before it; later episodes are a second apart. */
	const getEpisodeDate = (showIndex: number, episodeNumber: number) => {
		const age = (SAMPLE_SHOWS[showIndex]?.episodeTitles.length ?? 0) - episodeNumber
		return new Date(newestEpisodeMs - showIndex * 10 * HOUR_MS - age * (age > 0 ? WEEK_MS : 1000))
	}

	const createShowFile = (
		show: SampleShow,
		fileName: string,
	): [string, Buffer | string | undefined] => {
		const showIndex = shows.indexOf(show)
		const durationSec = getEpisodeDurationSec(show, parseInt(fileName) || 0)
		switch (fileName.replace(/^\d+/, '')) {
			case 'feed.xml':
				return [
					'application/rss+xml',
					createSampleFeed(show, url, (number) => getEpisodeDate(showIndex, number)),
				]
			case 'artwork.png':
				return ['image/png', getArtwork(showIndex)]
			case '.mp3': {
				const tags = show.chapters === 'id3' ? [createChapterTag(durationSec)] : []
				return ['audio/mpeg', Buffer.concat([...tags, createAudio(melody, durationSec)])]
			}
			case '.chapters': {
				const chapters = listChapters(durationSec).map(({ title, startSec }) => ({
					title,
					startTime: startSec,
				}))
				return ['application/json', JSON.stringify({ version: '1.2.0', chapters })]
			}
			case '.transcript':
				return ['text/plain', createTranscript(show.transcript, durationSec)]
			default:
				return ['', undefined]
		}
	}

	const handleRequest: RequestListener = (request, response) => {
		const { pathname, searchParams } = new URL(request.url ?? '', url)
		const [, first = '', second = '', ...rest] = pathname.split('/')
		if (first === 'hang') return
		if (first === 'status' && /^[2-5]\d\d$/.test(second))
			return void response.writeHead(Number(second)).end()
		if (first === 'redirect' && /^30\d$/.test(second)) {
			return void response.writeHead(Number(second), { Location: `/${rest.join('/')}` }).end()
		}
		if (first === 'search' || first === 'lookup') {
			return sendContent(
				request,
				response,
				'text/javascript',
				createDirectoryResponse(shows, url, searchParams),
			)
		}

		const show = shows.find(({ slug }) => slug === first)
		if (show?.isPrivate && request.headers.authorization !== AUTHORIZATION)
			return void response.writeHead(401).end()
		const [contentType, content] = show ? createShowFile(show, second) : ['']
		if (content) sendContent(request, response, contentType, content)
		else response.writeHead(404).end()
	}

	const { url, stopServer } = await startServer((request, response) => {
		const path = request.url ?? ''
		requests.push({ path, headers: request.headers })
		// Every response sets a cookie, so that tests can show that none is sent back.
		response.setHeader('Set-Cookie', 'listener=1; Path=/')
		const handler = handlers.get(path.replace(/\?.*/, '')) ?? handleRequest
		handler(request, response)
	}, port)

	return {
		url,
		requests,
		stopServer,
		/** Handlers by path, which replace the default responses. */
		handlers,
		getFeedUrl: (slug: string): string => `${url}/${slug}/feed.xml`,
		publishEpisode: (slug: string, title: string): void =>
			void shows.find((show) => show.slug === slug)?.episodeTitles.unshift(title),
	}
}
