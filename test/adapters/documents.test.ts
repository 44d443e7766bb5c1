import { getDocumentAsync } from 'expo-document-picker'
import { shareAsync } from 'expo-sharing'
import { noop, range } from 'es-toolkit'
import { Platform } from 'react-native'
import { createDocuments } from '@/service/documents'
import { CachesDirectoryPath, disk, DocumentDirectoryPath, resetDisk } from './mocks/reactNativeFs'

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./mocks/reactNativeFs'))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const OPML = { name: 'Inglenook.opml', mimeType: 'text/xml', text: '<opml>Café 🎧</opml>' }
const documents = createDocuments()

const pickFile = (bytes: number[]) => {
	disk.files.set(`${CachesDirectoryPath}/picked.opml`, Buffer.from(bytes))
	jest.mocked(getDocumentAsync).mockResolvedValue({
		canceled: false,
		assets: [{ name: 'a.opml', uri: 'file:///App%20Data/Caches/picked.opml', lastModified: 0 }],
	})
	return documents.pickDocument()
}

beforeEach(resetDisk)

describe('picking', () => {
	test('cancelling resolves with null', async () => {
		jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })
		expect(await documents.pickDocument()).toBeNull()
	})

	test('the size is known even if the picker omits it', async () => {
		expect(await pickFile([1, 2, 3])).toHaveProperty('size', 3)
	})

	test('bytes that are not UTF-8 are read unchanged', async () => {
		const picked = await pickFile([0xff, 0xfe, 0x3c, 0])
		expect([...(await picked!.readBytes())]).toEqual([0xff, 0xfe, 0x3c, 0])
	})

	test("reading deletes the picker's copy", async () => {
		const picked = await pickFile([1])
		await picked!.readBytes()
		expect(disk.files.size).toBe(0)
	})
})

describe('sharing', () => {
	test('the MIME type is passed only on Android, where it does not rename the file', async () => {
		await documents.shareDocument(OPML)
		expect(shareAsync).toHaveBeenLastCalledWith(
			'file:///App%20Data/Caches/export/Inglenook.opml',
			Platform.OS === 'ios' ? {} : { mimeType: 'text/xml' },
		)
	})

	test('only the latest export stays on disk', async () => {
		await documents.shareDocument({ ...OPML, name: 'earlier.opml' })
		await documents.shareDocument(OPML)
		expect([...disk.files.values()].map(String)).toEqual([OPML.text])
	})
})

describe('the backup copy', () => {
	const writeUntilKilled = async (text: string, changeCount: number) => {
		disk.remainingChangeCount = changeCount
		await documents.writeBackupCopy(text).catch(noop)
		return documents.readBackupCopy()
	}

	test('is null before the first write', async () => {
		expect(await documents.readBackupCopy()).toBeNull()
	})

	test('holds the latest text', async () => {
		await documents.writeBackupCopy('first')
		await documents.writeBackupCopy('second')
		expect(await documents.readBackupCopy()).toBe('second')
	})

	test('is one file, in the directory that device backups include', async () => {
		await documents.writeBackupCopy('first')
		await documents.writeBackupCopy('second')
		expect([...disk.files.keys()]).toEqual([`${DocumentDirectoryPath}/backup/library.json`])
		expect(disk.directories.get(`${DocumentDirectoryPath}/backup`)).toEqual({})
	})

	test('stays complete wherever two consecutive writes are interrupted', async () => {
		for (const firstChangeCount of range(6)) {
			for (const secondChangeCount of range(8)) {
				resetDisk()
				await documents.writeBackupCopy('first')
				const text = await writeUntilKilled('second', firstChangeCount)
				expect(['first', 'second']).toContain(text)
				expect([text, 'third']).toContain(await writeUntilKilled('third', secondChangeCount))
			}
		}
	})
})
