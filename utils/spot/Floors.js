// Floors count up from 0, the ground.

import { STOREY_HEIGHT_M } from '../area/Heights'
import { MAX_HEIGHT_M } from '../units/TypedHeight'
import { nearestOutsideWall } from './OutsideWall'
import { createSpot } from './Spot'

/** In whole metres, so that the height shown is the height used. */
export function floorHeightM(floor) {
  return Math.round(floor * STOREY_HEIGHT_M)
}

/** The highest floor at a spot on the ground or a roof. Outside a building it may be a balcony's. */
export function topFloorAt({ surface }) {
  const heightM = surface.roof?.heightM ?? MAX_HEIGHT_M
  return Math.max(0, Math.round(heightM / STOREY_HEIGHT_M) - 1)
}

/**
 * A spot on the ground or a roof, moved to a floor. Inside a building that is on its nearest outside
 * `wall`; elsewhere `wall` is null and the spot moves straight up. A null floor leaves it as it is.
 */
export function moveToFloor(spot, wantedFloor) {
  if (wantedFloor === null) return spot
  const { scene, point, surface } = spot
  const floor = Math.min(wantedFloor, topFloorAt(spot))
  const aboveGroundM = floorHeightM(floor)
  const wall = surface.roof && nearestOutsideWall(scene, point, aboveGroundM)
  if (surface.roof && !wall) return spot
  return { ...createSpot(scene, { ...(wall?.point ?? point), aboveGroundM }), floor, wall }
}

/** 'ground', 'floor' or 'roof'. */
export function levelOf({ floor, surface }) {
  if (floor > 0) return 'floor'
  return surface.roof ? 'roof' : 'ground'
}

/** The prism whose roof or wall the spot is on, or null. */
export function ownBuildingOf({ wall, surface }) {
  return wall?.prism ?? surface.roof
}
