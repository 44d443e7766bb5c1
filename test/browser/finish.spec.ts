import AxeBuilder from '@axe-core/playwright'
import { expect, test } from './support/fixtures'
import { enlargeText, listClippedTexts } from './support/layoutChecks'
import { tourApp } from './support/tour'

test.slow()

const listSeriousViolations = async (page) => {
	const { violations } = await new AxeBuilder({ page }).include('#root').setLegacyMode().analyze()
	return violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`)
}

/** Tours the app, and returns what `listFaults` and the console report, by screen. */
const collectFaults = async (app, listFaults) => {
	const faults = []
	app.page.on(
		'console',
		(message) => ['error', 'warning'].includes(message.type()) && faults.push(message.text()),
	)
	await tourApp(
		app,
		async (name) =>
			void faults.push(...(await listFaults(app.page)).map((fault) => `${name}: ${fault}`)),
	)
	return faults
}

for (const [colorScheme, width] of [
	['dark', 390],
	['light', 390],
	['light', 1194],
] as const) {
	test(
		`axe finds no serious fault at ${width} pt in the ${colorScheme} theme`,
		{ tag: '@a11y' },
		async ({ freshApp: app }) => {
			await app.page.setViewportSize({ width, height: 834 })
			await app.page.emulateMedia({ colorScheme })
			expect(await collectFaults(app, listSeriousViolations)).toEqual([])
		},
	)
}

test('text at 200 % is not clipped', { tag: '@a11y' }, async ({ freshApp: app }) => {
	await enlargeText(app.page)
	expect(await collectFaults(app, listClippedTexts)).toEqual([])
})

test('with reduced motion a sheet opens without sliding', { tag: '@a11y' }, async ({ app }) => {
	await app.page.emulateMedia({ reducedMotion: 'reduce' })
	await app.launchApp()
	const recording = app.page.evaluate(async () => {
		const tops = []
		while (tops.length < 20) {
			await new Promise(requestAnimationFrame)
			const top = document
				.querySelector('[role=dialog] [role=heading]')
				?.getBoundingClientRect().top
			if (top < innerHeight) tops.push(top)
		}
		return [...new Set(tops)]
	})
	await app.pressButton('Sort podcasts')
	expect(await recording).toHaveLength(1)
})

for (const [width, height] of [
	[320, 568],
	[844, 390],
	[820, 1180],
]) {
	test(`nothing is clipped or logged at ${width} × ${height} pt`, async ({ freshApp: app }) => {
		await app.page.setViewportSize({ width, height })
		expect(await collectFaults(app, listClippedTexts)).toEqual([])
	})
}
