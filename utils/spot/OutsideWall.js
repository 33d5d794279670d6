// A floor of a building gets its sun through a wall, so a point inside is moved to just outside the
// nearest wall that could have a window.

import { toDegrees, wrapBearing } from '../geo/Angles'
import { boundsAround } from '../geo/Bounds'
import { polygonContains } from '../geo/Rings'
import { clamp } from '../math/Clamp'
import { prismsIn } from '../shadow/Scene'
import { isTree, surfaceAt } from '../shadow/Surface'

// About a window sill's depth. The point also stays this far from a wall's ends.
const SILL_M = 0.3
// Outlines of buildings that touch are often mapped with a sliver between them.
const OPEN_AIR_M = 2
// Half the width of the largest buildings.
const SEARCH_RADIUS_M = 150

/** Each of a ring's walls as its place `{x, y}` nearest to `local`, with the unit vector `out`. */
function wallsOf(ring, local) {
  const walls = []
  for (let to = 0, from = ring.length - 2; to < ring.length; from = to, to += 2) {
    const lengthM = Math.hypot(ring[to] - ring[from], ring[to + 1] - ring[from + 1])
    if (lengthM < 2 * SILL_M) continue
    const alongX = (ring[to] - ring[from]) / lengthM
    const alongY = (ring[to + 1] - ring[from + 1]) / lengthM
    const nearestM = (local.x - ring[from]) * alongX + (local.y - ring[from + 1]) * alongY
    const alongM = clamp(nearestM, SILL_M, lengthM - SILL_M)
    const x = ring[from] + alongX * alongM
    const y = ring[from + 1] + alongY * alongM
    // The open air is on a wall's right.
    const out = { x: alongY, y: -alongX }
    walls.push({ x, y, out, distanceM: Math.hypot(x - local.x, y - local.y) })
  }
  return walls
}

/**
 * The nearest wall of the building at `point` that has open air before it at a height.
 * @returns `{point, facingDeg, prism}` with `point` just outside the wall, or null
 */
export function nearestOutsideWall(scene, point, aboveGroundM) {
  const local = scene.frame.toLocal(point)
  const pointBefore = ({ x, y, out }, distanceM) =>
    scene.frame.toLatLon({ x: x + out.x * distanceM, y: y + out.y * distanceM })
  const isOpen = (wall) =>
    [SILL_M, OPEN_AIR_M].every(
      (distanceM) => surfaceAt(scene, pointBefore(wall, distanceM)).heightM <= aboveGroundM
    )
  const nearestOpenWallOf = (prisms) =>
    prisms
      .flatMap((prism) =>
        prism.rings.flatMap((ring) => wallsOf(ring, local)).map((wall) => ({ ...wall, prism }))
      )
      .sort((a, b) => a.distanceM - b.distanceM)
      .find(isOpen)

  const nearby = prismsIn(scene.groups, boundsAround(local, SEARCH_RADIUS_M)).filter(
    (prism) => !isTree(prism) && prism.heightM > aboveGroundM
  )
  const own = nearby.filter(({ rings }) => polygonContains(rings, local.x, local.y))
  // The middle part of a building that is mapped in parts may have no outside wall of its own.
  const wall = nearestOpenWallOf(own) ?? nearestOpenWallOf(nearby)
  if (!wall) return null
  const facingDeg = wrapBearing(toDegrees(Math.atan2(wall.out.x, wall.out.y)))
  return { point: pointBefore(wall, SILL_M), facingDeg, prism: wall.prism }
}
