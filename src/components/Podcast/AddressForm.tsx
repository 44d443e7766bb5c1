import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApp } from '@/hooks/useApp'
import type { Login, PodcastView } from '@/types/podcast'
import { TextField } from '../Controls/TextField'
import { Form } from '../Sheets/Form'
import { useLoginPrompt } from './useLoginPrompt'

type AddressFormProps = { podcast: PodcastView }

export const AddressForm = ({ podcast }: AddressFormProps) => {
	const { t } = useTranslation()
	const { library, notices } = useApp()
	const { runWithLogin } = useLoginPrompt()
	const [address, setAddress] = useState(podcast.feedUrl)

	const changeAddress = async (login?: Login) => {
		await library.changeFeedAddress(podcast.id, address, login)
		notices.showNotice(t('podcast.addressChanged'))
	}

	return (
		<Form
			message={t('podcast.editAddressHint')}
			submitLabel={t('common.save')}
			onSubmit={() => runWithLogin(changeAddress)}
			renderFields={(submitForm) => (
				<TextField
					onSubmitEditing={submitForm}
					label={t('search.feedAddress')}
					inputMode="url"
					value={address}
					onChangeText={setAddress}
				/>
			)}
		/>
	)
}
