import { cpSync, symlinkSync } from 'node:fs'
import path from 'node:path'
import { ROOT_DIRECTORY, runExpoTool } from './commands'

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'modules', 'package.json', 'plugins']

/** Prebuilds a copy of the app, because `expo prebuild` replaces an existing ios/ and android/. */
export const prebuildProjects = (projectDirectory: string): void => {
	for (const name of PREBUILD_INPUTS) {
		cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true })
	}
	symlinkSync(
		path.join(ROOT_DIRECTORY, 'node_modules'),
		path.join(projectDirectory, 'node_modules'),
		'junction',
	)
	runExpoTool('cli', ['prebuild', projectDirectory, '--no-install'])
}
