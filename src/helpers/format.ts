import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time'
import { t } from '@/locales'
import type { Episode } from '@/types/episode'
import type { Progress } from '@/types/progress'
import { getRemainingSec } from './playback/progress'

const MEGABYTE = 1e6
const GIGABYTE = 1e9

const dayFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' })
const yearFormat = new Intl.DateTimeFormat(undefined, {
	day: 'numeric',
	month: 'short',
	year: 'numeric',
})

const padNumber = (value: number) => String(value).padStart(2, '0')

/** "12:30" or "3:50:00". */
export const formatClockTime = (totalSec: number): string => {
	const seconds = Math.max(0, Math.floor(totalSec))
	const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60]
	const leading = hours > 0 ? `${hours}:${padNumber(minutes)}` : minutes
	return `${leading}:${padNumber(seconds % 60)}`
}

/** "25 s", "51 min" or "2 h 06 min". */
export const formatDuration = (totalSec: number): string => {
	if (totalSec >= 1 && totalSec < 59.5) return t('units.seconds', { value: Math.round(totalSec) })
	const minutes = Math.round(totalSec / 60)
	if (minutes < 60) return t('units.minutes', { value: minutes })
	if (minutes % 60 === 0) return t('units.hours', { value: minutes / 60 })
	return t('units.hoursMinutes', {
		hours: Math.floor(minutes / 60),
		minutes: padNumber(minutes % 60),
	})
}

export const formatBytes = (byteCount: number): string => {
	const isGigabytes = byteCount >= GIGABYTE
	const amount = byteCount / (isGigabytes ? GIGABYTE : MEGABYTE)
	const value = amount > 0 && amount < 10 ? Math.max(0.1, amount).toFixed(1) : Math.round(amount)
	return t(isGigabytes ? 'units.gigabytes' : 'units.megabytes', { value })
}

export const formatSpeed = (speed: number): string => t('units.speed', { value: speed.toFixed(1) })

/** "Today", "Yesterday", "30 Dec" or, after 300 days, "30 Dec 2025". */
export const formatDay = (isoDate: string, nowMs: number): string => {
	const date = new Date(isoDate)
	const dayCount = Math.round(
		(new Date(nowMs).setHours(0, 0, 0, 0) - new Date(date).setHours(0, 0, 0, 0)) / DAY_MS,
	)
	if (dayCount === 0) return t('units.today')
	if (dayCount === 1) return t('units.yesterday')
	return (dayCount > 0 && dayCount < 300 ? dayFormat : yearFormat).format(date)
}

export const formatElapsedTime = (isoDate: string, nowMs: number): string => {
	const elapsedMs = nowMs - Date.parse(isoDate)
	if (elapsedMs < MINUTE_MS) return t('units.justNow')
	if (elapsedMs < HOUR_MS)
		return t('units.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) })
	if (elapsedMs < DAY_MS) return t('units.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) })
	return t('units.daysAgo', { count: Math.floor(elapsedMs / DAY_MS) })
}

/** "Played", "29 min left", "51 min", or '' if the duration is unknown. */
export const formatListeningState = (episode: Episode, progress: Progress): string => {
	if (progress.played) return t('episode.played')
	const remainingSec = getRemainingSec(episode, progress)
	if (remainingSec === null) return ''
	const duration = formatDuration(remainingSec)
	return progress.positionSec > 0 ? t('episode.timeLeft', { duration }) : duration
}

export const joinLabels = (...labels: (string | false | null | undefined)[]): string =>
	labels.filter(Boolean).join(' · ')
