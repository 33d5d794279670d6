// Where the sun stands. There is one elevation: refracted while the sun is visible, since that is
// the light that casts shadows, and geometric once it has set, since that defines twilight.
import { getPosition } from 'suncalc'

/** The geometric elevation at which the sun's upper edge touches the horizon. */
const SUNSET_ELEVATION_DEG = -0.833
/** What suncalc adds for refraction at the horizon, and keeps adding below it. */
export const HORIZON_REFRACTION_DEG = 0.484

/** The elevations at which one band gives way to the next. */
export const BAND_EDGES_DEG = { twilight: -6, horizon: 0, day: 6 }

/** Exactly −6° and 0° are twilight, and exactly 6° is golden hour. */
export function bandOf(elevationDeg) {
  if (elevationDeg < BAND_EDGES_DEG.twilight) return 'night'
  if (elevationDeg <= BAND_EDGES_DEG.horizon) return 'civilTwilight'
  if (elevationDeg <= BAND_EDGES_DEG.day) return 'golden'
  return 'day'
}

/** The sun's azimuth (clockwise from true north), elevation and band at an instant and a point. */
export function sunSampleAt(instant, { lat, lon }) {
  const { azimuth, altitude } = getPosition(new Date(instant), lat, lon)
  const unrefractedDeg = altitude - HORIZON_REFRACTION_DEG
  const elevationDeg = unrefractedDeg < SUNSET_ELEVATION_DEG ? unrefractedDeg : altitude
  return { instant, azimuthDeg: azimuth, elevationDeg, band: bandOf(elevationDeg) }
}
