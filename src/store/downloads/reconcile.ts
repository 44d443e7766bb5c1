import { noop } from 'es-toolkit'
import { AUDIO_DIRECTORY, getPartialPath } from '@/helpers/downloads/paths'
import { NO_FILE_FIELDS } from '@/helpers/downloads/records'
import type { FileStore } from '@/service/files/types'
import type { Download } from '@/types/download'
import type { DownloadRecords } from './records'

/** At launch: requeues interrupted transfers, fails records without a file, deletes orphan files. */
export const reconcileDownloads = async (
	files: FileStore,
	records: DownloadRecords,
): Promise<void> => {
	const sizes = new Map(
		(await files.listFiles(AUDIO_DIRECTORY)).map(({ path, size }) => [path, size]),
	)
	const changed: Download[] = []

	for (const download of records.listRows()) {
		const path = download.localPath ?? getPartialPath(download.episodeKey)
		const isFileMissing = download.state === 'done' && sizes.get(path) !== download.bytesTotal
		if (isFileMissing)
			changed.push({ ...download, ...NO_FILE_FIELDS, state: 'failed', error: 'fileMissing' })
		else if (download.state !== 'failed') sizes.delete(path)
		if (download.state === 'downloading') changed.push({ ...download, state: 'queued' })
	}

	records.setRows(changed.map((download) => [download.episodeKey, download]))
	await Promise.all([...sizes.keys()].map((path) => files.deleteFile(path).catch(noop)))
}
