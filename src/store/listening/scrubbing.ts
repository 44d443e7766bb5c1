import { SKIP_FORWARD_SEC } from '@/constants/playback'
import { formatClockTime } from '@/helpers/format'
import { t } from '@/locales'
import type { Core } from '../core'
import type { Player } from '../player'
import type { Queue } from '../queue'

export const createScrubbing = ({ notices }: Core, player: Player, queue: Queue) => ({
	/** Seeks, and offers Undo for a jump longer than a skip, even one that finishes the episode. */
	seekWithUndo: (targetSec: number): void => {
		const { episode, positionSec } = player.store.getState()
		if (!episode) return
		const queueIndex = queue.listKeys().indexOf(episode.key)
		player.seekToPosition(targetSec)
		if (Math.abs(targetSec - positionSec) <= SKIP_FORWARD_SEC) return

		notices.showNotice(t('player.jumpedFrom', { time: formatClockTime(positionSec) }), () => {
			if (player.store.getState().episode?.key === episode.key)
				return player.seekToPosition(positionSec)
			if (queueIndex >= 0) queue.moveEpisode(episode.key, queueIndex)
			notices.reportFailure(player.playEpisode(episode.key, positionSec))
		})
	},
})
