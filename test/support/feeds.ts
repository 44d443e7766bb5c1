import { DAY_MS } from '@/constants/time'
import { wrapChannel } from '../host/feeds'
import { START_TIME } from './fakeClock'
import { createAudioResource } from './fakeInternet'

export const getFeedUrl = (name) => `https://${name}.test/feed.xml`

export const getAudioUrl = (name, number) => `https://${name}.test/${number}.mp3`

/** Episode 1 is 99 days old, and each later number is a day newer. */
const createItem = (name, item) => {
	const { number, ...overrides } = typeof item === 'number' ? { number: item } : item
	return {
		guid: `guid-${number}`,
		title: `${name} ${number}`,
		date: new Date(START_TIME - (100 - number) * DAY_MS).toUTCString(),
		url: getAudioUrl(name, number),
		extraXml: '',
		...overrides,
	}
}

/** Each of `items` is an episode number, or an object with `number` and fields to override. */
export const createFeedXml = (name, items = [3, 2, 1], channelXml = '') =>
	wrapChannel(
		`<title>${name}</title>${channelXml}` +
			items
				.map((item) => createItem(name, item))
				.map(
					({ guid, title, date, url, extraXml }) =>
						`<item><guid>${guid}</guid><title>${title}</title><pubDate>${date}</pubDate>` +
						`<itunes:duration>1800</itunes:duration><enclosure url="${url}" type="audio/mpeg"/>` +
						`<description>Notes of ${guid}</description>${extraXml}</item>`,
				)
				.join('\n'),
	)

/** Serves the feed `name` and the audio of its items. */
export const publishFeed = (internet, name, items = [3, 2, 1], channelXml = '') => {
	internet.resources.set(getFeedUrl(name), { body: createFeedXml(name, items, channelXml) })
	for (const item of items)
		internet.resources.set(createItem(name, item).url, createAudioResource())
}
