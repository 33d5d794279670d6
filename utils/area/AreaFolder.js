// An area as it is kept, bundled or added: a folder with a record, tiles, and pages of names.

import * as v from 'valibot'
import { bboxOf } from '../geo/Bbox'
import { stage } from '../jobs/Steps'
import { checksumOf } from './Checksum'
import { findOpenSpot } from './OpenSpot'
import { cutIntoTiles } from './Tiles'

const AREA_FORMAT = 1
const NAMES_PER_PAGE = 2000

export const RECORD_FILE = 'area.json'

const count = v.pipe(v.number(), v.integer(), v.minValue(0))
const bbox = v.object({ west: v.number(), south: v.number(), east: v.number(), north: v.number() })
const recordSchema = v.object({
  format: v.literal(AREA_FORMAT),
  area: v.object({
    id: v.string(),
    name: v.string(),
    center: v.object({ lat: v.number(), lon: v.number() }),
    bbox,
    surveyedBbox: v.optional(bbox),
    buildingCount: count,
    treeCount: count,
    estimatedShare: v.number(),
    sizeBytes: count,
    credit: v.nullable(v.string()),
  }),
  tiles: v.array(v.object({ file: v.string(), bbox })),
  nameFiles: v.array(v.string()),
})

/** The record in a RECORD_FILE's text. Throws if it is damaged or in another format. */
export function parseRecord(text) {
  return v.parse(recordSchema, JSON.parse(text))
}

function pagesOfNames({ addresses, spots }) {
  const length = Math.ceil(Math.max(addresses.length, spots.length) / NAMES_PER_PAGE)
  return Array.from({ length }, (_, page) => {
    const range = [page * NAMES_PER_PAGE, (page + 1) * NAMES_PER_PAGE]
    return { addresses: addresses.slice(...range), spots: spots.slice(...range) }
  })
}

function* toFiles(prefix, contents) {
  const files = []
  for (const content of contents) {
    const text = JSON.stringify(content)
    files.push({ name: `${prefix}-${files.length}.json`, text, checksum: checksumOf(text) })
    yield files.length / contents.length
  }
  return files
}

const cornersOf = ({ bbox: { west, south, east, north } }) => [
  [west, south],
  [east, north],
]

/**
 * Lays out what `readAreaFile` found. The same content always gets the same id.
 * @param {object} details the area's `name`, and any other field of it to set
 * @returns `{record, files: [{name, text}]}`, the record's own file included
 */
export function* layOutArea(content, details) {
  const { casters, buildingCount, treeCount, credit, surveyedBbox } = content
  const tiles = yield* stage(0, 0.5, cutIntoTiles(casters))
  const center = yield* stage(0.5, 0.55, findOpenSpot(tiles, surveyedBbox))
  const tileRows = tiles.map(({ rows }) => rows)
  const tileFiles = yield* stage(0.55, 0.85, toFiles('tile', tileRows))
  const nameFiles = yield* stage(0.85, 1, toFiles('names', pagesOfNames(content)))
  const files = [...tileFiles, ...nameFiles]
  const estimated = casters.filter(({ heightFrom }) => heightFrom !== 'measured')
  const record = {
    format: AREA_FORMAT,
    area: {
      id: checksumOf(files.map(({ checksum }) => checksum).join()),
      center,
      bbox: bboxOf(tiles.flatMap(cornersOf)),
      surveyedBbox,
      buildingCount,
      treeCount,
      estimatedShare: estimated.length / casters.length,
      sizeBytes: files.reduce((total, { text }) => total + text.length, 0),
      credit,
      ...details,
    },
    tiles: tiles.map((tile, index) => ({ file: tileFiles[index].name, bbox: tile.bbox })),
    nameFiles: nameFiles.map(({ name }) => name),
  }
  return { record, files: [...files, { name: RECORD_FILE, text: JSON.stringify(record) }] }
}
