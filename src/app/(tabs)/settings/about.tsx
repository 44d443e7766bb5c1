import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Controls/Card'
import { LinkRow, Row } from '@/components/Controls/Row'
import { Intro } from '@/components/Onboarding/Intro'
import { Screen } from '@/components/Shell/Screen'
import { ScreenScrollView } from '@/components/Shell/ScreenList'
import { useApp } from '@/hooks/useApp'

const PARTIES = [
	{ name: 'directory', icon: 'search' },
	{ name: 'publishers', icon: 'mic' },
	{ name: 'cloud', icon: 'cloud' },
	{ name: 'device', icon: 'phone-portrait' },
] as const

const AboutScreen = () => {
	const { t } = useTranslation()
	const { appVersion } = useApp().services.system
	return (
		<Screen title={t('about.title')} hasBackButton>
			<ScreenScrollView>
				<Intro title={t('common.appName')} message={t('about.summary')} />
				<Card title={t('about.privacyTitle')}>
					{PARTIES.map(({ name, icon }) => (
						<Row
							key={name}
							icon={icon}
							label={t(`about.parties.${name}.title`)}
							hint={t(`about.parties.${name}.text`)}
						/>
					))}
				</Card>
				<Card>
					<LinkRow
						icon="sparkles"
						label={t('whatsNew.title')}
						value={t('about.version', { version: appVersion })}
						onPress={() => router.push('/whats-new')}
					/>
				</Card>
			</ScreenScrollView>
		</Screen>
	)
}

export default AboutScreen
