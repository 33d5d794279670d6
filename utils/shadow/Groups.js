// Neighbouring prisms are kept in groups, each with the box and the height that hold them all, so
// that a search can pass over a whole city block with one test.

import { boundsOverlap } from '../geo/Bounds'

// About a city block: tens of prisms to a group, and a thousand or so groups to a full scene.
const GROUP_SIZE_M = 100

/** Prisms as a group: `{prisms, heightM, minX, minY, maxX, maxY}`. */
export function groupOf(prisms) {
  const { heightM, minX, minY, maxX, maxY } = prisms[0]
  const group = { prisms, heightM, minX, minY, maxX, maxY }
  prisms.forEach((prism) => {
    if (prism.heightM > group.heightM) group.heightM = prism.heightM
    if (prism.minX < group.minX) group.minX = prism.minX
    if (prism.minY < group.minY) group.minY = prism.minY
    if (prism.maxX > group.maxX) group.maxX = prism.maxX
    if (prism.maxY > group.maxY) group.maxY = prism.maxY
  })
  return group
}

/** A job that sorts prisms into groups. */
export function* groupInSteps(prisms) {
  const prismsBySquare = new Map()
  for (const prism of prisms) {
    const column = Math.floor(prism.minX / GROUP_SIZE_M)
    const row = Math.floor(prism.minY / GROUP_SIZE_M)
    const square = `${column} ${row}`
    if (!prismsBySquare.has(square)) prismsBySquare.set(square, [])
    prismsBySquare.get(square).push(prism)
    yield
  }
  return Array.from(prismsBySquare.values(), groupOf)
}

/** The prisms of these groups whose boxes overlap `bounds`. */
export function prismsIn(groups, bounds) {
  const isInBounds = (box) => boundsOverlap(box, bounds)
  return groups.filter(isInBounds).flatMap((group) => group.prisms.filter(isInBounds))
}
