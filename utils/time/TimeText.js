// Times, dates and zones as people read them.
import moment from 'moment-timezone'
import { daysAfter, localPartsOf } from './LocalDay'
import { MINUTES_PER_HOUR, MONTHS_PER_YEAR, roundToMinute } from './Minutes'

const SHORT_DATE = { weekday: 'short', day: 'numeric', month: 'short' }

// Building a formatter is slow on Hermes.
const formatters = new Map()

const signOf = (number) => (number > 0 ? '+' : '−')

/** Intl only supplies the words: it is given a date in UTC, never a zone. */
function wordDate({ year, month, day }, language, options) {
  const key = JSON.stringify([language, options])
  if (!formatters.has(key)) {
    formatters.set(key, new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' }))
  }
  return formatters.get(key).format(Date.UTC(year, month - 1, day))
}

/** "15:42" or "3:42 PM", rounded to the minute. */
export function formatTime(instant, timeZone, { uses24HourClock }) {
  return moment.tz(roundToMinute(instant), timeZone).format(uses24HourClock ? 'HH:mm' : 'h:mm A')
}

/** What to put after a time that is shown on another date than `reference`: " +1", " −1" or "". */
export function formatDayShift(reference, instant, timeZone) {
  const days = daysAfter(reference, roundToMinute(instant), timeZone)
  return days === 0 ? '' : ` ${signOf(days)}${Math.abs(days)}`
}

/** An hour from 0 to 23 as an axis label: "15:00" or "3 PM". */
export function formatHour(hour, { uses24HourClock }) {
  return moment.utc({ hour }).format(uses24HourClock ? 'HH:mm' : 'h A')
}

/** "Mon, Jun 21" or "Mon, Jun 21, 2027", in the given language. */
export function formatDate(instant, timeZone, { language, withYear = false }) {
  const options = withYear ? { ...SHORT_DATE, year: 'numeric' } : SHORT_DATE
  return wordDate(localPartsOf(instant, timeZone), language, options)
}

/** The twelve month names, January first. `width` is 'long', 'short' or 'narrow'. */
export function monthNames(language, width = 'short') {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    wordDate({ year: 2000, month: index + 1, day: 1 }, language, { month: width })
  )
}

/** The zone's offset at an instant: "UTC", "UTC+2" or "UTC−3:30". */
export function formatZone(instant, timeZone) {
  const offsetMinutes = Math.round(moment.tz(instant, timeZone).utcOffset())
  if (offsetMinutes === 0) return 'UTC'
  const sign = signOf(offsetMinutes)
  const hours = Math.floor(Math.abs(offsetMinutes) / MINUTES_PER_HOUR)
  const minutes = Math.abs(offsetMinutes) % MINUTES_PER_HOUR
  if (minutes === 0) return `UTC${sign}${hours}`
  return `UTC${sign}${hours}:${String(minutes).padStart(2, '0')}`
}
