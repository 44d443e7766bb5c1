import { useShallow } from 'zustand/react/shallow'
import { findIndexAtPosition } from '@/helpers/listening/timeline'
import { usePlayerState } from './useApp'

/** The position in whole seconds, and the feed's duration until the audio has been measured. */
export const usePlayerPosition = () =>
	usePlayerState(
		useShallow(({ positionSec, durationSec, episode }) => ({
			positionSec: Math.floor(positionSec),
			durationSec: durationSec ?? episode?.durationSec ?? null,
		})),
	)

/** The index of the chapter or transcript line at the player's position, or -1. */
export const useCurrentIndex = (items: { startSec: number }[]): number =>
	usePlayerState(({ positionSec }) => findIndexAtPosition(items, positionSec))
