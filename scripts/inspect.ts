import { readFile, stat } from 'node:fs/promises'
import path from 'node:path'
import { getErrorCode } from '@/helpers/errors'
import { decodeNotesXml } from '@/helpers/feed/feedText'
import { parseFeed } from '@/helpers/feed/parseFeed'
import { parseOpml } from '@/helpers/opml/parseOpml'
import { convertNotesToText } from '@/helpers/text/html'
import { hashFeedUrl, parseFeedAddress } from '@/helpers/url/feedUrl'
import { assertDocumentSize, detectDocument } from '@/helpers/xml/document'
import { errors } from '@/locales/en/errors'
import { asyncNoop, uniqBy } from 'es-toolkit'

const inspectOpml = async (bytes: Uint8Array) => {
	const podcasts = (await parseOpml(bytes, asyncNoop)).filter(({ isSubscribed }) => isSubscribed)
	const feedUrls = podcasts.flatMap(({ feedUrl }) => parseFeedAddress(feedUrl)?.feedUrl ?? [])
	return { feedUrls: uniqBy(feedUrls, hashFeedUrl) }
}

const inspectFeed = async (bytes: Uint8Array) => {
	const feed = await parseFeed(bytes, { yieldIfBusy: asyncNoop })
	const episodes = feed.episodes.map(({ details, ...episode }) => ({
		...episode,
		notes: convertNotesToText(decodeNotesXml(details.notesXml)),
		chaptersUrl: details.chaptersUrl,
		transcriptUrl: details.transcriptUrl,
	}))
	return { ...feed, episodes }
}

const inspectFile = async (filePath: string) => {
	try {
		assertDocumentSize((await stat(filePath)).size)
		const bytes = await readFile(filePath)
		const isOpml = detectDocument(bytes).type === 'opml' || /\.opml$/i.test(filePath)
		return await (isOpml ? inspectOpml(bytes) : inspectFeed(bytes))
	} catch (error) {
		return { error: errors[getErrorCode(error, 'fileUnreadable')] }
	}
}

const printResults = async (filePaths: string[]) => {
	if (filePaths.length === 0) {
		console.error('Usage: npm run -s inspect -- FILE...')
		process.exitCode = 2
	}
	for (const filePath of filePaths) {
		const result = await inspectFile(path.resolve(process.env.INIT_CWD ?? '', filePath))
		console.log(JSON.stringify(result))
	}
}

void printResults(process.argv.slice(2))
