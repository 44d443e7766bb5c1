import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { ROOT_DIRECTORY, runExpoTool } from './commands'

type ExportMetadata = { fileMetadata: Record<'ios' | 'android', { bundle: string }> }

const HERMES_MAGIC_HEX = 'c61fbc03c103191f'
const DEVELOPMENT_SOURCE_PATTERN = /^(bench|dev|scripts|test)\//
/** Finding these also shows that the paths have the form that the pattern above assumes. */
const REQUIRED_SOURCES = ['index.ts', 'src/app/_layout.tsx', 'src/service/files/index.ts']

/** Returns paths relative to the project root. */
const readSourcePaths = (sourceMapPath: string): string[] => {
	const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
	return sources.map((source) =>
		source.replace(ROOT_DIRECTORY, '').replaceAll('\\', '/').replace(/^\//, ''),
	)
}

const checkBundle = (bundlePath: string) => {
	const magicHex = readFileSync(bundlePath).toString('hex', 0, HERMES_MAGIC_HEX.length / 2)
	assert.equal(magicHex, HERMES_MAGIC_HEX, `${bundlePath} is not Hermes bytecode`)

	const sources = readSourcePaths(`${bundlePath}.map`)
	for (const source of REQUIRED_SOURCES) {
		assert.ok(sources.includes(source), `${bundlePath} lacks ${source}`)
	}
	const forbidden = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
	assert.equal(forbidden.length, 0, `${bundlePath} contains ${forbidden.join(', ')}`)
}

/** Exports from the real project root, where an import from dev/ or test/ would resolve. */
export const checkBundles = (outputDirectory: string): void => {
	const platformArgs = ['--platform', 'ios', '--platform', 'android']
	runExpoTool('cli', ['export', ...platformArgs, '--output-dir', outputDirectory, '--source-maps'])
	const metadataPath = path.join(outputDirectory, 'metadata.json')
	const { fileMetadata }: ExportMetadata = JSON.parse(readFileSync(metadataPath, 'utf8'))
	checkBundle(path.join(outputDirectory, fileMetadata.ios.bundle))
	checkBundle(path.join(outputDirectory, fileMetadata.android.bundle))
}
