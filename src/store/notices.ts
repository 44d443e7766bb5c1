import { createStore } from 'zustand/vanilla'
import { SECOND_MS } from '@/constants/time'
import { getErrorCode } from '@/helpers/errors'
import { t } from '@/locales'
import { createRestartableTimer, type Clock } from '@/service/clock'

type Notice = { text: string; actionLabel: string; onAction?: () => void }

export const NOTICE_DURATION_MS = 6 * SECOND_MS

/** The one transient message on screen. */
export const createNotices = (clock: Clock) => {
	const store = createStore<{ notice: Notice | null }>(() => ({ notice: null }))
	const dismissNotice = () => store.setState({ notice: null })
	const dismissTimer = createRestartableTimer(clock, dismissNotice)

	const showNotice = (
		text: string,
		onAction?: () => void,
		actionLabel: string = t(onAction ? 'common.undo' : 'common.ok'),
	): void => {
		store.setState({ notice: { text, onAction, actionLabel } })
		dismissTimer.startTimer(NOTICE_DURATION_MS)
	}

	return {
		store,
		showNotice,
		dismissNotice,
		runNoticeAction: (): void => {
			const { notice } = store.getState()
			dismissNotice()
			notice?.onAction?.()
		},
		/** Shows the message of the error that `task` rejects with, if it does. */
		reportFailure: (task: Promise<unknown>): void => {
			task.catch((error: unknown) => showNotice(t(`errors.${getErrorCode(error)}`)))
		},
	}
}
