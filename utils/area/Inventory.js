// Sorts a file's features into what casts, what is searched for and what is left out.

import { bboxOf, middleOf } from '../geo/Bbox'
import { forEachInSteps } from '../jobs/Steps'
import { looksProjected, tidyPolygon } from './Footprints'
import { isOnGlobe, shapesOf } from './Geometry'
import { parseLengthM, statedHeightOf } from './Heights'
import { createIdMaker } from './Ids'
import { isUnderground, kindOf } from './Kinds'
import { createNameList } from './Names'
import { crownAround, treeHeightOf } from './Trees'

// Above this, an outline that says nothing about itself is more likely a park or a boundary.
const MAX_BARE_BUILDING_M2 = 2000

function settledKindOf(feature, { polygons }) {
  const kind = kindOf(feature)
  if (kind !== 'bare') return kind
  const isLarge = polygons.some((polygon) => tidyPolygon(polygon)?.areaM2 > MAX_BARE_BUILDING_M2)
  return isLarge ? 'unknown' : 'building'
}

function outlinesOf({ id, tags }, { polygons }, makeId) {
  const baseM = parseLengthM(tags.min_height) || 0
  const height = statedHeightOf(tags)
  // Some mappers measure a raised part from its own underside.
  if (height && height.heightM <= baseM) height.heightM += baseM
  const type = (tags.building ?? tags.class)?.toLowerCase()
  return polygons
    .map(tidyPolygon)
    .filter(Boolean)
    .map(({ footprint, areaM2 }) => {
      const middle = middleOf(bboxOf(footprint[0]))
      return { id: makeId(id, footprint), footprint, middle, areaM2, type, height, baseM }
    })
}

function treesOf({ id, tags }, { points, polygons }, makeId) {
  const { heightM, heightFrom } = treeHeightOf(tags)
  const crowns = [
    ...points.filter(isOnGlobe).map((trunk) => crownAround(trunk, tags)),
    ...polygons.map((polygon) => tidyPolygon(polygon)?.footprint).filter(Boolean),
  ]
  return crowns.map((footprint) => {
    return { id: makeId(id, footprint), footprint, heightM, source: 'canopy', heightFrom }
  })
}

/**
 * @returns `{outlines, parts, trees, names, buildingCount, skipped, hasProjectedShapes}`, where
 * `skipped` counts the `incomplete`, the `underground`, the `woods` and the `unknown`.
 */
export function* inventoryOf(features) {
  const found = { building: [], part: [], tree: [] }
  const skipped = { incomplete: 0, underground: 0, woods: 0, unknown: 0 }
  const names = createNameList()
  const makeId = createIdMaker()
  let buildingCount = 0
  let hasProjectedShapes = false

  function addCasting(kind, feature, shapes) {
    const pieces = (kind === 'tree' ? treesOf : outlinesOf)(feature, shapes, makeId)
    for (const piece of pieces) found[kind].push(piece)
    if (pieces.length === 0) {
      skipped.incomplete++
      hasProjectedShapes ||= looksProjected(shapes.polygons[0]?.[0] ?? shapes.points)
    } else if (kind === 'building') {
      buildingCount++
    }
  }

  yield* forEachInSteps(features, (feature) => {
    const shapes = shapesOf(feature.geometry)
    const kind = settledKindOf(feature, shapes)
    // A tree list's names are those of species.
    if (kind !== 'tree') names.add(feature.tags, shapes, kind === 'building')
    if (kind === null) return
    if (kind === 'wood') skipped.woods++
    else if (kind === 'unknown') skipped.unknown++
    else if (isUnderground(feature.tags)) skipped.underground++
    else addCasting(kind, feature, shapes)
  })

  const { building: outlines, part: parts, tree: trees } = found
  return { outlines, parts, trees, names, buildingCount, skipped, hasProjectedShapes }
}
