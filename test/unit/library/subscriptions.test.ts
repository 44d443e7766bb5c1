import { DAY_MS } from '@/constants/time'
import { getMagicRank, sortPodcasts } from '@/helpers/library/sortPodcasts'
import { START_TIME, waitForIdle } from '../../support/fakeClock'
import { createAudioResource } from '../../support/fakeInternet'
import { getFeedUrl, publishFeed } from '../../support/feeds'
import { getId, getKey, launchWithFeeds } from '../../support/testDevice'

describe('sorting', () => {
	const formatDaysAgo = (days) =>
		days === null ? null : new Date(START_TIME - days * DAY_MS).toISOString()
	const createPodcast = (title, playedDaysAgo, newestDaysAgo) => ({
		title,
		lastPlayedAt: formatDaysAgo(playedDaysAgo),
		latestEpisodeAt: formatDaysAgo(newestDaysAgo),
	})
	const podcasts = [
		createPodcast('zebra', 1, 10),
		createPodcast('Écho', 4, 2),
		createPodcast('apple', null, 5),
		createPodcast('Fig', null, 0),
	]

	test('the magic rank is days since played plus half the days since the newest episode', () => {
		expect(getMagicRank(podcasts[0], START_TIME)).toBe(6)
	})

	test.each([
		['magic', ['Écho', 'zebra', 'Fig', 'apple']],
		['alpha', ['apple', 'Écho', 'Fig', 'zebra']],
		['recent', ['Fig', 'Écho', 'apple', 'zebra']],
	])('%s gives %j', (sortMode, titles) => {
		expect(sortPodcasts(podcasts, sortMode, START_TIME).map(({ title }) => title)).toEqual(titles)
	})
})

describe('a preview', () => {
	let app

	beforeEach(async () => {
		app = await launchWithFeeds()
		publishFeed(app.internet, 'a')
		await waitForIdle()
		app.storage.clearLog()
		await app.library.loadPreview({ address: getFeedUrl('a') })
		await app.playUntil(getKey('a', 1), 600)
	})

	test('streams and stores nothing', async () => {
		await app.audio.playFor(10)
		expect(app.audio.state.positionSec).toBe(610)
		expect(app.storage.batches).toEqual([])
	})

	test('keeps its position once subscribed', async () => {
		app.player.pausePlayback()
		await app.library.subscribeToPodcast(app.podcasts.getPodcast(getId('a')))
		await waitForIdle()
		expect((await app.relaunchApp()).player.store.getState().positionSec).toBe(600)
	})
})

describe('unsubscribing', () => {
	let app

	beforeEach(async () => {
		app = await launchWithFeeds('a', 'b')
		await app.playedMarks.markEpisode(getKey('a', 3), true)
		await app.travel.addEpisodes([getKey('a', 1), getKey('b', 1)])
		app.queue.setKeys([getKey('a', 1), getKey('b', 2)])
		await app.completeDownloads()
		await app.library.unsubscribeFromPodcast(getId('a'))
		await waitForIdle()
	})

	test("removes only that podcast's downloads, queue and Travel entries", () => {
		expect(app.queue.listKeys()).toEqual([getKey('b', 2)])
		expect(app.travel.listKeys()).toEqual([getKey('b', 1)])
		expect(app.listAudioPaths()).toEqual([`audio/${getKey('b', 1)}.mp3`])
	})

	test('leaves only progress in storage', () => {
		expect([...app.disk.values.keys()].filter((key) => key.includes(getId('a')))).toEqual([
			`progress/${getId('a')}`,
		])
	})

	test('keeps progress for a later subscription', async () => {
		await app.subscribeToFeed('a')
		expect(app.podcasts.getPodcast(getId('a')).unplayedCount).toBe(2)
	})
})

test('simultaneous subscriptions to one feed add it once', async () => {
	const app = await launchWithFeeds()
	publishFeed(app.internet, 'a')
	const results = await Promise.all(
		[1, 2].map(() => app.library.subscribeToAddress({ address: getFeedUrl('a') })),
	)
	expect(results.filter(({ isNew }) => isNew)).toHaveLength(1)
})

describe('artwork', () => {
	const subscribeWithArtwork = async (resource) => {
		const app = await launchWithFeeds()
		app.internet.resources.set('https://a.test/cover.png', resource)
		await app.subscribeToFeed('a', [1], '<itunes:image href="https://a.test/cover.png"/>')
		await app.completeDownloads()
		return app
	}
	const listArtworkFiles = (app) => app.services.files.listFiles('artwork')

	test('reaches the lock screen from disk', async () => {
		const app = await subscribeWithArtwork(createAudioResource())
		await app.player.playEpisode(getKey('a', 1))
		expect(app.audio.state.metadata.artworkUrl).toMatch(/^file:\/\/\/documents\/artwork\//)
	})

	test('is not stored if the host sends a web page', async () => {
		expect(await listArtworkFiles(await subscribeWithArtwork({ body: '<html></html>' }))).toEqual(
			[],
		)
	})

	test('is deleted on unsubscribing', async () => {
		const app = await subscribeWithArtwork(createAudioResource())
		await app.library.unsubscribeFromPodcast(getId('a'))
		await waitForIdle()
		expect(await listArtworkFiles(app)).toEqual([])
	})
})
