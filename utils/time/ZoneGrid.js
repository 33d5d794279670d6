// The grid that assets/data/zones.json is cut along. It is geo-tz's finest one, so the boundaries
// arrive already clipped to it.

import { decode, encode } from '@googlemaps/polyline-codec'
import { clamp } from '../math/Clamp'

export const CELLS_PER_SIDE = 512
/** Corners are stored as whole steps from their cell's south-west corner. A step is under 20 m. */
export const STEPS_PER_CELL = 4096
const STEP_DECIMALS = 0

// geo-tz stops just short of the poles and of longitude 180.
const LAT_LIMIT = 89.9999
const LON_LIMIT = 179.9999
// The far edges belong to the last cell.
const LAST_POSITION = CELLS_PER_SIDE - 1e-9

function positionAlong(angleDeg, limitDeg) {
  const position = ((angleDeg + limitDeg) / (2 * limitDeg)) * CELLS_PER_SIDE
  return clamp(position, 0, LAST_POSITION)
}

/** A point as `{x, y}`: how many cells it is east and north of the grid's corner. */
export function toGrid({ lat, lon }) {
  return { x: positionAlong(lon, LON_LIMIT), y: positionAlong(lat, LAT_LIMIT) }
}

export function fromGrid({ x, y }) {
  return {
    lat: ((2 * y) / CELLS_PER_SIDE - 1) * LAT_LIMIT,
    lon: ((2 * x) / CELLS_PER_SIDE - 1) * LON_LIMIT,
  }
}

/** `[x, y]` corners in steps as short text. Written as numbers, the file is twice the size. */
export function packRing(corners) {
  return encode(corners, STEP_DECIMALS)
}

export function unpackRing(text) {
  return decode(text, STEP_DECIMALS).flat()
}
