import { DAY_MS } from '@/constants/time'
import { getId, launchTestApp, launchWithFeeds } from '../../support/testDevice'

test("What's new is not due before onboarding is done", async () => {
	expect((await launchTestApp()).prompts.isWhatsNewDue()).toBe(false)
})

test.each([
	['1.0.0', false],
	['1.1.0', true],
])("after onboarding on 1.0.0, What's new on %s is due: %s", async (appVersion, isDue) => {
	const app = await (await launchWithFeeds('a')).relaunchApp({ appVersion })
	expect(app.prompts.isWhatsNewDue()).toBe(isDue)
})

test.each([
	[3 * DAY_MS, [1, 2, 3, 4, 5], 1],
	[3 * DAY_MS - 1, [1, 2, 3, 4, 5], 0],
	[3 * DAY_MS, [1, 2, 3, 4], 0],
])(
	'after %i ms with episodes %j played, the review is requested %i times',
	async (elapsedMs, episodes, requestCount) => {
		const app = await launchWithFeeds()
		await app.subscribeToFeed('a', episodes)
		await app.playedMarks.markAllEpisodes(getId('a'), true)
		await app.clock.advanceTime(elapsedMs)
		await app.prompts.requestReviewIfDue()
		await app.prompts.requestReviewIfDue()
		expect(app.services.system.requestReview).toHaveBeenCalledTimes(requestCount)
	},
)
