import { gzipSync } from 'node:zlib'
import { range } from 'es-toolkit'
import { HOUR_MS } from '@/constants/time'
import { createAudioBytes, createAudioResource, createRedirect } from '../../support/fakeInternet'
import { getAudioUrl } from '../../support/feeds'
import { getKey, launchWithFeeds } from '../../support/testDevice'

const KEY = getKey('a', 1)
const AUDIO_URL = getAudioUrl('a', 1)

let app

beforeEach(async () => {
	app = await launchWithFeeds('a')
})

/** Serves `resource` for the first 3 s, and `laterResource` for all retries. */
const runDownload = async (resource, laterResource = resource) => {
	app.internet.resources.set(AUDIO_URL, resource)
	await app.downloads.downloadEpisode(KEY)
	await app.clock.advanceTime(3000)
	app.internet.resources.set(AUDIO_URL, laterResource)
	await app.clock.advanceTime(HOUR_MS)
}

const expectFile = (bytes) => {
	const { state, localPath } = app.downloads.getDownload(KEY)
	expect([state, app.listAudioPaths()]).toEqual(['done', [localPath]])
	expect(app.disk.files.get(localPath).equals(bytes)).toBe(true)
}

const expectFailure = (error) => {
	expect(app.downloads.getDownload(KEY)).toMatchObject({ state: 'failed', error })
	expect(app.listAudioPaths()).toEqual([])
}

test.each([
	['a dropped connection', { dropAtByte: 2000 }],
	['a stall', { stallAtByte: 2000 }],
	['a short body', { body: createAudioBytes().subarray(0, 2000) }],
])('%s is completed by a retry', async (_name, fault) => {
	await runDownload(createAudioResource(1, fault), createAudioResource())
	expectFile(createAudioBytes())
})

test.each([
	['a 404', 'notFound', { status: 404 }],
	[
		'a web page',
		'notAudio',
		{ headers: { 'content-type': 'audio/mpeg' }, body: '\n<!DOCTYPE html><p>Accès Wi-Fi</p>' },
	],
	['a compressed web page', 'notAudio', { body: gzipSync('<html></html>') }],
	['a UTF-16 web page', 'notAudio', { body: Buffer.from('\ufeff<html></html>', 'utf16le') }],
	['an empty body', 'downloadIncomplete', { body: '' }],
	[
		'a body that is always short',
		'downloadIncomplete',
		{ headers: { 'content-length': '9000' }, body: createAudioBytes() },
	],
	['a lasting stall', 'timeout', createAudioResource(1, { stallAtByte: 0 })],
])('%s fails with %s', async (_name, error, resource) => {
	await runDownload(resource)
	expectFailure(error)
})

test('a response without Content-Length is accepted', async () => {
	await runDownload({ body: createAudioBytes() })
	expectFile(createAudioBytes())
})

test('six redirects are followed', async () => {
	for (const index of range(1, 6))
		app.internet.resources.set(`http://hop.test/${index}`, createRedirect(302, `/${index + 1}`))
	app.internet.resources.set('http://hop.test/6', createAudioResource())
	await runDownload(createRedirect(302, 'http://hop.test/1'))
	expectFile(createAudioBytes())
})

describe('audio that changes before a resume is downloaded afresh', () => {
	const droppingResource = createAudioResource(1, { dropAtByte: 2000 })

	test('if the host reports a new ETag', async () => {
		await runDownload(droppingResource, createAudioResource(2))
		expectFile(createAudioBytes(2))
	})

	test('if the host has no strong validator', async () => {
		const headers = { etag: 'W/"1"', 'content-length': '4000' }
		await runDownload(
			{ headers, body: createAudioBytes(1), dropAtByte: 2000 },
			{ headers, body: createAudioBytes(2) },
		)
		expectFile(createAudioBytes(2))
		expect(app.internet.requests.filter((request) => request.headers.Range)).toEqual([])
	})

	test('if the host ignores If-Range', async () => {
		let version = 1
		await runDownload(droppingResource, (headers) => {
			if (headers.Range) version = 2
			return createAudioResource(version)(
				headers.Range ? { ...headers, 'If-Range': '"v2"' } : headers,
			)
		})
		expectFile(createAudioBytes(2))
	})
})

test.each([0, 2000])('a disk that is full after %i ms fails without a retry', async (delayMs) => {
	await app.downloads.downloadEpisode(KEY)
	if (delayMs > 0) await app.clock.advanceTime(delayMs)
	app.services.files.state.freeBytes = 0
	await app.clock.advanceTime(2000)
	expectFailure('diskFull')
})

describe('an enclosure behind a measuring redirect', () => {
	const publishedUrl = 'https://pdst.fm/e/a.test/1.mp3'
	beforeEach(() => app.refreshFeed('a', [{ number: 1, url: publishedUrl }]))

	test('is downloaded without contacting the measuring host', async () => {
		await runDownload(createAudioResource(2))
		expectFile(createAudioBytes(2))
		expect(app.internet.listRequests(publishedUrl)).toEqual([])
	})

	test('is resumed from the inner URL after a dropped connection', async () => {
		await runDownload(createAudioResource(2, { dropAtByte: 2000 }), createAudioResource(2))
		expect(app.internet.listRequests(publishedUrl)).toEqual([])
	})

	test('is downloaded from the published URL if the inner one fails', async () => {
		await runDownload({ status: 403 })
		expectFile(createAudioBytes())
	})
})
