import { AppError } from '@/helpers/errors'
import { createTypeGuard, nonNegativeSchema } from '@/types/schema'
import type { Database } from '.'

const LIBRARY_FORMAT_VERSION = 1

/** Stamps a new library with its format version, and rejects one from a newer release. */
export const checkFormatVersion = async (database: Database): Promise<void> => {
	const version = await database.readValue('version', createTypeGuard(nonNegativeSchema))
	if (version === null) {
		database.writeValue('version', LIBRARY_FORMAT_VERSION)
	} else if (version > LIBRARY_FORMAT_VERSION) {
		throw new AppError(
			'libraryTooNew',
			`Format version ${version} exceeds ${LIBRARY_FORMAT_VERSION}`,
		)
	}
}
