import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins'

const START_WITHOUT_SCENE = `    // Only a scene starts React Native, and a launch for background refresh connects none. After any
    // other launch the host already exists, and this call does nothing.
    DispatchQueue.main.asyncAfter(deadline: .now() + .seconds(1)) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default()
      )
    }`

const REFRESH_TRAITS = `    // A host that started without a window has cached a color scheme and a window size. React
    // Native's Appearance and DeviceInfo modules read both again on this notification.
    NotificationCenter.default.addObserver(
      forName: UIScene.didActivateNotification, object: nil, queue: .main
    ) { notification in
      guard let scene = notification.object as? UIWindowScene else { return }
      NotificationCenter.default.post(
        name: Notification.Name("RCTUserInterfaceStyleDidChangeNotification"),
        object: nil,
        userInfo: ["traitCollection": scene.traitCollection]
      )
    }`

const HANDLE_SESSION_EVENTS = `  // iOS suspends the app when completionHandler is called. The delay lets JavaScript verify the
  // finished download and start the next one. react-native-fs's own handler registry is not used: it
  // calls the handler off the main thread, and never for a session that an earlier process started.
  public override func application(
    _ application: UIApplication,
    handleEventsForBackgroundURLSession identifier: String,
    completionHandler: @escaping () -> Void
  ) {
    DispatchQueue.main.asyncAfter(deadline: .now() + .seconds(15)) {
      completionHandler()
    }
  }`

const INSERTIONS = [
	{ tag: 'background-launch', anchor: /reactNativeFactory = factory/, newSrc: START_WITHOUT_SCENE },
	{ tag: 'refresh-traits', anchor: /reactNativeFactory = factory/, newSrc: REFRESH_TRAITS },
	{ tag: 'background-session', anchor: /var reactNativeFactory:/, newSrc: HANDLE_SESSION_EVENTS },
]

/** Makes the iOS app delegate serve background refresh and finished background downloads. */
const withBackgroundEvents: ConfigPlugin = (config) =>
	withAppDelegate(config, (mod) => {
		for (const insertion of INSERTIONS) {
			mod.modResults.contents = CodeGenerator.mergeContents({
				...insertion,
				src: mod.modResults.contents,
				offset: 1,
				comment: '//',
			}).contents
		}
		return mod
	})

export default withBackgroundEvents
