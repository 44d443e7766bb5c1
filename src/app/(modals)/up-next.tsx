import { useTranslation } from 'react-i18next'
import { QueueList } from '@/components/Queue/QueueList'
import { ModalScreen } from '@/components/Shell/ModalScreen'

const UpNextScreen = () => {
	const { t } = useTranslation()
	return (
		<ModalScreen title={t('queue.title')} isFullHeight hasOwnScrolling>
			<QueueList />
		</ModalScreen>
	)
}

export default UpNextScreen
