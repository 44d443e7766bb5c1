import type { Page } from '@playwright/test'

/**
 * Doubles the app's text as a phone's text size setting does. react-native-web ignores
 * `maxFontSizeMultiplier` and `allowFontScaling`, so the sizes that use them are listed here.
 */
const ENLARGE_TEXT_SCRIPT = `{
	const CAPPED_SCALES = { 11: 1, 15: 1, 34: 1.4, 42: 1.4 }
	const { insertRule } = CSSStyleSheet.prototype
	CSSStyleSheet.prototype.insertRule = function (rule, index) {
		const scaled = rule.replace(/(font-size|line-height):(\\d+)px/, (_, name, size) =>
			name + ':' + size * (CAPPED_SCALES[size] ?? 2) + 'px')
		return insertRule.call(this, scaled, index)
	}
}`

export const enlargeText = async (page: Page): Promise<void> => {
	await page.addInitScript(ENLARGE_TEXT_SCRIPT)
}

/** The visible texts that extend past the window, or past an ancestor that cannot scroll to them. */
export const listClippedTexts = (page: Page): Promise<string[]> =>
	page
		.locator('#root [dir]:visible:not([aria-hidden=true], [aria-hidden=true] *, [inert] *)')
		.evaluateAll((elements) =>
			elements
				.filter((element) => {
					const box = element.getBoundingClientRect()
					let canScroll = false
					for (let parent = element.parentElement; parent; parent = parent.parentElement) {
						const { overflowX, overflowY } = getComputedStyle(parent)
						const bounds = parent.getBoundingClientRect()
						canScroll ||= overflowY === 'auto' || overflowY === 'scroll'
						const isPastSides = box.left < bounds.left - 1 || box.right > bounds.right + 1
						const isPastEnds = box.top < bounds.top - 1 || box.bottom > bounds.bottom + 1
						if (
							(overflowX !== 'visible' && isPastSides) ||
							(overflowY === 'hidden' && !canScroll && isPastEnds)
						)
							return true
					}
					return false
				})
				.map((element) => element.textContent),
		)
