// Whether one point is in shade, and whose: follow the line from the point towards the sun.

import { boundsAround } from '../geo/Bounds'
import { createCuller } from './Culling'
import { isSunUp, shadowLengthM, shadowOf } from './ShadowRule'
import { surfaceAt } from './Surface'

// Culling may drop a prism that only grazes its view, so a point's view is a little wider than it.
const VIEW_RADIUS_M = 0.001

/** How far towards the sun from (x, y) the ring's first shaded wall is; Infinity if none is. */
export function distanceToWallM(ring, x, y, shadow) {
  const { x: alongX, y: alongY } = shadow
  let nearestM = Infinity
  let from = ring.length - 2
  // How far a corner lies to the left of the line through the point, looking along the shadows.
  let fromLeftM = (ring[from + 1] - y) * alongX - (ring[from] - x) * alongY
  for (let to = 0; to < ring.length; from = to, to += 2) {
    const toLeftM = (ring[to + 1] - y) * alongX - (ring[to] - x) * alongY
    // A wall that faces away from the sun crosses that line from right to left.
    if (fromLeftM <= 0 && toLeftM > 0) {
      const share = fromLeftM / (fromLeftM - toLeftM)
      const crossingX = ring[from] + share * (ring[to] - ring[from])
      const crossingY = ring[from + 1] + share * (ring[to + 1] - ring[from + 1])
      const distanceM = (x - crossingX) * alongX + (y - crossingY) * alongY
      if (distanceM >= 0 && distanceM < nearestM) nearestM = distanceM
    }
    fromLeftM = toLeftM
  }
  return nearestM
}

/**
 * Make one for each point and call it for each sun. A point inside a building is judged on its
 * roof, or at `aboveGroundM` if that is higher. Under a tree is shade.
 * @param point `{lat, lon, aboveGroundM}`
 * @returns `(sun) => caster`: the nearest one that hides the sun. It is null when none does, and
 *   also when the sun is down.
 */
export function createBlockerLookup(scene, point) {
  const surface = surfaceAt(scene, point)
  const levelM = Math.max(surface.heightM, point.aboveGroundM ?? 0)
  const isUnderTree = surface.tree !== null && surface.tree.heightM > levelM
  const { x, y } = scene.frame.toLocal(point)
  const prismsThatShade = createCuller(scene, boundsAround({ x, y }, VIEW_RADIUS_M))

  return (sun) => {
    if (!isSunUp(sun)) return null
    if (isUnderTree) return surface.tree.caster
    const shadow = shadowOf(sun)
    let blocker = null
    let nearestM = Infinity
    for (const prism of prismsThatShade(shadow)) {
      if (prism.heightM <= levelM) continue
      const lengthM = shadowLengthM(prism.heightM - levelM, shadow)
      for (const ring of prism.rings) {
        const distanceM = distanceToWallM(ring, x, y, shadow)
        if (distanceM < lengthM && distanceM < nearestM) {
          blocker = prism.caster
          nearestM = distanceM
        }
      }
    }
    return blocker
  }
}
