import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useTask } from '@/hooks/useAsync'
import { useSheet } from '@/hooks/useSheet'
import { Button, ButtonRow } from '../Controls/Button'
import { Text } from '../Controls/Text'

type FormProps = {
	message?: string
	submitLabel: string
	/** The sheet closes when this succeeds, unless it resolves with false. */
	onSubmit: () => unknown
	/** Receives the form's submit action, for the keyboard's return key. */
	renderFields?: (submitForm: () => void) => ReactNode
}

/** The body of a sheet that asks before acting. */
export const Form = ({ message, submitLabel, onSubmit, renderFields }: FormProps) => {
	const { t } = useTranslation()
	const { closeSheet } = useSheet()
	const { isRunning, errorCode, runTask } = useTask()
	const errorText =
		errorCode && t(errorCode === 'unauthorized' ? 'login.rejected' : `errors.${errorCode}`)
	useAnnouncement(errorText)

	const submitAndClose = async () => {
		if ((await onSubmit()) !== false) closeSheet()
	}
	const submitForm = () => runTask(submitAndClose())

	return (
		<>
			{message && <Text color="quiet">{message}</Text>}
			{renderFields?.(submitForm)}
			{errorText && (
				<Text role="alert" variant="detail" color="accent">
					{errorText}
				</Text>
			)}
			<ButtonRow>
				<Button label={t('common.cancel')} onPress={closeSheet} />
				<Button isPrimary label={submitLabel} isBusy={isRunning} onPress={submitForm} />
			</ButtonRow>
		</>
	)
}
