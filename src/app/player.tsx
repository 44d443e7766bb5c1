import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { PlayerView } from '@/components/Player/PlayerView'
import { navigateBack } from '@/components/Shell/Screen'
import { palettes } from '@/constants/tokens'
import { usePlayerState } from '@/hooks/useApp'
import { PaletteContext } from '@/hooks/usePalette'

const NowPlayingScreen = () => {
	const episode = usePlayerState((state) => state.episode)
	const shouldClose = useIsFocused() && !episode

	useEffect(() => {
		if (shouldClose) navigateBack()
	}, [shouldClose])

	return (
		<PaletteContext value={palettes.player}>
			<StatusBar style="light" />
			{episode && <PlayerView episode={episode} />}
		</PaletteContext>
	)
}

export default NowPlayingScreen
