import { prismsIn } from '../shadow/Scene'
import { createShadowStrip } from '../shadow/ShadowStrip'

// What is both lower and narrower than this casts no shadow that could be seen.
const SMALLEST_CASTER_PT = 1.5

const NO_SCENERY = { prisms: [], metresPerPoint: 1, shadowStripAt: () => [] }

/**
 * What there is to draw of a scene in a region, and nothing when there is no region.
 * @returns `{prisms, metresPerPoint, shadowStripAt(sun)}`
 */
export function sceneryIn(scene, region) {
  if (!region) return NO_SCENERY
  const { bounds, metresPerPoint } = region
  const minSizeM = SMALLEST_CASTER_PT * metresPerPoint
  return {
    prisms: prismsIn(scene.groups, bounds),
    metresPerPoint,
    shadowStripAt: createShadowStrip(scene, bounds, { minSizeM }),
  }
}
