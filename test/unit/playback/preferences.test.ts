import { MINUTE_MS } from '@/constants/time'
import { waitForIdle } from '../../support/fakeClock'
import { getId, getKey, launchWithFeeds } from '../../support/testDevice'

const KEY = getKey('a', 2)

let app

beforeEach(async () => {
	app = await launchWithFeeds('a')
})

const updatePrefs = (changes) => app.preferences.updatePrefs(getId('a'), changes)
const getPlayerState = () => app.player.store.getState()

test.each([
	[0, 45],
	[10, 10],
])('with a 45 s intro skip, an episode at %i s starts at %i s', async (savedSec, startSec) => {
	await app.playUntil(KEY, savedSec)
	app.player.closePlayer()
	updatePrefs({ skipIntroSec: 45 })
	await app.player.playEpisode(KEY)
	expect(app.audio.state.positionSec).toBe(startSec)
})

test('skips that cover a whole episode are ignored', async () => {
	app.audio.state.durationSec = 100
	updatePrefs({ skipIntroSec: 60, skipOutroSec: 60 })
	await app.player.playEpisode(KEY)
	await app.audio.playFor(50)
	expect(getPlayerState()).toMatchObject({ isPlaying: true, positionSec: 50 })
})

test("the player's speed lasts for one episode", async () => {
	updatePrefs({ speed: 1.5 })
	await app.player.playEpisode(KEY)
	app.player.setSpeed(3)
	await app.player.playEpisode(getKey('a', 1))
	expect(app.audio.state.speed).toBe(1.5)
})

test.each([
	['newest', 1],
	['oldest', 3],
])(
	'in %s-first order, "keep playing" goes from episode 2 to episode %i',
	async (order, nextNumber) => {
		updatePrefs({ order, continuePlaying: true })
		await app.playUntil(KEY, 1800)
		expect(getPlayerState().episode.key).toBe(getKey('a', nextNumber))
	},
)

test('"add new episodes to the queue" adds them oldest first', async () => {
	updatePrefs({ autoQueue: true })
	await app.refreshFeed('a', [5, 4, 3, 2, 1, 0])
	expect(app.queue.listKeys()).toEqual([getKey('a', 4), getKey('a', 5)])
})

describe('the sleep timer', () => {
	beforeEach(() => app.player.playEpisode(KEY))

	test('pauses at its deadline while timers are suspended', async () => {
		app.player.setSleepTimer(15)
		await app.audio.playFor(16 * 60)
		expect(getPlayerState()).toMatchObject({ isPlaying: false, positionSec: 15 * 60 })
	})

	test('is not re-armed at launch', async () => {
		app.player.setSleepTimer(15)
		await app.clock.advanceTime(MINUTE_MS)
		expect((await app.relaunchApp()).settings.getSettings().sleepTimer).toBe('off')
	})

	test('at the end of the episode leaves the next one loaded and paused', async () => {
		app.queue.addToEnd(getKey('a', 1))
		app.player.setSleepTimer('endOfEpisode')
		await app.playUntil(KEY, 1800)
		expect(app.audio.state).toMatchObject({ isPlaying: false, metadata: { title: 'a 1' } })
	})
})

describe('played marks', () => {
	const listPlayedNumbers = () =>
		[1, 2, 3].filter((number) => app.progress.getProgress(getKey('a', number)).played)

	test.each([
		['one', () => app.playedMarks.markEpisode(KEY, true), [2]],
		['all older', () => app.playedMarks.markOlderEpisodes(KEY, true), [1]],
		['all', () => app.playedMarks.markAllEpisodes(getId('a'), true), [1, 2, 3]],
	])('marking %s', async (_name, markEpisodes, expected) => {
		await markEpisodes()
		expect(listPlayedNumbers()).toEqual(expected)
		expect(app.podcasts.getPodcast(getId('a')).unplayedCount).toBe(3 - expected.length)
	})

	test('Undo restores a position', async () => {
		await app.playUntil(KEY, 600)
		await app.playedMarks.markAllEpisodes(getId('a'), true)
		await waitForIdle()
		app.notices.runNoticeAction()
		expect(app.progress.getProgress(KEY)).toMatchObject({ played: false, positionSec: 600 })
	})

	test('marking all unplayed keeps positions', async () => {
		await app.playUntil(KEY, 600)
		await app.playedMarks.markAllEpisodes(getId('a'), false)
		expect(app.progress.getProgress(KEY).positionSec).toBe(600)
	})
})
