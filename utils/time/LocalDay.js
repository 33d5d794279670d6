// Calendar days and wall-clock times in a named zone. moment-timezone carries its own rules, so
// the answers are the same on every phone. A day lasts 22 to 26 hours, and some have no 00:00.
import moment from 'moment-timezone'
import { DAY_MS, MINUTE_MS, MINUTES_PER_HOUR } from './Minutes'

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

/** The zone's date at an instant, as midnight UTC on that date, where every day has 24 hours. */
function utcDateOf(instant, timeZone) {
  const { year, month, day } = localPartsOf(instant, timeZone)
  return Date.UTC(year, month - 1, day)
}

function dayOnDate(utcDate, timeZone) {
  // Not moment's startOf('day'), which picks the second of Havana's two midnights.
  const startOf = (date) => instantAt(localPartsOf(date, 'UTC'), timeZone)
  return { dayStart: startOf(utcDate), dayEnd: startOf(utcDate + DAY_MS) }
}

/** The local day that holds an instant. `dayEnd` is the next day's first instant. */
export function localDayOf(instant, timeZone) {
  const date = utcDateOf(instant, timeZone)
  const day = dayOnDate(date, timeZone)
  if (isWithinDay(instant, day)) return day
  // Clocks can change across midnight: until 2010, Newfoundland's went back from 00:01 to 23:01.
  return dayOnDate(instant < day.dayStart ? date - DAY_MS : date + DAY_MS, timeZone)
}

/** How many dates later on the calendar `instant` falls than `reference`: −1 for the day before. */
export function daysAfter(reference, instant, timeZone) {
  return (utcDateOf(instant, timeZone) - utcDateOf(reference, timeZone)) / DAY_MS
}

/** The same time of day on another date. */
export function moveToDate(instant, { year, month, day }, timeZone) {
  const { minuteOfDay } = localPartsOf(instant, timeZone)
  const { dayEnd } = localDayOf(instantAt({ year, month, day }, timeZone), timeZone)
  // Once a year, Nuuk's clocks skip from 23:00 into the next day.
  return Math.min(instantAt({ year, month, day, minuteOfDay }, timeZone), dayEnd - MINUTE_MS)
}

/** Whether an instant falls on a day given as `{dayStart, dayEnd}`. */
export function isWithinDay(instant, { dayStart, dayEnd }) {
  return instant >= dayStart && instant < dayEnd
}

/** The instant itself if it falls on the day, and otherwise the same time of day on it. */
export function moveIntoDay(instant, day, timeZone) {
  if (isWithinDay(instant, day)) return instant
  return moveToDate(instant, localPartsOf(day.dayStart, timeZone), timeZone)
}
