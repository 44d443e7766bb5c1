import { createClock } from '@/service/clock'

let time, clock, callback

beforeEach(() => {
	jest.useFakeTimers()
	time = 0
	clock = createClock(() => time)
	callback = jest.fn()
})

afterEach(() => jest.useRealTimers())

test('a due timer runs once when polled, even if its timeout fires later', () => {
	clock.setTimer(1000, callback)
	jest.spyOn(performance, 'now').mockReturnValueOnce(1000)
	clock.runDueTimers()
	expect(callback).toHaveBeenCalledTimes(1)
	jest.runAllTimers()
	expect(callback).toHaveBeenCalledTimes(1)
})

test.each([
	['setAlarm', 1],
	['setTimer', 0],
])("a jump of the device's date runs the callback of %s %i times", (method, callCount) => {
	clock[method](1000, callback)
	time = 5000
	clock.runDueTimers()
	expect(callback).toHaveBeenCalledTimes(callCount)
})
