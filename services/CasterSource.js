import { mergeCasters } from '../utils/area/Overlap'
import { decodeTile } from '../utils/area/Tiles'
import { bboxesOverlap, bboxOf } from '../utils/geo/Bbox'
import { runInSlices } from '../utils/jobs/Slices'
import { mapInSteps } from '../utils/jobs/Steps'
import { createTurns } from '../utils/jobs/Turns'

// Kept beyond those of the latest load: enough for a pan back, or a saved place in another town.
const SPARE_TILE_COUNT = 64

/**
 * Serves the casters of an AreaLibrary. A caster is the same object for as long as its tile is in
 * memory, and where areas overlap the newest one wins.
 */
export function createCasterSource(areas) {
  // A Map lists its keys in the order that they were set: here, the longest unused comes first.
  const tilesInMemory = new Map()
  const inTurn = createTurns()

  /** An area's tiles in the box as `{key, rows, area}`, with no rows for those in memory. */
  async function readTiles({ area, tiles, readJson }, bbox) {
    const found = []
    for (const { file } of tiles.filter((tile) => bboxesOverlap(bbox, tile.bbox))) {
      const key = `${area.id}/${file}`
      found.push({ key, area, rows: tilesInMemory.has(key) ? null : await readJson(file) })
    }
    return found
  }

  function* openTile({ key, rows, area }) {
    let tile = tilesInMemory.get(key)
    if (!tile) {
      const casters = yield* decodeTile(rows, area.surveyedBbox)
      const bboxes = yield* mapInSteps(casters, ({ footprint }) => bboxOf(footprint[0]))
      tile = { casters, bboxes }
    }
    tilesInMemory.delete(key)
    tilesInMemory.set(key, tile)
    return tile
  }

  function* collectCasters(tilesByArea, bbox) {
    let merged = []
    for (const tiles of tilesByArea) {
      const found = []
      for (const tile of tiles) {
        const { casters, bboxes } = yield* openTile(tile)
        found.push(...casters.filter((_, index) => bboxesOverlap(bbox, bboxes[index])))
        yield
      }
      merged = yield* mergeCasters(merged, found)
    }
    return merged
  }

  async function load(bbox) {
    const folders = await areas.openFolders()
    const tilesByArea = await Promise.all(folders.map((folder) => readTiles(folder, bbox)))
    const casters = await runInSlices(collectCasters(tilesByArea, bbox))
    const keptCount = tilesByArea.flat().length + SPARE_TILE_COUNT
    for (const key of [...tilesInMemory.keys()].slice(0, -keptCount)) tilesInMemory.delete(key)
    return casters
  }

  // Loads take turns, so that two never read the same tile or drop one that the other needs.
  return { load: (bbox) => inTurn(() => load(bbox)) }
}
