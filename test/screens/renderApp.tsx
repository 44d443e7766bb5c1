import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { ExpoRoot } from 'expo-router'
import { requireContext } from 'expo-router/internal/testing'
import { Dimensions } from 'react-native'
import { AppProvider } from '@/components/Shell/AppProvider'
import { waitForIdle } from '../support/fakeClock'

const routes = requireContext(`${__dirname}/../../src/app`)

/** Mounts the real routes on `app`, at `location`, in a window `width` points wide. */
export const renderApp = async (app, location = '/library', width = 390) => {
	Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } })
	await render(
		<AppProvider app={app}>
			<ExpoRoot context={routes} location={location} />
		</AppProvider>,
	)
	await act(waitForIdle)
}

export const pressControl = async (name, role = 'button') => {
	await fireEvent.press((await screen.findAllByRole(role, { name }))[0])
	await act(waitForIdle)
}
