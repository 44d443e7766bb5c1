import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { checkAndroidProject } from './android'
import { checkAutolinking } from './autolinking'
import { checkBundles } from './bundles'
import { checkCar } from './car'
import { checkIosProject } from './ios'
import { checkPatches } from './patches'
import { prebuildProjects } from './prebuild'

const STEPS: Record<string, (projectDirectory: string) => void | Promise<void>> = {
	Patches: checkPatches,
	Autolinking: checkAutolinking,
	Prebuild: prebuildProjects,
	'iOS project': checkIosProject,
	'Android project': checkAndroidProject,
	Car: checkCar,
	'Hermes bundles': (projectDirectory) => checkBundles(path.join(projectDirectory, 'dist')),
}

const runSteps = async () => {
	const projectDirectory = mkdtempSync(path.join(tmpdir(), 'inglenook-native-'))
	try {
		for (const [name, runStep] of Object.entries(STEPS)) {
			process.stdout.write(`${name}: `)
			await runStep(projectDirectory)
			console.log('ok')
		}
	} catch (error) {
		console.log('failed')
		console.error(error)
		process.exitCode = 1
	} finally {
		rmSync(projectDirectory, { recursive: true, force: true })
	}
}

void runSteps()
