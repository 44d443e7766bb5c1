import type { ReactNode } from 'react'
import type { EpisodeKey } from '@/types/episode'
import { CheckMark } from '../Controls/ChoiceList'
import { CompactEpisodeRow } from './CompactEpisodeRow'

type CheckableEpisodeRowProps = {
	episodeKey: EpisodeKey
	detail: ReactNode
	isChecked: boolean
	onToggle: () => void
}

export const CheckableEpisodeRow = ({
	isChecked,
	onToggle,
	...props
}: CheckableEpisodeRowProps) => (
	<CompactEpisodeRow
		{...props}
		role="checkbox"
		aria-checked={isChecked}
		indicator={<CheckMark isChecked={isChecked} />}
		onPress={onToggle}
		onLongPress={undefined}
		renderButtons={() => null}
	/>
)
