import { range } from 'es-toolkit'
import { expect, test } from './support/fixtures'

test.use({ hasTouch: true })

const readQueueTitles = ({ page }) =>
	page.evaluate(async () =>
		(await inglenook.app.episodes.loadEpisodes(inglenook.app.queue.listKeys())).map(
			({ title }) => title,
		),
	)

const getCenter = async (locator) => {
	const { x, y, width, height } = await locator.boundingBox()
	return { x: x + width / 2, y: y + height / 2 }
}

const dragFinger = async (page, start, end) => {
	const session = await page.context().newCDPSession(page)
	await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] })
	await page.waitForTimeout(150)
	for (const step of range(1, 21)) {
		const point = {
			x: start.x + ((end.x - start.x) * step) / 20,
			y: start.y + ((end.y - start.y) * step) / 20,
		}
		await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] })
	}
	await page.waitForTimeout(300)
	await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

const dragRow = async (app, title, targetTitle) => {
	const [start, end] = await Promise.all(
		[title, targetTitle].map((name) => getCenter(app.getRow(name).getByTestId('drag-handle'))),
	)
	await dragFinger(app.page, start, end)
}

let titles

test.beforeEach(async ({ app }) => {
	await app.subscribeToShows('One Minute Birds', 'Allotment', 'Dark Skies', 'Last Bus')
	await app.page.evaluate(async () => {
		const { library, queue } = inglenook.app
		const episodes = await Promise.all(
			library.listSortedPodcasts().map(({ id }) => library.listSortedEpisodes(id)),
		)
		queue.setKeys(episodes.flat().map(({ key }) => key))
	})
	titles = await readQueueTitles(app)
	await app.openTab('Queue')
	await expect(app.getRow(titles[11])).toBeAttached()
})

test('dragging a row reorders the queue', async ({ app }) => {
	await dragRow(app, titles[0], titles[2])
	await expect
		.poll(() => readQueueTitles(app))
		.toEqual([titles[1], titles[2], titles[0], ...titles.slice(3)])
})

test('a row dragged after scrolling lands where it is dropped', async ({ app }) => {
	await dragFinger(app.page, { x: 150, y: 720 }, { x: 150, y: 160 })
	await expect(app.getRow(titles[0])).not.toBeInViewport()
	// The first drag makes the moved rows measure themselves again in the scrolled list.
	await dragRow(app, titles[12], titles[10])
	await expect.poll(async () => (await readQueueTitles(app)).indexOf(titles[12])).toBe(10)
	await dragRow(app, titles[12], titles[13])
	await expect.poll(async () => (await readQueueTitles(app)).indexOf(titles[12])).toBe(13)
})

test('a swipe removes a row, with Undo', async ({ app }) => {
	const { y } = await getCenter(app.getRow(titles[1]))
	await dragFinger(app.page, { x: 260, y }, { x: 30, y })
	await expect(app.getRow(titles[1])).toHaveCount(0)
	await expect(app.miniBar).toHaveCount(0)
	await app.pressButton('Undo')
	expect(await readQueueTitles(app)).toEqual(titles)
})

test('a tap on a drag handle leaves the list usable', async ({ app }) => {
	await app.getRow(titles[1]).getByTestId('drag-handle').tap()
	await dragFinger(app.page, { x: 150, y: 720 }, { x: 150, y: 160 })
	await expect(app.getRow(titles[0])).not.toBeInViewport()
	expect(await readQueueTitles(app)).toEqual(titles)
})

test('rows move and are removed with no gesture', { tag: '@a11y' }, async ({ app }) => {
	await app.selectMenuItem('Episode menu', 'Move down', app.getRow(titles[0]))
	await app.selectMenuItem('Episode menu', 'Remove from queue', app.getRow(titles[2]))
	expect(await readQueueTitles(app)).toEqual([titles[1], titles[0], ...titles.slice(3)])
})

test('Clear empties the queue', async ({ app }) => {
	await app.pressButton('Clear')
	await expect(app.getText('Queue is empty.')).toBeVisible()
})
