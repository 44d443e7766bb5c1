type ResponseHeaders = Partial<Record<string, string>>

export const SNIFF_BYTES = 512

/** The value for If-Range. A weak ETag does not promise identical bytes. */
export const getValidator = ({ etag, ...headers }: ResponseHeaders): string | null =>
	etag && !etag.startsWith('W/') ? etag : (headers['last-modified'] ?? null)

/** Null if unknown, or if the header counts compressed bytes. */
export const getContentLength = (headers: ResponseHeaders): number | null => {
	const isEncoded = (headers['content-encoding'] ?? 'identity') !== 'identity'
	const length = headers['content-length'] ?? ''
	return !isEncoded && /^\d+$/.test(length) ? Number(length) : null
}

export const parseContentRange = (headers: ResponseHeaders) => {
	const match = /^bytes (\d+)-\d+\/(\d+)$/.exec(headers['content-range'] ?? '')
	return match && { startOffset: Number(match[1]), totalBytes: Number(match[2]) }
}

/** True for HTML, JSON or plain text: every media format has control bytes near its start. */
export const isTextContent = (head: Uint8Array): boolean =>
	head.every((byte) => byte !== 0xff && (byte >= 0x20 || (byte >= 0x09 && byte <= 0x0d)))
