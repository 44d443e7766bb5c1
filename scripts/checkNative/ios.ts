import assert from 'node:assert/strict'
import path from 'node:path'
import config from '../../app.config'
import { version } from '../../package.json'
import { assertFileIncludes, readPlist } from './projectFiles'

const ORIENTATIONS = ['Portrait', 'PortraitUpsideDown', 'LandscapeLeft', 'LandscapeRight'].map(
	(name) => `UIInterfaceOrientation${name}`,
)

const EXPECTED_API_REASONS = {
	DiskSpace: ['85F4.1', 'E174.1'],
	FileTimestamp: ['3B52.1', 'C617.1'],
	SystemBootTime: ['35F9.1'],
	UserDefaults: ['CA92.1'],
}

const checkInfoPlist = (filePath: string) => {
	const info = readPlist(filePath)
	assert.equal(info.CFBundleDisplayName, 'Inglenook')
	assert.equal(info.CFBundleShortVersionString, version)
	assert.equal(info.UIUserInterfaceStyle, 'Automatic')
	assert.equal(info.UIRequiresFullScreen, false, 'UIRequiresFullScreen disables Split View')
	assert.deepEqual(info.UISupportedInterfaceOrientations, ORIENTATIONS)
	assert.deepEqual(info['UISupportedInterfaceOrientations~ipad'], ORIENTATIONS)
	assert.deepEqual(info.NSAppTransportSecurity, { NSAllowsArbitraryLoads: true })
	assert.deepEqual(
		new Set(info.UIBackgroundModes as string[]),
		new Set(['audio', 'fetch', 'processing']),
	)
	assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
		'com.expo.modules.backgroundtask.processing',
	])
	const permissionKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'))
	assert.deepEqual(permissionKeys, [])
}

const checkEntitlements = (filePath: string) => {
	const appId = config.ios?.bundleIdentifier
	assert.deepEqual(readPlist(filePath), {
		'com.apple.developer.carplay-audio': true,
		'com.apple.developer.icloud-container-identifiers': [`iCloud.${appId}`],
		'com.apple.developer.icloud-services': ['CloudDocuments'],
		'com.apple.developer.ubiquity-container-identifiers': [`iCloud.${appId}`],
		'com.apple.developer.ubiquity-kvstore-identifier': `$(TeamIdentifierPrefix)${appId}`,
	})
}

const checkPrivacyManifest = (filePath: string) =>
	assert.deepEqual(readPlist(filePath), {
		NSPrivacyTracking: false,
		NSPrivacyTrackingDomains: [],
		NSPrivacyCollectedDataTypes: [],
		NSPrivacyAccessedAPITypes: Object.entries(EXPECTED_API_REASONS).map(([category, reasons]) => ({
			NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
			NSPrivacyAccessedAPITypeReasons: reasons,
		})),
	})

export const checkIosProject = (projectDirectory: string): void => {
	const appDirectory = path.join(projectDirectory, 'ios/Inglenook')
	checkInfoPlist(path.join(appDirectory, 'Info.plist'))
	checkEntitlements(path.join(appDirectory, 'Inglenook.entitlements'))
	checkPrivacyManifest(path.join(appDirectory, 'PrivacyInfo.xcprivacy'))
	assertFileIncludes(`${appDirectory}.xcodeproj/project.pbxproj`, [
		'TARGETED_DEVICE_FAMILY = "1,2"',
		'PrivacyInfo.xcprivacy in Resources',
	])
	assertFileIncludes(path.join(appDirectory, 'AppDelegate.swift'), [
		'cookieAcceptPolicy = .never',
		'httpCookieStorage = nil',
		'handleEventsForBackgroundURLSession',
		'initializeReactHost',
	])
}
