import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import type { EpisodeKey } from '@/types/episode'
import { IconButton } from '../Controls/IconButton'
import { ActionButton } from '../Episodes/ActionButton'
import { CompactEpisodeRow, RowMenuButton } from '../Episodes/CompactEpisodeRow'
import { useDownloadAction } from '../Episodes/useEpisodeActions'
import { DownloadStatus } from './DownloadStatus'
import { useDeletePrompt } from './useDeletePrompt'

type DownloadRowProps = { episodeKey: EpisodeKey; isDone: boolean }

const Row = ({ episodeKey, isDone }: DownloadRowProps) => {
	const { t } = useTranslation()
	const confirmDelete = useDeletePrompt()
	const downloadAction = useDownloadAction(episodeKey)
	return (
		<CompactEpisodeRow
			episodeKey={episodeKey}
			detail={<DownloadStatus episodeKey={episodeKey} />}
			renderButtons={(openMenu) => (
				<>
					{isDone ? <RowMenuButton onPress={openMenu} /> : <ActionButton action={downloadAction} />}
					<IconButton
						icon={isDone ? 'trash-outline' : 'close'}
						size={20}
						color="quiet"
						label={t(isDone ? 'downloads.delete' : 'downloads.cancel')}
						onPress={() => confirmDelete([episodeKey])}
					/>
				</>
			)}
		/>
	)
}

export const DownloadRow = memo(Row)
