import type { AndroidManifest, ExportedConfig, InfoPlist, Mod } from 'expo/config-plugins'
import withCar from '../../plugins/withCar'

const BASE_CONFIG = { name: 'Inglenook', slug: 'inglenook' }
const ENTITLEMENT = 'com.apple.developer.carplay-audio'
const CAR_SCENE_ROLE = 'CPTemplateApplicationSceneSessionRoleApplication'
const WINDOW_SCENES = {
	UIWindowSceneSessionRoleApplication: [{ UISceneConfigurationName: 'Phone' }],
}

const createInfoPlist = (scenes: InfoPlist): InfoPlist => ({
	UIApplicationSceneManifest: {
		UIApplicationSupportsMultipleScenes: false,
		UISceneConfigurations: scenes,
	},
})

const createManifest = (): AndroidManifest => ({
	manifest: {
		$: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
		queries: [],
		application: [
			{ $: { 'android:name': '.MainApplication' }, service: [{ $: { 'android:name': '.Audio' } }] },
		],
	},
})

const createMods = (carPlaySetting: string | undefined) => {
	jest.replaceProperty(process, 'env', { ...process.env, INGLENOOK_CARPLAY: carPlaySetting })
	const { mods }: ExportedConfig = withCar({ ...BASE_CONFIG, _internal: { projectRoot: '.' } })
	return { ...mods?.ios, ...mods?.android }
}

const runMod = async <Content>(mod: Mod<Content> | undefined, modResults: Content) => {
	if (!mod) throw new Error('withCar did not register the mod')
	const result = await mod({
		...BASE_CONFIG,
		modResults,
		modRawConfig: BASE_CONFIG,
		modRequest: {
			projectRoot: '.',
			platformProjectRoot: '.',
			modName: 'test',
			platform: 'ios',
			introspect: true,
		},
	})
	return result.modResults
}

afterEach(() => {
	jest.restoreAllMocks()
})

describe('with INGLENOOK_CARPLAY=1', () => {
	test('adds the CarPlay scene to the existing scenes', async () => {
		const infoPlist = await runMod(createMods('1').infoPlist, createInfoPlist(WINDOW_SCENES))
		const expectedScene = {
			UISceneClassName: 'CPTemplateApplicationScene',
			UISceneConfigurationName: 'CarPlay',
			UISceneDelegateClassName: 'InglenookCarSceneDelegate',
		}
		expect(infoPlist).toEqual(
			createInfoPlist({ ...WINDOW_SCENES, [CAR_SCENE_ROLE]: [expectedScene] }),
		)
	})

	test('adds the entitlement', async () => {
		expect(await runMod(createMods('1').entitlements, {})).toEqual({ [ENTITLEMENT]: true })
	})
})

describe.each([undefined, '0'])('with INGLENOOK_CARPLAY=%s', (setting) => {
	test('removes the scene of an earlier prebuild', async () => {
		const infoPlist = createInfoPlist({ ...WINDOW_SCENES, [CAR_SCENE_ROLE]: [] })
		expect(await runMod(createMods(setting).infoPlist, infoPlist)).toEqual(
			createInfoPlist(WINDOW_SCENES),
		)
	})

	test('removes the entitlement of an earlier prebuild', async () => {
		expect(await runMod(createMods(setting).entitlements, { [ENTITLEMENT]: true })).toEqual({})
	})
})

describe('Android Auto, with no setting', () => {
	const applyPlugin = (manifest: AndroidManifest) =>
		runMod(createMods(undefined).manifest, manifest)

	test('adds an exported media browser service to the existing services', async () => {
		const { manifest } = await applyPlugin(createManifest())
		expect(manifest.application?.[0]?.service).toEqual([
			{ $: { 'android:name': '.Audio' } },
			{
				$: { 'android:name': 'app.inglenook.car.CarLibraryService', 'android:exported': 'true' },
				'intent-filter': [
					{ action: [{ $: { 'android:name': 'android.media.browse.MediaBrowserService' } }] },
				],
			},
		])
	})

	test('declares the media app metadata', async () => {
		const { manifest } = await applyPlugin(createManifest())
		expect(manifest.application?.[0]?.['meta-data']).toEqual([
			{
				$: {
					'android:name': 'com.google.android.gms.car.application',
					'android:resource': '@xml/car_app_description',
				},
			},
		])
	})

	test('is idempotent', async () => {
		const expectedManifest = await applyPlugin(createManifest())
		expect(await applyPlugin(await applyPlugin(createManifest()))).toEqual(expectedManifest)
	})
})
