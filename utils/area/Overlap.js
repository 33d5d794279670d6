// Two data sets draw the same building a little differently, and rarely give it the same id.

import { innerPointOf } from '../geo/InnerPoint'
import { polygonContains } from '../geo/Rings'
import { forEachInSteps } from '../jobs/Steps'
import { indexFootprints } from './FootprintIndex'
import { ringsOf } from './Footprints'

function standsIn(rings, otherRings) {
  const { x, y } = innerPointOf(rings)
  return polygonContains(otherRings, x, y)
}

function isSameThing(older, newer) {
  if (older.source !== newer.source) return false
  const olderRings = ringsOf(older.footprint)
  const newerRings = ringsOf(newer.footprint)
  return standsIn(olderRings, newerRings) || standsIn(newerRings, olderRings)
}

/** The newer casters, and those of the older ones that none of them replaces. */
export function* mergeCasters(newer, older) {
  if (newer.length === 0 || older.length === 0) return newer.concat(older)
  const newerIds = new Set()
  yield* forEachInSteps(newer, ({ id }) => newerIds.add(id))
  const newerNear = yield* indexFootprints(newer)
  const merged = [...newer]
  yield* forEachInSteps(older, (caster) => {
    const isReplaced =
      newerIds.has(caster.id) ||
      newerNear(caster.footprint).some((candidate) => isSameThing(caster, candidate))
    if (!isReplaced) merged.push(caster)
  })
  return merged
}
