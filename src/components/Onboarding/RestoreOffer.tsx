import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import type { Backup } from '@/helpers/backup/format'
import { formatElapsedTime } from '@/helpers/format'
import { useApp } from '@/hooks/useApp'
import { useSheet } from '@/hooks/useSheet'
import { Button } from '../Controls/Button'
import { Form } from '../Sheets/Form'
import { Intro } from './Intro'

type RestoreOfferProps = { offer: Backup }

export const RestoreOffer = ({ offer }: RestoreOfferProps) => {
	const { t } = useTranslation()
	const { backup, prompts, notices, services } = useApp()
	const { openSheet } = useSheet()
	const isRestoring = useStore(backup.store, (state) => state.isRestoring)
	const count = offer.podcasts.filter(({ subscription }) => subscription.isSubscribed).length
	const time = formatElapsedTime(offer.createdAt, services.clock.getTime())

	const restoreLibrary = async () => {
		await backup.restoreBackup(offer)
		prompts.finishOnboarding()
		router.replace('/library')
	}

	const confirmDecline = () =>
		openSheet(
			t('transfer.offerDeclineTitle'),
			<Form
				message={t('transfer.offerDeclineMessage')}
				submitLabel={t('transfer.offerDecline')}
				onSubmit={backup.declineOffer}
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
				onPress={() => notices.reportFailure(restoreLibrary())}
			/>
			<Button
				label={t('transfer.offerDecline')}
				isDisabled={isRestoring}
				onPress={confirmDecline}
			/>
		</>
	)
}
