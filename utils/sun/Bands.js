/** The elevations at which one band gives way to the next. */
export const BAND_EDGES_DEG = { twilight: -6, horizon: 0, day: 6 }

/** Exactly −6° and 0° are twilight, and exactly 6° is golden hour. */
export function bandOf(elevationDeg) {
  if (elevationDeg < BAND_EDGES_DEG.twilight) return 'night'
  if (elevationDeg <= BAND_EDGES_DEG.horizon) return 'civilTwilight'
  if (elevationDeg <= BAND_EDGES_DEG.day) return 'golden'
  return 'day'
}
