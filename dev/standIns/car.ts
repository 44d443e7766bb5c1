import { createCarSimulator } from '../carSimulator'

export const carSimulator = createCarSimulator()
