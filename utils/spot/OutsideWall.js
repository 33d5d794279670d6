// A floor of a building gets its sun through a wall, so a point inside is moved to just outside the
// nearest wall that could have a window.

import { bearingDegOf } from '../geo/Angles'
import { boundsAround } from '../geo/Bounds'
import { cornersOf, edgesBetween, polygonContains } from '../geo/Rings'
import { clamp } from '../math/Clamp'
import { prismsIn } from '../shadow/Groups'
import { isTree, outwardOf } from '../shadow/Prism'
import { surfaceAt } from '../shadow/Surface'

// About a window sill's depth. The point also stays this far from a wall's ends.
const SILL_M = 0.3
// Outlines of buildings that touch are often mapped with a sliver between them.
const OPEN_AIR_M = 2
// Half the width of the largest buildings.
const SEARCH_RADIUS_M = 150

/** Each of a prism's walls as its point nearest to `local`: `{x, y, distanceM, outward, prism}`. */
function wallsOf(prism, local) {
  const walls = []
  for (const [from, to] of prism.rings.map(cornersOf).flatMap(edgesBetween)) {
    const lengthM = Math.hypot(to.x - from.x, to.y - from.y)
    if (lengthM < 2 * SILL_M) continue
    const alongX = (to.x - from.x) / lengthM
    const alongY = (to.y - from.y) / lengthM
    const nearestM = (local.x - from.x) * alongX + (local.y - from.y) * alongY
    const alongM = clamp(nearestM, SILL_M, lengthM - SILL_M)
    const x = from.x + alongX * alongM
    const y = from.y + alongY * alongM
    const distanceM = Math.hypot(x - local.x, y - local.y)
    walls.push({ x, y, distanceM, outward: outwardOf(from, to), prism })
  }
  return walls
}

/**
 * The nearest wall of the building at `point` that has open air before it at a height.
 * @returns `{point, facingDeg, prism}` with `point` just outside the wall, or null
 */
export function nearestOutsideWall(scene, point, aboveGroundM) {
  const local = scene.frame.toLocal(point)
  const pointBefore = ({ x, y, outward }, distanceM) =>
    scene.frame.toLatLon({ x: x + outward.x * distanceM, y: y + outward.y * distanceM })
  const isOpen = (wall) =>
    [SILL_M, OPEN_AIR_M].every(
      (distanceM) => surfaceAt(scene, pointBefore(wall, distanceM)).heightM <= aboveGroundM
    )
  const nearestOpenWallOf = (prisms) =>
    prisms
      .flatMap((prism) => wallsOf(prism, local))
      .sort((a, b) => a.distanceM - b.distanceM)
      .find(isOpen)

  const nearby = prismsIn(scene.groups, boundsAround(local, SEARCH_RADIUS_M)).filter(
    (prism) => !isTree(prism) && prism.heightM > aboveGroundM
  )
  const own = nearby.filter(({ rings }) => polygonContains(rings, local.x, local.y))
  // The middle part of a building that is mapped in parts may have no outside wall of its own.
  const wall = nearestOpenWallOf(own) ?? nearestOpenWallOf(nearby)
  if (!wall) return null
  const facingDeg = bearingDegOf(wall.outward)
  return { point: pointBefore(wall, SILL_M), facingDeg, prism: wall.prism }
}
