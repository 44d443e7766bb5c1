import type { ErrorCode } from '@/types/errors'

/** An expected failure: `code` selects the user-facing text and `message` is for developers. */
export class AppError extends Error {
	constructor(
		readonly code: ErrorCode,
		message: string,
		options?: ErrorOptions,
	) {
		super(message, options)
	}
}

/** A 401 from the feed at `feedUrl`. */
export class LoginRequiredError extends AppError {
	constructor(readonly feedUrl: string) {
		super('unauthorized', 'Feed request returned status 401')
	}
}

export const getErrorCode = (error: unknown, fallback: ErrorCode = 'unexpected'): ErrorCode =>
	error instanceof AppError ? error.code : fallback

const getStatusErrorCode = (status: number): ErrorCode => {
	if (status === 401) return 'unauthorized'
	if (status === 404 || status === 410) return 'notFound'
	return status >= 500 ? 'serverError' : 'refused'
}

export const assertSuccessStatus = (status: number): void => {
	if (status >= 200 && status < 300) return
	throw new AppError(getStatusErrorCode(status), `Request returned status ${status}`)
}
