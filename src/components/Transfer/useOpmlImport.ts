import { router } from 'expo-router'
import { useApp } from '@/hooks/useApp'
import { useReportedTask } from '@/hooks/useAsync'

/** Picks an OPML file, then calls `onStart` and opens the import's progress. */
export const useOpmlImport = (onStart?: () => void) => {
	const { opml } = useApp()
	const [isReading, runTask] = useReportedTask()

	const importFile = async () => {
		if (!(await opml.startImport())) return
		onStart?.()
		router.push('/import')
	}

	return { isReading, startImport: () => runTask(importFile()) }
}
