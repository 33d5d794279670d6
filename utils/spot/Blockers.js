// What takes a spot's sun, and how far the answer rests on heights that nobody measured.

import { toDegrees, toRadians, wrapBearing } from '../geo/Angles'
import { distanceToPolygon } from '../geo/Rings'
import { toPrism } from '../shadow/Prism'
import { groupOf } from '../shadow/Scene'
import { floorHeightM, ownBuildingOf } from './Floors'
import { createSpot } from './Spot'
import { traceDay } from './SpotDay'

const ESTIMATED_FROM = ['levels', 'neighbours', 'default']
const LISTED_BLOCKER_COUNT = 3

export function hasEstimatedHeight(caster) {
  return ESTIMATED_FROM.includes(caster.heightFrom)
}

function meanAzimuthDeg(suns) {
  const sumOf = (part) => suns.reduce((sum, sun) => sum + part(toRadians(sun.azimuthDeg)), 0)
  return wrapBearing(toDegrees(Math.atan2(sumOf(Math.sin), sumOf(Math.cos))))
}

/** 'own' for the spot's own building, 'overhead' for a tree above it, and otherwise 'apart'. */
function placementOf(caster, spot) {
  if (caster === ownBuildingOf(spot)?.caster) return 'own'
  return caster === spot.surface.tree?.caster ? 'overhead' : 'apart'
}

/**
 * The three casters that take the most sun, the worst first. Where several hide the sun at once, the
 * minute goes to the nearest.
 * @returns `{caster, minutes, bearingDeg, distanceM, placement}[]`
 */
export function mainBlockersOf(spot, day) {
  const { frame } = spot.scene
  const { x, y } = frame.toLocal(spot.point)
  return [...day.sunsByBlocker]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, LISTED_BLOCKER_COUNT)
    .map(([caster, suns]) => ({
      caster,
      minutes: suns.length,
      bearingDeg: meanAzimuthDeg(suns),
      distanceM: distanceToPolygon(toPrism(caster, frame).rings, x, y),
      placement: placementOf(caster, spot),
    }))
}

function* shiftEstimatesInSteps(spot, shiftM) {
  const { surface, wall, floor } = spot
  function shift(prism) {
    // A roof under the spot would carry it along, which would hide the change in the others.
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
