// A prism seen from straight above, as triangles. Skia draws those far faster than paths, and cuts
// them correctly where they pass behind a tilted camera.

import earcut from 'earcut'
import { cornersOf } from '../geo/Rings'

const meshesByPrism = new WeakMap()

function triangulate({ rings }) {
  const corners = cornersOf(rings[0])
  const holeStarts = []
  for (const hole of rings.slice(1)) {
    holeStarts.push(corners.length)
    corners.push(...cornersOf(hole))
  }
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
