import { findElementEnd, findStartTag } from '../xml/elementRanges'

const ITEM_NAMES = new Set(['item', 'entry', 'atom:entry'])

/** Separates a feed that arrives in text chunks into its items and the text around them. */
export const createFeedSplitter = () => {
	const outerParts: string[] = []
	let buffer = ''
	let nextScanLength = 0

	const extractItems = (isLastChunk: boolean): string[] => {
		const items: string[] = []
		let consumedOffset = 0
		let startTag = findStartTag(buffer, 0)
		while (startTag) {
			const item = ITEM_NAMES.has(startTag.name) ? findElementEnd(buffer, startTag) : undefined
			if (item === null) break
			if (item) {
				outerParts.push(buffer.slice(consumedOffset, item.start))
				items.push(buffer.slice(item.contentStart, item.contentEnd))
				consumedOffset = item.end
			}
			startTag = findStartTag(buffer, item?.end ?? startTag.contentStart)
		}
		// An item that is still open in the last chunk is truncated and is discarded.
		buffer = buffer.slice(consumedOffset, isLastChunk ? startTag?.start : undefined)
		return items
	}

	return {
		/** Returns the content of each item that `chunk` completes. */
		appendChunk: (chunk: string, isLastChunk: boolean): string[] => {
			buffer += chunk
			if (buffer.length < nextScanLength && !isLastChunk) return []
			const items = extractItems(isLastChunk)
			// Rescanning only after the buffer doubles keeps the total time linear.
			nextScanLength = buffer.length * 2
			return items
		},
		getOuterXml: (): string => outerParts.join('') + buffer,
		getTrailingXml: (): string => buffer,
	}
}
