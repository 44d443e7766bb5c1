import { HOUR_MS, MINUTE_MS } from '@/constants/time'
import { createMemoryCloud } from '../../../dev/memoryCloud'
import { START_TIME, waitForIdle } from '../../support/fakeClock'
import { createFakeInternet, createRedirect } from '../../support/fakeInternet'
import { getFeedUrl } from '../../support/feeds'
import { getId, getKey, launchTestApp } from '../../support/testDevice'

const KEY = getKey('a', 1)

let cloud, internet, phone, tablet

const launchDevice = (options = {}) =>
	launchTestApp({ internet, cloud: cloud.connectDevice(), ...options })

const pauseAt = async (app, positionSec) => {
	await app.playUntil(KEY, positionSec)
	app.player.pausePlayback()
	await waitForIdle()
}

beforeEach(async () => {
	cloud = createMemoryCloud()
	internet = createFakeInternet()
	phone = await launchDevice()
	tablet = await launchDevice({ time: START_TIME - HOUR_MS })
	for (const app of [phone, tablet]) await app.sync.setEnabled(true)
	await phone.subscribeToFeed('a')
})

test('a subscription arrives with its episodes', async () => {
	expect(await tablet.listTitles('a')).toEqual(['a 3', 'a 2', 'a 1'])
})

test('a later action wins even from a device whose clock is behind', async () => {
	await pauseAt(phone, 600)
	await pauseAt(tablet, 300)
	expect(phone.player.store.getState().positionSec).toBe(300)
})

test('the episode that is sounding is not moved', async () => {
	await phone.playUntil(KEY, 600)
	await tablet.clock.advanceTime(2 * HOUR_MS)
	await pauseAt(tablet, 60)
	phone.player.pausePlayback()
	await waitForIdle()
	expect([phone.audio.state.positionSec, tablet.player.store.getState().positionSec]).toEqual([
		600, 600,
	])
})

test('progress waits for an episode that is not fetched yet', async () => {
	await phone.refreshFeed('a', [4, 3, 2, 1])
	await phone.playedMarks.markEpisode(getKey('a', 4), true)
	await waitForIdle()
	await tablet.library.refreshLibrary()
	expect(tablet.podcasts.getPodcast(getId('a'))).toMatchObject({
		episodeCount: 4,
		unplayedCount: 3,
	})
})

test('a remote unsubscribe leaves playback, the queue and Travel alone', async () => {
	tablet.queue.addToEnd(getKey('a', 2))
	await tablet.travel.addEpisodes([getKey('a', 3)])
	await tablet.completeDownloads()
	await tablet.player.playEpisode(KEY)
	await phone.library.unsubscribeFromPodcast(getId('a'))
	await waitForIdle()
	expect(tablet.podcasts.listSubscribed()).toEqual([])
	expect([tablet.audio.state.isPlaying, tablet.travel.countReady()]).toEqual([true, 1])
	expect(await tablet.episodes.loadEpisodes(tablet.queue.listKeys())).toHaveLength(1)
})

test('a podcast added under its new address on another device is the same podcast', async () => {
	const third = await launchDevice()
	await third.subscribeToFeed('new')
	await third.playedMarks.markEpisode(getKey('new', 2), true)
	internet.resources.set(getFeedUrl('a'), createRedirect(301, getFeedUrl('new')))
	await phone.playedMarks.markEpisode(KEY, true)
	await phone.library.refreshLibrary()
	await third.sync.setEnabled(true)
	await waitForIdle()
	for (const app of [phone, tablet, third]) {
		expect(app.podcasts.listAll()).toMatchObject([{ feedUrl: getFeedUrl('new'), unplayedCount: 1 }])
	}
})

test('playing uploads at most twice a minute', async () => {
	const setValues = jest.spyOn(phone.services.cloud, 'setValues')
	await phone.player.playEpisode(KEY)
	await phone.audio.playFor(300)
	expect(setValues.mock.calls.length).toBeGreaterThanOrEqual(9)
	expect(setValues.mock.calls.length).toBeLessThanOrEqual(10)
})

test('a launch and a refresh upload nothing', async () => {
	await pauseAt(phone, 600.4)
	const { values } = cloud.state
	await (await phone.relaunchApp()).library.refreshLibrary()
	await waitForIdle()
	expect(cloud.state.values).toEqual(values)
})

test('with sync off, the cloud is neither read nor written', async () => {
	await phone.sync.setEnabled(false)
	const spies = ['getValues', 'setValues'].map((method) => jest.spyOn(phone.services.cloud, method))
	await pauseAt(phone, 600)
	await pauseAt(tablet, 300)
	await phone.setForeground(false)
	await phone.setForeground(true)
	for (const spy of spies) expect(spy).not.toHaveBeenCalled()
})

describe('a change of account', () => {
	const expectSyncOff = (app) => {
		expect(app.settings.getSettings()).toMatchObject({
			syncEnabled: false,
			syncAccountId: 'account-1',
		})
		expect(cloud.state.values).toEqual({})
	}

	test('switches sync off', async () => {
		cloud.changeAccount()
		await waitForIdle()
		expectSyncOff(phone)
	})

	test('is noticed at launch', async () => {
		expectSyncOff(await phone.relaunchApp({ beforeLaunch: cloud.changeAccount }))
	})

	test('deletes nothing when sync is switched on with the empty cloud', async () => {
		cloud.changeAccount()
		await phone.sync.setEnabled(true)
		expect(phone.podcasts.listSubscribed()).toHaveLength(1)
		expect(JSON.stringify(cloud.state.values)).toContain(getFeedUrl('a'))
	})
})

test.each([
	['cloudUnreachable', { isReachable: false }],
	['cloudFull', { isFull: true }],
])(
	'%s shows in the status and is retried at the next foreground',
	async (errorCode, conditions) => {
		cloud.setConditions(conditions)
		await pauseAt(phone, 600)
		await phone.setForeground(false)
		expect(phone.sync.store.getState().errorCode).toBe(errorCode)

		cloud.setConditions({ isReachable: true, isFull: false })
		await phone.setForeground(true)
		expect(phone.sync.store.getState().errorCode).toBeNull()
		expect((await tablet.loadProgress(KEY)).positionSec).toBe(600)
	},
)

test.each([
	['damaged', (value) => `${value.slice(0, -3)}AAA`],
	['newer', (value) => value.replace(/^1/, '2')],
])('a %s cloud value is left alone and harms nothing local', async (_name, changeValue) => {
	await pauseAt(phone, 600)
	const values = Object.fromEntries(
		Object.entries(cloud.state.values).map(([key, value]) => [key, changeValue(value)]),
	)
	await cloud.connectDevice().setValues(values)
	await pauseAt(phone, 700)
	expect(cloud.state.values).toEqual(values)
	expect(phone.progress.getProgress(KEY).positionSec).toBe(700)
	expect(phone.sync.store.getState().errorCode).toBe('cloudValueUnreadable')
})

test('a move to the URL of an unsubscribed duplicate keeps the subscription and download', async () => {
	await phone.completeDownloads(KEY)
	await phone.subscribeToFeed('new')
	await phone.library.unsubscribeFromPodcast(getId('new'))
	await waitForIdle()
	internet.resources.set(getFeedUrl('a'), createRedirect(301, getFeedUrl('new')))
	await phone.library.refreshLibrary()
	await waitForIdle()
	expect([phone.podcasts.listSubscribed().length, phone.listAudioPaths().length]).toEqual([1, 1])
})

test('a newer position that arrives while the audio loads is kept', async () => {
	jest.spyOn(tablet.audio, 'loadSource').mockImplementation(() => new Promise(() => {}))
	void tablet.player.playEpisode(KEY)
	await waitForIdle()
	await pauseAt(phone, 900)
	await tablet.clock.advanceTime(MINUTE_MS)
	expect(phone.progress.getProgress(KEY).positionSec).toBe(900)
})

test('a synced position past the local duration does not finish the paused episode', async () => {
	tablet.audio.state.durationSec = 1600
	await pauseAt(tablet, 100)
	await pauseAt(phone, 1650)
	tablet.audio.emitStatus()
	await waitForIdle()
	expect(phone.progress.getProgress(KEY)).toMatchObject({ played: false, positionSec: 1650 })
})

test('progress is uploaded after sync was switched off during a pass and on again', async () => {
	const { getValues } = phone.services.cloud
	jest.spyOn(phone.services.cloud, 'getValues').mockImplementationOnce(() => {
		void phone.sync.setEnabled(false)
		return getValues()
	})
	await phone.playedMarks.markEpisode(KEY, true)
	await waitForIdle()
	await phone.sync.setEnabled(true)
	await waitForIdle()
	expect((await tablet.loadProgress(KEY)).played).toBe(true)
})
