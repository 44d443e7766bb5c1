import { expect, test } from './support/fixtures'

const openInPlayer = async (app, podcast, episode, { isOffline = false } = {}) => {
	await app.subscribeToShows(podcast)
	await app.openPodcast(podcast)
	if (isOffline) {
		await app.downloadEpisode(episode)
		app.host.stopServer()
		await app.setConditions({ isOffline })
		await app.launchApp()
		await app.openPodcast(podcast)
	}
	await app.playEpisode(episode)
	await app.openPlayer()
}

const FORMAT_CASES = [
	{
		podcast: 'Low Tide',
		episode: 'The causeway',
		formats: 'Podlove, WebVTT',
		thirdChapterSec: 1000,
		isOffline: true,
	},
	{
		podcast: 'Allotment',
		episode: 'Garlic in the frost',
		formats: 'JSON, SRT',
		thirdChapterSec: 499,
		isOffline: false,
	},
	{
		podcast: 'Allotment',
		episode: 'Garlic in the frost',
		formats: 'JSON, SRT',
		thirdChapterSec: 499,
		isOffline: true,
	},
	{
		podcast: 'Dark Skies',
		episode: 'Orion before breakfast',
		formats: 'ID3, JSON',
		thirdChapterSec: 410,
		isOffline: true,
	},
]

test.describe('deeper listening', { tag: '@listening' }, () => {
	for (const { podcast, episode, formats, thirdChapterSec, isOffline } of FORMAT_CASES) {
		test.describe(`${formats}, ${isOffline ? 'offline' : 'streaming'}`, () => {
			test.beforeEach(({ app }) => openInPlayer(app, podcast, episode, { isOffline }))

			test('chapters are marked and named, and a tap jumps', async ({ app }) => {
				await expect(app.root.getByTestId('chapter-mark')).toHaveCount(4)
				await app.pressButton('Chapters 1 of 5 · Welcome')
				await app.pressButton(/^The long way round/)
				await app.waitForPosition(thirdChapterSec)
			})

			test('a transcript line found by search seeks, and the transcript follows', async ({
				app,
			}) => {
				await app.pressButton('Transcript')
				await app.root.getByRole('searchbox').fill('CAFE')
				await app.pressButton('Mara We stopped at the café by the slipway.')
				await app.waitForPosition(600)
				const currentLine = app.root.getByTestId('current-line')
				await expect(currentLine).toHaveText('Does anyone still write it down?')
				await expect(currentLine).toBeInViewport()
			})
		})
	}

	test('an unticked chapter is skipped', async ({ app }) => {
		await openInPlayer(app, 'Low Tide', 'The causeway')
		await app.pressButton(/^Chapters/)
		await app.root.getByRole('checkbox', { name: 'Include Welcome' }).click()
		await app.waitForPosition(500)
	})

	test('an episode without chapters or a transcript has neither control', async ({ app }) => {
		await openInPlayer(app, 'Last Bus', 'Request stop')
		await expect(app.getButton('Up Next')).toBeVisible()
		await expect(app.getButton(/^(Chapters|Transcript)/)).toHaveCount(0)
	})

	test('malformed chapters and transcripts get a note, and playback goes on', async ({ app }) => {
		for (const type of ['chapters', 'transcript'])
			app.host.handlers.set(`/allotment/5.${type}`, (_request, response) => response.end('<html>'))
		await openInPlayer(app, 'Allotment', 'Garlic in the frost')
		await app.pressButton('Transcript')
		await expect(app.getText("Couldn't load chapters")).toBeVisible()
		await expect(app.getText("Couldn't load the transcript.")).toBeVisible()
		expect((await app.readAudio()).paused).toBe(false)
	})

	test.describe('in the player', () => {
		test.beforeEach(({ app }) => openInPlayer(app, 'Last Bus', 'The 47 to the quarry'))

		test('a time in the show notes seeks', async ({ app }) => {
			await app.selectMenuItem('Player menu', 'Show notes')
			await app.root.getByRole('link', { name: 'Play from 12:00' }).click()
			await app.waitForPosition(720)
		})

		test('a web address in the show notes opens in the browser', async ({ app, context }) => {
			await context.route('https://example.org/**', (route) => route.fulfill({ body: '' }))
			await app.selectMenuItem('Player menu', 'Show notes')
			const [popup] = await Promise.all([
				context.waitForEvent('page'),
				app.root.getByRole('link', { name: 'example.org' }).click(),
			])
			await expect(popup).toHaveURL('https://example.org/last-bus')
		})

		test('a bookmark with a note is listed, and plays from its position', async ({ app }) => {
			await app.scrubToPosition(900)
			await app.selectMenuItem('Add bookmark', 'Add note')
			await app.root.getByRole('textbox', { name: 'Note' }).fill('The quarry gate')
			await app.pressButton('Done')
			await app.scrubToPosition(60)
			await app.launchApp()
			await app.selectMenuItem('Library menu', 'Bookmarks')
			await app.pressButton(/The quarry gate/)
			await app.waitForPosition(900, 10)
		})

		test('a jump on the scrubber can be undone', async ({ app }) => {
			await app.scrubToPosition(300)
			await app.scrubToPosition(1500)
			await app.pressButton('Undo')
			await app.waitForPosition(300, 10)
		})

		test('Continue lists what is started, and History what was heard', async ({ app }) => {
			await app.scrubToPosition(Infinity)
			await app.playEpisode('Request stop')
			await app.pressButton('Forward 30 seconds')
			for (const [screen, titles] of [
				['Continue', ['Request stop']],
				['History', ['Request stop', 'The 47 to the quarry']],
			] as const) {
				await app.openLibrary()
				await app.selectMenuItem('Library menu', screen)
				await expect.poll(app.readRowTitles).toEqual(titles)
			}
		})
	})

	test('the library is searched offline, ignoring case and accents', async ({ app }) => {
		await app.subscribeToShows('Low Tide', 'Mended')
		await app.setConditions({ isOffline: true })
		await app.selectMenuItem('Library menu', 'Search my library')
		await app.root.getByRole('searchbox').fill('TÍDE')
		await expect.poll(app.readRowTitles).toEqual(['Low Tide', 'Reading a tide table'])
	})

	test.describe('in a podcast', () => {
		test.beforeEach(async ({ app }) => {
			await app.subscribeToShows('Last Bus')
			await app.openPodcast('Last Bus')
		})

		const enablePreference = async (app, name) => {
			await app.selectMenuItem('Podcast menu', 'Preferences')
			await expect(app.getSwitch(name)).not.toBeChecked()
			await app.getSwitch(name).click()
			await app.pressButton('Close')
		}

		test('episodes can be searched', async ({ app }) => {
			await app.pressButton('Search episodes')
			await app.root.getByRole('searchbox').fill('sunday')
			await expect.poll(app.readRowTitles).toEqual(['Sunday service'])
		})

		test('new episodes can join the queue', async ({ app }) => {
			await enablePreference(app, 'Add new episodes to the queue')
			app.host.publishEpisode('last-bus', 'Night service')
			await app.selectMenuItem('Podcast menu', 'Refresh')
			await app.openTab('Queue')
			await expect.poll(app.readRowTitles).toEqual(['Night service'])
		})

		test('playback can go on when the queue runs out', async ({ app }) => {
			await enablePreference(app, 'Keep playing when the queue runs out')
			await app.playEpisode('The 47 to the quarry')
			await app.openPlayer()
			await app.scrubToPosition(Infinity)
			await expect(app.root.getByRole('heading', { name: 'Request stop' })).toBeVisible()
		})
	})
})
