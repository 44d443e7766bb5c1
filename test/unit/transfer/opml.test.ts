import { asyncNoop, range } from 'es-toolkit'
import fc from 'fast-check'
import { parseOpml } from '@/helpers/opml/parseOpml'
import { serializeOpml } from '@/helpers/opml/serializeOpml'
import { waitForIdle } from '../../support/fakeClock'
import { HANGING_RESOURCE } from '../../support/fakeInternet'
import { getAudioUrl, getFeedUrl, publishFeed } from '../../support/feeds'
import { getKey, launchWithFeeds } from '../../support/testDevice'

const wrapOutlines = (xml) =>
	`<?xml version="1.0" encoding="UTF-8"?>\n<opml version="1.0">\n<body>${xml}</body>\n</opml>`
const createOpml = (...names) =>
	wrapOutlines(
		names.map((name) => `<outline text="${name}" xmlUrl="${getFeedUrl(name)}"/>`).join('\n'),
	)
const parseText = (content) => parseOpml(Buffer.from(content), asyncNoop)

describe('reading', () => {
	const cleanXml = wrapOutlines(
		'<outline text="Größe &amp; Co" xmlUrl="https://a.test/?a=1&amp;b=2"/>',
	)

	test.each([
		['nothing unusual', cleanXml],
		['UTF-16', Buffer.from(`\ufeff${cleanXml}`, 'utf16le')],
		['ISO-8859-1', Buffer.from(cleanXml.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
		['CRLF line ends', cleanXml.replaceAll('\n', '\r\n')],
		['other letter case', cleanXml.replace('xmlUrl', 'XMLURL').replace('outline', 'Outline')],
		['bare ampersands', cleanXml.replaceAll('&amp;', '&')],
		['a group', cleanXml.replace(/<outline.*\/>/, '<outline text="Group">$&</outline>')],
	])('a file with %s', async (_name, content) => {
		expect(await parseText(content)).toMatchObject([
			{ title: 'Größe & Co', feedUrl: 'https://a.test/?a=1&b=2' },
		])
	})

	test('unescaped quotes and brackets in titles lose no podcast', async () => {
		const titles = ['The "Big" Show', '12" singles', 'a > b <3']
		const outlines = titles.map((title) => `<outline text="${title}" xmlUrl="https://a.test/"/>`)
		expect((await parseText(wrapOutlines(outlines.join('')))).map(({ title }) => title)).toEqual(
			titles,
		)
	})

	test.each([
		['fileUnreadable', 'plain text'],
		['fileUnreadable', '<html><body></body></html>'],
		['fileUnreadable', createOpml('a', 'b').slice(0, -30)],
		['tooManyPodcasts', createOpml(...range(5001))],
	])('rejects with %s', (code, content) =>
		expect(parseText(content)).rejects.toMatchObject({ code }),
	)
})

test('any title survives an export and an import', async () => {
	const fragment = fc.oneof(
		fc.string({ unit: 'grapheme' }),
		fc.constantFrom('"', "'", '<b>', '&amp;', '&', ']]>', '/>', '\n', '\t', '  '),
	)
	await fc.assert(
		fc.asyncProperty(fc.array(fragment), async (fragments) => {
			const podcast = { title: fragments.join('').trim(), feedUrl: 'https://a.test/?a=1&copy;b=2' }
			expect(await parseText(serializeOpml('Title', [podcast]))).toMatchObject([podcast])
		}),
		{ seed: 4, numRuns: 300 },
	)
})

describe('importing', () => {
	let app

	beforeEach(async () => {
		app = await launchWithFeeds('a')
		publishFeed(app.internet, 'b')
	})

	const importFile = async (content) => {
		app.services.documents.pickedContent = content
		await app.opml.startImport()
		await waitForIdle()
	}

	test('counts added, skipped and failed podcasts', async () => {
		await importFile(createOpml('a', 'b', 'b', 'missing'))
		expect(app.opml.store.getState()).toMatchObject({
			addedCount: 1,
			skippedCount: 2,
			failures: [{ errorCode: 'unreachable' }],
		})
	})

	test('Retry adds a podcast that had failed', async () => {
		await importFile(createOpml('b', 'c'))
		publishFeed(app.internet, 'c')
		await app.opml.retryFailures()
		expect(app.opml.store.getState()).toMatchObject({ addedCount: 2, failures: [] })
	})

	test('Cancel keeps what was added', async () => {
		app.internet.resources.set(getFeedUrl('slow'), HANGING_RESOURCE)
		await importFile(createOpml('slow', 'b'))
		app.opml.cancelImport()
		await waitForIdle()
		expect(app.opml.store.getState()).toMatchObject({
			isRunning: false,
			addedCount: 1,
			failures: [],
		})
	})

	describe("Overcast's extended export", () => {
		const createEpisode = (number, attributes) =>
			`<outline type="podcast-episode" enclosureUrl="${getAudioUrl('a', number)}" userUpdatedDate="2026-02-09T04:15:58-05:00" ${attributes}/>`

		beforeEach(async () => {
			await app.playUntil(getKey('a', 3), 60)
			await importFile(
				wrapOutlines(`
					<outline overcastId="1" xmlUrl="${getFeedUrl('a')}" subscribed="1">
						${createEpisode(1, 'played="1"')}${createEpisode(2, 'progress="754"')}${createEpisode(3, 'played="1"')}
					</outline>
					<outline overcastId="2" xmlUrl="${getFeedUrl('b')}"/>`),
			)
		})

		test('brings played state and positions, without overriding newer progress', () => {
			expect(
				[1, 2, 3].map((number) => app.progress.getProgress(getKey('a', number))),
			).toMatchObject([{ played: true }, { positionSec: 754 }, { positionSec: 60 }])
		})

		test('skips dropped shows', () => {
			expect(app.internet.listRequests(getFeedUrl('b'))).toEqual([])
		})
	})
})
