import { DAY_MS, HOUR_MS } from '@/constants/time'
import { createEpisodeKey } from '@/helpers/episodeKey'
import { waitForIdle } from '../../support/fakeClock'
import { HANGING_RESOURCE } from '../../support/fakeInternet'
import { createFeedXml, getFeedUrl, publishFeed } from '../../support/feeds'
import { getId, getKey, launchWithFeeds } from '../../support/testDevice'

const VALIDATORS = { etag: '"1"', 'last-modified': 'Thu, 07 Jan 2027 10:00:00 GMT' }

let app

beforeEach(async () => {
	app = await launchWithFeeds('a')
})

const refreshWithResponse = async (resource, options?) => {
	app.internet.resources.set(getFeedUrl('a'), resource)
	await app.library.refreshPodcast(getId('a'), options).catch(() => {})
	await waitForIdle()
}
const getLastHeaders = () => app.internet.requests.at(-1).headers
const getPodcast = () => app.podcasts.getPodcast(getId('a'))

describe('conditional requests', () => {
	beforeEach(() => refreshWithResponse({ body: createFeedXml('a'), headers: VALIDATORS }))

	test('send the stored validators', async () => {
		await refreshWithResponse({ status: 304 })
		expect(getLastHeaders()).toMatchObject({
			'If-None-Match': '"1"',
			'If-Modified-Since': VALIDATORS['last-modified'],
		})
	})

	test('write nothing for a 304', async () => {
		app.storage.clearLog()
		await refreshWithResponse({ status: 304 })
		expect(app.storage.batches).toEqual([])
	})

	test('are not sent while fetchError is set', async () => {
		await refreshWithResponse({ status: 500 })
		await refreshWithResponse({ body: createFeedXml('a') })
		expect(getLastHeaders()).not.toHaveProperty('If-None-Match')
		expect(getPodcast().fetchError).toBeNull()
	})

	test('are not sent by Full refresh', async () => {
		await refreshWithResponse({ body: createFeedXml('a') }, { isFull: true })
		expect(getLastHeaders()).not.toHaveProperty('If-None-Match')
		expect(getLastHeaders()['Cache-Control']).toBe('no-cache')
	})
})

test.each([
	['serverError', { status: 500 }],
	['notFound', { status: 404 }],
	['feedIsWebPage', { body: '<html></html>' }],
	['feedEmpty', { body: createFeedXml('a', []) }],
	['feedTruncated', { body: createFeedXml('a').slice(0, -100) }],
])('%s sets fetchError and removes nothing, even in Full refresh', async (fetchError, resource) => {
	await refreshWithResponse(resource, { isFull: true })
	expect(getPodcast().fetchError).toBe(fetchError)
	expect(await app.listTitles('a')).toHaveLength(3)
})

test('the complete items of a truncated feed are added', async () => {
	await refreshWithResponse({ body: createFeedXml('a', [4, 3]).slice(0, -100) })
	expect(await app.listTitles('a')).toContain('a 4')
})

test('a refresh keeps positions and episodes that left the feed', async () => {
	await app.playUntil(getKey('a', 3), 600)
	await app.refreshFeed('a', [4, 3])
	expect(await app.listTitles('a')).toEqual(['a 4', 'a 3', 'a 2', 'a 1'])
	expect(app.progress.getProgress(getKey('a', 3)).positionSec).toBe(600)
})

test('a refresh while offline sets no badge', async () => {
	await app.setNetwork({ isOnline: false })
	await refreshWithResponse(undefined)
	expect(getPodcast().fetchError).toBeNull()
})

test('a request that times out after the app is left sets no badge', async () => {
	void refreshWithResponse(HANGING_RESOURCE)
	await app.setForeground(false)
	await app.clock.advanceTime(HOUR_MS)
	expect(getPodcast().fetchError).toBeNull()
})

describe('Full refresh', () => {
	test('removes episodes that left the feed', async () => {
		await app.refreshFeed('a', [3], { isFull: true })
		expect(await app.listTitles('a')).toEqual(['a 3'])
	})

	test.each([
		['queued', (key) => app.queue.addToEnd(key)],
		['downloaded', (key) => app.completeDownloads(key)],
		['Travel', (key) => app.travel.addEpisodes([key])],
		['playing', (key) => app.player.playEpisode(key)],
		['bookmarked', (key) => app.bookmarks.addBookmark(key, 5)],
	])('keeps a %s episode with its notes', async (_name, referenceEpisode) => {
		await referenceEpisode(getKey('a', 1))
		await app.refreshFeed('a', [3], { isFull: true })
		expect(await app.listTitles('a')).toEqual(['a 3', 'a 1'])
		expect((await app.episodes.loadDetails(getKey('a', 1))).notesXml).toBe('Notes of guid-1')
	})

	test('keeps the progress of a removed episode for its return', async () => {
		await app.playedMarks.markEpisode(getKey('a', 1), true)
		await app.refreshFeed('a', [3], { isFull: true })
		await app.refreshFeed('a', [3, 1])
		expect(getPodcast()).toMatchObject({ episodeCount: 2, unplayedCount: 1 })
	})
})

describe.each([
	['audio', { title: 'Renamed' }],
	['title and day', { url: 'https://cdn.test/1.mp3' }],
])('a changed guid with the same %s', (_name, overrides) => {
	const newKey = createEpisodeKey(getId('a'), 'new')
	const changeGuid = () => app.refreshFeed('a', [{ number: 3, guid: 'new', ...overrides }, 2, 1])

	test('keeps its progress, download, queue entry and the player', async () => {
		await app.completeDownloads(getKey('a', 3))
		app.queue.addToEnd(getKey('a', 3))
		await app.playUntil(getKey('a', 3), 600)
		await changeGuid()
		app = await app.relaunchApp()
		expect(app.player.store.getState()).toMatchObject({
			episode: { key: newKey },
			positionSec: 600,
		})
		expect(app.downloads.getDownload(newKey).state).toBe('done')
		expect(app.queue.listKeys()).toEqual([newKey])
	})

	test('is not a new episode', async () => {
		app.preferences.updatePrefs(getId('a'), { autoDownload: true })
		await changeGuid()
		expect(getPodcast().episodeCount).toBe(3)
		expect(app.downloads.listKeys()).toEqual([])
	})
})

test('an unreadable date becomes the time first seen and stays', async () => {
	const firstSeenAt = new Date(app.clock.getTime()).toISOString()
	await app.refreshFeed('a', [{ number: 4, date: 'soon' }])
	await app.clock.advanceTime(DAY_MS)
	await app.refreshFeed('a', [{ number: 4, date: 'soon' }], { isFull: true })
	expect((await app.episodes.loadEpisode(getKey('a', 4))).publishedAt).toBe(firstSeenAt)
})

test('a future date counts as the time first seen', async () => {
	await app.refreshFeed('a', [500])
	expect(Date.parse(getPodcast().latestEpisodeAt)).toBe(app.clock.getTime())
})

test.each([
	[HOUR_MS - 1, 3],
	[HOUR_MS, 4],
])('returning to the app after %i ms gives %i episodes', async (elapsedMs, episodeCount) => {
	publishFeed(app.internet, 'a', [4, 3, 2, 1])
	await app.setForeground(false)
	await app.clock.advanceTime(elapsedMs)
	await app.setForeground(true)
	expect(getPodcast().episodeCount).toBe(episodeCount)
})

test('a hanging feed delays no other and then times out', async () => {
	await app.subscribeToFeed('b')
	app.internet.resources.set(getFeedUrl('a'), HANGING_RESOURCE)
	publishFeed(app.internet, 'b', [4])
	void app.library.refreshLibrary()
	await waitForIdle()
	expect(await app.listTitles('b')).toContain('b 4')
	await app.clock.advanceTime(20_000)
	expect(getPodcast().fetchError).toBe('timeout')
})
