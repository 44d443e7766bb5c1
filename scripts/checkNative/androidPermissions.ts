import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { difference, uniq } from 'es-toolkit'
import { resolveLinkedPackages } from './autolinking'
import { readManifest } from './projectFiles'

const EXPECTED_PERMISSIONS = [
	'android.permission.ACCESS_NETWORK_STATE',
	'android.permission.ACCESS_WIFI_STATE',
	'android.permission.FOREGROUND_SERVICE',
	'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
	'android.permission.INTERNET',
	'android.permission.MODIFY_AUDIO_SETTINGS',
	'android.permission.RECEIVE_BOOT_COMPLETED',
	'android.permission.WAKE_LOCK',
]

/** Gradle downloads these artifacts, so their manifests are not in node_modules. */
const PERMISSIONS_BY_MAVEN_ARTIFACT = {
	'androidx.biometric:biometric': [
		'android.permission.USE_BIOMETRIC',
		'android.permission.USE_FINGERPRINT',
	],
	'androidx.media3:media3-exoplayer': [
		'android.permission.ACCESS_NETWORK_STATE',
		'android.permission.WAKE_LOCK',
	],
	'androidx.work:work-runtime': [
		'android.permission.ACCESS_NETWORK_STATE',
		'android.permission.FOREGROUND_SERVICE',
		'android.permission.RECEIVE_BOOT_COMPLETED',
		'android.permission.WAKE_LOCK',
	],
	'com.android.installreferrer:installreferrer': [
		'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
	],
}

const listLibraryFiles = (relativePaths: string[]): string[] =>
	resolveLinkedPackages('android')
		.androidDirectories.flatMap((directory) =>
			relativePaths.map((name) => path.join(directory, name)),
		)
		.filter((filePath) => existsSync(filePath))

const listMavenPermissions = (): string[] => {
	const buildScripts = listLibraryFiles(['build.gradle', 'build.gradle.kts']).map((filePath) =>
		readFileSync(filePath, 'utf8'),
	)
	return Object.entries(PERMISSIONS_BY_MAVEN_ARTIFACT)
		.filter(([artifact]) => buildScripts.some((script) => script.includes(artifact)))
		.flatMap(([, permissions]) => permissions)
}

/** Merges the permissions of the app and its libraries as a release build does. */
export const checkPermissions = (appManifestPath: string): void => {
	const libraryManifestPaths = listLibraryFiles([
		'src/main/AndroidManifest.xml',
		'src/main/AndroidManifestNew.xml',
		'src/release/AndroidManifest.xml',
	])
	const elements = [appManifestPath, ...libraryManifestPaths].flatMap(
		(filePath) => readManifest(filePath)['uses-permission'] ?? [],
	)
	const requested = [
		...elements.map((element) => element['android:name']),
		...listMavenPermissions(),
	]
	const blocked = elements
		.filter((element) => element['tools:node'] === 'remove')
		.map((element) => element['android:name'])
	assert.deepEqual(difference(uniq(requested), blocked).sort(), EXPECTED_PERMISSIONS)
}
