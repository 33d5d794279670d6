// Each height needs a strip of its own, which is too much work for every roof in every frame. So
// only the roof that the badge speaks of gets its shadows.

import { prismsIn } from './Groups'
import { createShadowStrip } from './ShadowStrip'
import { surfaceAt } from './Surface'

/**
 * The shadows on the roof at a point, or null where there is no roof.
 * @returns `{roof, higher, stripAt(sun)}`. `higher` are the prisms that may hide a part of the roof.
 */
export function roofShadeAt(scene, point) {
  const { roof } = surfaceAt(scene, point)
  if (!roof) return null
  return {
    roof,
    higher: prismsIn(scene.groups, roof).filter(({ heightM }) => heightM > roof.heightM),
    stripAt: createShadowStrip(scene, roof, { levelM: roof.heightM }),
  }
}
