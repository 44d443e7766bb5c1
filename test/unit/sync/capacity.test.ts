import { asyncNoop, isEqual } from 'es-toolkit'
import { createSyncStore } from '@/service/sync/syncStore'
import { countCloudBytes, createMemoryCloud } from '../../../dev/memoryCloud'
import { createSyncRecords } from '../../support/syncRecords'

const fillCloud = async (recordCount) => {
	const cloud = createMemoryCloud()
	const storage = cloud.connectDevice()
	const syncStore = createSyncStore(storage, asyncNoop)
	const records = createSyncRecords(recordCount)
	await syncStore.write(records)
	const { subscriptions, getProgress } = await createSyncStore(
		cloud.connectDevice(),
		asyncNoop,
	).read()
	const storedProgress = new Map(subscriptions.flatMap(({ id }) => [...getProgress(id)]))
	return { syncStore, records, storedProgress, setValues: jest.spyOn(storage, 'setValues') }
}

describe('300 podcasts and 40,000 records', () => {
	let filled
	beforeAll(async () => {
		filled = await fillCloud(40_000)
	})

	test('fit the quota and read back whole on another device', () => {
		expect(isEqual(filled.storedProgress, filled.records.progress)).toBe(true)
	})

	test('need at most 16 KB rewritten for one position', async () => {
		const [[key, record]] = filled.records.progress
		await filled.syncStore.write({
			subscriptions: [],
			progress: new Map([[key, { ...record, positionSec: 9, updatedAt: record.updatedAt + 1 }]]),
		})
		expect(countCloudBytes(filled.setValues.mock.lastCall[0])).toBeLessThanOrEqual(16 * 1024)
	})
})

describe('60,000 records', () => {
	let filled
	beforeAll(async () => {
		filled = await fillCloud(60_000)
	})

	test('lose only their oldest finished ones', () => {
		const entries = [...filled.records.progress]
		const evictedKeys = entries
			.filter(([key]) => !filled.storedProgress.has(key))
			.map(([key]) => key)
		const finishedKeys = entries.filter(([, record]) => record.played).map(([key]) => key)
		expect(filled.storedProgress.size).toBeGreaterThan(45_000)
		expect(evictedKeys).toEqual(finishedKeys.slice(0, evictedKeys.length))
	})

	test('cause no upload when the evicted ones are offered again', async () => {
		await filled.syncStore.write(filled.records)
		expect(filled.setValues).not.toHaveBeenCalled()
	})
})
