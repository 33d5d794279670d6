// The CasterSource's latest answers, kept in AsyncStorage to fall back on when it fails.
// On Android that is one 6 MB database, which refuses every write once full and can't read a big
// row back. So the cache is capped, its rows are small, and it makes room before it writes.

import { bboxContains, middleOf } from '../geo/Bbox'
import { bboxAround } from '../geo/Distance'
import { runInSlices } from '../jobs/Slices'
import { createTurns } from '../jobs/Turns'
import { checksumOf } from './Checksum'
import { cutIntoTiles, decodeTile } from './Tiles'

const CACHE_FORMAT = 1
const INDEX_KEY = 'SHADEHOUR::CASTERS'
const ROW_PREFIX = `${INDEX_KEY}::`
// Rows are ASCII, a byte a character. What is left of 2 MB is for the keys and the index.
const MAX_TOTAL_BYTES = 1_900_000
const MAX_ROW_BYTES = 250_000
const MAX_ANSWERS = 12
// More would not fit, so they aren't worth encoding.
const MAX_CASTERS = 20_000
// Nearer to an answer's edge, shade from beyond it would be missed and read as sunshine.
const EDGE_MARGIN_M = 1000

/** A row is named after its content, so answers that share casters share rows. */
function* rowsOf(casters) {
  const rows = new Map()
  for (const surveyedBbox of new Set(casters.map((caster) => caster.surveyedBbox))) {
    const surveyed = casters.filter((caster) => caster.surveyedBbox === surveyedBbox)
    for (const tile of yield* cutIntoTiles(surveyed)) {
      const text = JSON.stringify({ tile: tile.rows, surveyedBbox })
      rows.set(ROW_PREFIX + checksumOf(text), text)
      yield
    }
  }
  return rows
}

function* castersOf(rowTexts) {
  const casters = []
  for (const text of rowTexts) {
    const { tile, surveyedBbox } = JSON.parse(text)
    casters.push(...(yield* decodeTile(tile, surveyedBbox)))
  }
  return casters
}

const rowSizesOf = (answers) => Object.assign({}, ...answers.map(({ rowSizes }) => rowSizes))

function fits(answers) {
  const sizes = Object.values(rowSizesOf(answers))
  const totalBytes = sizes.reduce((total, size) => total + size, 0)
  return totalBytes <= MAX_TOTAL_BYTES && sizes.every((size) => size <= MAX_ROW_BYTES)
}

function surrounds(bbox, point) {
  const { west, south, east, north } = bboxAround(point, EDGE_MARGIN_M)
  return (
    bboxContains(bbox, { lat: south, lon: west }) && bboxContains(bbox, { lat: north, lon: east })
  )
}

/** None of its methods ever rejects: a cache that fails is only a cache that is empty. */
export function createCasterCache(storage) {
  const inTurn = createTurns()
  const attempt = (task) => inTurn(task).catch(() => null)

  /** `{bbox, rowSizes}` for each answer, newest first. */
  async function readAnswers() {
    const index = JSON.parse(await storage.getItem(INDEX_KEY))
    return index?.format === CACHE_FORMAT ? index.answers : []
  }

  async function storedRowKeys() {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(ROW_PREFIX))
  }

  async function remember(bbox, casters, sliceOptions) {
    if (casters.length === 0 || casters.length > MAX_CASTERS) return
    const rows = await runInSlices(rowsOf(casters), sliceOptions)
    const rowSizes = Object.fromEntries([...rows].map(([key, text]) => [key, text.length]))
    const answers = [{ bbox, rowSizes }]
    if (!fits(answers)) return
    for (const earlier of await readAnswers().catch(() => [])) {
      const isOtherBox = JSON.stringify(earlier.bbox) !== JSON.stringify(bbox)
      const hasRoom = answers.length < MAX_ANSWERS && fits([...answers, earlier])
      if (isOtherBox && hasRoom) answers.push(earlier)
    }

    const storedKeys = await storedRowKeys()
    const wanted = rowSizesOf(answers)
    const unwantedKeys = storedKeys.filter((key) => !(key in wanted))
    if (unwantedKeys.length > 0) await storage.multiRemove(unwantedKeys)
    for (const [key, text] of rows) {
      if (!storedKeys.includes(key)) await storage.setItem(key, text)
    }
    await storage.setItem(INDEX_KEY, JSON.stringify({ format: CACHE_FORMAT, answers }))
  }

  async function recall(bbox) {
    const answer = (await readAnswers()).find((kept) => surrounds(kept.bbox, middleOf(bbox)))
    if (!answer) return null
    const rows = await storage.multiGet(Object.keys(answer.rowSizes))
    const texts = rows.map(([, text]) => text)
    // With a row missing, its buildings' shade would read as sunshine.
    return texts.includes(null) ? null : runInSlices(castersOf(texts))
  }

  const clear = async () => storage.multiRemove([INDEX_KEY, ...(await storedRowKeys())])

  return {
    /** `sliceOptions` are those of `runInSlices`. */
    remember: (bbox, casters, sliceOptions) => attempt(() => remember(bbox, casters, sliceOptions)),
    /** The casters of the latest answer that surrounds the middle of the box, or null. */
    recall: (bbox) => attempt(() => recall(bbox)),
    clear: () => attempt(clear),
  }
}
