// A prism seen from straight above, as triangles. Skia draws those far faster than paths, and cuts
// them correctly where they pass behind a tilted camera.

import earcut from 'earcut'

// A sharp corner's outline would otherwise reach out in a long spike.
const SHARPEST_MITRE = 0.4

const meshesByPrism = new WeakMap()

/** A flat ring as a list of `{x, y}`. */
export function cornersOf(ring) {
  const corners = []
  for (let at = 0; at < ring.length; at += 2) corners.push({ x: ring[at], y: ring[at + 1] })
  return corners
}

function triangulate({ rings }) {
  const corners = rings.flatMap(cornersOf)
  let cornerCount = 0
  const holeStarts = rings.slice(0, -1).map((ring) => (cornerCount += ring.length / 2))
  return { corners, indices: earcut(rings.flat(), holeStarts) }
}

/** The footprint as `{corners, indices}`: every ring's corners, and three indices to a triangle. */
export function footprintMeshOf(prism) {
  if (!meshesByPrism.has(prism)) meshesByPrism.set(prism, triangulate(prism))
  return meshesByPrism.get(prism)
}

/** The prisms' footprints as `{x, y}` points, three to a triangle. */
export function footprintTrianglesOf(prisms) {
  const points = []
  for (const prism of prisms) {
    const { corners, indices } = footprintMeshOf(prism)
    for (const index of indices) points.push(corners[index])
  }
  return points
}

/** The unit vector out of the wall between two corners, into the open air on its right. */
export function outwardOf(from, to) {
  const lengthM = Math.hypot(to.x - from.x, to.y - from.y) || 1
  return { x: (to.y - from.y) / lengthM, y: (from.x - to.x) / lengthM }
}

/** A closed band that zigzags outer, inner. Its ends come twice, to part it from the next. */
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
