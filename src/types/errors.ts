import * as v from 'valibot'
import { errors } from '@/locales/en/errors'

/** The key of a user-facing message in the `errors` translations. Stored records contain it. */
export type ErrorCode = keyof typeof errors

export const errorCodeSchema = v.picklist(Object.keys(errors) as ErrorCode[])
