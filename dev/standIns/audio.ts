import type { AudioEngine } from '@/service/audio/types'
import { relayTransport } from './transport'

/** A browser's audio element sends no headers, so a private stream is fetched whole first. */
export const addAuthorizedStreams = (engine: AudioEngine): AudioEngine => {
	let controller = new AbortController()
	return {
		...engine,
		loadSource: async (source) => {
			controller.abort()
			if (!source.headers?.Authorization) return engine.loadSource(source)
			controller = new AbortController()
			const { body } = await relayTransport(source.uri, {
				headers: source.headers,
				signal: controller.signal,
			})
			return engine.loadSource({ uri: URL.createObjectURL(await new Response(body).blob()) })
		},
	}
}
