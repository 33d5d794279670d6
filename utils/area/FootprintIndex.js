import Flatbush from 'flatbush'
import { bboxOf } from '../geo/Bbox'

// Flatbush sorts all of its items in one call, which for more would hold up the screen.
const ITEMS_PER_INDEX = 1000

function indexAtOnce(items) {
  const index = new Flatbush(items.length)
  for (const { footprint } of items) {
    const { west, south, east, north } = bboxOf(footprint[0])
    index.add(west, south, east, north)
  }
  index.finish()
  return ({ west, south, east, north }) =>
    index.search(west, south, east, north).map((found) => items[found])
}

/** Indexes items that have a `footprint`. Gives `footprint => the items whose boxes meet its box`. */
export function* indexFootprints(items) {
  const searches = []
  for (let start = 0; start < items.length; start += ITEMS_PER_INDEX) {
    searches.push(indexAtOnce(items.slice(start, start + ITEMS_PER_INDEX)))
    yield start / items.length
  }
  return (footprint) => {
    const bbox = bboxOf(footprint[0])
    return searches.flatMap((search) => search(bbox))
  }
}
