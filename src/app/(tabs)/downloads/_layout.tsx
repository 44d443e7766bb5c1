export { TabStack as default } from '@/components/Shell/TabStack'
