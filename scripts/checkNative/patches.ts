import assert from 'node:assert/strict'
import { readdirSync } from 'node:fs'
import path from 'node:path'
import { ROOT_DIRECTORY, runCommand } from './commands'

const NATIVE_PATCH_PREFIXES = ['expo-audio+', '@dr.pogodin+react-native-fs+']

export const checkPatches = (): void => {
	const fileNames = readdirSync(path.join(ROOT_DIRECTORY, 'patches')).filter((name) =>
		name.endsWith('.patch'),
	)
	for (const prefix of NATIVE_PATCH_PREFIXES) {
		const hasPatch = fileNames.some((name) => name.startsWith(prefix))
		assert.ok(hasPatch, `patches/ has no file with the prefix ${prefix}`)
	}
	// Only an applied patch can be reversed. --check changes no file.
	for (const name of fileNames)
		runCommand('git', ['apply', '--reverse', '--check', `patches/${name}`])
}
