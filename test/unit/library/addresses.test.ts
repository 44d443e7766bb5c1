import { waitForIdle } from '../../support/fakeClock'
import { createRedirect } from '../../support/fakeInternet'
import { createFeedXml, getFeedUrl, publishFeed } from '../../support/feeds'
import { getId, getKey, launchWithFeeds } from '../../support/testDevice'

const MOVE_TAG = `<itunes:new-feed-url>${getFeedUrl('new')}</itunes:new-feed-url>`

let app

beforeEach(async () => {
	app = await launchWithFeeds('a')
	publishFeed(app.internet, 'new')
})

const getPodcast = () => app.podcasts.getPodcast(getId('a'))

const redirectFeed = (status) => {
	app.internet.resources.set(getFeedUrl('a'), createRedirect(status, getFeedUrl('new')))
	return app.library.refreshLibrary()
}

const announceMove = () => {
	publishFeed(app.internet, 'a', [3, 2, 1], MOVE_TAG)
	return app.library.refreshLibrary()
}

test.each([
	[301, 'new'],
	[308, 'new'],
	[302, 'a'],
	[307, 'a'],
])('after a %i the feed URL is that of %s, under the same id', async (status, name) => {
	await redirectFeed(status)
	expect(getPodcast().feedUrl).toBe(getFeedUrl(name))
})

test('a 301 to a web page changes no address', async () => {
	app.internet.resources.set(getFeedUrl('new'), { body: '<html></html>' })
	await redirectFeed(301)
	expect(getPodcast().feedUrl).toBe(getFeedUrl('a'))
})

test.each(['a', 'new'])(
	'after a move, subscribing to the address of %s finds the same podcast',
	async (name) => {
		await redirectFeed(301)
		expect(await app.library.subscribeToAddress({ address: getFeedUrl(name) })).toEqual({
			podcastId: getId('a'),
			isNew: false,
		})
	},
)

test('an address that redirects to a subscribed podcast is that podcast', async () => {
	app.internet.resources.set(getFeedUrl('alias'), createRedirect(302, getFeedUrl('a')))
	expect(await app.library.subscribeToAddress({ address: getFeedUrl('alias') })).toEqual({
		podcastId: getId('a'),
		isNew: false,
	})
})

test('two subscriptions that turn out to be one feed merge with all their progress', async () => {
	await app.subscribeToFeed('new')
	await app.playedMarks.markEpisode(getKey('a', 1), true)
	await app.playedMarks.markEpisode(getKey('new', 2), true)
	app.queue.setKeys([getKey('a', 3), getKey('new', 3)])
	await redirectFeed(301)
	expect(app.podcasts.listAll()).toMatchObject([
		{ feedUrl: getFeedUrl('new'), isSubscribed: true, unplayedCount: 1 },
	])
	expect(await app.episodes.loadEpisodes(app.queue.listKeys())).toMatchObject([{ id: 'guid-3' }])
})

describe('itunes:new-feed-url', () => {
	test('moves a podcast from the directory', async () => {
		app.podcasts.updatePodcast(getId('a'), { directoryId: '1' })
		await announceMove()
		expect(getPodcast().feedUrl).toBe(getFeedUrl('new'))
	})

	test('is ignored while its target does not parse', async () => {
		app.podcasts.updatePodcast(getId('a'), { directoryId: '1' })
		app.internet.resources.set(getFeedUrl('new'), { status: 404 })
		await announceMove()
		expect(getPodcast()).toMatchObject({ feedUrl: getFeedUrl('a'), fetchError: null })
	})

	test('is only offered for a pasted feed', async () => {
		await announceMove()
		expect(getPodcast()).toMatchObject({
			feedUrl: getFeedUrl('a'),
			suggestedFeedUrl: getFeedUrl('new'),
		})
		expect(app.internet.listRequests(getFeedUrl('new'))).toEqual([])
	})
})

describe('editing the address', () => {
	test('keeps progress and downloads', async () => {
		await app.playedMarks.markEpisode(getKey('a', 1), true)
		await app.completeDownloads(getKey('a', 2))
		await app.library.changeFeedAddress(getId('a'), getFeedUrl('new'))
		expect(getPodcast()).toMatchObject({ feedUrl: getFeedUrl('new'), unplayedCount: 2 })
		expect(app.downloads.getDownload(getKey('a', 2)).state).toBe('done')
	})

	test('changes nothing if the new address fails', async () => {
		const podcast = getPodcast()
		await expect(
			app.library.changeFeedAddress(getId('a'), getFeedUrl('missing')),
		).rejects.toMatchObject({ code: 'unreachable' })
		expect(getPodcast()).toBe(podcast)
	})

	test("refuses another subscription's address", async () => {
		await app.subscribeToFeed('b')
		await expect(app.library.changeFeedAddress(getId('a'), getFeedUrl('b'))).rejects.toMatchObject({
			code: 'feedUrlInUse',
		})
	})

	test('stays subscribed at an address that was once unsubscribed', async () => {
		await app.subscribeToFeed('new')
		await app.library.unsubscribeFromPodcast(getId('new'))
		await app.library.changeFeedAddress(getId('a'), getFeedUrl('new'))
		expect(app.podcasts.listAll()).toMatchObject([{ id: getId('a'), isSubscribed: true }])
	})
})

test('a feed that moves to a once unsubscribed address stays subscribed', async () => {
	await app.subscribeToFeed('new')
	await app.library.unsubscribeFromPodcast(getId('new'))
	await redirectFeed(301)
	expect(app.podcasts.listAll()).toMatchObject([{ id: getId('a'), isSubscribed: true }])
})

test('an address without a scheme is never sent over http', async () => {
	app.internet.resources.set('http://plain.test/feed', { body: createFeedXml('plain') })
	await expect(
		app.library.subscribeToAddress({ address: 'plain.test/feed' }),
	).rejects.toMatchObject({ code: 'httpsFailed' })
})

test('an Apple Podcasts link resolves through the directory', async () => {
	const results = [{ collectionId: 7, collectionName: 'New', feedUrl: getFeedUrl('new') }]
	app.internet.resources.set('https://itunes.apple.com/lookup?id=7', {
		body: JSON.stringify({ results }),
	})
	await app.library.subscribeToAddress({ address: 'https://podcasts.apple.com/us/podcast/new/id7' })
	await waitForIdle()
	expect(app.podcasts.getPodcast(getId('new'))).toMatchObject({
		isSubscribed: true,
		directoryId: '7',
	})
})
