import { MAX_DOCUMENT_BYTES } from '@/constants/limits'
import { AppError } from '../errors'
import { createTextDecoder } from '../text/decode'
import { findStartTag } from './elementRanges'

const HEAD_BYTES = 16 * 1024
const DOCUMENT_TYPES = new Map<string, DocumentType>([
	['rss', 'feed'],
	['feed', 'feed'],
	['atom:feed', 'feed'],
	['rdf:rdf', 'feed'],
	['channel', 'feed'],
	['opml', 'opml'],
	['html', 'html'],
	['head', 'html'],
	['body', 'html'],
])

type DocumentType = 'feed' | 'opml' | 'html' | 'unknown'

export const assertDocumentSize = (byteCount: number): void => {
	if (byteCount <= MAX_DOCUMENT_BYTES) return
	throw new AppError('tooLarge', `byteCount ${byteCount} exceeds ${MAX_DOCUMENT_BYTES}`)
}

/** Finds the root element, skipping text that servers print before it, such as PHP warnings. */
export const detectDocument = (bytes: Uint8Array): { type: DocumentType; rootTag: string } => {
	const head = createTextDecoder(bytes).decode(bytes.subarray(0, HEAD_BYTES))
	for (let tag = findStartTag(head, 0); tag; tag = findStartTag(head, tag.contentStart)) {
		const type = DOCUMENT_TYPES.get(tag.name)
		if (type) return { type, rootTag: head.slice(tag.start, tag.contentStart) }
	}
	return { type: /<!doctype html/i.test(head) ? 'html' : 'unknown', rootTag: '' }
}
