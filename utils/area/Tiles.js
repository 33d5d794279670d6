// A tile is an array of rows, `[id, heightCm, source, heightFrom, ...rings]`. A ring lists each
// corner's offset from the one before, in whole units, and leaves out the closing corner.
// Added areas are kept in this form: a change needs a new AREA_FORMAT.

import { bboxOf } from '../geo/Bbox'
import { forEachInSteps, mapInSteps, stage } from '../jobs/Steps'
import { UNITS_PER_DEGREE } from './Footprints'

const MAX_CASTERS_PER_TILE = 400
const CM_PER_METRE = 100
const SOURCES = ['building', 'canopy']
const HEIGHT_ORIGINS = ['measured', 'levels', 'neighbours', 'default']

function encodeRing(ring) {
  const offsets = []
  let lastX = 0
  let lastY = 0
  for (let corner = 0; corner < ring.length - 1; corner++) {
    const x = Math.round(ring[corner][0] * UNITS_PER_DEGREE)
    const y = Math.round(ring[corner][1] * UNITS_PER_DEGREE)
    offsets.push(x - lastX, y - lastY)
    lastX = x
    lastY = y
  }
  return offsets
}

function decodeRing(offsets) {
  const ring = []
  let x = 0
  let y = 0
  for (let at = 0; at < offsets.length; at += 2) {
    x += offsets[at]
    y += offsets[at + 1]
    ring.push([x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE])
  }
  ring.push(ring[0])
  return ring
}

function encodeCaster({ id, footprint, heightM, source, heightFrom }) {
  const heightCm = Math.round(heightM * CM_PER_METRE)
  const facts = [id, heightCm, SOURCES.indexOf(source), HEIGHT_ORIGINS.indexOf(heightFrom)]
  return facts.concat(footprint.map(encodeRing))
}

function decodeCaster([id, heightCm, source, heightFrom, ...rings], surveyedBbox) {
  return {
    id,
    footprint: rings.map(decodeRing),
    heightM: heightCm / CM_PER_METRE,
    source: SOURCES[source],
    heightFrom: HEIGHT_ORIGINS[heightFrom],
    surveyedBbox,
  }
}

const firstCornerOf = ({ footprint }) => footprint[0][0]

/** Splits casters in two across the longer side of the ground that they stand on. */
function* halve(casters) {
  const lowest = [Infinity, Infinity]
  const highest = [-Infinity, -Infinity]
  yield* forEachInSteps(casters, (caster) => {
    firstCornerOf(caster).forEach((degrees, axis) => {
      if (degrees < lowest[axis]) lowest[axis] = degrees
      if (degrees > highest[axis]) highest[axis] = degrees
    })
  })
  const axis = highest[0] - lowest[0] > highest[1] - lowest[1] ? 0 : 1
  const middle = (lowest[axis] + highest[axis]) / 2
  const isOnePile = middle === highest[axis]
  const halves = [[], []]
  yield* forEachInSteps(casters, (caster) => {
    const areEven = halves[0].length === halves[1].length
    const isInFirst = isOnePile ? areEven : firstCornerOf(caster)[axis] <= middle
    halves[isInFirst ? 0 : 1].push(caster)
  })
  return halves
}

/** Sorts casters into `{bbox, rows}` tiles. Each is in one tile, whose box holds all of it. */
export function* cutIntoTiles(casters) {
  if (casters.length === 0) return []
  if (casters.length <= MAX_CASTERS_PER_TILE) {
    const rows = yield* mapInSteps(casters, encodeCaster)
    return [{ bbox: bboxOf(casters.flatMap(({ footprint }) => footprint[0])), rows }]
  }
  const [first, second] = yield* stage(0, 0, halve(casters))
  const firstShare = first.length / casters.length
  const firstTiles = yield* stage(0, firstShare, cutIntoTiles(first))
  return firstTiles.concat(yield* stage(firstShare, 1, cutIntoTiles(second)))
}

/** A generator that gives a tile's casters, which share their area's `surveyedBbox`, if any. */
export function decodeTile(rows, surveyedBbox) {
  return mapInSteps(rows, (row) => decodeCaster(row, surveyedBbox))
}
