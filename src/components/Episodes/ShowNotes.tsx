import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { decodeNotesXml } from '@/helpers/feed/feedText'
import { splitNotes, type NotesSegment } from '@/helpers/listening/splitNotes'
import { convertNotesToText } from '@/helpers/text/html'
import { useApp } from '@/hooks/useApp'
import { useEpisodeDetails } from '@/hooks/useEpisodes'
import type { EpisodeKey } from '@/types/episode'
import { Text } from '../Controls/Text'

type ShowNotesProps = {
	episodeKey: EpisodeKey
	durationSec: number | null
	onPlay: (positionSec: number) => void
}

const RIGHT_TO_LEFT_START = /^[^a-z]{0,20}?[\u0590-\u08ff]/i

export const ShowNotes = ({ episodeKey, durationSec, onPlay }: ShowNotesProps) => {
	const { t } = useTranslation()
	const { services, notices } = useApp()
	const notesXml = useEpisodeDetails(episodeKey)?.notesXml
	const notes = useMemo(() => notesXml && convertNotesToText(decodeNotesXml(notesXml)), [notesXml])

	const renderSegment = ({ text, url, positionSec }: NotesSegment, index: number) => {
		if (url === undefined && positionSec === undefined) return text
		const followLink = () =>
			url ? notices.reportFailure(services.system.openUrl(url)) : onPlay(positionSec ?? 0)
		return (
			<Text
				key={index}
				role="link"
				aria-label={url ?? t('episode.playFrom', { time: text })}
				color="accent"
				onPress={followLink}
				style={styles.link}
			>
				{text}
			</Text>
		)
	}

	if (notes === '') return <Text color="quiet">{t('episode.noNotes')}</Text>
	return notes?.split('\n\n').map((paragraph, index) => (
		<Text key={index} selectable style={RIGHT_TO_LEFT_START.test(paragraph) && styles.rightToLeft}>
			{splitNotes(paragraph, durationSec).map(renderSegment)}
		</Text>
	))
}

const styles = StyleSheet.create({
	link: { textDecorationLine: 'underline' },
	rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
})
