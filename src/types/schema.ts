import * as v from 'valibot'

export const isoDateSchema = v.pipe(v.string(), v.isoTimestamp())
export const nonNegativeSchema = v.pipe(v.number(), v.finite(), v.minValue(0))
/** Epoch milliseconds, up to the 42 bits that a cloud record holds (the year 2109). */
export const timestampSchema = v.pipe(nonNegativeSchema, v.maxValue(2 ** 42))
export const httpUrlSchema = v.pipe(v.string(), v.regex(/^https?:\/\//i))
export const hashSchema = v.pipe(v.string(), v.regex(/^[0-9a-f]{12}$/))

export type TypeGuard<Value> = (value: unknown) => value is Value

export const createTypeGuard =
	<Value>(schema: v.GenericSchema<Value>): TypeGuard<Value> =>
	(value): value is Value =>
		v.is(schema, value)
