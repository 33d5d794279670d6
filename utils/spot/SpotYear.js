// A spot's year, made of whole days traced just as the viewed day is.

import { isSunUp } from '../shadow/ShadowRule'
import { seasonStartsOf } from '../sun/Seasons'
import { instantAt, localDayOf } from '../time/LocalDay'
import { MONTHS_PER_YEAR } from '../time/Minutes'
import { moveToFloor, topFloorAt } from './Floors'
import { sunPathOf, traceDay } from './SpotDay'

const MID_MONTH_DAY = 15

/** A job that gives twelve traced days: the 15th of each month, January first. */
export function* monthDaysInSteps(spot, { year, timeZone }) {
  const days = []
  for (let month = 1; month <= MONTHS_PER_YEAR; month++) {
    const instant = instantAt({ year, month, day: MID_MONTH_DAY }, timeZone)
    const sunPath = sunPathOf(localDayOf(instant, timeZone), spot.point)
    yield
    days.push(traceDay(spot, sunPath))
    yield
  }
  return days
}

/**
 * A job that climbs the floors at a spot on the ground or a roof, on the year's shortest day.
 * @returns `{instant, hasDaylight, floor, day}`: the solstice, and the lowest floor that gets sun
 *   then with its traced day. The last two are null if no floor does.
 */
export function* lowestSunnyFloorInSteps(spot, { year, timeZone }) {
  const solstice = spot.point.lat >= 0 ? 'decemberSolstice' : 'juneSolstice'
  const { instant } = seasonStartsOf(year).find(({ name }) => name === solstice)
  const sunPath = sunPathOf(localDayOf(instant, timeZone), spot.point).filter(isSunUp)
  const hasDaylight = sunPath.length > 0

  // Every floor is tried, because a higher one may have its nearest outside wall on a darker side.
  for (let floor = 0; hasDaylight && floor <= topFloorAt(spot); floor++) {
    yield
    const day = traceDay(moveToFloor(spot, floor), sunPath)
    if (day.sunMinutes > 0) return { instant, hasDaylight, floor, day }
  }
  return { instant, hasDaylight, floor: null, day: null }
}
