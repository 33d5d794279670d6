// Missing data must never read as sunshine, so a point counts as known only when something that we
// know of stands near it.

import { polygonContains } from '../geo/Rings'
import { boundsAround, gapBetweenM } from './Bounds'

const COVERAGE_RADIUS_M = 200

/** The distance from a local point to the prism's walls, or 0 from inside it. */
function distanceToPrismM({ rings }, { x, y }) {
  if (polygonContains(rings, x, y)) return 0
  let nearestM = Infinity
  for (const ring of rings) {
    for (let to = 0, from = ring.length - 2; to < ring.length; from = to, to += 2) {
      const wallX = ring[to] - ring[from]
      const wallY = ring[to + 1] - ring[from + 1]
      const offsetX = x - ring[from]
      const offsetY = y - ring[from + 1]
      const shareAlongWall = (offsetX * wallX + offsetY * wallY) / (wallX * wallX + wallY * wallY)
      const share = Math.min(1, Math.max(0, shareAlongWall))
      const distanceM = Math.hypot(offsetX - share * wallX, offsetY - share * wallY)
      if (distanceM < nearestM) nearestM = distanceM
    }
  }
  return nearestM
}

/** @returns `({x, y}) => boolean` for points in `bounds`: whether a prism stands within 200 m */
export function createCoverageTest(groups, bounds) {
  const nearbyGroups = groups.filter((group) => gapBetweenM(group, bounds) <= COVERAGE_RADIUS_M)
  return (local) => {
    const spot = boundsAround(local, 0)
    const isBoxNear = (box) => gapBetweenM(box, spot) <= COVERAGE_RADIUS_M
    const isNear = (prism) =>
      isBoxNear(prism) && distanceToPrismM(prism, local) <= COVERAGE_RADIUS_M
    return nearbyGroups.some((group) => isBoxNear(group) && group.prisms.some(isNear))
  }
}

/**
 * 'data' when a mapped building or tree stands within 200 m of the point, even an erased one,
 * 'drawings' when only one of the user's structures does, and otherwise 'none'.
 */
export function coverageAt(scene, point) {
  const local = scene.frame.toLocal(point)
  const isCoveredBy = (groups) => createCoverageTest(groups, boundsAround(local, 0))(local)
  if (isCoveredBy(scene.mappedGroups)) return 'data'
  return isCoveredBy(scene.groups) ? 'drawings' : 'none'
}
