import { expect } from '@playwright/test'
import { SAMPLE_SHOWS } from '../../host/shows'
import type { Driver } from './driver'

type VisitScreen = (name: string) => Promise<void>

export const createOpml = (feedUrls: string[]): string =>
	`<opml version="2.0"><body>${feedUrls.map((url) => `<outline xmlUrl="${url}"/>`).join('')}</body></opml>`

const tourEmptyApp = async (app: Driver, visitScreen: VisitScreen) => {
	await app.launchApp()
	await visitScreen('onboarding')
	await app.pressButton('Continue')
	for (const tab of ['Queue', 'Travel', 'Downloads', 'Library']) {
		await app.openTab(tab)
		await visitScreen(`${tab.toLowerCase()}-empty`)
	}
	const importedShows = SAMPLE_SHOWS.filter(({ slug }) => slug !== 'mended')
	await app.pickFile(
		'Import OPML',
		createOpml(importedShows.map(({ slug }) => app.host.getFeedUrl(slug))),
	)
	await expect(app.getText('10 added, 0 skipped, 1 failed.')).toBeVisible()
	await visitScreen('import')
	await app.pressButton(/Sign in/)
	await visitScreen('login')
	await app.submitTestLogin()
	await app.pressButton('Done')
}

const tourLibrary = async (app: Driver, visitScreen: VisitScreen) => {
	await app.openSearch('mended')
	await expect(app.getRow('Mended')).toBeVisible()
	await visitScreen('search')
	await app.pressButton(/^Mended/)
	await expect(app.getButton('Subscribe')).toBeVisible()
	await visitScreen('preview')
	await app.pressButton('Subscribe')
	await app.openLibrary()
	await app.selectMenuItem('Library menu', 'Search my library')
	for (const [name, title] of [
		['long', 'Proceedings of'],
		['rtl', 'حكايات'],
		['no-artwork', 'Parish'],
	] as const) {
		await app.root.getByRole('searchbox').fill(title)
		await app.pressButton(new RegExp(`^${title}`), app.root.getByTestId('row'))
		await visitScreen(`podcast-${name}`)
		await app.page.goBack()
	}
	await app.root.getByRole('searchbox').fill('the')
	await visitScreen('find')
	await app.openPodcast('Low Tide')
	await app.pressButton('Podcast menu')
	await visitScreen('podcast-menu')
	await app.pressButton('Preferences')
	await visitScreen('preferences')
	await app.pressButton('Close')
}

const tourOfflineLists = async (app: Driver, visitScreen: VisitScreen) => {
	await app.openTab('Travel')
	await app.pressButton('Pack for a trip')
	await visitScreen('pack')
	await app.setConditions({ isSlowNetwork: true })
	await app.pressButton(/^Add \d+ episodes/)
	await app.openTab('Downloads')
	await visitScreen('downloads-running')
	await app.setConditions({ isSlowNetwork: false })
	await app.openTab('Travel')
	await expect(app.getText(/^(\d+) of \1 ready$/)).toBeVisible({ timeout: 60_000 })
	await app.pressButton('Play all')
	await app.waitForSound()
	await visitScreen('notice')
	await app.dismissNotice()
}

const tourPlayer = async (app: Driver, visitScreen: VisitScreen) => {
	await app.openPlayer()
	await app.scrubToPosition(750)
	await app.dismissNotice()
	await app.pressButton('Add bookmark')
	await app.pressButton('Add note')
	await app.root.getByRole('textbox', { name: 'Note' }).fill('The bit about the marker post')
	await visitScreen('bookmark')
	await app.pressButton('Done')
	await visitScreen('player')
	for (const [name, button] of [
		['speed', /^Speed/],
		['sleep', /^Sleep/],
		['chapters', /^Chapters/],
		['up-next', 'Up Next'],
	] as const) {
		await app.pressButton(button)
		await visitScreen(name)
		await app.pressButton('Close')
	}
	await app.pressButton('Transcript')
	await expect(app.root.getByTestId('current-line')).toBeVisible()
	await visitScreen('transcript')
	await app.selectMenuItem('Player menu', 'Show notes')
	await visitScreen('episode')
	await app.pressButton('Close')
	await app.pressButton('Close player')
}

const tourFilledTabs = async (app: Driver, visitScreen: VisitScreen) => {
	for (const tab of ['Travel', 'Queue', 'Downloads', 'Settings']) {
		await app.openTab(tab)
		await visitScreen(tab.toLowerCase())
	}
	await app.pressButton(/^About/)
	await visitScreen('about')
	await app.openPodcast('Low Tide')
	await visitScreen('podcast')
	for (const item of ['Continue', 'History', 'Bookmarks']) {
		await app.openLibrary()
		await app.selectMenuItem('Library menu', item)
		await visitScreen(item.toLowerCase())
	}
	await app.openLibrary()
	await visitScreen('library')
	app.host.handlers.set('/low-tide/feed.xml', (_request, response) => response.writeHead(500).end())
	await app.selectMenuItem('Library menu', 'Refresh all')
	await expect(app.getText("Can't refresh")).toBeVisible()
	await app.setConditions({ isOffline: true })
	await visitScreen('library-offline')
	await app.openPodcast('Low Tide')
	await visitScreen('podcast-error')
	await app.setConditions({ isOffline: false, appVersion: '1.1.0' })
	await app.launchApp()
	await expect(app.getText("What's new")).toBeVisible()
	await visitScreen('whats-new')
}

/** Goes from a fresh install through every screen, and calls `visitScreen` once each has settled. */
export const tourApp = async (app: Driver, visitScreen: VisitScreen): Promise<void> => {
	for (const tourSection of [
		tourEmptyApp,
		tourLibrary,
		tourOfflineLists,
		tourPlayer,
		tourFilledTabs,
	]) {
		await tourSection(app, async (name) => {
			await app.page.waitForTimeout(400)
			await expect(app.root.getByRole('progressbar')).toHaveCount(0)
			await visitScreen(name)
		})
	}
}
