// The two ends of "between two times": `{fromMinute, toMinute}` on the wall clock.

import { clamp } from '../math/Clamp'

export const CLOCK_MINUTES = 24 * 60
export const NOTCH_MINUTES = 30

/** The end that a touch at this minute picks up. */
export function nearestEndTo(minute, { fromMinute, toMinute }) {
  return minute < (fromMinute + toMinute) / 2 ? 'fromMinute' : 'toMinute'
}

/** The range with one end on the notch nearest to a minute. The ends never meet or leave the day. */
export function moveEnd(range, end, minute) {
  const notch = Math.round(minute / NOTCH_MINUTES) * NOTCH_MINUTES
  return end === 'fromMinute'
    ? { ...range, fromMinute: clamp(notch, 0, range.toMinute - NOTCH_MINUTES) }
    : { ...range, toMinute: clamp(notch, range.fromMinute + NOTCH_MINUTES, CLOCK_MINUTES) }
}
