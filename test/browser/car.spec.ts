import { expect, test } from './support/fixtures'

// Wide enough that the dev panel does not cover the phone's screens.
test.use({ viewport: { width: 2300, height: 900 } })

test.describe('the car', { tag: '@car' }, () => {
	let car
	const pressInCar = (name) => car.getByRole('button', { name }).first().click()
	const readCarRows = () => car.locator('li b').allTextContents()

	test.beforeEach(async ({ app }) => {
		await app.subscribeToShows('One Minute Birds', 'Last Bus')
		await app.openPodcast('One Minute Birds')
		const panel = await app.openDevPanel()
		await panel.getByLabel('Car connected').check()
		car = panel.getByLabel('Car dashboard')
	})

	test('browses the Library and plays on the one player', async ({ app }) => {
		await pressInCar('Library')
		await expect.poll(readCarRows).toEqual(['One Minute Birds', 'Last Bus'])
		await pressInCar('Last Bus')
		await pressInCar('Request stop')
		await app.waitForSound()
		await expect(app.miniBar).toContainText('Request stop')
		await pressInCar('1.0×')
		await expect.poll(app.readAudio).toMatchObject({ playbackRate: 1.2 })
	})

	test('shows a change made on the phone', async ({ app }) => {
		await expect(car).toContainText('Queue is empty.')
		await app.pressButton('Add to queue', app.getRow('Curlew'))
		await expect.poll(readCarRows).toEqual(['Curlew'])
	})

	test('advances through the queue', async ({ app }) => {
		for (const title of ['Wren', 'Curlew']) await app.pressButton('Add to queue', app.getRow(title))
		await pressInCar('Wren')
		await app.waitForSound()
		await pressInCar('Forward 30 seconds')
		await pressInCar('Forward 30 seconds')
		await expect(car.getByRole('heading')).toHaveText('Curlew')
		await pressInCar('Up Next')
		await expect.poll(readCarRows).toEqual(['Curlew'])
	})

	test('plays all of Travel offline', async ({ app }) => {
		await app.pressButton('Add to Travel', app.getRow('Curlew'))
		await pressInCar('Travel')
		await expect(car).toContainText('1 of 1 ready')
		await app.setConditions({ isOffline: true })
		await pressInCar('Play all')
		await expect
			.poll(app.readAudio)
			.toMatchObject({ paused: false, src: expect.stringMatching(/^blob:/) })
	})

	test('offline, says that an episode is not downloaded', async ({ app }) => {
		await app.pressButton('Add to queue', app.getRow('Wren'))
		await app.setConditions({ isOffline: true })
		await pressInCar('Wren')
		await expect(car.getByRole('alert')).toContainText('Not downloaded — connect to stream.')
	})
})
