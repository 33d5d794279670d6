// Missing data must never read as sunshine, so a point counts as known only when something that we
// know of stands near it. A scene has a survey, `{coverage, bounds, groups}`, for each area and one
// for the drawings. Past an area's cut edge buildings are missing, not absent, so a survey's prisms
// cover only the ground inside its bounds.

import { boundsContain, isBoxWithin } from '../geo/Bounds'
import { distanceToPolygon } from '../geo/Rings'

export const COVERAGE_RADIUS_M = 200

function isPrismWithin(prism, local, radiusM) {
  if (!isBoxWithin(prism, local, radiusM)) return false
  return distanceToPolygon(prism.rings, local.x, local.y) <= radiusM
}

/** Whether any prism of these groups stands within `radiusM` of a local point. */
export function hasPrismWithin(groups, local, radiusM) {
  for (const group of groups) {
    if (!isBoxWithin(group, local, radiusM)) continue
    for (const prism of group.prisms) {
      if (isPrismWithin(prism, local, radiusM)) return true
    }
  }
  return false
}

/**
 * 'data' when a mapped building or tree stands within 200 m of the point, even an erased one,
 * 'drawings' when only one of the user's structures does, and otherwise 'none'.
 */
export function coverageAt(scene, point) {
  const local = scene.frame.toLocal(point)
  const covers = ({ bounds, groups }) =>
    boundsContain(bounds, local) && hasPrismWithin(groups, local, COVERAGE_RADIUS_M)
  return scene.surveys.find(covers)?.coverage ?? 'none'
}
