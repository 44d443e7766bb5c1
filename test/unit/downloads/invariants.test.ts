import { range } from 'es-toolkit'
import fc from 'fast-check'
import { HOUR_MS } from '@/constants/time'
import { waitForIdle } from '../../support/fakeClock'
import { createAudioBytes, createAudioResource } from '../../support/fakeInternet'
import { getAudioUrl } from '../../support/feeds'
import { getId, getKey, launchWithFeeds } from '../../support/testDevice'

const EPISODE_COUNT = 6
const RESOURCES = [
	createAudioResource(1),
	createAudioResource(2),
	createAudioResource(1, { dropAtByte: 1000 }),
	createAudioResource(2, { stallAtByte: 1000 }),
	{ status: 404 },
	{ body: '<html></html>' },
]

/** `run.releasedKeys` collects the episodes whose download the user's actions allow to be deleted. */
const ACTIONS = {
	download: ({ app, releasedKeys }, key) => (
		releasedKeys.delete(key),
		app.downloads.downloadEpisode(key)
	),
	addAllToTravel: ({ app }) =>
		app.travel.addEpisodes(range(EPISODE_COUNT).map((number) => getKey('a', number))),
	removeFromTravel: ({ app }, key) => app.travel.removeWithUndo([key]),
	addToQueue: ({ app }, key) => app.queue.addToEnd(key),
	pause: ({ app }, key) => app.downloads.pauseDownload(key),
	resume: ({ app }, key) => app.downloads.resumeDownload(key),
	delete: ({ app, releasedKeys }, key) => (
		releasedKeys.add(key),
		app.retention.deleteDownloads([key])
	),
	play: ({ app }, key) => app.player.canPlay(key) && app.playUntil(key, 60),
	finish: ({ app, releasedKeys }) => {
		releasedKeys.add(app.player.store.getState().episode?.key)
		app.player.seekToPosition(1800)
	},
	publish: (run) =>
		run.app.device.isOnline() && run.app.refreshFeed('a', range(++run.episodeCount)),
	changeHost: ({ app }, _key, value) =>
		app.internet.resources.set(
			getAudioUrl('a', value % EPISODE_COUNT),
			RESOURCES[(value >> 3) % RESOURCES.length],
		),
	changeNetwork: ({ app }, _key, value) =>
		app.setNetwork({ isOnline: value % 4 > 0, isCellular: value % 4 === 1 }),
	changeCellularSetting: ({ app }, _key, value) =>
		app.settings.updateSettings({ cellularDownloads: value % 2 === 0 }),
	waitBriefly: ({ app }) => app.clock.advanceTime(2000),
	waitLonger: ({ app }) => app.clock.advanceTime(15_000),
	kill: async (run) =>
		(run.app = await run.app.relaunchApp({
			beforeLaunch: ({ services }) => watchTransfers(run, services.files),
		})),
}

const watchTransfers = (run, files) => {
	const { downloadFile, state } = files
	files.downloadFile = (request) => {
		run.maxTransferCount = Math.max(run.maxTransferCount, state.transfers.size + 1)
		return downloadFile(request)
	}
}

const listProtectedKeys = ({ app, releasedKeys }) =>
	[...app.downloads.store.getState().rows.values()]
		.filter(({ episodeKey: key, source, deleteAtMs, state }) => {
			const isRetained =
				source === 'manual' || app.travel.hasEpisode(key) || app.queue.hasEpisode(key)
			return state === 'done' && deleteAtMs === null && isRetained && !releasedKeys.has(key)
		})
		.map(({ episodeKey }) => episodeKey)

const expectInvariants = ({ app, maxTransferCount }) => {
	const records = [...app.downloads.store.getState().rows.values()]
	const { isOnline, isCellular } = app.device.store.getState()
	const { cellularDownloads } = app.settings.getSettings()

	expect(maxTransferCount).toBeLessThanOrEqual(3)
	for (const { allowsCellular } of app.services.files.state.transfers) {
		expect({ isOnline, allowsCellular, isAllowed: !isCellular || cellularDownloads }).toEqual({
			isOnline: true,
			allowsCellular: cellularDownloads,
			isAllowed: true,
		})
	}
	for (const { localPath } of records.filter(({ state }) => state === 'done')) {
		expect(
			[1, 2].some((version) => app.disk.files.get(localPath).equals(createAudioBytes(version))),
		).toBe(true)
	}
	const recordedPaths = records.map(
		({ localPath, episodeKey }) => localPath ?? `audio/${episodeKey}.part`,
	)
	expect(recordedPaths).toEqual(expect.arrayContaining(app.listAudioPaths()))
}

const runStep = async (run, [actionName, value]) => {
	const playerKey = run.app.player.store.getState().episode?.key
	const playerPath = playerKey && run.app.downloads.getLocalPath(playerKey)
	const protectedKeys = listProtectedKeys(run)

	await ACTIONS[actionName](run, getKey('a', value % run.episodeCount), value)
	await waitForIdle()

	expectInvariants(run)
	for (const key of protectedKeys.filter((key) => !run.releasedKeys.has(key))) {
		expect(run.app.downloads.getLocalPath(key)).not.toBeNull()
	}
	if (playerPath && run.app.player.store.getState().episode?.key === playerKey)
		expect(run.app.listAudioPaths()).toContain(playerPath)
}

test('downloads keep their invariants through random actions, network changes and kills', async () => {
	const step = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(1000))
	await fc.assert(
		fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), async (steps) => {
			const app = await launchWithFeeds()
			const run = { app, episodeCount: EPISODE_COUNT, releasedKeys: new Set(), maxTransferCount: 0 }
			watchTransfers(run, app.services.files)
			app.settings.updateSettings({ autoDeleteDays: 0 })
			app.preferences.updatePrefs(getId('a'), { autoDownload: true, keepLatest: 1 })
			await app.subscribeToFeed('a', range(EPISODE_COUNT))

			for (const nextStep of steps) await runStep(run, nextStep)

			await run.app.setNetwork({ isOnline: true, isCellular: false })
			await run.app.clock.advanceTime(HOUR_MS)
			expectInvariants(run)
			expect(
				run.app.downloads
					.listDownloads()
					.filter(({ state }) => state === 'queued' || state === 'downloading'),
			).toEqual([])
		}),
		{ seed: 3, numRuns: 100, endOnFailure: true },
	)
})
