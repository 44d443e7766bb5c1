import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { formatBytes, joinLabels } from '@/helpers/format'
import type { Download } from '@/types/download'
import type { EpisodeKey } from '@/types/episode'
import { useApp, useSetting } from './useApp'

/** The download of `key`, with the live byte counts of a running transfer. */
export const useDownload = (key: EpisodeKey): Download | undefined => {
	const { downloads } = useApp()
	const download = useStore(downloads.store, () => downloads.getDownload(key))
	const transfer = useStore(downloads.progressStore, (transfers) => transfers[key])
	return download && { ...download, ...transfer }
}

export const useDownloadStatusText = (download: Download | undefined): string => {
	const { t } = useTranslation()
	const { isOnline, isCellular } = useStore(useApp().device.store)
	const allowsCellular = useSetting('cellularDownloads')
	if (!download) return t('downloads.notDownloaded')

	const { state, error, bytesDone, bytesTotal } = download
	const done = formatBytes(bytesDone)
	const transferred = bytesTotal
		? t('downloads.transferred', { done, total: formatBytes(bytesTotal) })
		: done
	const reason = t(`errors.${error ?? 'unexpected'}`)

	if (state === 'done') return joinLabels(t('downloads.ready'), done)
	if (state === 'downloading') return transferred
	if (state === 'paused') return joinLabels(t('downloads.states.paused'), transferred)
	if (state === 'failed') return reason
	if (!isOnline) return t('downloads.waitingForConnection')
	if (isCellular && !allowsCellular) return t('downloads.waitingForWifi')
	return error ? t('downloads.retrying', { reason }) : t('downloads.states.queued')
}
