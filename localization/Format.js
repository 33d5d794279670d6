import { compassPointOf } from '../utils/geo/Angles'
import { MINUTES_PER_HOUR } from '../utils/time/Minutes'
import { formatDate, formatHour, formatTime, monthNames } from '../utils/time/TimeText'
import { toDisplayLength } from '../utils/units/Length'

// About a metre.
const COORDINATE_DIGITS = 5

// Building a formatter is slow on Hermes.
const numberFormatters = new Map()

function formatNumber(value, locale, minimumFractionDigits, maximumFractionDigits) {
  const key = `${locale} ${minimumFractionDigits} ${maximumFractionDigits}`
  if (!numberFormatters.has(key)) {
    const options = { minimumFractionDigits, maximumFractionDigits }
    numberFormatters.set(key, new Intl.NumberFormat(locale, options))
  }
  return numberFormatters.get(key).format(value)
}

/** Turns each kind of figure into text. `t` translates the common strings. */
export function createFormat({ t, locale, units, uses24HourClock }) {
  const number = (value, digits = 0) => formatNumber(value, locale, digits, digits)

  return {
    number,
    time: (instant, timeZone) => formatTime(instant, timeZone, { uses24HourClock }),
    hour: (hour) => formatHour(hour, { uses24HourClock }),
    date: (instant, timeZone, { withYear } = {}) =>
      formatDate(instant, timeZone, { language: locale, withYear }),
    monthNames: (width) => monthNames(locale, width),

    /** "22 m" or "72 ft", with up to `digits` decimals. */
    length(lengthM, digits = 0) {
      const { value, unit } = toDisplayLength(lengthM, units)
      return `${formatNumber(value, locale, 0, digits)} ${unit}`
    },

    /** "4.3 h" */
    hours: (hours, digits = 1) => `${number(hours, digits)} h`,

    /** "3 h 10 min" */
    duration(totalMinutes) {
      const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR)
      const minutes = totalMinutes % MINUTES_PER_HOUR
      if (minutes === 0) return `${hours} h`
      return hours === 0 ? `${minutes} min` : `${hours} h ${minutes} min`
    },

    /** With decimal points in every language, as other map apps expect them. */
    coordinates: ({ lat, lon }) =>
      `${lat.toFixed(COORDINATE_DIGITS)}, ${lon.toFixed(COORDINATE_DIGITS)}`,

    /** "38°" or "−3°" */
    elevation(elevationDeg) {
      const wholeDeg = Math.round(elevationDeg)
      return `${wholeDeg < 0 ? '−' : ''}${Math.abs(wholeDeg)}°`
    },

    /** "SW" */
    compass: (bearingDeg) => t(`compass.${compassPointOf(bearingDeg)}`),
  }
}
