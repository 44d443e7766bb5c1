import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { getHostName } from '@/helpers/url/httpUrl'
import { useApp } from '@/hooks/useApp'
import type { ImportFailure } from '@/store/transfer/opml'
import { Button, ButtonRow } from '../Controls/Button'
import { Card, SummaryCard } from '../Controls/Card'
import { LinkRow, Row } from '../Controls/Row'
import { Text } from '../Controls/Text'
import { useLoginPrompt } from '../Podcast/useLoginPrompt'
import { ModalScreen } from '../Shell/ModalScreen'
import { navigateBack } from '../Shell/Screen'

const MAX_LISTED_FAILURES = 200

type FailureRowProps = { failure: ImportFailure }

const FailureRow = ({ failure }: FailureRowProps) => {
	const { t } = useTranslation()
	const { opml } = useApp()
	const { promptForLogin } = useLoginPrompt()
	const { podcast, errorCode, loginUrl } = failure
	// The full URL is never shown, because it can contain a password.
	const content = {
		label: podcast.title || getHostName(podcast.feedUrl),
		hint: t(`errors.${errorCode}`),
	}

	if (!loginUrl) return <Row {...content} />
	return (
		<LinkRow
			{...content}
			value={t('login.signIn')}
			onPress={() => promptForLogin(loginUrl, (login) => opml.retryWithLogin(failure, login))}
		/>
	)
}

export const ImportProgress = () => {
	const { t } = useTranslation()
	const { opml } = useApp()
	const { isRunning, totalCount, addedCount, skippedCount, failures } = useStore(opml.store)
	const doneCount = addedCount + skippedCount + failures.length
	const summary = t('transfer.importSummary', {
		addedCount,
		skippedCount,
		failedCount: failures.length,
	})

	return (
		<ModalScreen
			title={t('transfer.importOpml')}
			isDismissible={false}
			footer={
				isRunning ? (
					<Button label={t('common.cancel')} onPress={opml.cancelImport} />
				) : (
					<ButtonRow>
						{failures.length > 0 && (
							<Button icon="refresh" label={t('common.retry')} onPress={opml.retryFailures} />
						)}
						<Button isPrimary label={t('common.done')} onPress={navigateBack} />
					</ButtonRow>
				)
			}
		>
			{isRunning ? (
				<SummaryCard
					title={t('transfer.importing', { doneCount, totalCount })}
					fraction={doneCount / totalCount}
				/>
			) : (
				<SummaryCard
					title={summary}
					detail={
						doneCount < totalCount
							? t('transfer.importCancelled', { count: totalCount - doneCount })
							: undefined
					}
				/>
			)}
			{!isRunning && failures.length > 0 && (
				<Card>
					{failures.slice(0, MAX_LISTED_FAILURES).map((failure, index) => (
						<FailureRow key={index} failure={failure} />
					))}
				</Card>
			)}
			{!isRunning && failures.length > MAX_LISTED_FAILURES && (
				<Text variant="detail" color="quiet">
					{t('library.resultLimit', { count: MAX_LISTED_FAILURES })}
				</Text>
			)}
		</ModalScreen>
	)
}
