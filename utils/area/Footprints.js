// A footprint is a GeoJSON Polygon's coordinates. The metres here are rough, within 1%: they
// only choose which corners to keep and compare sizes. No kept corner moves.

import simplify from 'simplify-js'
import { toRadians, wrapLongitude } from '../geo/Angles'
import { signedAreaOf } from '../geo/Rings'
import { isOnGlobe } from './Geometry'

const METRES_PER_DEGREE = 111195
// OpenStreetMap's own precision: about a centimetre.
export const UNITS_PER_DEGREE = 1e7
const SIMPLIFY_TOLERANCE_M = 0.2
const MIN_AREA_M2 = 0.01
// Nothing built is this long, so such an outline is not in degrees.
const MAX_SPAN_M = 5000
// Closed rings repeat their first corner.
const TRIANGLE_LENGTH = 4
const QUADRILATERAL_LENGTH = 5

export const roundDegrees = (degrees) => Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE

export const roundPosition = (position) => [roundDegrees(position[0]), roundDegrees(position[1])]

/** A ring's corners as `{x, y, position}`, in metres from the first. */
function cornersOf(ring) {
  const first = ring[0]
  const eastScale = METRES_PER_DEGREE * Math.cos(toRadians(first[1]))
  return ring.map((position) => ({
    x: wrapLongitude(position[0] - first[0]) * eastScale,
    y: (position[1] - first[1]) * METRES_PER_DEGREE,
    position,
  }))
}

function areaOf(corners) {
  const flat = []
  for (const { x, y } of corners) flat.push(x, y)
  return Math.abs(signedAreaOf(flat))
}

const isNearFirst = ({ x, y }) => Math.abs(x) < MAX_SPAN_M && Math.abs(y) < MAX_SPAN_M

function tidyRing(ring) {
  if (ring.length === 0 || !ring.every(isOnGlobe)) return null
  const corners = cornersOf(ring)
  const last = corners[corners.length - 1]
  if (last.x !== 0 || last.y !== 0) corners.push(corners[0])
  const areaM2 = areaOf(corners)
  if (areaM2 < MIN_AREA_M2 || !corners.every(isNearFirst)) return null

  const isPlain = corners.length <= QUADRILATERAL_LENGTH
  const fewer = isPlain ? corners : simplify(corners, SIMPLIFY_TOLERANCE_M, true)
  // A wall thinner than the tolerance would collapse.
  const kept = fewer.length > TRIANGLE_LENGTH ? fewer : corners
  return { ring: kept.map(({ position }) => roundPosition(position)), areaM2 }
}

/** A polygon closed and simplified, as `{footprint, areaM2}`, or null if it encloses no ground. */
export function tidyPolygon(polygon) {
  const rings = polygon.map(tidyRing)
  if (!rings[0]) return null
  return { footprint: rings.filter(Boolean).map(({ ring }) => ring), areaM2: rings[0].areaM2 }
}

/** Whether the positions of one building or tree are in metres or feet, and not in degrees. */
export function looksProjected(positions) {
  if (positions.length === 0 || positions.flat().some(Number.isNaN)) return false
  return !positions.every(isOnGlobe) || !cornersOf(positions).every(isNearFirst)
}

/** A footprint as the flat rings of utils/geo/Rings.js, with longitude for x and latitude for y. */
export function ringsOf(footprint) {
  return footprint.map((ring) => ring.slice(1).flat())
}
