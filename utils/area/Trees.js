import { createLocalFrame } from '../geo/LocalFrame'
import { roundPosition } from './Footprints'
import { measuredHeightOf, parseLengthM } from './Heights'

export const DEFAULT_TREE_HEIGHT_M = 9
const DEFAULT_CROWN_M = 5
// Beyond these a value is in another unit, or a mistake.
export const MAX_TREE_HEIGHT_M = 120
const MIN_CROWN_M = 0.5
const MAX_CROWN_M = 60
const CROWN_KEYS = ['diameter_crown', 'crown_diameter', 'crown_width', 'crown_spread']
const CROWN_SIDES = 8

/** A tree's `{heightM, heightFrom}`. */
export function treeHeightOf(tags) {
  const heightM = measuredHeightOf(tags)
  if (heightM && heightM <= MAX_TREE_HEIGHT_M) return { heightM, heightFrom: 'measured' }
  return { heightM: DEFAULT_TREE_HEIGHT_M, heightFrom: 'default' }
}

/** The footprint of the crown round a trunk. */
export function crownAround([lon, lat], tags) {
  const statedM = CROWN_KEYS.map((key) => parseLengthM(tags[key]))
  const crownM = statedM.find((widthM) => widthM >= MIN_CROWN_M && widthM <= MAX_CROWN_M)
  const radiusM = (crownM ?? DEFAULT_CROWN_M) / 2
  const frame = createLocalFrame({ lat, lon })
  const ring = Array.from({ length: CROWN_SIDES }, (_, side) => {
    const turnRad = (2 * Math.PI * side) / CROWN_SIDES
    const corner = frame.toLatLon({
      x: radiusM * Math.cos(turnRad),
      y: radiusM * Math.sin(turnRad),
    })
    return roundPosition([corner.lon, corner.lat])
  })
  return [[...ring, ring[0]]]
}
