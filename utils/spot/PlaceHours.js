import { instantAt, localDayOf } from '../time/LocalDay'
import { approximateZoneAt, isKnownZone } from '../time/Zones'
import { levelOf, moveToFloor } from './Floors'
import { createSpot } from './Spot'
import { sunHoursOf, sunPathOf, traceDay } from './SpotDay'

/**
 * A job that gives a saved place's `{hours, level, aboveGroundM}` on a date of its own calendar.
 * It gives null where there is no data.
 */
export function* placeHoursInSteps(scene, { lat, lon, timeZone, floor }, date) {
  const spot = moveToFloor(createSpot(scene, { lat, lon }), floor)
  if (spot.coverage === 'none') return null
  const zone = isKnownZone(timeZone) ? timeZone : approximateZoneAt(lon)
  const sunPath = sunPathOf(localDayOf(instantAt(date, zone), zone), spot.point)
  yield
  const hours = sunHoursOf(traceDay(spot, sunPath))
  yield
  return { hours, level: levelOf(spot), aboveGroundM: spot.point.aboveGroundM }
}
