import { spawnSync } from 'node:child_process'
import path from 'node:path'

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..')

const ENVIRONMENT = {
	...process.env,
	CI: '1',
	EXPO_NO_TELEMETRY: '1',
	EXPO_OFFLINE: '1',
	INGLENOOK_CARPLAY: '1',
}

/** Returns stdout. Throws with the whole output if `command` fails. */
export const runCommand = (command: string, args: string[]): string => {
	const { error, status, stdout, stderr } = spawnSync(command, args, {
		cwd: ROOT_DIRECTORY,
		env: ENVIRONMENT,
		encoding: 'utf8',
		maxBuffer: Infinity,
	})
	if (error) throw error
	if (status === 0) return stdout
	throw new Error(`${command} ${args.join(' ')} exited with status ${status}\n${stdout}${stderr}`)
}

export const runExpoTool = (tool: 'cli' | 'autolinking', args: string[]): string =>
	runCommand(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args])
