import { parseFeedDate } from '@/helpers/feed/parseDate'
import { parseDuration } from '@/helpers/feed/parseDuration'
import { convertNotesToText } from '@/helpers/text/html'

test.each([
	['Tue, 03 Mar 2026 10:20:30 GMT', '2026-03-03T10:20:30.000Z'],
	['Fri, 3 March 2026 10:20 +0100', '2026-03-03T09:20:00.000Z'],
	['3 Mar 26 10:20:30 PDT', '2026-03-03T17:20:30.000Z'],
	['Tues, 01 Sept 2026 9:05:00 CEST', '2026-09-01T07:05:00.000Z'],
	['Di, 03 Mär 2026 10:20:30 +01:00', '2026-03-03T09:20:30.000Z'],
	['mar., 4 août 2026 10:00:00 GMT+2', '2026-08-04T08:00:00.000Z'],
	['March 3rd, 2026 12:20 am EST', '2026-03-03T05:20:00.000Z'],
	['Tue Mar 3 10:20:30 UTC 2026', '2026-03-03T10:20:30.000Z'],
	['Tue Mar 03 2026 10:20:30 GMT-0330', '2026-03-03T13:50:30.000Z'],
	['2026-03-03T10:20:30.250-05:00', '2026-03-03T15:20:30.250Z'],
	['2026-03-03', '2026-03-03T00:00:00.000Z'],
	['13.03.2026 10:20', '2026-03-13T10:20:00.000Z'],
	['03/13/2026', '2026-03-13T00:00:00.000Z'],
	['01/02/2026', null],
	['31 Feb 2026', null],
	['Mon, 01 Jan 0001 00:00:00 +0000', null],
	['soon', null],
])('the date %j is %s', (text, expected) => expect(parseFeedDate(text)).toBe(expected))

test.each([
	['3723', 3723],
	['3723.6', 3724],
	['62:03', 3723],
	['1:02:03', 3723],
	['01:02:03.400', 3723],
	['1.02.03', 3723],
	['01:02:03:15', 3723],
	['62:03 min', 3723],
	['1h 2m 3s', 3723],
	['PT1H2M3S', 3723],
	['45 minutes', 2700],
	['1,5 Std.', 5400],
	['00:00:00', null],
	['-5', null],
	['unknown', null],
	['', null],
])('the duration %j is %s', (text, expected) => expect(parseDuration(text)).toBe(expected))

test.each([
	['<p>One\nline</p><p>Two<br/>Three</p>', 'One line\n\nTwo\nThree'],
	['Plain\nlines\n\n\n\nkept', 'Plain\nlines\n\nkept'],
	['List:<ul><li><p>a</p></li><li>b</li></ul>End', 'List:\n\n• a\n• b\n\nEnd'],
	[
		'<table><colgroup><col width="1"/></colgroup><tr><td>a</td><td>b<br="">c</td></tr></table>',
		'a b\nc',
	],
	['<ol><li>a<li>b</ol>', '1. a\n2. b'],
	['&lt;p&gt;Escaped twice&lt;/p&gt;', 'Escaped twice'],
	['Write to <ann@a.test> if a < b', 'Write to <ann@a.test> if a < b'],
	['<style>p{}</style><script>run()</script><img src="https://a.test/pixel.gif">Text', 'Text'],
	['<p>Use &lt;b&gt; tags&nbsp;&amp; more</p>', 'Use <b> tags & more'],
	['<a href="https://a.test/?a=1&amp;b=2">the site</a>', 'the site (https://a.test/?a=1&b=2)'],
	['<a href="https://a.test/page">a.test/page</a>', 'https://a.test/page'],
	['See https://a.test/?a=1&copy=2&reg=3', 'See https://a.test/?a=1&copy=2&reg=3'],
])('the notes %j become %j', (html, expected) => expect(convertNotesToText(html)).toBe(expected))
