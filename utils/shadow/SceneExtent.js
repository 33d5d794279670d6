import { bboxAround } from '../geo/Distance'
import { MAX_SHADOW_M } from './ShadowRule'

// Origins lie on a lattice of 0.01°, so most pans keep their scene. A point is then at most 560 m
// east or north of its origin, where north differs from its own by at most 0.005°.
const ORIGINS_PER_DEGREE = 100
const MAX_OFFSET_M = 560
// Views are rounded up to this, so most zooms keep their scene too.
const VIEW_STEP_M = 1000

const snap = (degrees) => Math.round(degrees * ORIGINS_PER_DEGREE) / ORIGINS_PER_DEGREE

/**
 * The `{origin, bbox}` of the scene that holds every caster able to shade the ground within
 * `viewRadiusM` of a point. The origin depends on the point alone, and so does the point's answer.
 */
export function sceneExtentAround(point, viewRadiusM) {
  const origin = { lat: snap(point.lat), lon: snap(point.lon) }
  const viewM = Math.max(1, Math.ceil(viewRadiusM / VIEW_STEP_M)) * VIEW_STEP_M
  return { origin, bbox: bboxAround(origin, MAX_OFFSET_M + viewM + MAX_SHADOW_M) }
}
