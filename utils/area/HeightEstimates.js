// Buildings of a like size that stand near each other tend to be of a like height.

import Flatbush from 'flatbush'
import { toRadians } from '../geo/Angles'
import { forEachInSteps } from '../jobs/Steps'
import { medianOf } from '../math/Median'
import { sampleOf } from '../math/Sample'

const NEIGHBOUR_COUNT = 7
// With fewer, one tower would set the median.
const MIN_NEIGHBOUR_COUNT = 3
const MAX_AREA_RATIO = 2
// Ends the search round a building that has no like, which would otherwise cross the whole file.
const MAX_CANDIDATES = 1000
// Flatbush sorts all of its items in one call, which for more would hold up the screen.
const MAX_KNOWN_COUNT = 20_000

const DEFAULT_HEIGHT_M = 10
const TYPES_BY_HEIGHT_M = [
  [3, ['carport', 'garage', 'garages', 'greenhouse', 'hut', 'kiosk', 'service', 'shed', 'toilets']],
  [4, ['bungalow', 'cabin', 'roof']],
  [7, ['barn', 'detached', 'farm', 'house', 'retail', 'semidetached_house', 'supermarket']],
  [8, ['industrial', 'terrace', 'warehouse']],
  [15, ['apartments', 'dormitory', 'hospital', 'hotel', 'office']],
  [20, ['cathedral', 'church']],
]

function defaultHeightOf({ type }) {
  const [heightM = DEFAULT_HEIGHT_M] =
    TYPES_BY_HEIGHT_M.find(([, types]) => types.includes(type)) ?? []
  return { heightM, heightFrom: 'default' }
}

const isAlike = (first, second) =>
  first.areaM2 <= second.areaM2 * MAX_AREA_RATIO && second.areaM2 <= first.areaM2 * MAX_AREA_RATIO

/**
 * Learns from the outlines `{middle, areaM2, type, height}` whose height is known.
 * @returns `outline => {heightM, heightFrom}`
 */
export function* createHeightEstimator(outlines) {
  const withHeight = outlines.filter(({ height }) => height)
  const known = sampleOf(withHeight, MAX_KNOWN_COUNT)
  if (known.length < MIN_NEIGHBOUR_COUNT) return defaultHeightOf

  const narrowing = Math.cos(toRadians(known[0].middle.lat))
  const index = new Flatbush(known.length)
  yield* forEachInSteps(known, ({ middle }) => index.add(middle.lon * narrowing, middle.lat))
  index.finish()

  return (outline) => {
    let candidateCount = 0
    const endsSearch = (found) =>
      ++candidateCount > MAX_CANDIDATES || isAlike(known[found], outline)
    const { lat, lon } = outline.middle
    const heightsM = index
      .neighbors(lon * narrowing, lat, NEIGHBOUR_COUNT, Infinity, endsSearch)
      .filter((found) => isAlike(known[found], outline))
      .map((found) => known[found].height.heightM)
    if (heightsM.length < MIN_NEIGHBOUR_COUNT) return defaultHeightOf(outline)
    return { heightM: medianOf(heightsM), heightFrom: 'neighbours' }
  }
}
