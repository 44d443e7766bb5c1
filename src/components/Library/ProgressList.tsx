import { useTranslation } from 'react-i18next'
import { useApp } from '@/hooks/useApp'
import { EmptyState } from '../Controls/EmptyState'
import { DetailScreen } from './DetailScreen'
import { ScanResults } from './ScanResults'

type ProgressListProps = { name: 'started' | 'history' }

/** The Continue and History screens. */
export const ProgressList = ({ name }: ProgressListProps) => {
	const { t } = useTranslation()
	const { scanStarted, scanHistory } = useApp().librarySearch
	return (
		<DetailScreen title={t(`library.${name}`)}>
			<ScanResults
				runScan={name === 'started' ? scanStarted : scanHistory}
				emptyState={
					<EmptyState
						icon="time"
						title={t(`library.${name}Empty`)}
						hint={t(`library.${name}EmptyHint`)}
					/>
				}
			/>
		</DetailScreen>
	)
}
