// How far a spot's answer rests on heights that nobody measured, and how to correct one.

import { groupOf } from '../shadow/Groups'
import { floorHeightM } from './Floors'
import { createSpot } from './Spot'
import { traceDay } from './SpotDay'

const ESTIMATED_FROM = ['levels', 'neighbours', 'default']

export function hasEstimatedHeight(caster) {
  return ESTIMATED_FROM.includes(caster.heightFrom)
}

function* shiftEstimatesInSteps(spot, shiftM) {
  const { surface, wall, floor } = spot
  function shift(prism) {
    // Shifting the roof that the spot is on would move the spot too, and cancel out the others.
    if (prism === surface.roof || !hasEstimatedHeight(prism.caster)) return prism
    // Each building keeps its first storey, and the spot's own keeps the floor that was picked.
    const keptM = Math.min(prism.heightM, floorHeightM(prism === wall?.prism ? floor + 1 : 1))
    return { ...prism, heightM: Math.max(keptM, prism.heightM + shiftM) }
  }
  const groups = []
  for (const { prisms } of spot.scene.groups) {
    groups.push(groupOf(prisms.map(shift)))
    yield
  }
  return createSpot({ ...spot.scene, groups }, spot.point)
}

/** A job that gives `{lower, higher}`: the day with every estimated height a storey less and more. */
export function* estimateRangeInSteps(spot, sunPath) {
  const lower = traceDay(yield* shiftEstimatesInSteps(spot, -floorHeightM(1)), sunPath)
  const higher = traceDay(yield* shiftEstimatesInSteps(spot, floorHeightM(1)), sunPath)
  return { lower, higher }
}

/** The fields of a structure that corrects this building, at its present height. */
export function correctionOf({ id, footprint, heightM }) {
  const vertices = footprint[0].slice(0, -1).map(([lon, lat]) => ({ lat, lon }))
  return { vertices, heightM, correctsCasterId: id }
}
