// Rough distances and boxes on a sphere, within 0.6%: for ranking and for choosing what to load.
// Shadows need LocalFrame.

import { toDegrees, toRadians, wrapLongitude } from './Angles'

const MEAN_RADIUS_M = 6371008.8
// The sphere's error, rounded up, so that a box never falls short on the real ellipsoid.
const BOX_MARGIN = 1.01

/** The great-circle distance between two `{lat, lon}` points. */
export function distanceBetweenM(from, to) {
  const northPart = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2
  const eastPart = Math.sin(toRadians(to.lon - from.lon) / 2) ** 2
  const narrowing = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat))
  return 2 * MEAN_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(northPart + eastPart * narrowing)))
}

/**
 * The `{west, south, east, north}` box that holds everything within `radiusM` of a point.
 * Across longitude 180, `west` is greater than `east`.
 */
export function bboxAround({ lat, lon }, radiusM) {
  const latSpanDeg = toDegrees((radiusM * BOX_MARGIN) / MEAN_RADIUS_M)
  const south = Math.max(-90, lat - latSpanDeg)
  const north = Math.min(90, lat + latSpanDeg)
  const lonSpanDeg = latSpanDeg / Math.cos(toRadians(Math.max(-south, north)))
  if (lonSpanDeg >= 180) return { west: -180, south, east: 180, north }
  const west = wrapLongitude(lon - lonSpanDeg)
  const east = wrapLongitude(lon + lonSpanDeg)
  return { west, south, east, north }
}
