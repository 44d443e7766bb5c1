import { Resvg } from '@resvg/resvg-js'

const MAX_TITLE_LENGTH = 20

const MOTIFS = [
	'<circle cx="420" cy="190" r="105"/><path d="M0 330q75-40 150 0t150 0 150 0 150 0v16q-75 40-150 0t-150 0-150 0-150 0z" opacity=".6"/>',
	'<path d="M300 400V250Q150 250 150 110q150 0 150 120Q300 70 470 70q0 170-156 180v150z"/>',
	'<path d="M430 60a140 140 0 1 0 110 210A125 125 0 0 1 430 60z"/><circle cx="130" cy="120" r="12"/><circle cx="210" cy="230" r="8"/>',
	'<path d="M220 190h320a160 160 0 0 1-320 0z"/><path d="M300 70h20v90h-20zm70-20h20v110h-20zm70 20h20v90h-20z" opacity=".6"/>',
	'<path d="M250 60h140v140H250zm150 150h140v140H400z"/><path d="M400 60h140v140H400zM250 210h140v140H250z" opacity=".4"/>',
]

export const renderArtwork = (
	title: string,
	[background, foreground]: [string, string],
	motifIndex: number,
): Buffer => {
	const words =
		/^[\w ]+$/.test(title) && title.length <= MAX_TITLE_LENGTH
			? title.toUpperCase().split(/ (?=\S+$)/)
			: []
	const lines = words.map(
		(word, index) => `<text x="48" y="${550 - 82 * (words.length - 1 - index)}">${word}</text>`,
	)
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600">
		<rect width="600" height="600" fill="${background}"/>
		<g fill="${foreground}" font-family="Inter" font-weight="700" font-size="76">
			${MOTIFS[motifIndex % MOTIFS.length]}${lines.join('')}
		</g>
	</svg>`
	const fontFile = require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf')
	return new Resvg(svg, { font: { fontFiles: [fontFile], loadSystemFonts: false } })
		.render()
		.asPng()
}
