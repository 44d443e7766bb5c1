import { sumBy } from 'es-toolkit'
import { DAY_MS } from '@/constants/time'
import type { Core } from './core'

const REVIEW_MIN_AGE_MS = 3 * DAY_MS
const REVIEW_MIN_PLAYED_COUNT = 5

/** Onboarding, What's new and the review request. */
export const createPrompts = ({ services: { clock, system }, settings, podcasts }: Core) => ({
	finishOnboarding: (): void =>
		settings.updateSettings({ onboardingDone: true, lastSeenVersion: system.appVersion }),

	isWhatsNewDue: (): boolean => {
		const { onboardingDone, lastSeenVersion } = settings.getSettings()
		return onboardingDone && lastSeenVersion !== system.appVersion
	},

	markVersionSeen: (): void => settings.updateSettings({ lastSeenVersion: system.appVersion }),

	requestReviewIfDue: async (): Promise<void> => {
		const { reviewAsked, firstUseAt } = settings.getSettings()
		if (reviewAsked || clock.getTime() - Date.parse(firstUseAt) < REVIEW_MIN_AGE_MS) return
		const playedCount = sumBy(
			podcasts.listAll(),
			(podcast) => podcast.episodeCount - podcast.unplayedCount,
		)
		if (playedCount < REVIEW_MIN_PLAYED_COUNT) return
		settings.updateSettings({ reviewAsked: true })
		await system.requestReview()
	},
})
