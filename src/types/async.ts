/** Awaited between units of long work; yields to the event loop when the time slice is used up. */
export type YieldIfBusy = () => Promise<void>

export type Unsubscribe = () => void
