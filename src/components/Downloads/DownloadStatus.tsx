import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { spacing } from '@/constants/tokens'
import { useDownload, useDownloadStatusText } from '@/hooks/useDownloads'
import type { Download } from '@/types/download'
import type { EpisodeKey } from '@/types/episode'
import type { IconName } from '../Controls/Icon'
import { IconButton } from '../Controls/IconButton'
import { RowDetail } from '../Controls/MediaRow'
import { ProgressBar } from '../Controls/ProgressBar'

const STATE_ICONS: Record<Download['state'], IconName> = {
	queued: 'time-outline',
	downloading: 'arrow-down-circle-outline',
	paused: 'pause-circle-outline',
	failed: 'alert-circle',
	done: 'checkmark-circle',
}

type DownloadStatusProps = { episodeKey: EpisodeKey }

export const DownloadStatus = ({ episodeKey }: DownloadStatusProps) => {
	const download = useDownload(episodeKey)
	const isPartial = download?.state === 'downloading' || download?.state === 'paused'
	return (
		<>
			<RowDetail text={useDownloadStatusText(download)} isError={!!download?.error && !isPartial} />
			{isPartial && (
				<ProgressBar
					fraction={download.bytesDone / (download.bytesTotal ?? Infinity)}
					style={styles.progress}
				/>
			)}
		</>
	)
}

type DownloadControlProps = DownloadStatusProps & { onPress: () => void }

/** A menu button whose icon shows the download's state. */
export const DownloadControl = ({ episodeKey, onPress }: DownloadControlProps) => {
	const { t } = useTranslation()
	const state = useDownload(episodeKey)?.state ?? 'failed'
	const color = state === 'done' || state === 'failed' ? 'accent' : 'quiet'
	return (
		<IconButton
			icon={STATE_ICONS[state]}
			color={color}
			label={t('episode.menu')}
			onPress={onPress}
		/>
	)
}

const styles = StyleSheet.create({ progress: { marginTop: spacing.xs } })
