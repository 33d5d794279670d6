// Where the sun stands. There is one elevation: refracted while the sun is visible, since that is
// the light that casts shadows, and geometric once it has set, since that defines twilight.
import { getPosition } from 'suncalc'
import { bandOf } from './Bands'

/** The geometric elevation at which the sun's upper edge touches the horizon. */
const SUNSET_ELEVATION_DEG = -0.833
/** What suncalc adds for refraction at the horizon, and keeps adding below it. */
export const HORIZON_REFRACTION_DEG = 0.484

/** The sun's azimuth (clockwise from true north), elevation and band at an instant and a point. */
export function sunSampleAt(instant, { lat, lon }) {
  const { azimuth, altitude } = getPosition(new Date(instant), lat, lon)
  const unrefractedDeg = altitude - HORIZON_REFRACTION_DEG
  const elevationDeg = unrefractedDeg < SUNSET_ELEVATION_DEG ? unrefractedDeg : altitude
  return { instant, azimuthDeg: azimuth, elevationDeg, band: bandOf(elevationDeg) }
}
