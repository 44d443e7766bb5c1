import { range } from 'es-toolkit'
import { waitForIdle } from '../support/fakeClock'
import { getAudioUrl } from '../support/feeds'
import { getId, getKey, launchWithFeeds } from '../support/testDevice'

let app

const getCarState = () => app.carSimulator.store.getState()
const listTitles = (listId) => getCarState().lists[listId].rows.map(({ title }) => title)

/** The car connects before the library has loaded, with the app in the background. */
const launchFromCar = async () => {
	await waitForIdle()
	app = await app.relaunchApp({
		isForeground: false,
		beforeLaunch: ({ carSimulator }) => carSimulator.setConnected(true),
	})
}

const selectRow = async (listId, title) => {
	app.carSimulator.selectRow(getCarState().lists[listId].rows.find((row) => row.title === title))
	await waitForIdle()
}

beforeEach(async () => {
	app = await launchWithFeeds('a', 'b')
	app.queue.addToEnd(getKey('a', 1))
})

test("with no screen mounted, a tap resumes the episode at its podcast's speed", async () => {
	await app.playUntil(getKey('a', 1), 900)
	app.player.closePlayer()
	app.preferences.updatePrefs(getId('a'), { speed: 1.5 })
	await launchFromCar()
	await selectRow('queue', 'a 1')
	expect(app.audio.state).toMatchObject({ isPlaying: true, positionSec: 900, speed: 1.5 })
	expect(getCarState().stack).toEqual(['queue', 'nowPlaying'])
	expect(getCarState().lists.queue.rows).toMatchObject([
		{ subtitle: '15 min left · a', progress: 0.5, isPlaying: true },
	])
})

test('the first screen needs no network and no episodes of unlisted podcasts', async () => {
	const requestCount = app.internet.requests.length
	await launchFromCar()
	expect(listTitles('library')).toEqual(['a', 'b'])
	expect(app.storage.readKeys.filter((key) => key.includes(getId('b')))).toEqual([])
	expect(app.internet.requests).toHaveLength(requestCount)
})

test("a podcast lists started, then unplayed episodes in its own order, within the car's limit", async () => {
	await app.refreshFeed('b', range(1, 21))
	app.preferences.updatePrefs(getId('b'), { order: 'oldest' })
	await app.playedMarks.markOlderEpisodes(getKey('b', 5), true)
	await app.playUntil(getKey('b', 20), 60)
	await launchFromCar()
	await selectRow('library', 'b')
	expect(listTitles(getId('b'))).toEqual([20, ...range(5, 16)].map((number) => `b ${number}`))
})

test('position ticks send nothing to the car', async () => {
	await launchFromCar()
	await selectRow('queue', 'a 1')
	const stateBefore = getCarState()
	await app.audio.playFor(120)
	expect(getCarState()).toBe(stateBefore)
})

test('a failed stream gives a message that does not send the driver to the phone', async () => {
	await launchFromCar()
	app.audio.state.failingUris = [getAudioUrl('a', 1)]
	await selectRow('queue', 'a 1')
	expect(getCarState()).toMatchObject({
		message: { text: "This episode can't play right now. Your place is saved." },
		nowPlaying: { isPlaying: false },
	})
})

test('a list that cannot be read is answered with a message', async () => {
	await launchFromCar()
	jest.spyOn(app.storage, 'getMany').mockRejectedValue(new Error('Read failed'))
	await selectRow('library', 'b')
	expect(getCarState().lists[getId('b')]).toMatchObject({
		rows: [],
		emptyText: "This list isn't available right now.",
	})
})

test('a library that cannot be opened gives the car a message', async () => {
	app.disk.values.set('version', '2')
	await launchFromCar()
	expect(getCarState().lists.queue).toMatchObject({
		rows: [],
		emptyText: "This list isn't available right now.",
	})
})
