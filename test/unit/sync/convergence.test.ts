import { maxBy, partition, pick } from 'es-toolkit'
import fc from 'fast-check'
import { DAY_MS, HOUR_MS } from '@/constants/time'
import { createEpisodeKey } from '@/helpers/episodeKey'
import { createMemoryCloud } from '../../../dev/memoryCloud'
import { START_TIME, waitForIdle } from '../../support/fakeClock'
import { createFakeInternet, createRedirect } from '../../support/fakeInternet'
import { getFeedUrl, publishFeed } from '../../support/feeds'
import { launchTestApp } from '../../support/testDevice'

const FEED_NAMES = ['a', 'b']
const EPISODE_NUMBERS = [1, 2, 3]
const CLOCK_SKEWS_MS = [0, -DAY_MS, 3 * HOUR_MS]

const createWorld = async () => {
	const world = {
		cloud: createMemoryCloud(),
		internet: createFakeInternet(),
		apps: [],
		actionsByRecord: new Map(),
		hasMoved: false,
		snapshots: [],
	}
	for (const name of [...FEED_NAMES, 'moved']) publishFeed(world.internet, name)
	for (const skewMs of CLOCK_SKEWS_MS) world.apps.push(await installApp(world, START_TIME + skewMs))
	return world
}

const installApp = async ({ internet, cloud }, time) => {
	const app = await launchTestApp({ internet, time, cloud: cloud.connectDevice() })
	await app.sync.setEnabled(true)
	return app
}

const setOnline = async (app, isOnline) => {
	app.services.cloud.setOnline(isOnline)
	await waitForIdle()
}

const listPodcasts = (app, name) => {
	const feedUrls = (name === 'a' ? ['a', 'moved'] : [name]).map(getFeedUrl)
	return [...new Set(feedUrls.flatMap((url) => app.podcasts.findByFeedUrl(url) ?? []))]
}

const readSubscription = (podcast) => pick(podcast, ['isSubscribed', 'updatedAt'])
const readProgress = async (app, podcast, number) =>
	pick(await app.loadProgress(createEpisodeKey(podcast.id, `guid-${number}`)), [
		'played',
		'positionSec',
		'updatedAt',
	])
const logAction = ({ actionsByRecord }, recordName, value) =>
	actionsByRecord.set(recordName, [...(actionsByRecord.get(recordName) ?? []), value])

const createProgressAction =
	(changeProgress) =>
	async (world, app, { name, number, value }) => {
		const podcast = listPodcasts(app, name).find(({ isSubscribed }) => isSubscribed)
		if (!podcast) return
		await changeProgress(app, createEpisodeKey(podcast.id, `guid-${number}`), value)
		logAction(world, `${name}/${number}`, await readProgress(app, podcast, number))
	}

const ACTIONS = {
	subscribe: async (world, app, { name, value }) => {
		const address = getFeedUrl(name === 'a' && world.hasMoved && value % 2 ? 'moved' : name)
		const { podcastId, isNew } = await app.library.subscribeToAddress({ address })
		if (isNew) logAction(world, name, readSubscription(app.podcasts.getPodcast(podcastId)))
	},
	unsubscribe: async (world, app, { name }) => {
		const podcast = listPodcasts(app, name).find(({ isSubscribed }) => isSubscribed)
		if (!podcast) return
		void app.library.unsubscribeFromPodcast(podcast.id)
		logAction(world, name, readSubscription(app.podcasts.getPodcast(podcast.id)))
	},
	listen: createProgressAction((app, key, value) =>
		app.player.playEpisode(key, value).then(app.player.closePlayer),
	),
	mark: createProgressAction((app, key, value) => app.playedMarks.markEpisode(key, value % 3 > 0)),
	disconnect: (_world, app) => setOnline(app, false),
	connect: (_world, app) => setOnline(app, true),
	refresh: async (world, app) => {
		// A device that shows the podcast keeps it when its unsubscribed duplicate is merged in.
		const [[kept], [duplicate]] = partition(
			listPodcasts(app, 'a'),
			({ isSubscribed }) => isSubscribed,
		)
		if (kept?.feedUrl === getFeedUrl('a') && duplicate)
			logAction(world, 'a', { isSubscribed: true, updatedAt: duplicate.updatedAt + 1 })
		await app.library.refreshLibrary()
	},
	moveFeed: (world) => {
		world.hasMoved = true
		world.internet.resources.set(getFeedUrl('a'), createRedirect(301, getFeedUrl('moved')))
	},
	overwriteWithOldValues: ({ cloud, snapshots }, _app, { value }) =>
		cloud.connectDevice().setValues(snapshots[value % snapshots.length]),
	// The devices connect first, because an action that never left a device is erased with it.
	reinstall: async (world, app) => {
		for (const other of world.apps) await setOnline(other, true)
		await app.sync.setEnabled(false)
		world.apps[world.apps.indexOf(app)] = await installApp(world, app.clock.getTime())
	},
}

const expectLatestAction = (world, recordName, values) => {
	const actions = world.actionsByRecord.get(recordName)
	if (!actions) return
	const latestTimestamp = maxBy(actions, ({ updatedAt }) => updatedAt).updatedAt
	expect(values).toEqual(values.map(() => values[0]))
	expect(actions.filter(({ updatedAt }) => updatedAt === latestTimestamp)).toContainEqual(values[0])
}

test('three devices converge on the latest action for every record', async () => {
	const step = fc.record({
		action: fc.constantFrom(...Object.keys(ACTIONS), 'subscribe', 'listen', 'disconnect'),
		deviceIndex: fc.nat(2),
		name: fc.constantFrom(...FEED_NAMES),
		number: fc.constantFrom(...EPISODE_NUMBERS),
		value: fc.integer({ min: 1, max: 1500 }),
	})
	await fc.assert(
		fc.asyncProperty(fc.array(step, { maxLength: 50, size: 'max' }), async (steps) => {
			const world = await createWorld()
			for (const { action, deviceIndex, ...parameters } of steps) {
				world.snapshots.push(world.cloud.state.values)
				await ACTIONS[action](world, world.apps[deviceIndex], parameters)
				await waitForIdle()
				for (const app of world.apps) app.clock.skipTime(1000)
			}
			for (const app of world.apps) await setOnline(app, true)
			for (const app of world.apps) await ACTIONS.refresh(world, app).then(waitForIdle)

			for (const name of FEED_NAMES.filter((name) => world.actionsByRecord.has(name))) {
				const podcasts = world.apps.map((app) =>
					maxBy(listPodcasts(app, name), ({ updatedAt }) => updatedAt),
				)
				expectLatestAction(world, name, podcasts.map(readSubscription))
				// Two records remain only if no device has followed the move from one address to the other.
				if (listPodcasts(world.apps[0], name).length > 1) continue
				for (const number of EPISODE_NUMBERS) {
					const values = await Promise.all(
						world.apps.map((app, index) => readProgress(app, podcasts[index], number)),
					)
					expectLatestAction(world, `${name}/${number}`, values)
				}
			}
		}),
		{ seed: 5, numRuns: 100, endOnFailure: true },
	)
})
