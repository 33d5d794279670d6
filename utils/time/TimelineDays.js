// The timeline's scale and the days laid out on it.
import { localDayOf, localPartsOf } from './LocalDay'
import { MINUTE_MS, MINUTES_PER_HOUR } from './Minutes'

/** One layout point is one minute. */
export const TIMELINE_MS_PER_PT = MINUTE_MS

/** How far to the right of `from` the timeline draws `to`. */
export function timelinePtBetween(from, to) {
  'worklet'
  return (to - from) / TIMELINE_MS_PER_PT
}

/** The local day that holds an instant, between the day before and the day after. */
export function daysAround(instant, timeZone) {
  const day = localDayOf(instant, timeZone)
  return [localDayOf(day.dayStart - MINUTE_MS, timeZone), day, localDayOf(day.dayEnd, timeZone)]
}

/** Each time that the clock shows a full hour: `{instant, hour}`. An hour can repeat or be missing. */
export function fullHoursOf({ dayStart, dayEnd }, timeZone) {
  const fullHours = []
  let instant = dayStart
  while (instant < dayEnd) {
    const { minuteOfDay } = localPartsOf(instant, timeZone)
    // Not always 0: Lord Howe Island changes its clocks by half an hour.
    const minute = minuteOfDay % MINUTES_PER_HOUR
    if (minute === 0) fullHours.push({ instant, hour: minuteOfDay / MINUTES_PER_HOUR })
    instant += (MINUTES_PER_HOUR - minute) * MINUTE_MS
  }
  return fullHours
}
