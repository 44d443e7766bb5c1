import { once } from 'node:events'
import { existsSync } from 'node:fs'
import path from 'node:path'
import type { LaunchOptions } from '@playwright/test'
import sirv from 'sirv'
import { DEV_ROOT, spawnExpo } from '../../../dev/server/expo'
import { createRelay, type RelayedRequest } from '../../../dev/server/relay'
import { startPodcastHost } from '../../host'
import { startServer } from '../../host/http'

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

const findChromium = (): string => {
	const directories = (process.env.PATH ?? '').split(path.delimiter)
	const candidates = CHROMIUM_NAMES.flatMap((name) =>
		directories.map((directory) => path.join(directory, name)),
	)
	const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
	if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set')
	return executablePath
}

/** The browser resolves no host but loopback. */
export const getLaunchOptions = (): LaunchOptions => ({
	executablePath: findChromium(),
	args: [
		'--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
		'--no-proxy-server',
		'--autoplay-policy=no-user-gesture-required',
	],
})

/** Writes the optimized browser build to dev/dist, unless SKIP_BUILD is set. */
export const buildWebApp = async (): Promise<void> => {
	if (process.env.SKIP_BUILD) return
	const [exitCode] = await once(
		spawnExpo(['export', '--platform', 'web'], ['ignore', 'ignore', 'inherit']),
		'exit',
	)
	if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`)
}

/** Starts a podcast host, and serves the built app with a relay that refuses all but loopback. */
export const startEnvironment = async () => {
	const host = await startPodcastHost()
	const relayedRequests: RelayedRequest[] = []
	const serveFile = sirv(path.join(DEV_ROOT, 'dist'), { single: true, etag: true, dev: true })
	const relay = createRelay({
		isAppOrigin: (origin) => origin === appUrl,
		directoryUrl: host.url,
		onRequest: (request) => {
			relayedRequests.push(request)
			const { hostname } = new URL(request.url)
			if (hostname !== '127.0.0.1') throw new Error(`Hostname ${hostname} is not loopback`)
		},
	})
	const server = await startServer((request, response) =>
		(request.url?.startsWith('/relay/') ? relay : serveFile)(request, response),
	)
	const appUrl = server.url.replace('127.0.0.1', 'localhost')

	return {
		host,
		appUrl,
		relayedRequests,
		stopServers: (): void => {
			server.stopServer()
			host.stopServer()
		},
	}
}

export type Environment = Awaited<ReturnType<typeof startEnvironment>>
