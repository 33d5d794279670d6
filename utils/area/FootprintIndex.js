import Flatbush from 'flatbush'
import { bboxOf } from '../geo/Bbox'
import { forEachInSteps } from './Steps'

/** Indexes items that have a `footprint`. Gives `footprint => the items whose boxes meet its box`. */
export function* indexFootprints(items) {
  if (items.length === 0) return () => []
  const index = new Flatbush(items.length)
  yield* forEachInSteps(items, ({ footprint }) => {
    const { west, south, east, north } = bboxOf(footprint[0])
    index.add(west, south, east, north)
  })
  index.finish()
  return (footprint) => {
    const { west, south, east, north } = bboxOf(footprint[0])
    return index.search(west, south, east, north).map((found) => items[found])
  }
}
