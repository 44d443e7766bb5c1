import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Controls/Button'
import { Card } from '@/components/Controls/Card'
import { Row } from '@/components/Controls/Row'
import { ModalScreen } from '@/components/Shell/ModalScreen'
import { navigateBack } from '@/components/Shell/Screen'
import { useApp } from '@/hooks/useApp'

/** The changes of the current version. */
const CHANGES = [
	{ name: 'travel', icon: 'airplane' },
	{ name: 'listening', icon: 'bookmark' },
	{ name: 'search', icon: 'search' },
	{ name: 'car', icon: 'car' },
	{ name: 'sync', icon: 'cloud' },
] as const

const WhatsNewScreen = () => {
	const { t } = useTranslation()
	const { prompts, services } = useApp()
	useEffect(() => prompts.markVersionSeen(), [prompts])

	return (
		<ModalScreen
			title={t('whatsNew.title')}
			isDismissible={false}
			footer={<Button isPrimary label={t('common.continue')} onPress={navigateBack} />}
		>
			<Card title={t('about.version', { version: services.system.appVersion })}>
				{CHANGES.map(({ name, icon }) => (
					<Row
						key={name}
						icon={icon}
						label={t(`whatsNew.items.${name}.title`)}
						hint={t(`whatsNew.items.${name}.text`)}
					/>
				))}
			</Card>
		</ModalScreen>
	)
}

export default WhatsNewScreen
