// A spot is one point in a scene. The badge, the timeline's strip and the report all ask its
// `lightUnder`, which is why they can't disagree.

import { coverageAt } from '../shadow/Coverage'
import { createBlockerLookup } from '../shadow/PointShade'
import { isSunUp } from '../shadow/ShadowRule'
import { surfaceAt } from '../shadow/Surface'

const DOWN = { state: 'down', blocker: null }
const SUN = { state: 'sun', blocker: null }
const UNKNOWN = { state: 'unknown', blocker: null }

/** All that can be said with no buildings to go by. Missing data never reads as sunshine. */
export function lightWithoutData(sun) {
  return isSunUp(sun) ? UNKNOWN : DOWN
}

/**
 * @param point `{lat, lon}`, with `aboveGroundM` unless it lies on the ground or a roof
 * @returns `{scene, point, surface, coverage, lightUnder}`. `lightUnder(sun)` gives
 *   `{state: 'sun' | 'shade' | 'down' | 'unknown', blocker}`, the blocker being a caster or null.
 */
export function createSpot(scene, point) {
  const blockerUnder = createBlockerLookup(scene, point)
  const coverage = coverageAt(scene, point)

  function lightUnder(sun) {
    if (!isSunUp(sun)) return DOWN
    const blocker = blockerUnder(sun)
    if (blocker) return { state: 'shade', blocker }
    return coverage === 'none' ? UNKNOWN : SUN
  }

  return { scene, point, surface: surfaceAt(scene, point), coverage, lightUnder }
}
