import { hashText } from '@/helpers/hash'
import {
	hashFeedUrl,
	isUrlLike,
	parseApplePodcastsId,
	parseFeedAddress,
} from '@/helpers/url/feedUrl'
import { getLoginHeaders } from '@/helpers/url/login'
import { removeTrackingPrefixes } from '@/helpers/url/trackingPrefix'

test('the hash that stored ids depend on is stable', () => {
	expect(hashText('Inglenook')).toBe('dee6fb2ca6ab')
})

test.each(['http://a.test/Feed', 'https://A.TEST/Feed/', 'https://ann:secret@a.test/Feed'])(
	'%s is the podcast at https://a.test/Feed',
	(url) => {
		expect(hashFeedUrl(url)).toBe(hashFeedUrl('https://a.test/Feed'))
	},
)

test.each(['https://a.test/feed', 'https://a.test/Feed?token=1'])(
	'%s is another podcast than https://a.test/Feed',
	(url) => {
		expect(hashFeedUrl(url)).not.toBe(hashFeedUrl('https://a.test/Feed'))
	},
)

test.each([
	'  https://a.test/feed\n',
	'<https://a.test/feed>',
	'a.test/feed',
	'HTTPS://A.test/feed#top',
	'feed://a.test/feed',
	'feed:https://a.test/feed',
	'pcast://a.test/feed',
	'itpc://a.test/feed',
])('the pasted address %j is https://a.test/feed', (input) =>
	expect(parseFeedAddress(input)).toEqual({ feedUrl: 'https://a.test/feed', login: null }),
)

test.each(['night trains', 'javascript:run()', 'file:///feed.xml', 'ftp://a.test/feed', ''])(
	'%j is no address',
	(input) => {
		expect(parseFeedAddress(input)).toBeNull()
	},
)

test('credentials are separated from a pasted address', () => {
	expect(parseFeedAddress('https://ann%40b.test:100%@a.test/feed')).toEqual({
		feedUrl: 'https://a.test/feed',
		login: { origin: 'https://a.test', username: 'ann@b.test', password: '100%' },
	})
})

test.each([
	['https://a.te', true],
	['ann:secret@a', true],
	['a.test/feed?token=1', true],
	['99% Invisible', false],
	['AC/DC: the story', false],
])('isUrlLike(%j) is %s', (input, expected) => expect(isUrlLike(input)).toBe(expected))

test.each([
	['https://podcasts.apple.com/gb/podcast/low-tide/id123?i=456', '123'],
	['https://itunes.apple.com/podcast/id123', '123'],
	['https://podcasts.apple.com.a.test/podcast/id123', null],
])('the Apple Podcasts id of %s is %s', (url, expected) =>
	expect(parseApplePodcastsId(url)).toBe(expected),
)

test.each([
	['https://a.test', 'https://a.test/1.mp3', true],
	['http://a.test', 'https://a.test/1.mp3', true],
	['https://a.test', 'http://a.test/1.mp3', false],
	['https://a.test', 'https://cdn.a.test/1.mp3', false],
	['https://a.test', 'https://a.test:8443/1.mp3', false],
])('a login for %s is sent to %s: %s', (origin, url, isSent) => {
	expect(
		'Authorization' in getLoginHeaders(url, { origin, username: 'ann', password: 'secret' }),
	).toBe(isSent)
})

test.each([
	['https://dts.podtrac.com/redirect.mp3/a.test/1.mp3?x=1', 'https://a.test/1.mp3?x=1'],
	['http://www.podtrac.com/pts/redirect.mp3/a.test/1.mp3', 'http://a.test/1.mp3'],
	['https://pdst.fm/e/chrt.fm/track/AB12/mgln.ai/e/5/a.test/1.mp3', 'https://a.test/1.mp3'],
	['https://op3.dev/e,pg=1/http://a.test/1.mp3', 'http://a.test/1.mp3'],
	['https://chtbl.com/track/AB12/1.mp3', 'https://chtbl.com/track/AB12/1.mp3'],
	['https://a.test/pdst.fm/e/b.test/1.mp3', 'https://a.test/pdst.fm/e/b.test/1.mp3'],
])('the media URL in %s is %s', (url, expected) =>
	expect(removeTrackingPrefixes(url)).toBe(expected),
)
