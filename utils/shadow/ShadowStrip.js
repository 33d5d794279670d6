// The live shadows as one triangle strip. Each wall that faces away from the sun casts a
// parallelogram, and those together with the footprint are the prism's whole shadow.

import { createCuller } from './Culling'
import { isSunUp, shadowLengthM, shadowOf } from './ShadowRule'

/**
 * A run of shaded walls zigzags foot, tip, foot, tip. Its first and last points come twice, so the
 * triangles that join it to the runs before and after have no area.
 * @returns the strip's new count of points
 */
function appendRing(strip, countBefore, ring, reachX, reachY) {
  let count = countBefore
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
        strip[count++] = firstFoot
        strip[count++] = firstFoot
        strip[count++] = { x: fromX + reachX, y: fromY + reachY }
      }
      lastTip = { x: toX + reachX, y: toY + reachY }
      strip[count++] = { x: toX, y: toY }
      strip[count++] = lastTip
    } else if (lastTip) {
      strip[count++] = lastTip
      lastTip = null
    }
    fromX = toX
    fromY = toY
  }
  if (lastTip) strip[count++] = lastTip
  return count
}

/**
 * Make one for each view and call it for each sun. `view` and `minSizeM` are `createCuller`'s,
 * and `levelM` is the height of the surface that the shadows fall on.
 * @returns `(sun) => [{x, y}]` in the scene's metres, without the footprints; empty at night
 */
export function createShadowStrip(scene, view, { minSizeM, levelM = 0 } = {}) {
  const prismsThatShade = createCuller(scene, view, { minSizeM })
  let lastCount = 0

  return (sun) => {
    if (!isSunUp(sun)) return []
    const shadow = shadowOf(sun)
    // On Hermes, filling an array of about the right size is much quicker than pushing onto one.
    const strip = new Array(lastCount)
    let count = 0
    for (const { heightM, rings } of prismsThatShade(shadow)) {
      if (heightM <= levelM) continue
      const lengthM = shadowLengthM(heightM - levelM, shadow)
      for (const ring of rings) {
        count = appendRing(strip, count, ring, shadow.x * lengthM, shadow.y * lengthM)
      }
    }
    strip.length = count
    lastCount = count
    return strip
  }
}
