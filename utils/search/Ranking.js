// One scale for towns, streets and spots. A point is worth a tenfold population, or being ten
// times nearer.

import { distanceBetweenM } from '../geo/Distance'

/** Points for which of a place's names matched, and whether all of it was typed or its start. */
export const MATCH_POINTS = {
  ownName: { whole: 3, start: 1.5 },
  otherName: { whole: 2.25, start: 0 },
  laterWord: { whole: 1, start: 0.25 },
}
// Nearness stops counting at 1,000 km.
const MAX_NEARNESS_POINTS = 3

/** How high a match ranks for someone looking at `near`, which is optional. */
export function scoreOf({ matchPoints, population, point }, near) {
  const distanceKm = near ? distanceBetweenM(near, point) / 1000 : Infinity
  const nearnessPoints = Math.max(0, MAX_NEARNESS_POINTS - Math.log10(1 + distanceKm))
  return matchPoints + Math.log10(population) + nearnessPoints
}
