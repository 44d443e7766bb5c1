/** Returns null unless `text`, resolved against `baseUrl`, is an http or https URL. */
export const parseHttpUrl = (text: string, baseUrl?: string): URL | null => {
	try {
		const url = new URL(text.trim(), baseUrl)
		return url.protocol === 'http:' || url.protocol === 'https:' ? url : null
	} catch {
		return null
	}
}

/** Returns an absolute http(s) `text` unchanged; `URL` is too slow on Hermes to run per episode. */
export const resolveHttpUrl = (text: string, baseUrl?: string): string | null => {
	const trimmed = text.trim()
	if (/^https?:\/\/[^\s/]/i.test(trimmed)) return trimmed
	if (trimmed.startsWith('//') && !baseUrl) return resolveHttpUrl(`https:${trimmed}`)
	return trimmed === '' ? null : (parseHttpUrl(trimmed, baseUrl)?.href ?? null)
}

export const removeCredentials = (url: string): string =>
	url.replace(/^(https?:\/\/)[^/?#]*@/i, '$1')

export const getHostName = (url: string): string => parseHttpUrl(url)?.hostname ?? ''

/** Percent-decodes `text`, or returns it unchanged if it contains a literal percent sign. */
export const decodeUrlComponent = (text: string): string => {
	try {
		return decodeURIComponent(text)
	} catch {
		return text
	}
}
