export { buildWebApp as default } from './environment'
