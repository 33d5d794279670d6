// The lines along prisms' walls, as triangles for the same reasons as in Footprint.js.

import { cornersOf } from '../geo/Rings'
import { outwardOf } from '../shadow/Prism'

// A sharp corner's outline would otherwise reach out in a long spike.
const SHARPEST_MITRE = 0.4

/**
 * Adds one ring's line, as points on its outer and inner edge in turn. The first and last points
 * come twice, so the triangles that join it to the rings before and after have no area.
 */
function appendBand(strip, corners, outerM, innerM) {
  const start = strip.length
  let before = outwardOf(corners[corners.length - 1], corners[0])
  for (let at = 0; at < corners.length; at++) {
    const { x, y } = corners[at]
    const after = outwardOf(corners[at], corners[(at + 1) % corners.length])
    const straightness = Math.max(SHARPEST_MITRE, 1 + before.x * after.x + before.y * after.y)
    const mitreX = (before.x + after.x) / straightness
    const mitreY = (before.y + after.y) / straightness
    const outer = { x: x + mitreX * outerM, y: y + mitreY * outerM }
    if (at === 0) strip.push(outer)
    strip.push(outer, { x: x - mitreX * innerM, y: y - mitreY * innerM })
    before = after
  }
  strip.push(strip[start], strip[start + 2], strip[start + 2])
}

/** Lines `widthM` wide on all the prisms' walls, or just inside them, as one triangle strip. */
export function outlineStripOf(prisms, widthM, { isInside = false } = {}) {
  const outerM = isInside ? 0 : widthM / 2
  const strip = []
  for (const { rings } of prisms) {
    for (const ring of rings) appendBand(strip, cornersOf(ring), outerM, widthM - outerM)
  }
  return strip
}
