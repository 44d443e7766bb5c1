import { useCallback, useDeferredValue, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { parseTranscript } from '@/helpers/listening/parseTranscript'
import { filterByQuery } from '@/helpers/text/search'
import { useApp } from '@/hooks/useApp'
import { useAsyncValue } from '@/hooks/useAsync'
import { useCurrentIndex } from '@/hooks/usePlayerPosition'
import { layoutStyles } from '@/styles'
import type { EpisodeKey } from '@/types/episode'
import type { TranscriptLine } from '@/types/listening'
import { Banner } from '../Controls/Banner'
import { LoadingState } from '../Controls/EmptyState'
import { SearchField } from '../Controls/TextField'
import { TranscriptLines } from './TranscriptLines'

type SearchableTranscriptProps = { lines: TranscriptLine[] }

const SearchableTranscript = ({ lines }: SearchableTranscriptProps) => {
	const { t } = useTranslation()
	const { scrubbing } = useApp()
	const [input, setInput] = useState('')
	const query = useDeferredValue(input.trim())
	const matches = useMemo(() => filterByQuery(lines, query, ({ text }) => text), [lines, query])
	const currentIndex = useCurrentIndex(lines)

	const seekToLine = useCallback(
		({ startSec }: TranscriptLine) => {
			Keyboard.dismiss()
			scrubbing.seekWithUndo(startSec)
			setInput('')
		},
		[scrubbing],
	)

	return (
		<>
			<SearchField label={t('transcript.search')} value={input} onChangeText={setInput} />
			<TranscriptLines
				key={query ? 'matches' : 'all'}
				lines={matches}
				currentIndex={query ? -1 : currentIndex}
				onSelect={seekToLine}
			/>
		</>
	)
}

type TranscriptProps = { episodeKey: EpisodeKey }

export const Transcript = ({ episodeKey }: TranscriptProps) => {
	const { t } = useTranslation()
	const { attachments, device } = useApp()
	const loadLines = useCallback(
		async () =>
			parseTranscript(
				(await attachments.loadText(episodeKey, 'transcript')) ?? '',
				device.yieldIfBusy,
			),
		[attachments, device, episodeKey],
	)
	const { value: lines, errorCode, retryLoad } = useAsyncValue(loadLines)

	if (lines) return <SearchableTranscript lines={lines} />
	if (!errorCode) return <LoadingState />
	return (
		<View style={layoutStyles.margins}>
			<Banner
				text={t(errorCode === 'tooLarge' ? 'transcript.tooLarge' : 'transcript.unavailable')}
				actions={[{ label: t('common.retry'), onPress: retryLoad }]}
			/>
		</View>
	)
}
