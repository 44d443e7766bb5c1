import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins'

/** The interface is in English, so Android must not mirror it for a right-to-left system language. */
const withLeftToRightLayout: ConfigPlugin = (config) =>
	withAndroidManifest(config, (manifestConfig) => {
		AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$[
			'android:supportsRtl'
		] = 'false'
		return manifestConfig
	})

export default withLeftToRightLayout
