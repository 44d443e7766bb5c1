import { decodeHTMLAttribute } from 'entities/decode'

const TAG_NAMES = (
	'a abbr article aside audio b big blockquote body br button caption center cite code col colgroup dd del ' +
	'details div dl dt em embed figcaption figure font footer form h[1-6] header hr html i iframe ' +
	'img input ins label li link main mark meta nav nobr object ol p param path picture pre q s ' +
	'section small source span strike strong sub summary sup svg table tbody td tfoot th thead ' +
	'time tr tt u ul video wbr \\w+:\\w+'
).replaceAll(' ', '|')

// Only HTML tag names match, so "<ann@example.org>" and "a < b" stay text.
const TAG = new RegExp(`<(/?)(${TAG_NAMES})(?:[\\s/=](?:"[^"<]*"|[^<>"])*|\\s[^<>]*)?>`, 'gi')
const HIDDEN_CONTENT = /<!--[^]*?(?:-->|$)|<(script|style|head)[\s>][^]*?(?:<\/\1\s*>|$)/gi
const LINE_BREAK_TAG = /<(?:p|br|li|div)[\s/>]/i
const ESCAPED_TAG = /&lt;(?:\/(?:p|a|b|li|div)|br ?\/?)&gt;/i
const PARAGRAPH_TAG_NAME = /^(?:p|div|h\d|ul|ol|dl|blockquote|pre|table|hr|section|article|figure)$/

const replaceTags = (html: string): string => {
	// One entry per open list: the last number of an ordered list, or null for bullets.
	const listCounters: (number | null)[] = []

	const createListMarker = () => {
		const counter = listCounters.at(-1) ?? null
		if (counter === null) return '•'
		listCounters[listCounters.length - 1] = counter + 1
		return `${counter + 1}.`
	}

	return html.replace(TAG, (_tag, slash: string, rawName: string) => {
		const name = rawName.toLowerCase()
		if (name === 'ul' || name === 'ol') {
			if (slash) listCounters.pop()
			else listCounters.push(name === 'ol' ? 0 : null)
			return listCounters.length > (slash ? 0 : 1) ? '' : '\n\n'
		}
		if (name === 'li') return slash ? '' : `\n${createListMarker()} `
		if (PARAGRAPH_TAG_NAME.test(name)) return listCounters.length > 0 ? ' ' : '\n\n'
		if (name === 'br' || (!slash && ['tr', 'dt', 'dd'].includes(name))) return '\n'
		return name === 'td' || name === 'th' ? ' ' : ''
	})
}

/** Converts `markup` to plain text with its paragraph, line and list breaks. */
export const convertHtmlToText = (markup: string): string => {
	const isDoubleEscaped = !markup.includes('<') && ESCAPED_TAG.test(markup)
	const html = (isDoubleEscaped ? decodeHTMLAttribute(markup) : markup)
		.replace(HIDDEN_CONTENT, '')
		.replace(/\r\n?/g, '\n')
	// Source newlines are significant only in text that has no line break tags.
	const unwrappedHtml = LINE_BREAK_TAG.test(html) ? html.replaceAll('\n', ' ') : html
	// Attribute mode leaves "&copy=2" in a URL undecoded.
	return decodeHTMLAttribute(replaceTags(unwrappedHtml))
		.replace(/[^\S\n]+/g, ' ')
		.replace(/ ?\n ?/g, '\n')
		.replace(/\n{3,}/g, '\n\n')
		.trim()
}

const LINK = /<a\s[^<>]*?href\s*=\s*["'](https?:\/\/[^"'<>\s]+)["'][^<>]*>([^]{0,500}?)<\/a\s*>/gi

/** Like `convertHtmlToText`, and each link's URL follows its label, so that it stays usable. */
export const convertNotesToText = (markup: string): string =>
	convertHtmlToText(
		markup.replace(LINK, (_link, url: string, labelHtml: string) => {
			const label = labelHtml.replace(TAG, '').trim()
			if (label === '') return labelHtml
			const isLabelUrl = label.includes('.') && url.includes(label.replace(/(?:…|\.{3}|\/)$/, ''))
			return isLabelUrl ? labelHtml.replace(label, () => url) : `${labelHtml} (${url})`
		}),
	)
