import { test as base, expect } from '@playwright/test'
import { createDriver, type Driver } from './driver'
import { startEnvironment, type Environment } from './environment'

type Fixtures = { environment: Environment; freshApp: Driver; app: Driver }

export const test = base.extend<Fixtures>({
	environment: async ({}, provide) => {
		const environment = await startEnvironment()
		await provide(environment)
		environment.stopServers()
	},

	/** Not launched yet. Any uncaught error fails the test. */
	freshApp: async ({ environment, page }, provide) => {
		const errors: Error[] = []
		page.on('pageerror', (error) => errors.push(error))
		await provide(await createDriver(page, environment))
		expect(errors).toEqual([])
	},

	/** Past onboarding, at the empty Library. */
	app: async ({ freshApp }, provide) => {
		await freshApp.launchApp()
		await freshApp.pressButton('Continue')
		await provide(freshApp)
	},
})

export { expect }
