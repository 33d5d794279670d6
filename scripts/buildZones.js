// Builds assets/data/zones.json from the boundaries in the geo-tz package.
// utils/time/ZoneLookup.js describes the format. Where two zones claim the same land, the first in
// alphabetical order gets it.

import { writeFileSync } from 'node:fs'
import { find, setCache } from 'geo-tz/dist/find-all'
import simplify from 'simplify-js'
import { createLocalFrame } from '../utils/geo/LocalFrame'
import { signedAreaOf } from '../utils/geo/Rings'
import { CELLS_PER_SIDE, STEPS_PER_CELL, fromGrid, packRing, toGrid } from '../utils/time/ZoneGrid'

const OUTPUT_PATH = 'assets/data/zones.json'
const TOLERANCE_M = 100
// geo-tz rounds corners to a millionth of a degree, so a cell's areas never add up exactly.
const AREA_ROUNDING = 2e-5

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0)

const nameOf = (feature) => feature.properties.tzid

const polygonsOf = ({ geometry }) =>
  geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates

/** geo-tz names a cell by the quarters that lead to it: a is north-east, then anticlockwise. */
function cellName(column, row) {
  let name = ''
  for (let half = CELLS_PER_SIDE / 2; half >= 1; half /= 2) {
    const [west, east] = row & half ? 'ba' : 'cd'
    name += column & half ? east : west
  }
  return name
}

function ringInSteps(ring, { column, row }) {
  return ring.map(([lon, lat]) => {
    const { x, y } = toGrid({ lat, lon })
    return [(x - column) * STEPS_PER_CELL, (y - row) * STEPS_PER_CELL]
  })
}

/** Whether the zones share out the whole cell, with no sea and no overlap. */
function fillExactly(features, cell) {
  const areaOf = (ring) => Math.abs(signedAreaOf(ringInSteps(ring, cell).flat()))
  const areas = features
    .flatMap(polygonsOf)
    .map(([outline, ...holes]) => areaOf(outline) - sum(holes.map(areaOf)))
  return Math.abs(sum(areas) / STEPS_PER_CELL ** 2 - 1) < AREA_ROUNDING
}

/** A corner that one zone needs is kept for its neighbour too, so no gap opens between them. */
function cornersToKeep(features, center) {
  const frame = createLocalFrame(center)
  const toCorner = ([lon, lat]) => ({ ...frame.toLocal({ lat, lon }), key: `${lon},${lat}` })
  const rings = features.flatMap(polygonsOf).flat()
  const corners = rings.flatMap((ring) => simplify(ring.map(toCorner), TOLERANCE_M, true))
  return new Set(corners.map(({ key }) => key))
}

function outlinesOf(features, cell) {
  const kept = cornersToKeep(features, cell.center)
  const shapes = features.map((feature) => ({
    name: nameOf(feature),
    rings: polygonsOf(feature)
      .flat()
      .map((ring) => ring.slice(1).filter(([lon, lat]) => kept.has(`${lon},${lat}`)))
      .filter((ring) => ring.length >= 3)
      .map((ring) => ringInSteps(ring, cell)),
  }))
  return shapes.filter(({ rings }) => rings.length > 0)
}

/** The `{name, rings}` of each zone in a cell that a border or a coast crosses. */
function borderShapes({ features }, cell) {
  const sorted = features.toSorted((first, second) => (nameOf(first) < nameOf(second) ? -1 : 1))
  if (!fillExactly(sorted, cell)) return outlinesOf(sorted, cell)
  // What the others leave is the last zone's, so it needs no outline.
  return [...outlinesOf(sorted.slice(0, -1), cell), { name: nameOf(sorted.at(-1)), rings: [] }]
}

function shapesOfCell(borderCells, column, row) {
  const center = fromGrid({ x: column + 0.5, y: row + 0.5 })
  const borders = borderCells.get(cellName(column, row))
  if (borders) return borderShapes(borders, { column, row, center })
  const [name] = find(center.lat, center.lon).toSorted()
  const isAtSea = name.startsWith('Etc/GMT')
  return isAtSea ? [] : [{ name, rings: [] }]
}

function buildZones() {
  const borderCells = new Map()
  setCache({ preload: true, store: borderCells })

  const names = []
  function packShape({ name, rings }) {
    if (!names.includes(name)) names.push(name)
    return [names.indexOf(name), ...rings.map(packRing)]
  }

  const indexes = [...Array(CELLS_PER_SIDE).keys()]
  const rows = indexes.map((row) => {
    const cells = indexes.map((column) => shapesOfCell(borderCells, column, row).map(packShape))
    const differsFromLast = ([column, shapes]) =>
      JSON.stringify(shapes) !== JSON.stringify(cells[column - 1])
    return JSON.stringify([...cells.entries()].filter(differsFromLast))
  })
  return { names, rows }
}

const zones = buildZones()
writeFileSync(OUTPUT_PATH, JSON.stringify(zones, null, 1))
console.log(`Wrote ${zones.names.length} zones to ${OUTPUT_PATH}`)
