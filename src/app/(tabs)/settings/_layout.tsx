export { TabStack as default } from '@/components/Shell/TabStack'

export const unstable_settings = { anchor: 'index' }
