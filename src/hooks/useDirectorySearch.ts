import { useCallback } from 'react'
import { AppError } from '@/helpers/errors'
import { useApp, useIsOnline } from './useApp'
import { useAsyncValue, useDebouncedValue } from './useAsync'

const DEBOUNCE_MS = 400

/** Searches the directory for `term` after a debounce. An empty `term` sends no request. */
export const useDirectorySearch = (term: string) => {
	const { directory } = useApp().services
	const isOnline = useIsOnline()
	const debouncedTerm = useDebouncedValue(term, DEBOUNCE_MS)

	const searchDirectory = useCallback(
		async (signal: AbortSignal) => {
			if (!isOnline) throw new AppError('searchOffline', 'Device is offline')
			return debouncedTerm ? directory.search(debouncedTerm, signal) : []
		},
		[directory, debouncedTerm, isOnline],
	)
	const { value = [], isLoading, ...result } = useAsyncValue(searchDirectory)
	return {
		...result,
		entries: term ? value : [],
		isLoading: term !== '' && (isLoading || term !== debouncedTerm),
	}
}
