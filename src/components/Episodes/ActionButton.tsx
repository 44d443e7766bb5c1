import { IconButton } from '../Controls/IconButton'
import type { EpisodeAction } from './useEpisodeActions'

type ActionButtonProps = { action: EpisodeAction }

export const ActionButton = ({
	action: { icon, label, isActive, onSelect },
}: ActionButtonProps) => (
	<IconButton icon={icon} label={label} color={isActive ? 'accent' : 'quiet'} onPress={onSelect} />
)
