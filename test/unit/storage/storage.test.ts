import { isString, range } from 'es-toolkit'
import { createDatabase } from '@/store/database'
import { createFakeClock, waitForIdle } from '../../support/fakeClock'
import { expectWholeLibrary, fillLibrary } from '../../support/sampleLibrary'
import { createFakeStorage, getId, getKey, launchWithFeeds } from '../../support/testDevice'

const EPISODE_DATA_KEY = /^(episodes|details|titles|progress)\//

const throwWriteError = () => {
	throw new Error('Write failed')
}

describe('a large value', () => {
	const text = 'x' + '🎧日'.repeat(400_000)
	const openDatabase = (values) =>
		createDatabase({ storage: createFakeStorage(values), clock: createFakeClock() }, jest.fn())
	let values, database

	beforeEach(async () => {
		values = new Map()
		database = openDatabase(values)
		database.writeValue('key', text)
		await database.flushWrites()
	})

	test('is stored in parts of at most 1 MB', () => {
		expect(
			Math.max(...[...values.values()].map((value) => Buffer.byteLength(value))),
		).toBeLessThanOrEqual(1e6)
	})

	test('reads back whole', async () => {
		expect((await openDatabase(values).readValue('key', isString)) === text).toBe(true)
	})

	test('leaves no part behind when removed', async () => {
		database.removeValue('key')
		await database.flushWrites()
		expect([...values.keys()]).toEqual([])
	})
})

test('launch reads no episode data', async () => {
	const app = await launchWithFeeds('a', 'b')
	app.queue.addToEnd(getKey('a', 1))
	await waitForIdle()
	const relaunched = await app.relaunchApp()
	expect(relaunched.podcasts.getPodcast(getId('a')).unplayedCount).toBe(3)
	expect(relaunched.storage.readKeys.filter((key) => EPISODE_DATA_KEY.test(key))).toEqual([])
})

test('each position save writes at most 2 KB, however much progress the podcast has', async () => {
	const app = await launchWithFeeds()
	await app.subscribeToFeed('a', range(300))
	await app.playedMarks.markOlderEpisodes(getKey('a', 99), true)
	await app.playUntil(getKey('a', 100), 60)
	await app.playUntil(getKey('a', 99), 0)
	app.storage.clearLog()
	await app.audio.playFor(20)
	expect(app.storage.batches).toHaveLength(5)
	for (const batch of app.storage.batches)
		expect(JSON.stringify(batch).length).toBeLessThanOrEqual(2048)
})

test('one new episode rewrites one episode bucket', async () => {
	const app = await launchWithFeeds()
	await app.subscribeToFeed('a', range(-200, 90))
	app.storage.clearLog()
	await app.refreshFeed('a', range(-200, 91))
	expect(
		app.storage.batches.flatMap(Object.keys).filter((key) => key.startsWith('episodes/')),
	).toHaveLength(1)
})

test('refreshing an unchanged feed without validators touches no episode data', async () => {
	const app = await (await launchWithFeeds('a')).relaunchApp()
	await app.library.refreshLibrary()
	await waitForIdle()
	const touchedKeys = [...app.storage.readKeys, ...app.storage.batches.flatMap(Object.keys)]
	expect(touchedKeys.filter((key) => EPISODE_DATA_KEY.test(key))).toEqual([])
})

test('a finish stores the played mark and the queue in one batch', async () => {
	const app = await launchWithFeeds('a')
	app.queue.addToEnd(getKey('a', 1))
	await app.playUntil(getKey('a', 1), 60)
	app.storage.clearLog()
	await app.playUntil(getKey('a', 1), 1800)
	expect(Object.keys(app.storage.batches[0])).toEqual(
		expect.arrayContaining(['queue', `progress/${getId('a')}`]),
	)
})

test('a failed write is reported until a retry stores it', async () => {
	const app = await launchWithFeeds('a')
	app.storage.onWrite = throwWriteError
	app.queue.addToEnd(getKey('a', 1))
	await waitForIdle()
	expect(app.database.store.getState().hasWriteError).toBe(true)

	app.storage.onWrite = () => {}
	await app.clock.advanceTime(5000)
	expect(app.database.store.getState().hasWriteError).toBe(false)
	expect((await app.relaunchApp()).queue.listKeys()).toEqual([getKey('a', 1)])
})

test.each(['{"cut off', '[{"wrong":"shape"}]'])(
	'the unreadable value %s is set aside and the rest opens',
	async (value) => {
		const app = await launchWithFeeds('a')
		app.disk.values.set('queue', value)
		const relaunched = await app.relaunchApp()
		relaunched.queue.addToEnd(getKey('a', 1))
		await waitForIdle()
		expect([...relaunched.disk.values.values()]).toContain(value)
		expect(await relaunched.listTitles('a')).toHaveLength(3)
	},
)

test('a damaged episode list is rebuilt by the next refresh', async () => {
	const app = await launchWithFeeds('a')
	app.disk.values.set(`episodes/${getId('a')}/1/0`, 'damaged')
	expect(await app.listTitles('a')).toEqual([])
	await app.library.refreshLibrary()
	expect(await app.listTitles('a')).toHaveLength(3)
})

test('a library from a newer release is refused and left unchanged', async () => {
	const app = await launchWithFeeds('a')
	app.disk.values.set('version', '2')
	const relaunched = await app.relaunchApp()
	expect(relaunched.launchStore.getState()).toEqual({ isReady: false, errorCode: 'libraryTooNew' })
	expect(relaunched.storage.batches).toEqual([])
})

test('a launch whose read failed can be retried', async () => {
	const app = await (
		await launchWithFeeds('a')
	).relaunchApp({
		beforeLaunch: ({ services }) =>
			jest.spyOn(services.storage, 'getMany').mockRejectedValueOnce(new Error('Read failed')),
	})
	expect(app.launchStore.getState().errorCode).toBe('storageReadFailed')
	await app.launchApp()
	expect(app.podcasts.listSubscribed()).toHaveLength(1)
})

test('a damaged title index is rebuilt by the next refresh', async () => {
	const original = await launchWithFeeds('a')
	original.disk.values.set(`titles/${getId('a')}`, '{damaged')
	const app = await original.relaunchApp()
	await app.progress.loadPodcast(getId('a'))
	await app.library.refreshLibrary()
	expect(await app.titleIndex.findKeys(getId('a'))).toHaveLength(3)
})

test.each(['progress/', 'downloads/', 'queue', 'bookmarks/'])(
	'damaged values under %s are repaired',
	async (prefix) => {
		const original = await launchWithFeeds()
		await fillLibrary(original)
		for (const key of original.disk.values.keys())
			if (key.startsWith(prefix)) original.disk.values.set(key, '{damaged')
		const app = await original.relaunchApp()
		await app.completeDownloads()
		await expectWholeLibrary(app)
		expect(app.travel.countReady()).toBe(1)
	},
)
