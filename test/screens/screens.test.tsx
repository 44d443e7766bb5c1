import './setup'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { waitForIdle } from '../support/fakeClock'
import { publishFeed } from '../support/feeds'
import { getId, getKey, launchTestApp, launchWithFeeds } from '../support/testDevice'
import { pressControl, renderApp } from './renderApp'

const sendAccessibilityAction = (element, actionName) =>
	fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } })

const consoleErrors = []

// Lists and animations update on their own timers, outside of `act`.
jest.spyOn(console, 'error').mockImplementation((...args) => {
	if (!String(args[0]).includes('not wrapped in act')) consoleErrors.push(args)
})

afterEach(() => expect(consoleErrors.splice(0)).toEqual([]))

test('onboarding saves the sort mode and leads to the Library', async () => {
	const app = await launchTestApp()
	await renderApp(app, '/')
	await pressControl(/^Most recent/, 'radio')
	await pressControl('Continue')
	expect(await screen.findByText('No podcasts yet')).toBeOnTheScreen()
	expect(app.settings.getSettings()).toMatchObject({ sortMode: 'recent', onboardingDone: true })
})

describe('with a subscription', () => {
	let app

	beforeEach(async () => {
		app = await launchWithFeeds('a')
	})

	test('an episode played from its podcast appears in the mini bar', async () => {
		await renderApp(app)
		await pressControl('a, 3 unplayed')
		await pressControl(/^Play a 2/)
		expect(screen.getByRole('button', { name: 'Open player, a 2, 30 min left' })).toBeOnTheScreen()
	})

	test('pull to refresh fetches the feeds', async () => {
		await renderApp(app)
		publishFeed(app.internet, 'a', [4])
		await fireEvent(screen.getByTestId('podcast-tile'), 'refresh')
		expect(await screen.findByText('4 unplayed')).toBeOnTheScreen()
	})

	test('the Played filter hides unplayed episodes', async () => {
		await app.playedMarks.markEpisode(getKey('a', 1), true)
		await renderApp(app, `/library/podcast/${getId('a')}`)
		await pressControl('Played', 'radio')
		expect(screen.getByTestId('title')).toHaveTextContent('a 1')
	})

	test('a wide window shows the sidebar, the Library and the podcast together', async () => {
		await renderApp(app, `/library/podcast/${getId('a')}`, 1194)
		expect(screen.getByText('Search')).toBeOnTheScreen()
		expect(screen.getByText('3 unplayed')).toBeOnTheScreen()
		expect(screen.getByText('a 3')).toBeOnTheScreen()
	})

	test.each([
		['increment', 630],
		['decrement', 585],
	])(
		"a screen reader's %s moves the scrubber from 600 s to %i s",
		async (actionName, positionSec) => {
			await app.playUntil(getKey('a', 1), 600)
			await renderApp(app)
			await pressControl(/^Open player/)
			await sendAccessibilityAction(screen.getByRole('adjustable'), actionName)
			expect(app.audio.state.positionSec).toBe(positionSec)
		},
	)

	test.each([
		['Move down', [2, 1]],
		['Remove', [2]],
	])('the accessibility action %s leaves the queue as %j', async (actionName, numbers) => {
		app.queue.setKeys([getKey('a', 1), getKey('a', 2)])
		await renderApp(app, '/queue')
		await sendAccessibilityAction(await screen.findByRole('button', { name: /a 1/ }), actionName)
		expect(app.queue.listKeys()).toEqual(numbers.map((number) => getKey('a', number)))
	})

	test('Travel counts a download as ready once it is whole', async () => {
		await app.travel.addEpisodes([getKey('a', 1)])
		await renderApp(app, '/travel')
		expect(screen.getByText('0 of 1 ready')).toBeOnTheScreen()
		await act(() => app.completeDownloads().then(waitForIdle))
		expect(screen.getByText('1 of 1 ready')).toBeOnTheScreen()
	})

	test('without a cloud, Settings disables sync and points to the backup file', async () => {
		await renderApp(app, '/settings')
		expect(screen.getByLabelText('Cloud sync').props).toMatchObject(
			Platform.select({ ios: { disabled: true }, android: { enabled: false } }),
		)
		expect(screen.getByText(/Use a backup file/)).toBeOnTheScreen()
	})
})
