import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { AndroidConfig } from 'expo/config-plugins'
import { ROOT_DIRECTORY, runExpoTool } from './commands'
import { assertFileIncludes, readPlist } from './projectFiles'

type SceneManifest = {
	UISceneConfigurations: Partial<Record<string, { UISceneDelegateClassName: string }[]>>
}

const AUTOLINKED_CLASSES = { apple: 'CarModule', android: 'app.inglenook.car.CarModule' }

const checkScene = (infoPlistPath: string) => {
	const manifest = readPlist(infoPlistPath).UIApplicationSceneManifest as SceneManifest
	const scenes = manifest.UISceneConfigurations
	const carScene = scenes.CPTemplateApplicationSceneSessionRoleApplication?.[0]
	assert.ok(carScene, `${infoPlistPath} has no CarPlay scene`)
	assert.ok(scenes.UIWindowSceneSessionRoleApplication, `${infoPlistPath} has no window scene`)
	assertFileIncludes(path.join(ROOT_DIRECTORY, 'modules/car/ios/CarSceneDelegate.swift'), [
		`@objc(${carScene.UISceneDelegateClassName})`,
	])
}

const checkEntitlement = (entitlementsPath: string) =>
	assert.equal(
		readPlist(entitlementsPath)['com.apple.developer.carplay-audio'],
		true,
		`${entitlementsPath} has no CarPlay audio entitlement`,
	)

const checkAndroidManifest = async (manifestPath: string) => {
	const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)
	const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)

	const service = application.service?.find(
		({ $ }) => $['android:name'] === 'app.inglenook.car.CarLibraryService',
	)
	assert.ok(
		service?.$['android:exported'] === 'true',
		`${manifestPath} exports no CarLibraryService`,
	)
	const actions = service['intent-filter']?.flatMap((filter) => filter.action ?? [])
	assert.deepEqual(
		actions?.map(({ $ }) => $['android:name']),
		['android.media.browse.MediaBrowserService'],
		'CarLibraryService must declare the MediaBrowserService action and no other',
	)

	const metadata = application['meta-data']?.find(
		({ $ }) => $['android:name'] === 'com.google.android.gms.car.application',
	)
	assert.equal(
		metadata?.$['android:resource'],
		'@xml/car_app_description',
		`${manifestPath} has no Android Auto metadata`,
	)
}

const checkModuleLinking = () => {
	for (const [platform, className] of Object.entries(AUTOLINKED_CLASSES)) {
		const output = runExpoTool('autolinking', ['resolve', '--platform', platform, '--json'])
		assert.ok(output.includes(`"${className}"`), `${className} is not autolinked on ${platform}`)
	}
}

const readMedia3Version = (moduleDirectory: string): string => {
	const buildScriptPath = path.join(ROOT_DIRECTORY, moduleDirectory, 'android/build.gradle')
	const version = /media3Version = ["']([^"']+)["']/i.exec(
		readFileSync(buildScriptPath, 'utf8'),
	)?.[1]
	assert.ok(version, `${buildScriptPath} declares no media3 version`)
	return version
}

/** All media3 artifacts in an app must have the same version. */
const checkMedia3Version = () => {
	const expectedVersion = readMedia3Version('node_modules/expo-audio')
	assert.equal(
		readMedia3Version('modules/car'),
		expectedVersion,
		`modules/car must use expo-audio's media3 version ${expectedVersion}`,
	)
}

/** Checks the projects that a prebuild with INGLENOOK_CARPLAY=1 generated in `projectDirectory`. */
export const checkCar = async (projectDirectory: string): Promise<void> => {
	checkScene(path.join(projectDirectory, 'ios/Inglenook/Info.plist'))
	checkEntitlement(path.join(projectDirectory, 'ios/Inglenook/Inglenook.entitlements'))
	await checkAndroidManifest(
		path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
	)
	checkModuleLinking()
	checkMedia3Version()
}
