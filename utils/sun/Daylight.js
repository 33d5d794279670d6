import { getTimes } from 'suncalc'
import { instantAt, localPartsOf } from '../time/LocalDay'
import { MINUTES_PER_HOUR } from '../time/Minutes'

const NOON_MINUTE = 12 * MINUTES_PER_HOUR

/**
 * Sunrise and sunset on the local day that holds `instant`: those either side of its solar noon,
 * so one may fall on a neighbouring date. Each is null where the sun doesn't cross the horizon.
 */
export function daylightOn(instant, { lat, lon }, timeZone) {
  // suncalc takes the solar day around the instant it is given, which near midnight is another day.
  const noon = instantAt({ ...localPartsOf(instant, timeZone), minuteOfDay: NOON_MINUTE }, timeZone)
  const times = getTimes(new Date(noon), lat, lon)
  return {
    sunrise: times.sunrise?.getTime() ?? null,
    sunset: times.sunset?.getTime() ?? null,
    solarNoon: times.solarNoon.getTime(),
    isUpAllDay: times.alwaysUp === true,
    isDownAllDay: times.alwaysDown === true,
  }
}
