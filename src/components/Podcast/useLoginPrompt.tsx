import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { LoginRequiredError } from '@/helpers/errors'
import { useSheet } from '@/hooks/useSheet'
import type { Login } from '@/types/podcast'
import { TextField } from '../Controls/TextField'
import { Form } from '../Sheets/Form'

type SendRequest = (login: Login) => Promise<unknown>

type LoginFormProps = { feedUrl: string; sendRequest: SendRequest }

const LoginForm = ({ feedUrl, sendRequest }: LoginFormProps) => {
	const { t } = useTranslation()
	const [username, setUsername] = useState('')
	const [password, setPassword] = useState('')
	const { origin, host } = new URL(feedUrl)
	return (
		<Form
			message={t('login.message', { host })}
			submitLabel={t('login.signIn')}
			onSubmit={() => sendRequest({ origin, username: username.trim(), password })}
			renderFields={(submitForm) => (
				<>
					<TextField
						label={t('login.username')}
						autoComplete="username"
						value={username}
						onChangeText={setUsername}
					/>
					<TextField
						label={t('login.password')}
						autoComplete="current-password"
						secureTextEntry
						onSubmitEditing={submitForm}
						value={password}
						onChangeText={setPassword}
					/>
				</>
			)}
		/>
	)
}

export const useLoginPrompt = () => {
	const { t } = useTranslation()
	const { openSheet } = useSheet()

	const promptForLogin = (feedUrl: string, sendRequest: SendRequest): void =>
		openSheet(t('login.title'), <LoginForm feedUrl={feedUrl} sendRequest={sendRequest} />)

	/** Runs `sendRequest`. On a 401 it opens the login form, which repeats it, and resolves false. */
	const runWithLogin = async (
		sendRequest: (login?: Login) => Promise<unknown>,
	): Promise<boolean> => {
		try {
			await sendRequest()
			return true
		} catch (error) {
			if (!(error instanceof LoginRequiredError)) throw error
			promptForLogin(error.feedUrl, sendRequest)
			return false
		}
	}

	return { promptForLogin, runWithLogin }
}
