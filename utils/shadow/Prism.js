import { signedAreaOf } from '../geo/Rings'
import { boundsOfRing } from './Bounds'

/** GeoJSON positions as a flat ring in local metres, without the repeated closing corner. */
function projectRing(positions, frame) {
  const ring = []
  positions.forEach((position) => {
    const { x, y } = frame.toLocal({ lon: position[0], lat: position[1] })
    ring.push(x, y)
  })
  const isClosed = ring[0] === ring[ring.length - 2] && ring[1] === ring[ring.length - 1]
  return isClosed ? ring.slice(0, -2) : ring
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
