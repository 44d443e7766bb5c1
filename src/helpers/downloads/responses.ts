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

const EXTENSIONS_BY_SIGNATURE: [RegExp, string][] = [
	[/^[^]{4}(?:ftyp|moov|mdat|free|wide)/, 'm4a'],
	[/^OggS/, 'ogg'],
	[/^fLaC/, 'flac'],
	[/^RIFF[^]{4}WAVE/, 'wav'],
	[/^FORM/, 'aiff'],
	[/^\x1aE\xdf\xa3/, 'webm'],
	[/^\xff[\xf0\xf1\xf8\xf9]/, 'aac'],
]
/** An ID3 tag, or an MPEG frame after any zero padding. */
const MPEG_SIGNATURE = /^(?:ID3|\0*(?:\xff[\xe2-\xfd]|$))/

/**
 * The extension for a file that starts with `head`, or null if it is not audio or video. AVPlayer
 * selects a parser by extension, and `contentType` is often wrong.
 */
export const detectAudioExtension = (head: Uint8Array, contentType = ''): string | null => {
	const signature = String.fromCharCode(...head)
	const extension = EXTENSIONS_BY_SIGNATURE.find(([pattern]) => pattern.test(signature))?.[1]
	if (extension) return extension
	const isDeclaredMedia = /^(?:audio|video)\//i.test(contentType) && !isTextContent(head)
	if (!isDeclaredMedia && !MPEG_SIGNATURE.test(signature)) return null
	return /aac/i.test(contentType) ? 'aac' : 'mp3'
}

/** True for HTML, JSON or plain text: every media format has control bytes near its start. */
export const isTextContent = (head: Uint8Array): boolean =>
	head.every((byte) => byte !== 0xff && (byte >= 0x20 || (byte >= 0x09 && byte <= 0x0d)))
