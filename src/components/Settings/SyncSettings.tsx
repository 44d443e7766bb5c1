import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { formatElapsedTime } from '@/helpers/format'
import { useApp } from '@/hooks/useApp'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { Card } from '../Controls/Card'
import { SwitchRow } from '../Controls/SwitchRow'

export const SyncSettings = () => {
	const { t } = useTranslation()
	const { sync, settings, notices } = useApp()
	const nowMs = useCurrentTime()
	const { isSupported, isSignedIn, isSyncing, errorCode } = useStore(sync.store)
	const { syncEnabled, syncAccountId, lastSyncAt } = useStore(settings.store)

	const getStatusText = () => {
		if (!isSupported) return t('sync.unsupported')
		if (!isSignedIn) return t('sync.signedOut')
		if (!syncEnabled) return t(syncAccountId ? 'sync.accountChanged' : 'sync.off')
		const lastSync = lastSyncAt && t('sync.synced', { time: formatElapsedTime(lastSyncAt, nowMs) })
		if (errorCode) return `${t(`errors.${errorCode}`)}\n${lastSync ?? ''}`.trim()
		return isSyncing || !lastSync ? t('sync.syncing') : lastSync
	}

	return (
		<Card title={t('sync.section')}>
			<SwitchRow
				icon="cloud"
				label={t('sync.title')}
				hint={getStatusText()}
				isOn={syncEnabled && isSignedIn}
				isDisabled={!isSignedIn}
				onChange={(isOn) => notices.reportFailure(sync.setEnabled(isOn))}
			/>
		</Card>
	)
}
