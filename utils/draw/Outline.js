// The rules for a drawn outline: a list of `{lat, lon}` corners, closed from the last to the first.

import { boundsOfRing, boundsOverlap, widenBounds } from '../geo/Bounds'
import { distanceBetweenM } from '../geo/Distance'
import { createLocalFrame } from '../geo/LocalFrame'
import { edgesBetween, ringOf, signedAreaOf } from '../geo/Rings'

export const MIN_CORNERS = 3
export const MAX_CORNERS = 50
// Room for a whole district, while the ground under it still counts as flat.
export const MAX_REACH_M = 2000
// Less than a post's footprint.
const MIN_AREA_M2 = 0.05
// A corner this near an edge touches it.
const TOUCH_M = 0.01

const isOutOfReach = (first, corner) => distanceBetweenM(first, corner) > MAX_REACH_M

/** Which side of an edge's line a point is on: 1 left, −1 right, 0 on the line. */
function sideOf([from, to], point) {
  const cross = (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x)
  const lengthM = Math.hypot(to.x - from.x, to.y - from.y)
  return Math.abs(cross) <= TOUCH_M * lengthM ? 0 : Math.sign(cross)
}

function reachesLineOf(edge, [from, to]) {
  return sideOf(edge, from) !== sideOf(edge, to)
}

function edgesMeet(first, second) {
  // Two edges that are almost in line can each touch the other's line from far apart.
  const aroundFirst = widenBounds(boundsOfRing(ringOf(first)), TOUCH_M)
  if (!boundsOverlap(aroundFirst, boundsOfRing(ringOf(second)))) return false
  return reachesLineOf(first, second) && reachesLineOf(second, first)
}

/** Whether two edges cross or touch, other than neighbours at the corner that they share. */
function crossesItself(corners) {
  const edges = edgesBetween(corners)
  return edges.some((edge, index) => {
    const laterEdges = index === 0 ? edges.slice(2, -1) : edges.slice(index + 2)
    return laterEdges.some((other) => edgesMeet(edge, other))
  })
}

/** Why an outline can't be saved: 'tooFewCorners', 'tooLarge', 'crossesItself', 'noArea' or null. */
export function faultOfOutline(vertices) {
  if (vertices.length < MIN_CORNERS) return 'tooFewCorners'
  if (vertices.some((vertex) => isOutOfReach(vertices[0], vertex))) return 'tooLarge'

  const corners = vertices.map(createLocalFrame(vertices[0]).toLocal)
  if (crossesItself(corners)) return 'crossesItself'
  const areaM2 = Math.abs(signedAreaOf(ringOf(corners)))
  return areaM2 < MIN_AREA_M2 ? 'noArea' : null
}

/**
 * Why a corner can't be added: 'tooManyCorners', 'repeatedCorner' (within `minGapM` of another),
 * 'tooLarge' or null. Crossing is no reason, since an L or a U can cross until its last corner.
 */
export function faultOfNewCorner(vertices, corner, minGapM) {
  if (vertices.length >= MAX_CORNERS) return 'tooManyCorners'
  if (vertices.some((vertex) => distanceBetweenM(vertex, corner) < minGapM)) return 'repeatedCorner'
  return vertices.length > 0 && isOutOfReach(vertices[0], corner) ? 'tooLarge' : null
}

/** Each edge's `{middle: {lat, lon}, lengthM}`. Two corners have one edge between them. */
export function measureEdges(vertices) {
  if (vertices.length < 2) return []
  const frame = createLocalFrame(vertices[0])
  const corners = vertices.map(frame.toLocal)
  const edges = corners.length === 2 ? [corners] : edgesBetween(corners)
  return edges.map(([from, to]) => ({
    middle: frame.toLatLon({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }),
    lengthM: Math.hypot(to.x - from.x, to.y - from.y),
  }))
}
