import type { Documents } from '@/service/documents/types'
import { getFile, getFileHandle } from './files'

const BACKUP_COPY_PATH = 'backup.json'

export const documentsStandIn: Documents = {
	pickDocument: () =>
		new Promise((resolve) => {
			const input = Object.assign(document.createElement('input'), {
				type: 'file',
				accept: '.opml,.xml,.json',
				hidden: true,
			})
			input.onchange = input.oncancel = () => {
				const file = input.files?.[0]
				input.remove()
				resolve(
					file
						? { size: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) }
						: null,
				)
			}
			document.body.appendChild(input).click()
		}),
	shareDocument: async ({ name, mimeType, text }) => {
		const href = URL.createObjectURL(new Blob([text], { type: mimeType }))
		Object.assign(document.createElement('a'), { href, download: name }).click()
	},
	readBackupCopy: () =>
		getFile(BACKUP_COPY_PATH).then(
			(file) => file.text(),
			() => null,
		),
	writeBackupCopy: async (text) => {
		const writable = await (await getFileHandle(BACKUP_COPY_PATH, true)).createWritable()
		await writable.write(text)
		await writable.close()
	},
}
