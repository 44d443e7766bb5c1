import { ProgressList } from '@/components/Library/ProgressList'

const ContinueScreen = () => <ProgressList name="started" />

export default ContinueScreen
