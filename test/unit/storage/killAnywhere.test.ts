import { range } from 'es-toolkit'
import fc from 'fast-check'
import { getResumePosition } from '@/helpers/playback/progress'
import { waitForIdle } from '../../support/fakeClock'
import { copyDisk, getId, getKey, launchTestApp, launchWithFeeds } from '../../support/testDevice'

const FEED_NAMES = ['a', 'b', 'c']

const ACTIONS = {
	play: (app, key) => app.player.playEpisode(key),
	listen: (app, _key, value) => app.audio.playFor(value % 20),
	seek: (app, _key, value) => app.player.seekToPosition(value),
	finish: (app) => app.player.seekToPosition(1800),
	changeSpeed: (app, _key, value) => app.player.setSpeed(0.5 + (value % 26) / 10),
	addToQueue: (app, key) => app.queue.addToEnd(key),
	addToTravel: (app, key) => app.travel.addEpisodes([key]),
	removeFromTravel: (app) => app.travel.removeWithUndo(app.travel.listKeys().slice(0, 1)),
	download: (app, key) => app.downloads.downloadEpisode(key),
	wait: (app) => app.clock.advanceTime(5000),
	markPlayedAndReopen: async (app, key) => {
		await app.playedMarks.markEpisode(key, true)
		await app.setForeground(false)
		await app.setForeground(true)
	},
	addBookmark: (app, key, value) => app.bookmarks.addBookmark(key, value),
}

const randomStep = fc
	.tuple(
		fc.constantFrom(...Object.keys(ACTIONS), 'play', 'play', 'listen', 'listen'),
		fc.constantFrom('a', 'b'),
		fc.integer({ min: 1, max: 3 }),
		fc.nat(1790),
	)
	.map(
		([action, name, number, value]) =>
			(app) =>
				ACTIONS[action](app, getKey(name, number), value),
	)

const DAY = [
	(app) => app.settings.updateSettings({ autoDeleteDays: 0 }),
	...FEED_NAMES.map((name) => (app) => app.subscribeToFeed(name)),
	(app) => app.preferences.updatePrefs(getId('c'), { autoDownload: true, autoQueue: true }),
	...fc.sample(randomStep, { seed: 8, numRuns: 30, unbiased: true }),
	(app) => app.refreshFeed('c', range(-70, 5)),
	...fc.sample(randomStep, { seed: 9, numRuns: 30, unbiased: true }),
	(app) =>
		app.refreshFeed(
			'a',
			[3, 2, 1].map((number) => ({ number, guid: `new-${number}` })),
		),
	(app) => app.refreshFeed('c', [4, 3], { isFull: true }),
	(app) => app.library.unsubscribeFromPodcast(getId('b')),
]

/** What the user can see, apart from positions. */
const readState = async (app) => {
	const records = await Promise.all(FEED_NAMES.map((name) => app.progress.readRecords(getId(name))))
	return {
		podcasts: app.podcasts
			.listSubscribed()
			.map(({ id, episodeCount, unplayedCount }) => `${id} ${episodeCount} ${unplayedCount}`)
			.sort(),
		playedKeys: records
			.flatMap((entries) => [...entries].filter(([, { played }]) => played).map(([key]) => key))
			.sort(),
		queue: app.queue.listKeys(),
		travel: app.travel.listKeys(),
		downloads: app.downloads.listKeys().sort(),
		bookmarks: app.bookmarks
			.listBookmarks()
			.map(({ id }) => id)
			.sort(),
		settings: [app.settings.getSettings().autoDeleteDays, app.preferences.getPrefs(getId('c'))],
	}
}

/** Launches on `disk`, and expects each part of the state to equal that part of one of `allowedStates`. */
const expectRecovery = async ({ disk, time }, allowedStates) => {
	const app = await launchTestApp({ disk, time, networkState: { isOnline: false } })
	expect(app.launchStore.getState().isReady).toBe(true)
	expect(app.notices.store.getState().notice).toBeNull()
	for (const [name, value] of Object.entries(await readState(app))) {
		expect(allowedStates.map((state) => state[name])).toContainEqual(value)
	}

	const referencedKeys = [...app.references.listKeys()]
	expect(await app.episodes.loadEpisodes(referencedKeys)).toHaveLength(referencedKeys.length)
	const paths = [...app.downloads.store.getState().rows.values()].flatMap(
		({ localPath }) => localPath ?? [],
	)
	expect(
		app
			.listAudioPaths()
			.filter((path) => !path.endsWith('.part'))
			.sort(),
	).toEqual(paths.sort())
	return app
}

const captureDisk = (app) => ({ disk: copyDisk(app.disk), time: app.clock.getTime() })

/** The disk just before each write of the day, which is what a kill at that write leaves. */
const recordKillPoints = async () => {
	const app = await launchWithFeeds()
	await waitForIdle()
	const states = [await readState(app)]
	const killPoints = []
	let heardPosition = null
	app.player.positionAdvanced.addListener(
		(positionSec) =>
			(heardPosition = { key: app.player.store.getState().episode.key, positionSec }),
	)
	app.storage.onWrite = () =>
		killPoints.push({ ...captureDisk(app), heardPosition, stepIndex: states.length - 1 })
	for (const runStep of DAY) {
		heardPosition = null
		await runStep(app)
		await waitForIdle()
		states.push(await readState(app))
	}
	return { states, killPoints }
}

let states, killPoints

beforeAll(async () => {
	;({ states, killPoints } = await recordKillPoints())
})

test('the day has many writes, many of them during playback', () => {
	expect(killPoints.length).toBeGreaterThan(100)
	expect(killPoints.filter(({ heardPosition }) => heardPosition).length).toBeGreaterThan(10)
})

test('a kill at any write loses nothing confirmed, and at most 5 s of audio', async () => {
	for (const { stepIndex, heardPosition, ...snapshot } of killPoints) {
		const app = await expectRecovery(snapshot, states.slice(stepIndex, stepIndex + 2))
		if (!heardPosition) continue
		const savedSec = getResumePosition(await app.loadProgress(heardPosition.key))
		expect(heardPosition.positionSec - savedSec).toBeLessThanOrEqual(5)
	}
})

test('a failure of any write loses nothing once it has been retried', async () => {
	for (const [failingIndex, { stepIndex }] of killPoints.entries()) {
		const app = await launchWithFeeds()
		await waitForIdle()
		let writeIndex = 0
		app.storage.onWrite = () => {
			if (writeIndex++ === failingIndex) throw new Error(`Write ${failingIndex} failed`)
		}
		for (const runStep of DAY.slice(0, stepIndex + 1))
			await Promise.resolve(runStep(app)).then(waitForIdle)
		await app.clock.advanceTime(5000)

		const relaunched = await expectRecovery(captureDisk(app), [await readState(app)])
		const lostSec =
			app.player.store.getState().positionSec - relaunched.player.store.getState().positionSec
		expect(Math.abs(lostSec)).toBeLessThanOrEqual(5)
	}
})
