import type { ExpoConfig } from 'expo/config'

const APP_ID = process.env.INGLENOOK_APP_ID ?? 'app.inglenook.player'
const DARK_BACKGROUND = '#121212'
const LIGHT_BACKGROUND = '#FFFFFF'

/** Apple's reason codes for the APIs that React Native and the linked libraries call. */
const ACCESSED_API_REASONS = {
	NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
	NSPrivacyAccessedAPICategoryFileTimestamp: ['3B52.1', 'C617.1'],
	NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
	NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
}

// Expo takes the version from package.json.
const config: ExpoConfig = {
	name: 'Inglenook',
	slug: 'inglenook',
	scheme: 'inglenook',
	platforms: ['ios', 'android'],
	icon: './assets/icon.png',
	orientation: 'default',
	userInterfaceStyle: 'automatic',
	experiments: { typedRoutes: true },
	ios: {
		bundleIdentifier: APP_ID,
		supportsTablet: true,
		config: { usesNonExemptEncryption: false },
		infoPlist: {
			// Many feeds use plain http. Adding NSAllowsLocalNetworking would cancel this key.
			NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
		},
		entitlements: {
			'com.apple.developer.ubiquity-kvstore-identifier': `$(TeamIdentifierPrefix)${APP_ID}`,
			// The container stays empty. It is declared for `ubiquityIdentityToken`.
			'com.apple.developer.icloud-services': ['CloudDocuments'],
			'com.apple.developer.icloud-container-identifiers': [`iCloud.${APP_ID}`],
			'com.apple.developer.ubiquity-container-identifiers': [`iCloud.${APP_ID}`],
		},
		privacyManifests: {
			NSPrivacyTracking: false,
			NSPrivacyTrackingDomains: [],
			NSPrivacyCollectedDataTypes: [],
			NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
				NSPrivacyAccessedAPIType: type,
				NSPrivacyAccessedAPITypeReasons: reasons,
			})),
		},
	},
	android: {
		package: APP_ID,
		allowBackup: true,
		adaptiveIcon: {
			foregroundImage: './assets/adaptive-icon.png',
			monochromeImage: './assets/adaptive-icon-monochrome.png',
			backgroundColor: DARK_BACKGROUND,
		},
		blockedPermissions: [
			'android.permission.READ_EXTERNAL_STORAGE',
			'android.permission.SYSTEM_ALERT_WINDOW',
			'android.permission.USE_BIOMETRIC',
			'android.permission.USE_FINGERPRINT',
			'android.permission.VIBRATE',
			'android.permission.WRITE_EXTERNAL_STORAGE',
			'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
		],
	},
	plugins: [
		['expo-router', { root: './src/app' }],
		[
			'expo-audio',
			{ enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
		],
		'expo-background-task',
		['expo-build-properties', { android: { usesCleartextTraffic: true } }],
		['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
		[
			'expo-splash-screen',
			{
				image: './assets/splash-light.png',
				imageWidth: 200,
				backgroundColor: LIGHT_BACKGROUND,
				dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
			},
		],
		'./plugins/withBackgroundEvents',
		'./plugins/withBackupRules',
		'./plugins/withCar',
		'./plugins/withLeftToRightLayout',
		'./plugins/withoutCookies',
	],
}

export default config
