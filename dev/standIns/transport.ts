import type { Transport } from '@/service/http/types'
import { conditions } from '../conditions'

const RELAY_URL = process.env.EXPO_PUBLIC_RELAY_URL ?? ''

export const postToRelay = (path: string, body: unknown, signal?: AbortSignal): Promise<Response> =>
	fetch(`${RELAY_URL}/relay/${path}`, { method: 'POST', body: JSON.stringify(body), signal })

export const relayTransport = async (
	url: string,
	{ headers, signal }: { headers?: Record<string, string>; signal?: AbortSignal },
): ReturnType<Transport> => {
	if (conditions.getState().isOffline) throw new Error('Condition isOffline is set')
	const response = await postToRelay('fetch', { url, headers }, signal)
	const encodedHead = response.headers.get('X-Upstream')
	if (!encodedHead) throw new Error(`Relay failed: ${await response.text()}`)
	const head = JSON.parse(decodeURIComponent(encodedHead)) as {
		status: number
		headers: [string, string][]
	}
	return { status: head.status, headers: new Headers(head.headers), body: response.body }
}
