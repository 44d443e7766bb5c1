export const HASH_LENGTH = 12

/** MurmurHash3's 32-bit finalizer. */
const mixBits = (state: number): number => {
	const first = Math.imul(state ^ (state >>> 16), 0x85ebca6b)
	const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35)
	return (second ^ (second >>> 16)) >>> 0
}

export const formatHash = (value: number): string => value.toString(16).padStart(HASH_LENGTH, '0')

export const parseHash = (hash: string): number => parseInt(hash, 16)

/**
 * A non-cryptographic 48-bit hash as 12 hex digits. Stored ids and cloud records depend on its
 * output, so the algorithm is part of every format.
 */
export const hashText = (text: string): string => {
	const { imul } = Math
	let low = 0x811c9dc5
	let high = 0x9e3779b9
	for (let index = 0; index < text.length; index++) {
		const charCode = text.charCodeAt(index)
		low = imul(low ^ charCode, 0x01000193)
		high = imul(high ^ charCode ^ (high >>> 15), 0x5bd1e995)
	}
	return formatHash((mixBits(high) >>> 16) * 2 ** 32 + mixBits(low))
}

/** A checksum for change detection that reads `bytes` four at a time. */
export const hashBytes = (bytes: Uint8Array): number => {
	const { imul } = Math
	const words = new Int32Array(Math.ceil(bytes.length / 4))
	new Uint8Array(words.buffer).set(bytes)
	let state = bytes.length
	for (let index = 0; index < words.length; index++) {
		state = imul(state ^ (words[index] ?? 0) ^ (state >>> 15), 0x5bd1e995)
	}
	return state
}
