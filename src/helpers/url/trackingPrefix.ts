import { uniq } from 'es-toolkit'

/** Measurement services whose URL path ends with the media URL, as regular expression sources. */
const TRACKING_PREFIXES = [
	String.raw`(?:[\w-]+\.)?podtrac\.com/(?:pts/)?redirect\.\w+`,
	String.raw`play\.podtrac\.com/[^/]+`,
	String.raw`(?:chtbl\.com|chrt\.fm)/track/[^/]+`,
	String.raw`pdst\.fm/e`,
	String.raw`prfx\.byspotify\.com/e`,
	String.raw`op3\.dev/e(?:,[^/]*)?`,
	String.raw`(?:pscrb\.fm|verifi\.podscribe\.com)/rss/p`,
	String.raw`mgln\.ai/(?:e/[^/]+|track)`,
	String.raw`(?:claritaspod|clrtpod)\.com/(?:measure|m)`,
	String.raw`arttrk\.com/p/[^/]+`,
	String.raw`pfx\.vpixl\.com/[^/]+`,
	String.raw`pdcn\.co/e`,
	String.raw`(?:pdrl\.fm|rss\.pdrl\.fm)/[^/]+`,
	String.raw`(?:tracking\.)?swap\.fm/track/[^/]+`,
	String.raw`p\.podderapp\.com/\d+`,
	String.raw`prefix\.up\.audio/s`,
	String.raw`(?:\w+\.)?gum\.fm(?:/s-[^/]+)?`,
	String.raw`cohst\.app/pdcst/[^/]+`,
	String.raw`media\.(?:blubrry|rawvoice)\.com/[^/]+(?:/[psb])?`,
]

// The lookahead requires an inner host name followed by a path.
const TRACKED_URL = new RegExp(
	String.raw`^(https?)://(?:www\.)?(?:${TRACKING_PREFIXES.join('|')})/+(?:(https?):/{1,2})?` +
		String.raw`(?=(?:[\w-]+\.)+[\w-]+(?::\d+)?/)`,
	'i',
)

export const removeTrackingPrefixes = (url: string): string => {
	const match = TRACKED_URL.exec(url)
	if (!match) return url
	const [prefix, outerScheme, innerScheme] = match
	return removeTrackingPrefixes(`${innerScheme ?? outerScheme}://${url.slice(prefix.length)}`)
}

/** The URLs to try for `enclosureUrl`, in order: the inner URL, then the published one. */
export const listMediaUrls = (enclosureUrl: string): string[] =>
	uniq([removeTrackingPrefixes(enclosureUrl), enclosureUrl])
