import { router, type Href } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useApp } from '@/hooks/useApp'
import { Button, ButtonRow } from '../Controls/Button'
import { Text } from '../Controls/Text'
import { SortPicker } from '../Library/SortPicker'
import { useOpmlImport } from '../Transfer/useOpmlImport'
import { Intro } from './Intro'

export const Welcome = () => {
	const { t } = useTranslation()
	const { prompts } = useApp()

	const finishOnboarding = (href: Href = '/library') => {
		prompts.finishOnboarding()
		router.replace(href, { withAnchor: true })
	}
	const { isReading, startImport } = useOpmlImport(finishOnboarding)

	return (
		<>
			<Intro title={t('onboarding.title')} message={t('onboarding.message')} />
			<Text variant="smallLabel" color="quiet">
				{t('onboarding.sortQuestion')}
			</Text>
			<SortPicker />
			<Button isPrimary label={t('common.continue')} onPress={finishOnboarding} />
			<ButtonRow>
				<Button
					icon="search"
					label={t('search.title')}
					onPress={() => finishOnboarding('/library/search')}
				/>
				<Button
					icon="download"
					label={t('transfer.importOpml')}
					isBusy={isReading}
					onPress={startImport}
				/>
			</ButtonRow>
		</>
	)
}
