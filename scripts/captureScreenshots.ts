import path from 'node:path'
import { parseArgs } from 'node:util'
import { chromium } from '@playwright/test'
import { createDriver } from '../test/browser/support/driver'
import {
	buildWebApp,
	getLaunchOptions,
	startEnvironment,
} from '../test/browser/support/environment'
import { enlargeText } from '../test/browser/support/layoutChecks'
import { tourApp } from '../test/browser/support/tour'

const captureScreenshots = async () => {
	const { values } = parseArgs({
		options: {
			size: { type: 'string', default: '390x844' },
			light: { type: 'boolean' },
			'large-text': { type: 'boolean' },
			output: { type: 'string', default: 'test-results/screenshots' },
		},
	})
	const [width = 0, height = 0] = values.size.split('x').map(Number)
	await buildWebApp()
	const environment = await startEnvironment()
	const browser = await chromium.launch(getLaunchOptions())
	const page = await browser.newPage({
		viewport: { width, height },
		colorScheme: values.light ? 'light' : 'dark',
		locale: 'en-GB',
	})
	const captureScreen = async (name: string) => {
		await page.screenshot({
			path: path.join(values.output, `${name}.png`),
			style: '#dev-panel { display: none }',
		})
	}
	page.on('pageerror', console.error)
	try {
		if (values['large-text']) await enlargeText(page)
		await tourApp(await createDriver(page, environment), captureScreen)
		console.log(`Screenshots are in ${values.output}`)
	} catch (error) {
		await captureScreen('failure')
		throw error
	} finally {
		await browser.close()
		environment.stopServers()
	}
}

void captureScreenshots()
