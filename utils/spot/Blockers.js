// What takes a spot's sun.

import { bearingDegOf, toRadians } from '../geo/Angles'
import { distanceToPolygon } from '../geo/Rings'
import { toPrism } from '../shadow/Prism'
import { ownBuildingOf } from './Floors'

const LISTED_BLOCKER_COUNT = 3

function meanAzimuthDeg(suns) {
  const sumOf = (part) => suns.reduce((sum, sun) => sum + part(toRadians(sun.azimuthDeg)), 0)
  return bearingDegOf({ x: sumOf(Math.sin), y: sumOf(Math.cos) })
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
