import { boundsOverlap } from '../geo/Bounds'
import { createShadowStrip } from '../shadow/ShadowStrip'

/** In the order of drawing: a crown may hang over a roof, and a drawing may cover both. */
export const CASTER_SOURCES = ['building', 'canopy', 'structure']

// What is both lower and narrower than this casts no shadow that could be seen.
const SMALLEST_CASTER_PT = 1.5
const EDGE_WIDTH_PT = 0.75

const NO_SCENERY = { groups: [], edgeWidthM: 0, shadowStripAt: () => [] }

/** Rounded to half a zoom level, so that a pan's slight change of scale rebuilds no outline. */
function edgeWidthMAt(metresPerPoint) {
  return 2 ** (Math.round(Math.log2(EDGE_WIDTH_PT * metresPerPoint) * 2) / 2)
}

/**
 * What there is to draw of a scene in a region, and nothing when there is no region.
 * @returns `{groups, edgeWidthM, shadowStripAt(sun)}`
 */
export function sceneryIn(scene, region) {
  if (!region) return NO_SCENERY
  const { bounds, metresPerPoint } = region
  const minSizeM = SMALLEST_CASTER_PT * metresPerPoint
  return {
    groups: scene.groups.filter((group) => boundsOverlap(group, bounds)),
    edgeWidthM: edgeWidthMAt(metresPerPoint),
    shadowStripAt: createShadowStrip(scene, bounds, { minSizeM }),
  }
}
