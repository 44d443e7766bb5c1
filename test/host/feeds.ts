import { escape } from 'es-toolkit'
import { getEpisodeDurationSec, listChapters, type SampleShow } from './shows'
import { formatTimestamp } from './transcripts'

const BYTES_PER_SECOND = 2000
const TRANSCRIPT_TYPES = { vtt: 'text/vtt', srt: 'application/x-subrip', json: 'application/json' }

export const wrapChannel = (content: string): string => `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd"
	xmlns:content="http://purl.org/rss/1.0/modules/content/"
	xmlns:podcast="https://podcastindex.org/namespace/1.0" xmlns:psc="http://podlove.org/simple-chapters">
<channel>${content}</channel>
</rss>
`

const createNotes = (show: SampleShow, durationSec: number) => {
	const items = listChapters(durationSec).map(
		({ title, startSec }) =>
			`<li>${formatTimestamp(startSec).slice(0, 8).replace(/^00:/, '')} ${title}</li>`,
	)
	return `<p>${escape(show.description)}</p><ul>${items.join('')}</ul>
		<p>Pictures and further reading are on <a href="https://example.org/${show.slug}">our website</a>.</p>
		<img src="https://pixel.example.org/${show.slug}.gif">`
}

const createAttachmentTags = (show: SampleShow, mediaUrl: string, durationSec: number) => {
	const podloveChapters = listChapters(durationSec).map(
		({ title, startSec }) => `<psc:chapter start="${formatTimestamp(startSec)}" title="${title}"/>`,
	)
	return [
		show.chapters === 'podlove' &&
			`<psc:chapters version="1.2">${podloveChapters.join('')}</psc:chapters>`,
		show.chapters === 'json' &&
			`<podcast:chapters url="${mediaUrl}.chapters" type="application/json+chapters"/>`,
		show.transcript &&
			`<podcast:transcript url="${mediaUrl}.transcript" type="${TRANSCRIPT_TYPES[show.transcript]}"/>`,
	]
		.filter(Boolean)
		.join('')
}

export const createSampleFeed = (
	show: SampleShow,
	hostUrl: string,
	getDate: (episodeNumber: number) => Date,
): string => {
	const items = show.episodeTitles.map((title, index) => {
		const episodeNumber = show.episodeTitles.length - index
		const durationSec = getEpisodeDurationSec(show, episodeNumber)
		const mediaUrl = `${hostUrl}/${show.slug}/${episodeNumber}`
		return `<item>
			<title>${escape(title)}</title>
			<guid isPermaLink="false">episode-${episodeNumber}</guid>
			<pubDate>${getDate(episodeNumber).toUTCString()}</pubDate>
			<itunes:duration>${durationSec}</itunes:duration>
			<enclosure url="${mediaUrl}.mp3" type="audio/mpeg" length="${durationSec * BYTES_PER_SECOND}"/>
			<description><![CDATA[${createNotes(show, durationSec)}]]></description>
			${createAttachmentTags(show, mediaUrl, durationSec)}
		</item>`
	})
	return wrapChannel(`
		<title>${escape(show.title)}</title>
		<itunes:author>${escape(show.author)}</itunes:author>
		<description>${escape(show.description)}</description>
		${show.colors ? `<itunes:image href="${hostUrl}/${show.slug}/artwork.png"/>` : ''}
		${items.join('\n')}`)
}
