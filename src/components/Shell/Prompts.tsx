import { router, useIsFocused } from 'expo-router'
import { noop } from 'es-toolkit'
import { useContext, useEffect } from 'react'
import { useApp, useIsForeground } from '@/hooks/useApp'
import { IsSheetOpenContext } from '@/hooks/useSheet'

/** Opens What's new, or else requests a review, when due and when nothing covers the tabs. */
export const Prompts = () => {
	const { prompts, podcasts } = useApp()
	const isForeground = useIsForeground()
	const isFocused = useIsFocused()
	const isSheetOpen = useContext(IsSheetOpenContext)
	const canPrompt = isForeground && isFocused && !isSheetOpen

	useEffect(() => {
		if (!canPrompt) return
		if (prompts.isWhatsNewDue()) return router.navigate('/whats-new')
		const requestReview = () => void prompts.requestReviewIfDue().catch(noop)
		requestReview()
		return podcasts.store.subscribe(requestReview)
	}, [canPrompt, prompts, podcasts])

	return null
}
