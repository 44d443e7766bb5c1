export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, margin: 24, xl: 32 }

export const radius = { small: 8, large: 12, card: 16, sheet: 20, round: 999 }

export const sizes = {
	touchTarget: 44,
	rowArtwork: 50,
	sidebar: 220,
	libraryPane: 410,
	maxContent: 760,
	maxSheet: 560,
}

/** Window widths from which the sidebar, and then two panes, are used. */
export const breakpoints = { sidebar: 700, twoPanes: 1020 }

export const fonts = {
	regular: 'Inter_400Regular',
	medium: 'Inter_500Medium',
	semibold: 'Inter_600SemiBold',
	bold: 'Inter_700Bold',
}

const dark = {
	page: '#121212',
	card: '#1E1E1E',
	raised: '#252525',
	selected: '#3A3A3C',
	separator: '#2C2C2E',
	track: '#48484A',
	text: '#FFFFFF',
	quiet: '#9CA3AF',
	accent: '#E76F51',
	accentTint: 'rgba(231, 111, 81, 0.16)',
	onAccent: '#121212',
	knob: '#FFFFFF',
	scrim: 'rgba(0, 0, 0, 0.6)',
	tabBar: 'rgba(28, 28, 28, 0.85)',
}

export type Palette = typeof dark

const light: Palette = {
	page: '#FFFFFF',
	card: '#F2F2F2',
	raised: '#F2F2F2',
	selected: '#FFFFFF',
	separator: '#E0E0E2',
	track: '#C7C7CC',
	text: '#121212',
	quiet: '#5F6672',
	accent: '#B8452A',
	accentTint: 'rgba(184, 69, 42, 0.14)',
	onAccent: '#FFFFFF',
	knob: '#FFFFFF',
	scrim: 'rgba(0, 0, 0, 0.4)',
	tabBar: 'rgba(247, 247, 247, 0.85)',
}

/** The player draws on darkened artwork in both themes. */
const player: Palette = {
	...dark,
	card: 'rgba(255, 255, 255, 0.12)',
	track: 'rgba(255, 255, 255, 0.3)',
	quiet: '#D8DBE0',
	accent: '#FFC2B0',
}

export const palettes = { dark, light, player }
