import { writeFileSync } from 'node:fs'
import path from 'node:path'
import { Resvg } from '@resvg/resvg-js'

const ASSETS_DIRECTORY = path.join(__dirname, '../assets')
const CANVAS_SIZE = 1024
const BACKGROUND_COLOR = '#121212'
const ACCENT_COLOR = '#E76F51'
const HEARTH_COLOR = '#F6E9DF'
/** Android masks an adaptive icon down to a centred circle of 66/108 of its width. */
const ADAPTIVE_ICON_SCALE = 0.66

const HEARTH_PATH = 'M276 780V464a236 236 0 0 1 472 0V780M212 780H812'
const FLAME_PATH = [
	'M506 352C520 432 634 478 634 588C634 660 580 708 512 708S390 660 390 592',
	'C390 550 408 518 434 492C438 516 448 530 462 538C452 470 468 402 506 352Z',
	'M514 572C496 596 466 610 466 638C466 662 486 676 512 676S558 662 558 636',
	'C558 610 530 598 514 572Z',
].join('')

const BACKGROUND = `
	<radialGradient id="glow" cx="50%" cy="58%" r="48%">
		<stop offset="0" stop-color="${ACCENT_COLOR}" stop-opacity="0.3"/>
		<stop offset="1" stop-color="${ACCENT_COLOR}" stop-opacity="0"/>
	</radialGradient>
	<rect width="100%" height="100%" fill="${BACKGROUND_COLOR}"/>
	<rect width="100%" height="100%" fill="url(#glow)"/>`

/** A flame in an arched hearth, scaled about the centre of the canvas. */
const drawLogo = (scale: number, hearthColor: string, flameColor = ACCENT_COLOR): string => {
	const offset = (CANVAS_SIZE * (1 - scale)) / 2
	return `
		<g transform="translate(${offset} ${offset}) scale(${scale})">
			<path d="${HEARTH_PATH}" fill="none" stroke="${hearthColor}" stroke-width="56" stroke-linecap="round"/>
			<path d="${FLAME_PATH}" fill="${flameColor}" fill-rule="evenodd"/>
		</g>`
}

const writeAsset = (fileName: string, svgContent: string): void => {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${svgContent}</svg>`
	const image = new Resvg(svg, { font: { loadSystemFonts: false } }).render()
	writeFileSync(path.join(ASSETS_DIRECTORY, fileName), image.asPng())
}

writeAsset('icon.png', BACKGROUND + drawLogo(1, HEARTH_COLOR))
writeAsset('adaptive-icon.png', drawLogo(ADAPTIVE_ICON_SCALE, HEARTH_COLOR))
writeAsset('adaptive-icon-monochrome.png', drawLogo(ADAPTIVE_ICON_SCALE, '#FFFFFF', '#FFFFFF'))
writeAsset('splash-dark.png', drawLogo(1, HEARTH_COLOR))
writeAsset('splash-light.png', drawLogo(1, BACKGROUND_COLOR))
