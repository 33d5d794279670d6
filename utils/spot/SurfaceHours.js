import { instantAt, localDayOf } from '../time/LocalDay'
import { approximateZoneAt, isKnownZone } from '../time/Zones'
import { levelOf } from './Floors'
import { createSpot } from './Spot'
import { sunHoursOf, sunPathOf, traceDay } from './SpotDay'

/**
 * A job that gives a saved place's `{hours, level}` on a date of its own calendar, on the ground or
 * the roof. It gives null where there is no data.
 */
export function* surfaceHoursInSteps(scene, { lat, lon, timeZone }, date) {
  const spot = createSpot(scene, { lat, lon })
  if (spot.coverage === 'none') return null
  const zone = isKnownZone(timeZone) ? timeZone : approximateZoneAt(lon)
  const sunPath = sunPathOf(localDayOf(instantAt(date, zone), zone), spot.point)
  yield
  const hours = sunHoursOf(traceDay(spot, sunPath))
  yield
  return { hours, level: levelOf(spot) }
}
