import { range } from 'es-toolkit'
import { AppError } from '@/helpers/errors'
import { hashText } from '@/helpers/hash'
import { parseJson } from '@/helpers/json'
import type { Services } from '@/service'
import type { TypeGuard } from '@/types/schema'
import { createWriteBuffer, TOMBSTONE } from './writeBuffer'

/** At most 3 UTF-8 bytes per UTF-16 unit keeps every stored value under 1 MB. */
const MAX_PART_LENGTH = 300_000
const PART_COUNT_PREFIX = '#'

const getPartKey = (key: string, index: number) => `${key}#${index}`

/** Splits `text` between code points: storage would corrupt a lone surrogate. */
const splitIntoParts = (text: string): string[] => {
	const parts: string[] = []
	for (let start = 0, end = 0; start < text.length; start = end) {
		end = start + MAX_PART_LENGTH
		if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end++
		parts.push(text.slice(start, end))
	}
	return parts
}

/** Validated JSON values of any size. `onDamagedValue` is called once per value set aside. */
export const createDatabase = (
	services: Pick<Services, 'storage' | 'clock'>,
	onDamagedValue: () => void,
) => {
	const { store, flushWrites, writeText, readTexts } = createWriteBuffer(services)
	const partCounts = new Map<string, number>()

	const writeJson = (key: string, json: string): void => {
		const parts = json.length > MAX_PART_LENGTH ? splitIntoParts(json) : []
		for (const index of range(Math.max(parts.length, partCounts.get(key) ?? 0))) {
			writeText(getPartKey(key, index), parts[index] ?? TOMBSTONE)
		}
		partCounts.set(key, parts.length)
		writeText(key, parts.length > 0 ? PART_COUNT_PREFIX + parts.length : json)
	}

	const joinParts = async (key: string, text: string): Promise<string> => {
		if (!/^#\d{1,4}$/.test(text)) return text
		const partCount = Number(text.slice(PART_COUNT_PREFIX.length))
		partCounts.set(key, partCount)
		return (await readTexts(range(partCount).map((index) => getPartKey(key, index)))).join('')
	}

	const quarantineValue = async (key: string, json: string) => {
		const quarantineKey = `damaged/${key}/${hashText(json)}`
		const [existing] = await readTexts([quarantineKey])
		if (existing) return
		writeJson(quarantineKey, json)
		onDamagedValue()
	}

	const decodeValue = async <Value>(key: string, text: string, isValid: TypeGuard<Value>) => {
		if (text === TOMBSTONE) return null
		const json = await joinParts(key, text)
		const value = parseJson(json, isValid)
		if (value === null) await quarantineValue(key, json)
		return value
	}

	/** An absent or damaged value reads as null. Rejects if storage itself fails. */
	const readValues = async <Value>(keys: string[], isValid: TypeGuard<Value>) => {
		try {
			const texts = await readTexts(keys)
			return await Promise.all(
				keys.map((key, index) => decodeValue(key, texts[index] ?? TOMBSTONE, isValid)),
			)
		} catch (cause) {
			throw new AppError('storageReadFailed', `Reading key ${keys[0]} failed`, { cause })
		}
	}

	return {
		store,
		flushWrites,
		readValues,
		readValue: async <Value>(key: string, isValid: TypeGuard<Value>): Promise<Value | null> =>
			(await readValues([key], isValid))[0] ?? null,
		writeJson,
		writeValue: (key: string, value: unknown): void => writeJson(key, JSON.stringify(value)),
		removeValue: (key: string): void => writeJson(key, TOMBSTONE),
	}
}

export type Database = ReturnType<typeof createDatabase>
