// Finds a point's time zone in assets/data/zones.json, which is `{names, rows}`.
//
// Each row of the grid is JSON text of its own, so a lookup parses a few kilobytes and never the
// world. A row lists `[column, shapes]` from west to east, and each entry stands until the next.
// A shape is `[index in names, ...rings]`. The first shape that holds a point gives its zone, a
// shape with no rings holds the whole cell, and a point in no shape is at sea.

import { ringContains } from '../geo/Rings'
import { STEPS_PER_CELL, toGrid, unpackRing } from './ZoneGrid'

const TILES_PER_DEGREE = 10
// Covers rounding, which can put a point a hair outside the tile that it is filed under.
const TILE_MARGIN_DEG = 1e-9
const CROSSED_BY_BORDER = Symbol('crossed by a border')

/** The grid cell under a point: its shapes, and a way to measure any point in its steps. */
function cellAt(boundaries, point) {
  const position = toGrid(point)
  const column = Math.floor(position.x)
  const row = Math.floor(position.y)
  const entries = JSON.parse(boundaries.rows[row])
  const [, packedShapes] = entries.filter((entry) => entry[0] <= column).pop()
  const shapes = packedShapes.map(([nameIndex, ...rings]) => ({
    name: boundaries.names[nameIndex],
    rings: rings.map(unpackRing),
  }))

  function toSteps(anyPoint) {
    const { x, y } = toGrid(anyPoint)
    return { x: (x - column) * STEPS_PER_CELL, y: (y - row) * STEPS_PER_CELL }
  }

  return { shapes, toSteps }
}

/** A shape's rings are its outlines and their holes, so inside means within an odd number. */
function shapeContains({ rings }, { x, y }) {
  return rings.length === 0 || rings.filter((ring) => ringContains(ring, x, y)).length % 2 === 1
}

function zoneInCell({ shapes, toSteps }, point) {
  return shapes.find((shape) => shapeContains(shape, toSteps(point)))?.name ?? null
}

/** The IANA name of the zone at `{lat, lon}`, or null on the open sea. */
export function findZone(boundaries, point) {
  return zoneInCell(cellAt(boundaries, point), point)
}

/** Whether the box around any of the ring's edges touches the box from `low` to `high`. */
function passesNear(ring, low, high) {
  const spans = (from, to, min, max) => Math.min(from, to) <= max && Math.max(from, to) >= min
  for (let to = 0, from = ring.length - 2; to < ring.length; from = to, to += 2) {
    const spansX = spans(ring[from], ring[to], low.x, high.x)
    if (spansX && spans(ring[from + 1], ring[to + 1], low.y, high.y)) return true
  }
  return false
}

/** The zone of a whole tile. Tiles are smaller than cells, so its corners reach all its cells. */
function zoneOfTile(boundaries, tileRow, tileColumn) {
  const south = tileRow / TILES_PER_DEGREE - TILE_MARGIN_DEG
  const north = (tileRow + 1) / TILES_PER_DEGREE + TILE_MARGIN_DEG
  const west = tileColumn / TILES_PER_DEGREE - TILE_MARGIN_DEG
  const east = (tileColumn + 1) / TILES_PER_DEGREE + TILE_MARGIN_DEG
  const southWest = { lat: south, lon: west }
  const northEast = { lat: north, lon: east }
  const corners = [southWest, { lat: south, lon: east }, { lat: north, lon: west }, northEast]

  const zones = corners.map((corner) => {
    const cell = cellAt(boundaries, corner)
    const [low, high] = [cell.toSteps(southWest), cell.toSteps(northEast)]
    const rings = cell.shapes.flatMap((shape) => shape.rings)
    if (rings.some((ring) => passesNear(ring, low, high))) return CROSSED_BY_BORDER
    return zoneInCell(cell, corner)
  })
  return zones.every((zone) => zone === zones[0]) ? zones[0] : CROSSED_BY_BORDER
}

/**
 * `findZone`, remembered for each 0.1° tile. A tile that a border crosses is answered point by
 * point, so the cache never changes an answer: Tornio and Haparanda share one, an hour apart.
 */
export function createCachedZoneLookup(boundaries) {
  const zoneByTile = new Map()

  return (point) => {
    const tileRow = Math.floor(point.lat * TILES_PER_DEGREE)
    const tileColumn = Math.floor(point.lon * TILES_PER_DEGREE)
    const tile = `${tileRow},${tileColumn}`
    if (!zoneByTile.has(tile)) zoneByTile.set(tile, zoneOfTile(boundaries, tileRow, tileColumn))
    const zone = zoneByTile.get(tile)
    return zone === CROSSED_BY_BORDER ? findZone(boundaries, point) : zone
  }
}
