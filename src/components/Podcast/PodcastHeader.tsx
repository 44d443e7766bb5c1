import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { fonts, spacing } from '@/constants/tokens'
import { useApp } from '@/hooks/useApp'
import { useTask } from '@/hooks/useAsync'
import type { PodcastView } from '@/types/podcast'
import { PodcastArtwork } from '../Controls/Artwork'
import { Banner } from '../Controls/Banner'
import { Button } from '../Controls/Button'
import { Text } from '../Controls/Text'
import { Touchable } from '../Controls/Touchable'
import { navigateBack } from '../Shell/Screen'
import { useSubscriptionPrompts } from './useSubscriptionPrompts'

type PodcastHeaderProps = { podcast: PodcastView }

const EXCERPT_LENGTH = 120

const Description = ({ podcast: { description } }: PodcastHeaderProps) => {
	const { t } = useTranslation()
	const [isExpanded, setIsExpanded] = useState(false)
	if (description.length <= EXCERPT_LENGTH)
		return (
			<Text variant="detail" color="quiet">
				{description}
			</Text>
		)

	const excerpt = `${description
		.replace(/\s+/g, ' ')
		.slice(0, EXCERPT_LENGTH)
		.replace(/[,.]? \S{0,20}$/, '')}…`
	return (
		<Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
			<Text variant="detail" color="quiet">
				{isExpanded ? description : excerpt}{' '}
				<Text variant="detail" color="accent" style={styles.toggle}>
					{t(isExpanded ? 'common.less' : 'common.more')}
				</Text>
			</Text>
		</Touchable>
	)
}

export const PodcastHeader = ({ podcast }: PodcastHeaderProps) => {
	const { t } = useTranslation()
	const { library } = useApp()
	const { fontScale } = useWindowDimensions()
	const { confirmUnsubscribe } = useSubscriptionPrompts()
	const { isRunning, errorCode, runTask } = useTask()

	return (
		<>
			<View style={[styles.summary, fontScale > 1.2 && styles.stacked]}>
				<PodcastArtwork podcastId={podcast.id} size={116} />
				<View style={styles.texts}>
					<Text role="heading" variant="title" numberOfLines={4}>
						{podcast.title}
					</Text>
					<Text variant="detail" color="quiet" numberOfLines={2}>
						{podcast.author}
					</Text>
					<View style={styles.button}>
						{podcast.isSubscribed ? (
							<Button
								icon="checkmark-circle"
								label={t('podcast.subscribed')}
								onPress={() => confirmUnsubscribe(podcast, navigateBack)}
							/>
						) : (
							<Button
								isPrimary
								icon="add"
								label={t('podcast.subscribe')}
								isBusy={isRunning}
								onPress={() => runTask(library.subscribeToPodcast(podcast))}
							/>
						)}
					</View>
				</View>
			</View>
			{errorCode && <Banner icon="alert-circle" text={t(`errors.${errorCode}`)} />}
			{podcast.description !== '' && <Description podcast={podcast} />}
		</>
	)
}

const styles = StyleSheet.create({
	summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
	stacked: { flexDirection: 'column' },
	texts: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', gap: 2 },
	button: { maxWidth: 260, marginTop: 'auto', paddingTop: spacing.sm },
	toggle: { fontFamily: fonts.semibold },
})
