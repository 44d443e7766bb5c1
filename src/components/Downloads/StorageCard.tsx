import { sumBy } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { formatBytes, joinLabels } from '@/helpers/format'
import { useApp } from '@/hooks/useApp'
import { useAsyncValue } from '@/hooks/useAsync'
import type { Download } from '@/types/download'
import { SummaryCard } from '../Controls/Card'

type StorageCardProps = { downloads: Download[] }

export const StorageCard = ({ downloads }: StorageCardProps) => {
	const { t } = useTranslation()
	const app = useApp()
	const usedBytes = useStore(app.downloads.progressStore, (transfers) =>
		sumBy(downloads, (download) => (transfers[download.episodeKey] ?? download).bytesDone),
	)
	const { value: freeBytes } = useAsyncValue(app.services.files.getFreeBytes, downloads)

	return (
		<SummaryCard
			title={t('downloads.used', { size: formatBytes(usedBytes) })}
			detail={joinLabels(
				t('downloads.episodeCount', { count: downloads.length }),
				freeBytes !== undefined && t('downloads.free', { size: formatBytes(freeBytes) }),
			)}
			fraction={usedBytes / (usedBytes + (freeBytes ?? Infinity))}
		/>
	)
}
