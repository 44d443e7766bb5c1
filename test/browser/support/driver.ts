import { readFile } from 'node:fs/promises'
import { expect, type Locator, type Page } from '@playwright/test'
import { TEST_LOGIN } from '../../../dev/testLogin'
import type { Environment } from './environment'

type Name = string | RegExp

/** Records each audio element, since the app never attaches one to the document. */
const AUDIO_PROBE = `window.Audio = new Proxy(Audio, {
	construct: (Target, args) => (window.lastAudio = new Target(...args)),
})`

declare global {
	var lastAudio: HTMLAudioElement
}

/** Drives the app in `page` through its screens. */
export const createDriver = async (
	page: Page,
	{ appUrl, host }: Environment,
	deviceName = 'phone',
) => {
	await page.addInitScript(AUDIO_PROBE)
	// Interception starts some time after the first listener is added, and a click could precede it.
	page.on('filechooser', () => {})
	const root = page.locator('#root')
	const frontElements = page.locator(':visible:not([aria-hidden=true] *, [inert] *)')

	const getButton = (name: Name, scope: Locator = root) =>
		scope.getByRole('button', { name, exact: true }).and(frontElements)
	const pressButton = (name: Name, scope?: Locator) => getButton(name, scope).click()
	const getText = (text: Name) => root.getByText(text, { exact: true }).and(frontElements)
	const listRows = () => root.getByTestId('row').and(frontElements)
	const getRow = (title: string) =>
		listRows().filter({ has: page.getByText(title, { exact: true }) })
	const openTab = async (name: string) => {
		await root.getByRole('tab', { name }).click()
		await root.getByRole('tab', { name, selected: true }).waitFor()
	}

	/** Lists recycle their views, so the order on screen is not the document's. */
	const readTitles = (locator: Locator) =>
		locator.evaluateAll((elements) =>
			elements
				.map((element) => ({
					box: element.getBoundingClientRect(),
					text: element.querySelector('[data-testid=title]')?.textContent,
				}))
				.sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
				.map(({ text }) => text),
		)

	/** A second press on the selected tab returns to its first screen. */
	const openLibrary = async () => {
		await openTab('Library')
		await expect(async () => {
			if (!page.url().endsWith('/library')) await openTab('Library')
			await expect(page).toHaveURL(/\/library$/, { timeout: 1000 })
		}).toPass()
	}

	const openSearch = async (input: string) => {
		await openLibrary()
		await root.getByRole('tab', { name: 'Search' }).or(getButton('Search')).first().click()
		await root.getByRole('searchbox').fill(input)
	}

	const pickFile = async (
		buttonName: Name,
		content: string | Buffer,
		name = 'subscriptions.opml',
	) => {
		const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(buttonName)])
		await chooser.setFiles({ name, mimeType: 'text/xml', buffer: Buffer.from(content) })
	}

	const readAudio = () =>
		page.evaluate(() => {
			const { currentTime, paused, playbackRate, src } = lastAudio
			return { currentTime, paused, playbackRate, src }
		})

	const waitForSound = async () => {
		await page.waitForFunction(() => !lastAudio.paused && lastAudio.played.length > 0)
	}

	const launchApp = async () => {
		await page.evaluate(() => globalThis.inglenook?.app.database.flushWrites())
		await page.goto(`${appUrl}/?device=${deviceName}`)
		await expect(root.getByRole('heading').first()).toBeVisible()
	}

	return {
		page,
		root,
		host,
		miniBar: root.getByTestId('mini-bar'),
		getButton,
		pressButton,
		getText,
		getRow,
		openTab,
		openLibrary,
		openSearch,
		pickFile,
		readAudio,
		waitForSound,
		launchApp,
		getSwitch: (name: string) => root.getByRole('switch', { name }),
		selectOption: (name: Name) => root.getByRole('radio', { name }).click(),
		openPlayer: async () => {
			await pressButton(/^Open player/)
			// Until the player covers it, the mini bar has buttons of the same names.
			await expect(getButton(/^Open player/)).toHaveCount(0)
		},
		readRowTitles: () => readTitles(listRows()),
		readLibraryTitles: () => readTitles(root.getByTestId('podcast-tile').and(frontElements)),
		setConditions: (changes: Partial<ReturnType<typeof inglenook.conditions.getState>>) =>
			page.evaluate((values) => inglenook.conditions.setState(values), changes),
		openDevPanel: async () => {
			await page.getByRole('button', { name: 'Dev panel' }).click()
			return page.locator('#dev-panel')
		},
		waitForPosition: (positionSec: number, toleranceSec = 5) =>
			expect
				.poll(async () => Math.abs((await readAudio()).currentTime - positionSec), {
					intervals: [50],
				})
				.toBeLessThanOrEqual(toleranceSec),
		saveExport: async (buttonName: string) => {
			const [download] = await Promise.all([page.waitForEvent('download'), pressButton(buttonName)])
			return readFile(await download.path(), 'utf8')
		},
		listAudioFiles: () => page.evaluate(() => inglenook.app.services.files.listFiles('audio')),

		dismissNotice: () => page.evaluate(() => inglenook.app.notices.dismissNotice()),

		submitTestLogin: async (password = TEST_LOGIN.password) => {
			await root.getByRole('textbox', { name: 'Name', exact: true }).fill(TEST_LOGIN.username)
			await root.getByLabel('Password', { exact: true }).fill(password)
			await pressButton('Sign in')
		},
		subscribeToShows: async (...titles: string[]) => {
			for (const [index, title] of titles.entries()) {
				await (index === 0 ? openSearch(title) : root.getByRole('searchbox').fill(title))
				await pressButton(`Subscribe to ${title}`)
				await expect(getButton(`Unsubscribe from ${title}`)).toBeVisible()
			}
			await openLibrary()
		},
		openPodcast: async (title: string) => {
			await openLibrary()
			await pressButton(new RegExp(`^${title},`))
			await expect(root.getByRole('heading', { name: title })).toBeVisible()
		},
		selectMenuItem: async (menuName: string, itemName: string, scope?: Locator) => {
			await pressButton(menuName, scope)
			await pressButton(itemName)
		},
		downloadEpisode: async (title: string) => {
			await pressButton('Download', getRow(title))
			await expect(getButton('Delete download', getRow(title))).toBeVisible()
		},
		markPlayed: async (title: string) => {
			await getRow(title).getByTestId('title').click()
			for (const name of ['Episode menu', 'Mark as played']) await pressButton(name)
			await expect(getText('Marked as played.')).toBeVisible()
			await pressButton('Close')
		},
		playEpisode: async (title: string) => {
			await pressButton(new RegExp(`^Play ${title},`))
			await expect(getButton(new RegExp(`^Pause ${title},`))).toBeVisible()
			await waitForSound()
		},
		/** Drags the open player's scrubber to `positionSec`; Infinity drags it past its end. */
		scrubToPosition: async (positionSec: number) => {
			const slider = root.getByRole('slider', { name: 'Position' })
			await slider.hover()
			const durationSec = Number(await slider.getAttribute('aria-valuemax'))
			const box = await slider.evaluate(
				(element) => element.getBoundingClientRect().toJSON() as DOMRect,
			)
			await page.mouse.down()
			await page.mouse.move(box.x + box.width / 4, box.y + box.height / 2, { steps: 12 })
			await page.mouse.move(
				box.x + box.width * Math.min(1.2, positionSec / durationSec),
				box.y + box.height / 2,
				{ steps: 12 },
			)
			await page.mouse.up()
		},
	}
}

export type Driver = Awaited<ReturnType<typeof createDriver>>
