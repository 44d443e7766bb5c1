/* global jest */
require('react-native-gesture-handler/jestSetup')

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
jest.mock(
	'react-native-safe-area-context',
	() => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
	const getLayout = (height) => () => ({ x: 0, y: 0, width: 390, height })
	return {
		...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
		measureParentSize: getLayout(844),
		measureFirstChildLayout: getLayout(844),
		measureItemLayout: getLayout(100),
	}
})

const reanimated = require('react-native-reanimated')
reanimated.setUpTests()
// The sheet, slider and draggable list pass dependency arrays, which Reanimated warns of per render.
reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error })
