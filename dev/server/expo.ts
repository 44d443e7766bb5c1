import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process'
import path from 'node:path'

export const DEV_ROOT = path.resolve(__dirname, '..')

/** Runs the Expo CLI on the dev entry, without network access or telemetry. */
export const spawnExpo = (
	args: string[],
	stdio: StdioOptions,
	env: Record<string, string> = {},
): ChildProcess =>
	spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
		cwd: DEV_ROOT,
		stdio,
		env: {
			...process.env,
			EXPO_NO_TELEMETRY: '1',
			EXPO_OFFLINE: '1',
			EXPO_NO_METRO_LAZY: '1',
			EXPO_UNSTABLE_HEADLESS: '1',
			BROWSER: 'none',
			...env,
		},
	})
