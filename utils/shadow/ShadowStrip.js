// The live shadows as one triangle strip. Each wall that faces away from the sun casts a
// parallelogram, and those together with the footprint are the prism's whole shadow.

import { createCuller } from './Culling'
import { isSunUp, shadowLengthM, shadowOf } from './ShadowRule'

/**
 * A run of shaded walls zigzags foot, tip, foot, tip. Its first and last points come twice, so the
 * triangles that join it to the runs before and after have no area.
 */
function appendRing(strip, ring, reachX, reachY) {
  let fromX = ring[ring.length - 2]
  let fromY = ring[ring.length - 1]
  let lastTip = null
  for (let at = 0; at < ring.length; at += 2) {
    const toX = ring[at]
    const toY = ring[at + 1]
    const facesAway = (toY - fromY) * reachX > (toX - fromX) * reachY
    if (facesAway) {
      if (!lastTip) {
        const firstFoot = { x: fromX, y: fromY }
        strip.push(firstFoot, firstFoot, { x: fromX + reachX, y: fromY + reachY })
      }
      lastTip = { x: toX + reachX, y: toY + reachY }
      strip.push({ x: toX, y: toY }, lastTip)
    } else if (lastTip) {
      strip.push(lastTip)
      lastTip = null
    }
    fromX = toX
    fromY = toY
  }
  if (lastTip) strip.push(lastTip)
}

/**
 * Make one for each view and call it for each sun. `view` and `options` are `createCuller`'s.
 * @returns `(sun) => [{x, y}]` in the scene's metres, without the footprints; empty at night
 */
export function createShadowStrip(scene, view, options) {
  const prismsThatShade = createCuller(scene, view, options)

  return (sun) => {
    if (!isSunUp(sun)) return []
    const shadow = shadowOf(sun)
    const strip = []
    for (const { heightM, rings } of prismsThatShade(shadow)) {
      const lengthM = shadowLengthM(heightM, shadow)
      for (const ring of rings) appendRing(strip, ring, shadow.x * lengthM, shadow.y * lengthM)
    }
    return strip
  }
}
