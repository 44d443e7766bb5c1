export { ImportProgress as default } from '@/components/Transfer/ImportProgress'
