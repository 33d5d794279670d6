import { MINUTE_MS } from '../time/Minutes'
import { BAND_EDGES_DEG } from './Bands'
import { HORIZON_REFRACTION_DEG, sunSampleAt } from './SunSample'

// The Earth turns a quarter of a degree a minute, so the sun never climbs or sinks faster.
const MAX_CLIMB_DEG_PER_MINUTE = 0.26

/** How long the sun is sure to stay in its band. Refraction lifts it in one step as it rises. */
function minutesSurelyInBand(elevationDeg) {
  const gapsDeg = Object.values(BAND_EDGES_DEG).map((edgeDeg) => Math.abs(elevationDeg - edgeDeg))
  const sureGapDeg = Math.min(...gapsDeg) - HORIZON_REFRACTION_DEG
  return Math.max(1, Math.floor(sureGapDeg / MAX_CLIMB_DEG_PER_MINUTE))
}

/** The runs of night, twilight, golden hour and day, exact to the minute: `{band, start, end}`. */
export function bandSpansBetween(start, end, point) {
  const spans = []
  let instant = start
  while (instant < end) {
    const { band, elevationDeg } = sunSampleAt(instant, point)
    const next = Math.min(end, instant + minutesSurelyInBand(elevationDeg) * MINUTE_MS)
    const last = spans[spans.length - 1]
    if (last?.band === band) last.end = next
    else spans.push({ band, start: instant, end: next })
    instant = next
  }
  return spans
}
