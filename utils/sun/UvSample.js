// A clear-sky estimate from the sun's elevation alone: no cloud, ozone, altitude or local shade.
import { toRadians } from '../geo/Angles'

const OVERHEAD_UV_INDEX = 12.5
const ELEVATION_EXPONENT = 2.42

/** The World Health Organization's bands, each with its highest index. */
const UV_BANDS = [
  { band: 'low', upTo: 2 },
  { band: 'moderate', upTo: 5 },
  { band: 'high', upTo: 7 },
  { band: 'veryHigh', upTo: 10 },
  { band: 'extreme', upTo: Infinity },
]

/** The UV index under a sun sample, as a whole number, and its band. */
export function uvSampleOf({ instant, elevationDeg }) {
  const sine = Math.sin(toRadians(Math.max(0, elevationDeg)))
  const uvIndex = Math.round(OVERHEAD_UV_INDEX * sine ** ELEVATION_EXPONENT)
  return { instant, uvIndex, band: UV_BANDS.find(({ upTo }) => uvIndex <= upTo).band }
}
