import { boundsOfRing } from '../geo/Bounds'
import { signedAreaOf } from '../geo/Rings'

// The inner circle's radius over the outer's: 0.92 for a regular octagon, 0.71 for a square.
const MIN_CROWN_ROUNDNESS = 0.8

/** GeoJSON positions as a flat ring in local metres, without the repeated closing corner. */
function projectRing(positions, frame) {
  const first = positions[0]
  const last = positions[positions.length - 1]
  const isClosed = first[0] === last[0] && first[1] === last[1]
  const cornerCount = isClosed ? positions.length - 1 : positions.length
  const ring = new Array(2 * cornerCount)
  for (let corner = 0; corner < cornerCount; corner++) {
    const { x, y } = frame.toLocal({ lon: positions[corner][0], lat: positions[corner][1] })
    ring[2 * corner] = x
    ring[2 * corner + 1] = y
  }
  return ring
}

function reverseRing(ring) {
  const reversed = []
  for (let at = ring.length - 2; at >= 0; at -= 2) reversed.push(ring[at], ring[at + 1])
  return reversed
}

/** Two circles about one centre, one inside an outline and one around it; null if it isn't round. */
function crownOf(outline, x, y) {
  let innerRadiusM = Infinity
  let outerRadiusM = 0
  for (let to = 0, from = outline.length - 2; to < outline.length; from = to, to += 2) {
    const cornerX = outline[from] - x
    const cornerY = outline[from + 1] - y
    const wallX = outline[to] - outline[from]
    const wallY = outline[to + 1] - outline[from + 1]
    const toWallM = (cornerX * wallY - cornerY * wallX) / Math.hypot(wallX, wallY)
    innerRadiusM = Math.min(innerRadiusM, toWallM)
    outerRadiusM = Math.max(outerRadiusM, Math.hypot(cornerX, cornerY))
  }
  const isRound = innerRadiusM > MIN_CROWN_ROUNDNESS * outerRadiusM
  return isRound ? { x, y, innerRadiusM, outerRadiusM } : null
}

/**
 * A caster as a flat-roofed solid in local metres. Its outline runs anticlockwise and its holes
 * clockwise, so the solid is always on a wall's left and the open air on its right.
 * @returns `{caster, heightM, rings, minX, minY, maxX, maxY, crown}`; only a round tree has a
 *   `crown`
 */
export function toPrism(caster, frame) {
  const rings = caster.footprint.map((positions, ringIndex) => {
    const ring = projectRing(positions, frame)
    const isOutline = ringIndex === 0
    const isAnticlockwise = signedAreaOf(ring) > 0
    return isOutline === isAnticlockwise ? ring : reverseRing(ring)
  })
  const { minX, minY, maxX, maxY } = boundsOfRing(rings[0])
  const isSolidTree = caster.source === 'canopy' && rings.length === 1
  const crown = isSolidTree ? crownOf(rings[0], (minX + maxX) / 2, (minY + maxY) / 2) : null
  return { caster, heightM: caster.heightM, rings, minX, minY, maxX, maxY, crown }
}

export function isTree(prism) {
  return prism.caster.source === 'canopy'
}

/** The unit vector out of the wall between two corners, into the open air on its right. */
export function outwardOf(from, to) {
  const lengthM = Math.hypot(to.x - from.x, to.y - from.y) || 1
  return { x: (to.y - from.y) / lengthM, y: (from.x - to.x) / lengthM }
}
