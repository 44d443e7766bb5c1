import assert from 'node:assert/strict'
import { difference, memoize } from 'es-toolkit'
import { runExpoTool } from './commands'

type Platform = 'ios' | 'android'

type ExpoModules = {
	modules: { packageName: string; projects?: { sourceDir: string }[] }[]
	configuration?: { buildFromSource?: string[] }
}

type ReactNativeConfig = {
	dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>
}

/** The native packages behind the adapters in src/service. */
const ADAPTER_PACKAGES = [
	'@dr.pogodin/react-native-fs',
	'@react-native-async-storage/async-storage',
	'@react-native-community/netinfo',
	'expo',
	'expo-application',
	'expo-audio',
	'expo-background-task',
	'expo-document-picker',
	'expo-linking',
	'expo-secure-store',
	'expo-sharing',
	'expo-store-review',
	'expo-task-manager',
]

const queryAutolinking = <Result>(command: string, platform: string): Result =>
	JSON.parse(runExpoTool('autolinking', [command, '--platform', platform, '--json']))

export const resolveLinkedPackages = memoize((platform: Platform) => {
	const expo = queryAutolinking<ExpoModules>('resolve', platform === 'ios' ? 'apple' : platform)
	const { dependencies } = queryAutolinking<ReactNativeConfig>('react-native-config', platform)
	const androidProjects = [
		...expo.modules.flatMap(({ projects }) => projects ?? []),
		...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
	]
	return {
		names: [...expo.modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)],
		namesBuiltFromSource: expo.configuration?.buildFromSource ?? [],
		androidDirectories: androidProjects.map(({ sourceDir }) => sourceDir),
	}
})

export const checkAutolinking = (): void => {
	for (const platform of ['ios', 'android'] as const) {
		const { names, namesBuiltFromSource } = resolveLinkedPackages(platform)
		const expectedNames =
			platform === 'ios' ? [...ADAPTER_PACKAGES, 'cloud-store'] : ADAPTER_PACKAGES
		const missingNames = difference(expectedNames, names)
		assert.equal(missingNames.length, 0, `Not linked on ${platform}: ${missingNames.join(', ')}`)
		assert.ok(
			namesBuiltFromSource.includes('expo-audio'),
			`buildFromSource lacks expo-audio, so ${platform} would link its unpatched binary`,
		)
	}
}
