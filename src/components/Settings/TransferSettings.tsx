import { useTranslation } from 'react-i18next'
import { useApp } from '@/hooks/useApp'
import { useReportedTask } from '@/hooks/useAsync'
import { Card } from '../Controls/Card'
import { LinkRow, type RowContent } from '../Controls/Row'
import { useOpmlImport } from '../Transfer/useOpmlImport'

type TaskRowProps = RowContent & { startTask: () => Promise<void> }

const TaskRow = ({ startTask, ...content }: TaskRowProps) => {
	const [isBusy, runTask] = useReportedTask()
	return <LinkRow {...content} isBusy={isBusy} onPress={() => runTask(startTask())} />
}

export const TransferSettings = () => {
	const { t } = useTranslation()
	const { opml, backup } = useApp()
	const { isReading, startImport } = useOpmlImport()
	return (
		<>
			<Card title={t('transfer.subscriptions')}>
				<LinkRow
					icon="download"
					label={t('transfer.importOpml')}
					isBusy={isReading}
					onPress={startImport}
				/>
				<TaskRow
					icon="share"
					label={t('transfer.exportOpml')}
					startTask={opml.exportSubscriptions}
				/>
			</Card>
			<Card title={t('transfer.backup')}>
				<TaskRow
					icon="archive"
					label={t('transfer.exportBackup')}
					startTask={backup.exportBackup}
				/>
				<TaskRow
					icon="refresh"
					label={t('transfer.restoreBackup')}
					hint={t('transfer.restoreHint')}
					startTask={backup.restoreFromFile}
				/>
			</Card>
		</>
	)
}
