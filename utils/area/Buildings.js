// Turns outlines and their parts into casters. OpenStreetMap gives an outline the height of its
// highest point, so a tower's outline, cast as it is, would be a block as wide as its base.

import { bboxOf } from '../geo/Bbox'
import { innerPointOf } from '../geo/InnerPoint'
import { polygonContains } from '../geo/Rings'
import { forEachInSteps, mapInSteps, stage } from '../jobs/Steps'
import { indexFootprints } from './FootprintIndex'
import { ringsOf } from './Footprints'
import { createHeightEstimator } from './HeightEstimates'

const COVERED_SHARE = 0.85
const SAMPLES_PER_SIDE = 12
const SAME_HEIGHT_TOLERANCE = 0.1
// A pod hangs at least this many of its own widths above the ground.
const POD_CLEARANCE = 3

const contains = (rings, { x, y }) => polygonContains(rings, x, y)

function withShape(part) {
  const rings = ringsOf(part.footprint)
  return { ...part, rings, innerPoint: innerPointOf(rings) }
}

function samplePointsIn({ footprint }) {
  const rings = ringsOf(footprint)
  const { west, south, east, north } = bboxOf(footprint[0])
  const shares = Array.from({ length: SAMPLES_PER_SIDE }, (_, i) => (i + 0.5) / SAMPLES_PER_SIDE)
  const columns = shares.map((share) => west + share * (east - west))
  const rows = shares.map((share) => south + share * (north - south))
  const grid = rows.flatMap((y) => columns.map((x) => ({ x, y })))
  return grid.filter((point) => contains(rings, point))
}

function isCoveredBy(parts, outline) {
  const samples = samplePointsIn(outline)
  const covered = samples.filter((point) => parts.some(({ rings }) => contains(rings, point)))
  return covered.length > samples.length * COVERED_SHARE
}

/** A ball or deck high on a slim shaft. Cast from the ground up, it would thicken the whole tower. */
function isPod(part, parts) {
  if (part.baseM < POD_CLEARANCE * Math.sqrt(part.areaM2)) return false
  return parts.some(
    (shaft) =>
      shaft.areaM2 < part.areaM2 / 2 &&
      shaft.baseM < part.baseM &&
      shaft.height?.heightM >= part.baseM &&
      contains(shaft.rings, part.innerPoint)
  )
}

/** The height of whatever in a building has no height of its own. */
function bodyHeightOf(outline, parts, estimate) {
  if (!outline.height) return estimate(outline)
  const { heightM } = outline.height
  const tallestPartM = parts.reduce((topM, { height }) => Math.max(topM, height?.heightM ?? 0), 0)
  const isHeightOfPart = Math.abs(tallestPartM - heightM) <= heightM * SAME_HEIGHT_TOLERANCE
  if (!isHeightOfPart) return outline.height
  const estimated = estimate(outline)
  return estimated.heightM < heightM ? estimated : outline.height
}

function casterOf({ id, footprint }, { heightM, heightFrom }) {
  return { id, footprint, heightM, source: 'building', heightFrom }
}

function castersOfBuilding(outline, parts, estimate) {
  const bodyHeight = bodyHeightOf(outline, parts, estimate)
  const casters = parts
    .filter((part) => !isPod(part, parts))
    .map((part) => casterOf(part, part.height ?? bodyHeight))
  const isReplaced = parts.length > 0 && isCoveredBy(parts, outline)
  return isReplaced ? casters : [casterOf(outline, bodyHeight), ...casters]
}

function partsWithin({ footprint }, partsNear) {
  const nearParts = partsNear(footprint)
  if (nearParts.length === 0) return nearParts
  const rings = ringsOf(footprint)
  return nearParts.filter(({ innerPoint }) => contains(rings, innerPoint))
}

/** Outlines and parts are `{id, footprint, middle, areaM2, type, height, baseM}`. */
export function* buildingCastersOf(outlines, plainParts) {
  const estimate = yield* stage(0, 0.2, createHeightEstimator(outlines))
  const parts = yield* stage(0.2, 0.25, mapInSteps(plainParts, withShape))
  const partsNear = yield* stage(0.25, 0.3, indexFootprints(parts))
  const looseParts = new Set(parts)
  const casters = []

  function addBuilding(outline) {
    const ownParts = partsWithin(outline, partsNear)
    // Outlines can overlap: a part that an earlier one took casts only once.
    const takenIds = ownParts.filter((part) => !looseParts.delete(part)).map(({ id }) => id)
    for (const caster of castersOfBuilding(outline, ownParts, estimate)) {
      if (!takenIds.includes(caster.id)) casters.push(caster)
    }
  }
  const addLoosePart = (part) => casters.push(casterOf(part, part.height ?? estimate(part)))

  yield* stage(0.3, 0.95, forEachInSteps(outlines, addBuilding))
  yield* stage(0.95, 1, forEachInSteps([...looseParts], addLoosePart))
  return casters
}
