// Mean equinoxes and solstices, from Meeus, Astronomical Algorithms, table 27.B. They are within
// about 20 minutes of the true ones, which is enough to pick a date.
import { DAY_MS } from '../time/Minutes'

const EPOCH_YEAR = 2000
const JULIAN_DAY_OF_1970 = 2440587.5

const SEASON_STARTS = [
  { name: 'marchEquinox', epochJulianDay: 2451623.80984, daysPerYear: 365.24237404 },
  { name: 'juneSolstice', epochJulianDay: 2451716.56767, daysPerYear: 365.24162603 },
  { name: 'septemberEquinox', epochJulianDay: 2451810.21715, daysPerYear: 365.24201767 },
  { name: 'decemberSolstice', epochJulianDay: 2451900.05952, daysPerYear: 365.24274049 },
]

/** A year's equinoxes and solstices in order: `{name, instant}`. */
export function seasonStartsOf(year) {
  return SEASON_STARTS.map(({ name, epochJulianDay, daysPerYear }) => {
    const julianDay = epochJulianDay + (year - EPOCH_YEAR) * daysPerYear
    return { name, instant: Math.round((julianDay - JULIAN_DAY_OF_1970) * DAY_MS) }
  })
}
