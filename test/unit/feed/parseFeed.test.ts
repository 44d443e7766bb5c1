import { asyncNoop, range } from 'es-toolkit'
import fc from 'fast-check'
import { decodeNotesXml } from '@/helpers/feed/feedText'
import { parseFeed } from '@/helpers/feed/parseFeed'
import { hashText } from '@/helpers/hash'
import { wrapChannel } from '../../host/feeds'
import { createFeedXml } from '../../support/feeds'

const ENCLOSURE = '<enclosure url="https://a.test/1.mp3" type="audio/mpeg"/>'

const parseBytes = (bytes, options = {}) => parseFeed(bytes, { yieldIfBusy: asyncNoop, ...options })
const parseText = (xml, options?) => parseBytes(Buffer.from(xml), options)
const parseItems = async (...contents) =>
	(await parseText(wrapChannel(contents.map((content) => `<item>${content}</item>`).join(''))))
		.episodes

describe('titles', () => {
	test.each([
		['Caf&eacute; &#038; bar', 'Café & bar'],
		['Salt & pepper', 'Salt & pepper'],
		['Twice &amp;amp; again', 'Twice & again'],
		['One <![CDATA[two]]> three', 'One two three'],
		['\n\t Split\n  line ', 'Split line'],
		['I <3 radio', 'I <3 radio'],
		['The &lt;dialog&gt; element', 'The <dialog> element'],
		['<![CDATA[A </item> in the title]]>', 'A </item> in the title'],
		['1984', '1984'],
	])('%j reads as %j', async (xml, title) => {
		expect(await parseItems(`<title>${xml}</title>${ENCLOSURE}`)).toMatchObject([{ title }])
	})

	test("a nested element's title is not the episode's", async () => {
		const content = `<image><title>Cover</title></image><title>Episode</title>${ENCLOSURE}`
		expect(await parseItems(content)).toMatchObject([{ title: 'Episode' }])
	})
})

describe('ids', () => {
	test('a guid stays text', async () => {
		expect(await parseItems(`<guid> 0012 </guid>${ENCLOSURE}`)).toMatchObject([{ id: '0012' }])
	})

	test('a missing guid becomes the hash of the enclosure URL', async () => {
		expect(await parseItems(ENCLOSURE)).toMatchObject([{ id: hashText('https://a.test/1.mp3') }])
	})

	test.each([
		['the same title', { title: 'A 1' }, 1],
		['the same audio', { url: 'https://a.test/1.mp3' }, 1],
		['another title and audio', {}, 2],
	])('a repeated guid with %s', async (_name, overrides, episodeCount) => {
		const { episodes } = await parseText(
			createFeedXml('a', [1, { number: 2, guid: 'guid-1', ...overrides }]),
		)
		expect(new Set(episodes.map(({ id }) => id)).size).toBe(episodeCount)
		expect(episodes[0].title).toBe('a 1')
	})

	test('different guids are different episodes, even if all else is equal', async () => {
		expect(
			(await parseText(createFeedXml('a', [1, { number: 1, guid: 'other' }]))).episodes,
		).toHaveLength(2)
	})
})

describe('enclosures', () => {
	test.each([
		[
			'audio by extension',
			'<enclosure url="https://a.test/1.M4A?x=1" type="binary/octet-stream"/>',
			'https://a.test/1.M4A?x=1',
		],
		['video', '<enclosure url="https://a.test/1" type="video/mp4"/>', 'https://a.test/1'],
		[
			'audio after an image',
			`<enclosure url="https://a.test/1.jpg" type="image/jpeg"/>${ENCLOSURE}`,
			'https://a.test/1.mp3',
		],
		[
			'media:content',
			'<media:group><media:content url="https://a.test/1" medium="audio"/></media:group>',
			'https://a.test/1',
		],
		[
			'an unclosed tag',
			"<enclosure URL = ' https://a.test/1.mp3 '><title>x</title>",
			'https://a.test/1.mp3',
		],
		[
			'a bare ampersand',
			'<enclosure url="https://a.test/1.mp3?a=1&copy=2&amp;b=3"/>',
			'https://a.test/1.mp3?a=1&copy=2&b=3',
		],
		['a URL without a scheme', '<enclosure url="//a.test/1.mp3"/>', 'https://a.test/1.mp3'],
	])('accepts %s', async (_name, xml, enclosureUrl) => {
		expect(await parseItems(xml)).toMatchObject([{ enclosureUrl }])
	})

	test.each([
		'<title>Text only</title>',
		'<enclosure url="https://a.test/1.pdf" type="application/pdf"/>',
		'<enclosure url="file:///1.mp3" type="audio/mpeg"/>',
		'<enclosure url="" type="audio/mpeg"/>',
		`<!-- ${ENCLOSURE} -->`,
	])('leaves out the item %s', async (xml) => {
		expect(await parseItems(xml)).toEqual([])
	})

	test('resolves a relative URL against the feed URL', async () => {
		const feed = await parseText(createFeedXml('a', [{ number: 1, url: '../1.mp3' }]), {
			baseUrl: 'https://a.test/feeds/a.xml',
		})
		expect(feed.episodes[0].enclosureUrl).toBe('https://a.test/1.mp3')
	})
})

describe('documents', () => {
	test('reads Atom', async () => {
		const feed =
			await parseText(`<feed xmlns="http://www.w3.org/2005/Atom"><title>Show</title><author><name>Ann</name></author>
			<entry><id>urn:1</id><title>One</title><updated>2026-03-01T10:00:00Z</updated>
			<link href="https://a.test/page"/><link rel="enclosure" type="audio/mpeg" href="https://a.test/1"/></entry></feed>`)
		expect(feed).toMatchObject({
			title: 'Show',
			author: 'Ann',
			isTruncated: false,
			episodes: [
				{ id: 'urn:1', enclosureUrl: 'https://a.test/1', publishedAt: '2026-03-01T10:00:00.000Z' },
			],
		})
	})

	test('reads a namespace under an unusual prefix', async () => {
		const xml = createFeedXml('a', [1])
			.replace('xmlns:itunes', 'xmlns:it')
			.replaceAll('itunes:', 'it:')
		expect((await parseText(xml)).episodes[0].durationSec).toBe(1800)
	})

	test.each([
		['One two three', 'One\r\ntwo\r\nthree', 'One two three'],
		['One…', 'One two three', 'One two three'],
	])(
		'of the description %j and the summary %j, the notes are %j',
		async (description, summary, notesXml) => {
			const content = `<description>${description}</description><itunes:summary>${summary}</itunes:summary>`
			expect(await parseItems(content + ENCLOSURE)).toMatchObject([{ details: { notesXml } }])
		},
	)

	test('keeps notes with hundreds of unclosed tags', async () => {
		const [episode] = await parseItems(
			`<description>${'line<br>'.repeat(300)}</description>${ENCLOSURE}`,
		)
		expect(decodeNotesXml(episode.details.notesXml)).toBe('line<br>'.repeat(300))
	})

	const cleanXml = createFeedXml('a', [{ number: 1, title: 'Größe' }, 2])
	test.each([
		['a byte order mark', Buffer.from(`\ufeff${cleanXml}`)],
		['UTF-16', Buffer.from(`\ufeff${cleanXml}`, 'utf16le')],
		['ISO-8859-1', Buffer.from(cleanXml.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
		['CRLF line ends', Buffer.from(cleanXml.replaceAll('\n', '\r\n'))],
		['space before the declaration', Buffer.from(`\n  ${cleanXml}`)],
		['a server warning before the declaration', Buffer.from(`<br /><b>Warning</b>: x${cleanXml}`)],
		['a missing item end tag', Buffer.from(cleanXml.replace('</item>', ''))],
		['upper-case tags', Buffer.from(cleanXml.replace(/<\/?[\w:]+/g, (tag) => tag.toUpperCase()))],
	])('a file with %s equals the clean one', async (_name, bytes) => {
		expect(await parseBytes(bytes)).toEqual(await parseText(cleanXml))
	})

	test('a truncated feed keeps its complete items', async () => {
		const xml = createFeedXml('a')
		const feed = await parseText(xml.slice(0, xml.lastIndexOf('</item>')))
		expect(feed).toMatchObject({
			title: 'a',
			isTruncated: true,
			episodes: [{ id: 'guid-3' }, { id: 'guid-2' }],
		})
	})

	test.each([
		['feedIsWebPage', Buffer.from('<!DOCTYPE html><html><body>Sign in</body></html>')],
		['feedUnreadable', Buffer.from('{"error": 1}')],
		['feedUnreadable', Buffer.alloc(0)],
		['tooLarge', Buffer.alloc(50 * 1024 * 1024 + 1)],
		['tooManyEpisodes', Buffer.from(createFeedXml('a', range(20_001)))],
	])('rejects with %s', async (code, bytes) => {
		await expect(parseBytes(bytes)).rejects.toMatchObject({ code })
	})
})

test('the slice size never changes the result', async () => {
	const fragment = fc.constantFrom(
		'é',
		'日本',
		'🎧',
		' & ',
		'&amp;',
		'<br>',
		'<![CDATA[</item><item>]]>',
		'<!-- <item> -->',
		'text',
		'\n',
	)
	const text = fc.array(fragment, { maxLength: 6 }).map((fragments) => fragments.join(''))
	const item = fc.record({
		number: fc.nat(8),
		title: text,
		extraXml: text.map((notes) => `<content:encoded>${notes}</content:encoded>`),
	})
	await fc.assert(
		fc.asyncProperty(
			fc.array(item, { maxLength: 8 }),
			text,
			fc.integer({ min: 1, max: 700 }),
			fc.nat(300),
			async (items, description, sliceBytes, cutBytes) => {
				const bytes = Buffer.from(
					createFeedXml('a', [9, ...items], `<description>${description}</description>`),
				)
				const input = bytes.subarray(0, bytes.length - (cutBytes % 2 ? cutBytes : 0))
				expect(await parseBytes(input, { sliceBytes })).toEqual(
					await parseBytes(input, { sliceBytes: input.length }),
				)
			},
		),
		{ seed: 1, numRuns: 200 },
	)
})
