// Calendar days and wall-clock times in a named zone. moment-timezone carries its own rules, so
// the answers are the same on every phone. A day lasts 22 to 26 hours, and some have no 00:00.
import moment from 'moment-timezone'
import { DAY_MS, MINUTES_PER_HOUR } from './Minutes'

/** What the calendar and the clock show in a zone. `month` runs from 1 to 12. */
export function localPartsOf(instant, timeZone) {
  const local = moment.tz(instant, timeZone)
  return {
    year: local.year(),
    month: local.month() + 1,
    day: local.date(),
    minuteOfDay: local.hour() * MINUTES_PER_HOUR + local.minute(),
  }
}

/**
 * The instant at which a zone's calendar and clock show these parts. A time that a clock change
 * skips moves forward by that change, and one that it repeats means the first of the two.
 */
export function instantAt({ year, month, day, minuteOfDay = 0 }, timeZone) {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR)
  const minute = minuteOfDay % MINUTES_PER_HOUR
  return moment.tz([year, month - 1, day, hour, minute], timeZone).valueOf()
}

/** The local day that holds an instant. `dayEnd` is the next day's first instant. */
export function localDayOf(instant, timeZone) {
  const local = moment.tz(instant, timeZone)
  return {
    dayStart: local.clone().startOf('day').valueOf(),
    dayEnd: local.clone().hour(12).add(1, 'day').startOf('day').valueOf(),
  }
}

/** How many dates later on the calendar `instant` falls than `reference`: −1 for the day before. */
export function daysAfter(reference, instant, timeZone) {
  const dateOf = (when) => instantAt({ ...localPartsOf(when, timeZone), minuteOfDay: 0 }, 'UTC')
  return (dateOf(instant) - dateOf(reference)) / DAY_MS
}

/** The same time of day on another date. */
export function moveToDate(instant, { year, month, day }, timeZone) {
  const { minuteOfDay } = localPartsOf(instant, timeZone)
  return instantAt({ year, month, day, minuteOfDay }, timeZone)
}
