import type { TypeGuard } from '@/types/schema'

/** Returns null if `json` is malformed or its value fails `isValid`. */
export const parseJson = <Value>(json: string, isValid: TypeGuard<Value>): Value | null => {
	try {
		const value: unknown = JSON.parse(json)
		return isValid(value) ? value : null
	} catch {
		return null
	}
}

/**
 * A guard for arrays whose rows have the given `typeof` per field. It is for the app's own large
 * values, on which schema validation costs several times as much as parsing.
 */
export const createRowsGuard = <Row>(
	fieldTypes: Partial<Record<keyof Row, 'string' | 'number' | 'boolean'>>,
): TypeGuard<Row[]> => {
	const fields = Object.entries(fieldTypes)
	const isRow = (row: Record<string, unknown> | null) =>
		fields.every((field) => typeof row?.[field[0]] === field[1])
	return (value): value is Row[] => Array.isArray(value) && value.every(isRow)
}
