export { PackForTrip as default } from '@/components/Travel/PackForTrip'
