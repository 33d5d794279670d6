// The one reader of area files, for the app and for `npm run data:area`.

import { bboxOf } from '../geo/Bbox'
import { runInSlices } from '../jobs/Slices'
import { mapInSteps, stage } from '../jobs/Steps'
import { buildingCastersOf } from './Buildings'
import { featuresIn } from './Formats'
import { findHeightDoubt } from './HeightDoubt'
import { inventoryOf } from './Inventory'
import { AreaFileRefusal } from './Refusal'

export const BYTES_PER_MB = 1e6
export const MAX_FILE_MB = 30

// Fewer may have been picked one by one, and then the ground between them has no edge.
const MIN_EXTRACT_BUILDINGS = 100
const REFUSED_NAMES = { pbf: /\.pbf$/i, archive: /\.(zip|gz|bz2|xz|7z|kmz)$/i }
const OSM_CREDIT = '© OpenStreetMap contributors'
const OVERTURE_CREDIT = '© OpenStreetMap contributors, Overture Maps Foundation'

/** Refuses a file that its name or size rules out, before anything is read. */
export function checkFile({ name, sizeBytes }) {
  for (const [reason, pattern] of Object.entries(REFUSED_NAMES)) {
    if (pattern.test(name)) throw new AreaFileRefusal(reason)
  }
  if (sizeBytes > MAX_FILE_MB * BYTES_PER_MB) throw new AreaFileRefusal('tooLarge')
}

function creditFor(features) {
  if (features[0]?.tags.has_parts) return OVERTURE_CREDIT
  return features.some(({ id, tags }) => id || 'osm_id' in tags) ? OSM_CREDIT : null
}

/** The ground that an extract was cut from. Beyond it, buildings are missing rather than absent. */
function* cutExtentOf(outlines) {
  if (outlines.length < MIN_EXTRACT_BUILDINGS) return undefined
  return bboxOf(yield* mapInSteps(outlines, ({ middle }) => [middle.lon, middle.lat]))
}

function reasonForNoCasters({ hasProjectedShapes, skipped }) {
  if (hasProjectedShapes) return 'projected'
  return skipped.incomplete > 0 ? 'noOutlines' : 'nothingCasts'
}

function* readInSteps(text) {
  const { features, statedBbox } = yield* stage(0, 0.5, featuresIn(text))
  const credit = creditFor(features)
  const heightDoubt = findHeightDoubt(features)
  const inventory = yield* stage(0.5, 0.85, inventoryOf(features))
  const { outlines, parts, trees, names, buildingCount, skipped } = inventory
  const buildings = yield* stage(0.85, 1, buildingCastersOf(outlines, parts))
  const casters = buildings.concat(trees)
  if (casters.length === 0) throw new AreaFileRefusal(reasonForNoCasters(inventory))
  return {
    casters,
    addresses: names.addresses,
    spots: names.spots,
    buildingCount,
    treeCount: trees.length,
    skipped,
    heightDoubt,
    credit,
    surveyedBbox: statedBbox ?? (yield* stage(1, 1, cutExtentOf(outlines))),
  }
}

/**
 * Reads OSM XML, Overpass JSON or GeoJSON without holding up the screen.
 * @param {string} text
 * @param {object} [options] `onProgress` (0 to 1) and `signal`, as for `runInSlices`
 * @returns a promise of `{casters, addresses, spots, buildingCount, treeCount, skipped,
 * heightDoubt, credit, surveyedBbox}`, which rejects with an AreaFileRefusal when the file is of no use
 */
export function readAreaFile(text, options) {
  return runInSlices(readInSteps(text), options)
}
