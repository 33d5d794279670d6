// Instants are milliseconds since 1970. The app shows and scrubs them in whole minutes.

export const MONTHS_PER_YEAR = 12
export const MINUTES_PER_HOUR = 60
export const MINUTE_MS = 60 * 1000
export const HOUR_MS = MINUTES_PER_HOUR * MINUTE_MS
/** 24 hours. A local day can be longer or shorter: see LocalDay.js. */
export const DAY_MS = 24 * HOUR_MS

/** The start of the minute that a clock shows at this instant. */
export function floorToMinute(instant) {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS
}

export function roundToMinute(instant) {
  'worklet'
  return Math.round(instant / MINUTE_MS) * MINUTE_MS
}
