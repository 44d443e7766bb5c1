import { getEncoding } from 'encoding-sniffer/sniffer'
import { AppError } from '../errors'

/** `defaultEncoding` applies if `bytes` has no byte order mark and no encoding declaration. */
export const createTextDecoder = (bytes: Uint8Array, defaultEncoding = 'utf-8'): TextDecoder => {
	const encoding = getEncoding(bytes, { defaultEncoding })
	try {
		return new TextDecoder(encoding)
	} catch (cause) {
		throw new AppError('unsupportedEncoding', `TextDecoder rejects ${encoding}`, { cause })
	}
}

export const decodeText = (bytes: Uint8Array): string => createTextDecoder(bytes).decode(bytes)
