import {
	CodeGenerator,
	withAppDelegate,
	withMainApplication,
	type ConfigPlugin,
} from 'expo/config-plugins'

const SWIFT_SETUP = `    // AVPlayer uses the shared store. React Native's session, which loads images, sets its own policy.
    HTTPCookieStorage.shared.cookieAcceptPolicy = .never
    RCTSetCustomNSURLSessionConfigurationProvider {
      let configuration = URLSessionConfiguration.default
      configuration.httpCookieStorage = nil
      configuration.httpShouldSetCookies = false
      return configuration
    }`

const KOTLIN_IMPORTS = `import com.facebook.react.modules.network.CookieJarContainer
import com.facebook.react.modules.network.OkHttpClientProvider
import okhttp3.Cookie
import okhttp3.CookieJar
import okhttp3.HttpUrl`

const KOTLIN_SETUP = `    // Fresco and Expo's fetch cast the client's jar to CookieJarContainer to install their own.
    val emptyCookieJar = object : CookieJarContainer {
      override fun setCookieJar(cookieJar: CookieJar) = Unit
      override fun removeCookieJar() = Unit
      override fun saveFromResponse(url: HttpUrl, cookies: List<Cookie>) = Unit
      override fun loadForRequest(url: HttpUrl): List<Cookie> = emptyList()
    }
    OkHttpClientProvider.setOkHttpClientFactory {
      OkHttpClientProvider.createClientBuilder().cookieJar(emptyCookieJar).build()
    }`

const insertBefore = (src: string, anchor: RegExp, tag: string, newSrc: string): string =>
	CodeGenerator.mergeContents({ src, newSrc, tag, anchor, offset: 0, comment: '//' }).contents

const withoutIosCookies: ConfigPlugin = (config) =>
	withAppDelegate(config, (mod) => {
		const file = mod.modResults
		file.contents = insertBefore(file.contents, /let delegate = /, 'cookies', SWIFT_SETUP)
		return mod
	})

const withoutAndroidCookies: ConfigPlugin = (config) =>
	withMainApplication(config, (mod) => {
		const file = mod.modResults
		file.contents = insertBefore(file.contents, /^import expo\./, 'cookie-imports', KOTLIN_IMPORTS)
		file.contents = insertBefore(file.contents, /loadReactNative\(this\)/, 'cookies', KOTLIN_SETUP)
		return mod
	})

/** Turns off the native cookie stores, for the requests that the HTTP client does not send. */
const withoutCookies: ConfigPlugin = (config) => withoutAndroidCookies(withoutIosCookies(config))

export default withoutCookies
