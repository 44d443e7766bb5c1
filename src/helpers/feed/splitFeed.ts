import { findElementEnd, findStartTag } from '../xml/elementRanges'

const ITEM_NAMES = new Set(['item', 'entry', 'atom:entry'])

/** Separates a feed that arrives in text chunks into its items and the text around them. */
export const createFeedSplitter = (onItem: (content: string) => void) => {
	const outerParts: string[] = []
	let buffer = ''
	let nextScanLength = 0

	/** Removes the complete items from `buffer`; returns the offset of an incomplete one, if any. */
	const extractItems = (): number | undefined => {
		let consumedOffset = 0
		let startTag = findStartTag(buffer, 0)
		while (startTag) {
			const item = ITEM_NAMES.has(startTag.name) ? findElementEnd(buffer, startTag) : undefined
			if (item === null) break
			if (item) {
				outerParts.push(buffer.slice(consumedOffset, item.start))
				onItem(buffer.slice(item.contentStart, item.contentEnd))
				consumedOffset = item.end
			}
			startTag = findStartTag(buffer, item?.end ?? startTag.contentStart)
		}
		buffer = buffer.slice(consumedOffset)
		return startTag ? startTag.start - consumedOffset : undefined
	}

	return {
		appendChunk: (chunk: string): void => {
			buffer += chunk
			if (buffer.length < nextScanLength) return
			extractItems()
			// Rescanning only after the buffer doubles keeps the total time linear.
			nextScanLength = buffer.length * 2
		},
		/** Discards a truncated last item. `trailingXml` is the text after the last complete one. */
		endInput: () => {
			const truncatedItemOffset = extractItems()
			const trailingXml = buffer.slice(0, truncatedItemOffset)
			return { trailingXml, outerXml: outerParts.join('') + trailingXml }
		},
	}
}
