import { parseArgs } from 'node:util'
import { retry } from 'es-toolkit'
import { startPodcastHost } from '../../test/host'
import { startServer } from '../../test/host/http'
import { TEST_LOGIN } from '../testLogin'
import { spawnExpo } from './expo'
import { createRelay } from './relay'

const startDevServers = async () => {
	const { values } = parseArgs({
		options: {
			live: { type: 'boolean' },
			port: { type: 'string', default: process.env.PORT ?? '8081' },
		},
	})
	// The ports are fixed because the browser's stored library contains them.
	const appPort = Number(values.port)
	const appUrl = `http://localhost:${appPort}`
	const host = await startPodcastHost(appPort + 1)
	const relay = await startServer(
		createRelay({
			isAppOrigin: (origin) => [appUrl, `http://127.0.0.1:${appPort}`].includes(origin),
			directoryUrl: values.live ? undefined : host.url,
		}),
		appPort + 2,
	)

	const expo = spawnExpo(
		['start', '--localhost', '--port', String(appPort)],
		['ignore', 'inherit', 'inherit'],
		{ EXPO_PUBLIC_RELAY_URL: relay.url },
	)
	expo.on('exit', (exitCode) => process.exit(exitCode ?? 0))
	process.on('exit', () => expo.kill())
	for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0))

	await retry(() => fetch(appUrl), { retries: 240, delay: 500 })
	console.log(`
Inglenook      ${appUrl}
Search         ${values.live ? 'the real directory' : 'sample shows (add "-- --live" for the real directory)'}
Private feed   ${host.getFeedUrl('low-tide-members')} (${TEST_LOGIN.username} / ${TEST_LOGIN.password})

Press Ctrl-C to stop.`)
}

startDevServers().catch((error: NodeJS.ErrnoException) => {
	console.error(error.message)
	if (error.code === 'EADDRINUSE')
		console.error('Choose other ports with: npm run dev -- --port 9081')
	process.exit(1)
})
