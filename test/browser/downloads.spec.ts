import { expect, test } from './support/fixtures'

test.beforeEach(async ({ app }) => {
	await app.subscribeToShows('Last Bus')
	await app.openPodcast('Last Bus')
})

const startDownload = async (app, conditions) => {
	await app.setConditions(conditions)
	await app.pressButton('Download', app.getRow('Request stop'))
	await app.openTab('Downloads')
	return app.getRow('Request stop')
}

test('on cellular a download waits for Wi-Fi', async ({ app }) => {
	const row = await startDownload(app, { isCellular: true })
	await expect(row).toContainText('Waiting for Wi-Fi')
	await app.setConditions({ isCellular: false })
	await expect(row).toContainText('Ready')
})

test('a full disk fails the download, and Retry completes it', async ({ app }) => {
	const row = await startDownload(app, { isDiskFull: true })
	await expect(row).toContainText('Not enough storage.')
	await app.setConditions({ isDiskFull: false })
	await app.pressButton('Retry download')
	await expect(row).toContainText('Ready')
})

test('a paused download resumes with a range request', async ({ app }) => {
	const row = await startDownload(app, { isSlowNetwork: true })
	await expect(row).toContainText(/0\.[2-9] MB of/)
	await app.pressButton('Pause download')
	await expect(row).toContainText('Paused')
	await app.setConditions({ isSlowNetwork: false })
	await app.pressButton('Resume download')
	await expect(row).toContainText('Ready · 2.9 MB')
	expect(app.host.requests.at(-1).headers.range).toMatch(/^bytes=[1-9]\d+-$/)
})

test('a selection of downloads can be deleted', async ({ app }) => {
	for (const title of ['Request stop', 'Sunday service']) await app.downloadEpisode(title)
	await app.openTab('Downloads')
	await app.pressButton('Select')
	await app.root.getByRole('checkbox', { name: 'Request stop' }).click()
	await app.selectMenuItem('Delete 1', 'Delete')
	await expect.poll(app.readRowTitles).toEqual(['Sunday service'])
	await expect.poll(app.listAudioFiles).toHaveLength(1)
})

test('Delete played spares unplayed downloads', async ({ app }) => {
	for (const title of ['Request stop', 'Sunday service']) await app.downloadEpisode(title)
	await app.markPlayed('Sunday service')
	await app.openTab('Downloads')
	await app.selectMenuItem('Delete played', 'Delete')
	await expect.poll(app.readRowTitles).toEqual(['Request stop'])
})

test('Pack for a trip adds the trimmed proposal to Travel', async ({ app }) => {
	await app.openTab('Travel')
	await app.pressButton('Pack for a trip')
	await app.root.getByRole('checkbox', { name: 'Request stop' }).click()
	await app.pressButton('Add 2 episodes')
	await expect(app.getText('6.8 MB · 57 min ready to hear')).toBeVisible()
})
