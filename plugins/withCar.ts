import {
	AndroidConfig,
	withAndroidManifest,
	withEntitlementsPlist,
	withInfoPlist,
	withPlugins,
	type ConfigPlugin,
	type InfoPlist,
} from 'expo/config-plugins'

type SceneManifest = { UISceneConfigurations?: InfoPlist }

const CARPLAY_ENTITLEMENT = 'com.apple.developer.carplay-audio'
const CARPLAY_SCENE_ROLE = 'CPTemplateApplicationSceneSessionRoleApplication'
const CARPLAY_SCENE = {
	UISceneClassName: 'CPTemplateApplicationScene',
	UISceneConfigurationName: 'CarPlay',
	UISceneDelegateClassName: 'InglenookCarSceneDelegate',
}
const ANDROID_SERVICE_NAME = 'app.inglenook.car.CarLibraryService'

const withCarPlayScene: ConfigPlugin<boolean> = (config, isEnabled) =>
	withInfoPlist(config, (modConfig) => {
		const manifest = modConfig.modResults.UIApplicationSceneManifest as SceneManifest | undefined
		const scenes = { ...manifest?.UISceneConfigurations }
		if (isEnabled) scenes[CARPLAY_SCENE_ROLE] = [CARPLAY_SCENE]
		else delete scenes[CARPLAY_SCENE_ROLE]
		modConfig.modResults.UIApplicationSceneManifest = { ...manifest, UISceneConfigurations: scenes }
		return modConfig
	})

const withCarPlayEntitlement: ConfigPlugin<boolean> = (config, isEnabled) =>
	withEntitlementsPlist(config, (modConfig) => {
		if (isEnabled) modConfig.modResults[CARPLAY_ENTITLEMENT] = true
		else delete modConfig.modResults[CARPLAY_ENTITLEMENT]
		return modConfig
	})

const withAndroidAuto: ConfigPlugin = (config) =>
	withAndroidManifest(config, (modConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
		const otherServices = (application.service ?? []).filter(
			(service) => service.$['android:name'] !== ANDROID_SERVICE_NAME,
		)
		// The androidx.media3.session.MediaLibraryService action is omitted. Below API 31, media3
		// would start a service with that action in the foreground for expo-audio's media buttons.
		application.service = [
			...otherServices,
			{
				$: { 'android:name': ANDROID_SERVICE_NAME, 'android:exported': 'true' },
				'intent-filter': [
					{ action: [{ $: { 'android:name': 'android.media.browse.MediaBrowserService' } }] },
				],
			},
		]
		AndroidConfig.Manifest.addMetaDataItemToMainApplication(
			application,
			'com.google.android.gms.car.application',
			'@xml/car_app_description',
			'resource',
		)
		return modConfig
	})

/** CarPlay is opt-in: a device build cannot be signed until Apple has granted the entitlement. */
const withCar: ConfigPlugin = (config) => {
	const isCarPlayEnabled = process.env.INGLENOOK_CARPLAY === '1'
	return withPlugins(config, [
		[withCarPlayScene, isCarPlayEnabled],
		[withCarPlayEntitlement, isCarPlayEnabled],
		withAndroidAuto,
	])
}

export default withCar
