import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { AppProvider } from '@/components/Shell/AppProvider'
import type { Services } from '@/service'
import { createApp, type App } from '@/store'

/** Starts the app on `services`. The stores run whether or not the system mounts the root. */
export const startApp = (services: Services): App => {
	const app = createApp(services)
	const routes = require.context('./app')
	const Root = () => (
		<AppProvider app={app}>
			<ExpoRoot context={routes} />
		</AppProvider>
	)
	void app.launchApp()
	registerRootComponent(Root)
	return app
}
