import { ProgressList } from '@/components/Library/ProgressList'

const HistoryScreen = () => <ProgressList name="history" />

export default HistoryScreen
