import { DAY_MS } from '@/constants/time'
import type { Download } from '@/types/download'

export const isAutoDeleteDue = (
	completedAt: string | null,
	autoDeleteDays: number,
	nowMs: number,
): boolean => completedAt !== null && Date.parse(completedAt) + autoDeleteDays * DAY_MS <= nowMs

/**
 * Returns the downloads beyond the latest `keepLatest` of `newestFirst`. A finished download is
 * surplus only once its replacements have finished too.
 */
export const listSurplusDownloads = (newestFirst: Download[], keepLatest: number): Download[] => {
	if (keepLatest === 0) return []
	const isDone = ({ state }: Download) => state === 'done'
	return [
		...newestFirst.filter(isDone).slice(keepLatest),
		...newestFirst.slice(keepLatest).filter((download) => !isDone(download)),
	]
}
