import { range } from 'es-toolkit'
import * as v from 'valibot'
import { createStore } from 'zustand/vanilla'
import { hashText, parseHash } from '@/helpers/hash'
import { createTypeGuard } from '@/types/schema'
import type { Database } from '.'

type TableOptions<Row> = { name: string; bucketCount: number; rowSchema: v.GenericSchema<Row> }

/** Rows by id, held in memory and stored in hash buckets, so a change rewrites one bucket. */
export const createTable = <Row>(
	database: Database,
	{ name, bucketCount, rowSchema }: TableOptions<Row>,
) => {
	const store = createStore<{ rows: ReadonlyMap<string, Row> }>(() => ({ rows: new Map() }))
	const isBucket = createTypeGuard(v.record(v.string(), rowSchema))
	const buckets = new Map<number, Record<string, Row>>()
	const getBucketKey = (index: number) => `${name}/${index}`

	/** A null row removes its id. */
	const setRows = (changes: [id: string, row: Row | null][]): void => {
		if (changes.length === 0) return
		const rows = new Map(store.getState().rows)
		const changedIndexes = new Set<number>()
		for (const [id, row] of changes) {
			const index = parseHash(hashText(id)) % bucketCount
			const bucket = buckets.get(index) ?? {}
			if (row === null) {
				rows.delete(id)
				delete bucket[id]
			} else {
				rows.set(id, row)
				bucket[id] = row
			}
			buckets.set(index, bucket)
			changedIndexes.add(index)
		}
		for (const index of changedIndexes) database.writeValue(getBucketKey(index), buckets.get(index))
		store.setState({ rows })
	}

	return {
		store,
		setRows,
		setRow: (id: string, row: Row | null): void => setRows([[id, row]]),
		getRow: (id: string): Row | undefined => store.getState().rows.get(id),
		listRows: (): Row[] => [...store.getState().rows.values()],
		loadRows: async (): Promise<void> => {
			const values = await database.readValues(range(bucketCount).map(getBucketKey), isBucket)
			values.forEach((bucket, index) => buckets.set(index, bucket ?? {}))
			store.setState({ rows: new Map(values.flatMap((bucket) => Object.entries(bucket ?? {}))) })
		},
	}
}
