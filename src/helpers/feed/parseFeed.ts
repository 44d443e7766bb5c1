import { FEED_SLICE_BYTES } from '@/constants/limits'
import type { Feed } from '@/types/feed'
import { AppError } from '../errors'
import { createTextDecoder } from '../text/decode'
import { assertDocumentSize, detectDocument } from '../xml/document'
import { parseFeedText, type ParseTextOptions } from './parseFeedText'

type ParseFeedOptions = ParseTextOptions & {
	/** The charset parameter of the response's Content-Type. */
	charset?: string
	sliceBytes?: number
}

function* decodeSlices(
	bytes: Uint8Array,
	{ charset, sliceBytes = FEED_SLICE_BYTES }: ParseFeedOptions,
) {
	const decoder = createTextDecoder(bytes, charset)
	for (let offset = 0; offset < bytes.length; offset += sliceBytes) {
		yield decoder.decode(bytes.subarray(offset, offset + sliceBytes), { stream: true })
	}
}

/** Parses an RSS or Atom document, `sliceBytes` at a time. */
export const parseFeed = async (bytes: Uint8Array, options: ParseFeedOptions): Promise<Feed> => {
	assertDocumentSize(bytes.length)
	const { type, rootTag } = detectDocument(bytes)
	if (type !== 'feed') {
		const code = type === 'html' ? 'feedIsWebPage' : 'feedUnreadable'
		throw new AppError(code, `Document type is ${type}, expected feed`)
	}
	return parseFeedText(decodeSlices(bytes, options), rootTag, options)
}
