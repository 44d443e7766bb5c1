import { useTranslation } from 'react-i18next'
import { QueueList } from '@/components/Queue/QueueList'
import { Screen } from '@/components/Shell/Screen'

const QueueScreen = () => {
	const { t } = useTranslation()
	return (
		<Screen title={t('queue.title')}>
			<QueueList />
		</Screen>
	)
}

export default QueueScreen
