import { createMemoryCloud } from '../../../dev/memoryCloud'
import { createAudioResource, createRedirect } from '../../support/fakeInternet'
import { createFeedXml, getAudioUrl, getFeedUrl } from '../../support/feeds'
import { getId, getKey, launchTestApp } from '../../support/testDevice'

const AUTHORIZATION = `Basic ${btoa('ann:secret')}`
const CDN_URL = 'https://cdn.test/1.mp3'

const requireLogin = (getResponse) => (headers) =>
	headers.Authorization === AUTHORIZATION ? getResponse(headers) : { status: 401 }

let app

beforeEach(async () => {
	app = await launchTestApp({ cloud: createMemoryCloud().connectDevice() })
	app.internet.resources
		.set(
			getFeedUrl('a'),
			requireLogin(() => ({ body: createFeedXml('a') })),
		)
		.set(
			getAudioUrl('a', 1),
			requireLogin(() => createRedirect(302, CDN_URL)),
		)
		.set(getAudioUrl('a', 2), requireLogin(createAudioResource()))
		.set(CDN_URL, createAudioResource())
})

test('a 401 asks for a login', async () => {
	await expect(app.library.subscribeToAddress({ address: getFeedUrl('a') })).rejects.toMatchObject({
		code: 'unauthorized',
		feedUrl: getFeedUrl('a'),
	})
})

describe('a feed pasted with user:pass@', () => {
	beforeEach(() =>
		app.library.subscribeToAddress({ address: 'https://ann:secret@a.test/feed.xml' }),
	)

	test('refreshes after a relaunch', async () => {
		await app.database.flushWrites()
		await expect(
			(await app.relaunchApp()).library.refreshPodcast(getId('a')),
		).resolves.toBeUndefined()
	})

	test('streams with the password at its own origin', async () => {
		await app.player.playEpisode(getKey('a', 2))
		expect(app.audio.state.source.headers.Authorization).toBe(AUTHORIZATION)
	})

	test('streams from another origin without the password', async () => {
		await app.player.playEpisode(getKey('a', 1))
		expect(app.audio.state.source).toEqual({
			uri: CDN_URL,
			headers: { 'User-Agent': 'Inglenook/1.0.0' },
		})
	})

	test('downloads without sending the password to another origin', async () => {
		await app.completeDownloads(getKey('a', 1), getKey('a', 2))
		expect(app.downloads.listDownloads()).toMatchObject([{ state: 'done' }, { state: 'done' }])
		expect(
			app.internet.listRequests(CDN_URL).filter(({ headers }) => headers.Authorization),
		).toEqual([])
	})

	test('has its password in no stored value, export or cloud record', async () => {
		await Promise.all([
			app.opml.exportSubscriptions(),
			app.backup.exportBackup(),
			app.sync.setEnabled(true),
		])
		const outputs = [
			[...app.disk.values],
			...app.services.documents.sharedDocuments,
			await app.services.cloud.getValues(),
		]
		for (const output of outputs.map((value) => JSON.stringify(value))) {
			expect(output).toContain(getFeedUrl('a'))
			expect(output).not.toContain('secret')
		}
	})

	test('leaves the keychain on unsubscribing', async () => {
		await app.library.unsubscribeFromPodcast(getId('a'))
		expect(app.disk.secrets.size).toBe(0)
	})
})
