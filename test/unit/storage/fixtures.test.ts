import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { createMemoryCloud } from '../../../dev/memoryCloud'
import { waitForIdle } from '../../support/fakeClock'
import { createAudioBytes } from '../../support/fakeInternet'
import { expectSubscriptionsAndProgress, expectWholeLibrary } from '../../support/sampleLibrary'
import { getKey, launchTestApp } from '../../support/testDevice'

// Each directory holds what a release stored for `fillLibrary`. Its files are never edited.
const FIXTURES_DIRECTORY = path.join(__dirname, '../../fixtures')

describe.each(readdirSync(FIXTURES_DIRECTORY))('data of release %s', (version) => {
	const readFixture = (name) => readFileSync(path.join(FIXTURES_DIRECTORY, version, name), 'utf8')
	const networkState = { isOnline: false }

	test('the stored library opens whole', async () => {
		const values = Object.entries(JSON.parse(readFixture('library.json')))
		const files = [[`audio/${getKey('b', 1)}.mp3`, createAudioBytes()]]
		const app = await launchTestApp({ disk: { values, files }, networkState })
		await expectWholeLibrary(app)
		expect(await app.listTitles('a')).toEqual(['a 3', 'a 2', 'a 1'])
		expect(await app.episodes.loadDetails(getKey('a', 1))).toMatchObject({
			notesXml: 'Notes of guid-1',
		})
		expect(app.player.store.getState()).toMatchObject({
			episode: { title: 'a 2' },
			positionSec: 750,
		})
		expect(app.travel.countReady()).toBe(1)
	})

	test('the backup file restores whole', async () => {
		const app = await launchTestApp({ networkState })
		app.services.documents.pickedContent = readFixture('backup.json')
		await app.backup.restoreFromFile()
		await expectWholeLibrary(app)
	})

	test('the cloud values sync whole', async () => {
		const cloud = createMemoryCloud().connectDevice()
		await cloud.setValues(JSON.parse(readFixture('cloud.json')))
		const app = await launchTestApp({ cloud, networkState })
		await app.sync.setEnabled(true)
		await waitForIdle()
		await expectSubscriptionsAndProgress(app)
	})
})
