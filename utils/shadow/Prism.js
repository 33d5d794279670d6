import { signedAreaOf } from '../geo/Rings'
import { boundsOfRing } from './Bounds'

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

/**
 * A caster as a flat-roofed solid in local metres. Its outline runs anticlockwise and its holes
 * clockwise, so the solid is always on a wall's left and the open air on its right.
 * @returns `{caster, heightM, rings, minX, minY, maxX, maxY}`
 */
export function toPrism(caster, frame) {
  const rings = caster.footprint.map((positions, ringIndex) => {
    const ring = projectRing(positions, frame)
    const isOutline = ringIndex === 0
    const isAnticlockwise = signedAreaOf(ring) > 0
    return isOutline === isAnticlockwise ? ring : reverseRing(ring)
  })
  const { minX, minY, maxX, maxY } = boundsOfRing(rings[0])
  return { caster, heightM: caster.heightM, rings, minX, minY, maxX, maxY }
}
