import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import type { Backup } from '@/helpers/backup/format'
import { formatElapsedTime } from '@/helpers/format'
import { useApp } from '@/hooks/useApp'
import { useReportedTask } from '@/hooks/useAsync'
import { useSheet } from '@/hooks/useSheet'
import { Button } from '../Controls/Button'
import { Form } from '../Sheets/Form'
import { Intro } from './Intro'

type RestoreOfferProps = { offer: Backup }

export const RestoreOffer = ({ offer }: RestoreOfferProps) => {
	const { t } = useTranslation()
	const { backupCopy, prompts, services } = useApp()
	const { openSheet } = useSheet()
	const [isRestoring, runTask] = useReportedTask()
	const count = offer.podcasts.filter(({ subscription }) => subscription.isSubscribed).length
	const time = formatElapsedTime(offer.createdAt, services.clock.getTime())

	const restoreLibrary = async () => {
		await backupCopy.acceptOffer(offer)
		prompts.finishOnboarding()
		router.replace('/library')
	}

	const confirmDecline = () =>
		openSheet(
			t('transfer.offerDeclineTitle'),
			<Form
				message={t('transfer.offerDeclineMessage')}
				submitLabel={t('transfer.offerDecline')}
				onSubmit={backupCopy.declineOffer}
			/>,
		)

	return (
		<>
			<Intro
				title={t('transfer.offerTitle')}
				message={t('transfer.offerMessage', { count, time })}
			/>
			<Button
				isPrimary
				label={t('transfer.offerRestore')}
				isBusy={isRestoring}
				onPress={() => runTask(restoreLibrary())}
			/>
			<Button
				label={t('transfer.offerDecline')}
				isDisabled={isRestoring}
				onPress={confirmDecline}
			/>
		</>
	)
}
