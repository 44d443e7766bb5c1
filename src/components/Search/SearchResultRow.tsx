import { router, useNavigation } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useApp } from '@/hooks/useApp'
import { useTask } from '@/hooks/useAsync'
import { useArtworkUri } from '@/hooks/usePodcasts'
import type { DirectoryEntry } from '@/service/directory'
import type { Login } from '@/types/podcast'
import { Artwork } from '../Controls/Artwork'
import { IconButton } from '../Controls/IconButton'
import { MediaRow, RowDetail } from '../Controls/MediaRow'
import { sizes } from '@/constants/tokens'
import { useLoginPrompt } from '../Podcast/useLoginPrompt'
import { useSubscriptionPrompts } from '../Podcast/useSubscriptionPrompts'

type SearchResultRowProps = Omit<DirectoryEntry, 'directoryId'> & {
	address: string
	directoryId?: string
}

export const SearchResultRow = ({
	address,
	directoryId,
	feedUrl,
	...entry
}: SearchResultRowProps) => {
	const { t } = useTranslation()
	const { library, podcasts } = useApp()
	const navigation = useNavigation()
	const { runWithLogin } = useLoginPrompt()
	const { confirmUnsubscribe } = useSubscriptionPrompts()
	const { isRunning, errorCode, runTask } = useTask()
	const [resolvedId, setResolvedId] = useState('')
	const subscribed = useStore(podcasts.store, () => {
		const podcast = podcasts.getStoredPodcast(resolvedId) ?? podcasts.findByFeedUrl(feedUrl)
		return podcast?.isSubscribed ? podcast : undefined
	})
	const storedArtworkUri = useArtworkUri(subscribed)
	const { title, author } = (!directoryId && subscribed) || entry

	const openPreview = async (login?: Login) => {
		const podcastId = await library.loadPreview({ address, directoryId, login })
		setResolvedId(podcastId)
		if (navigation.isFocused()) router.push(`/library/podcast/${podcastId}`)
	}

	const subscribeToFeed = async (login?: Login) =>
		setResolvedId((await library.subscribeToAddress({ address, directoryId, login })).podcastId)

	const startRequest = (sendRequest: (login?: Login) => Promise<void>) => {
		if (!isRunning) runTask(runWithLogin(sendRequest))
	}

	return (
		<MediaRow
			artwork={<Artwork uri={entry.artworkUrl ?? storedArtworkUri} size={sizes.rowArtwork} />}
			title={title}
			detail={
				errorCode ? (
					<RowDetail isError text={t(`errors.${errorCode}`)} />
				) : (
					<RowDetail text={author} />
				)
			}
			onPress={() => startRequest(openPreview)}
		>
			<IconButton
				icon={subscribed ? 'checkmark-circle' : 'add-circle-outline'}
				size={28}
				color="accent"
				label={t(subscribed ? 'search.unsubscribeFrom' : 'search.subscribeTo', { title })}
				isBusy={isRunning}
				onPress={() =>
					subscribed ? confirmUnsubscribe(subscribed) : startRequest(subscribeToFeed)
				}
			/>
		</MediaRow>
	)
}
