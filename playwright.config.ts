import { defineConfig } from '@playwright/test'
import { getLaunchOptions } from './test/browser/support/environment'

export default defineConfig({
	testDir: 'test/browser',
	globalSetup: './test/browser/support/globalSetup.ts',
	fullyParallel: true,
	forbidOnly: !!process.env.CI,
	retries: process.env.CI ? 1 : 0,
	reporter: 'list',
	timeout: 120_000,
	expect: { timeout: 15_000 },
	use: {
		launchOptions: getLaunchOptions(),
		viewport: { width: 390, height: 844 },
		colorScheme: 'dark',
		locale: 'en-GB',
		actionTimeout: 15_000,
		screenshot: 'only-on-failure',
	},
})
