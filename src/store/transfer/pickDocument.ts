import { assertDocumentSize } from '@/helpers/xml/document'
import type { Documents } from '@/service/documents/types'

/** Resolves with null if the user cancels. An oversized file is rejected before it is read. */
export const pickDocumentBytes = async (documents: Documents): Promise<Uint8Array | null> => {
	const picked = await documents.pickDocument()
	if (!picked) return null
	assertDocumentSize(picked.size)
	return picked.readBytes()
}
