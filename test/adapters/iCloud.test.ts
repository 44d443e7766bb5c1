import { requireOptionalNativeModule } from 'expo'
import { createEmitter } from '@/helpers/emitter'
import { createICloudStorage } from '@/service/sync/iCloudStorage'

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }))

const createFixture = () => {
	const changed = createEmitter<{ reason: string | null }>()
	const nativeModule = {
		getValues: async () => ({ a: '1' }),
		updateValues: jest.fn(async () => {}),
		synchronize: jest.fn(async () => true),
		getIdentityToken: jest.fn<Promise<string | null>, []>(),
		addListener: (_name: string, listener: (event: { reason: string | null }) => void) => ({
			remove: changed.addListener(listener),
		}),
	}
	jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule)
	return { cloud: createICloudStorage()!, nativeModule, changed }
}

test('there is no cloud storage without the native module', () => {
	jest.mocked(requireOptionalNativeModule).mockReturnValue(null)
	expect(createICloudStorage()).toBeNull()
})

test('listening does not synchronize the store, because sync can be off', () => {
	const { cloud, nativeModule } = createFixture()
	cloud.addListener(jest.fn())
	expect(nativeModule.synchronize).not.toHaveBeenCalled()
})

test('a read returns the stored values', async () => {
	expect(await createFixture().cloud.getValues()).toEqual({ a: '1' })
})

test('a null value removes its key, and an empty string is stored', async () => {
	const { cloud, nativeModule } = createFixture()
	await cloud.setValues({ a: null, b: '2', c: '' })
	expect(nativeModule.updateValues).toHaveBeenCalledWith(['a'], { b: '2', c: '' })
})

test('an unavailable store rejects reads and writes', async () => {
	const { cloud, nativeModule } = createFixture()
	nativeModule.synchronize.mockResolvedValue(false)
	await expect(cloud.getValues()).rejects.toHaveProperty('code', 'cloudUnreachable')
	await expect(cloud.setValues({ a: '2' })).rejects.toHaveProperty('code', 'cloudUnreachable')
})

test.each(['dG9rZW4=', null])('identity token %s is the account id', async (token) => {
	const { cloud, nativeModule } = createFixture()
	nativeModule.getIdentityToken.mockResolvedValue(token)
	expect(await cloud.getAccountId()).toBe(token)
})

test.each([
	['account', 'account'],
	[null, 'server'],
])('change reason %s is reported as %s', (reason, expected) => {
	const { cloud, changed } = createFixture()
	const listener = jest.fn()
	cloud.addListener(listener)
	changed.emitEvent({ reason })
	expect(listener.mock.calls).toEqual([[expected]])
})

test('a removed listener is not called', () => {
	const { cloud, changed } = createFixture()
	const listener = jest.fn()
	const removeListener = cloud.addListener(listener)
	removeListener()
	changed.emitEvent({ reason: 'server' })
	expect(listener).not.toHaveBeenCalled()
})
