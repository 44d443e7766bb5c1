import { noop } from 'es-toolkit'
import { createStore } from 'zustand/vanilla'
import { createEmitter } from '@/helpers/emitter'
import type { CloudChangeReason, CloudStorage } from '@/service/sync/types'
import { conditions, deviceName } from '../conditions'
import type { CloudConditions } from '../memoryCloud'
import type { CloudApi } from '../server/cloudApi'
import { postToRelay } from './transport'

type CloudResult<Method extends keyof CloudApi> = Awaited<ReturnType<CloudApi[Method]>>

const POLL_INTERVAL_MS = 1000

const changed = createEmitter<CloudChangeReason>()

export const cloudConditions = createStore<CloudConditions>(() => ({
	isSignedIn: true,
	isReachable: true,
	isFull: false,
}))

/** Calls the in-memory cloud that the relay holds for all windows. */
export const callCloud = async <Method extends keyof CloudApi>(
	method: Method,
	...[argument]: Parameters<CloudApi[Method]>
): Promise<CloudResult<Method>> => {
	const response = await postToRelay('cloud', { deviceName, method, argument })
	const { result, error } = (await response.json()) as {
		result: CloudResult<Method>
		error?: string
	}
	if (error) throw new Error(error)
	return result
}

const pollChanges = async () => {
	const result = await callCloud('pollChanges', !conditions.getState().isOffline)
	cloudConditions.setState(result.conditions)
	result.reasons.forEach(changed.emitEvent)
}

setInterval(() => pollChanges().catch(noop), POLL_INTERVAL_MS)
conditions.subscribe(() => pollChanges().catch(noop))

export const cloudStandIn: CloudStorage = {
	getValues: () => callCloud('getValues'),
	setValues: (values) => callCloud('setValues', values),
	getAccountId: () => callCloud('getAccountId'),
	addListener: changed.addListener,
}
