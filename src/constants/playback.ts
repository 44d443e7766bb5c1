export const SKIP_BACK_SEC = 15
export const SKIP_FORWARD_SEC = 30
export const MIN_SPEED = 0.5
export const MAX_SPEED = 3
export const SPEED_STEP = 0.1
export const SPEED_PRESETS = [0.8, 1, 1.2, 1.5, 2]
export const MAX_SKIP_SEC = 300
export const STATUS_INTERVAL_MS = 500
