import { compact } from 'es-toolkit'
import { useApp } from '@/hooks/useApp'
import { useSheet } from '@/hooks/useSheet'
import { t } from '@/locales'
import type { EpisodeKey } from '@/types/episode'
import { Form } from '../Sheets/Form'

/** Returns a function that asks before deleting the downloads of `keys`. */
export const useDeletePrompt = () => {
	const { retention, travel, player } = useApp()
	const { openSheet } = useSheet()

	return (keys: EpisodeKey[], onDeleted?: () => void): void => {
		const travelCount = keys.filter(travel.hasEpisode).length
		const sentences = compact([
			travelCount > 0 && t('downloads.deleteTravelMessage', { count: travelCount }),
			keys.some((key) => key === player.store.getState().episode?.key) &&
				t('downloads.deletePlayingMessage'),
			t('downloads.deleteMessage'),
		])
		const deleteDownloads = () => {
			retention.deleteDownloads(keys)
			onDeleted?.()
		}
		openSheet(
			t('downloads.deleteTitle', { count: keys.length }),
			<Form
				message={sentences.join(' ')}
				submitLabel={t('common.delete')}
				onSubmit={deleteDownloads}
			/>,
		)
	}
}
