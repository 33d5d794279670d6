// A scene is the casters around a place, projected once into local metres. Neighbours are kept in
// groups, each with the box and the height that hold all its prisms, so that a search can pass
// over a whole city block with one test.

import { createLocalFrame } from '../geo/LocalFrame'
import { runToEnd } from '../jobs/Slices'
import { boundsOverlap } from './Bounds'
import { toPrism } from './Prism'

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

/** `buildScene` as a job for `runInSlices`. */
export function* buildSceneInSteps(casters, origin) {
  const frame = createLocalFrame(origin)
  const prisms = []
  const prismsBySquare = new Map()
  for (const caster of casters) {
    const prism = toPrism(caster, frame)
    const square = `${Math.floor(prism.minX / GROUP_SIZE_M)} ${Math.floor(prism.minY / GROUP_SIZE_M)}`
    if (!prismsBySquare.has(square)) prismsBySquare.set(square, [])
    prismsBySquare.get(square).push(prism)
    prisms.push(prism)
    yield
  }
  const groups = []
  for (const neighbours of prismsBySquare.values()) {
    groups.push(groupOf(neighbours))
    yield
  }
  return { origin: frame.origin, frame, prisms, groups, mappedGroups: groups, drawnGroups: [] }
}

/**
 * The casters in local metres about `origin`.
 * @returns `{origin, frame, prisms, groups}`, which is what casts, and `mappedGroups` and
 *   `drawnGroups`: the data as it came, and the drawings that `applyStructures` adds
 */
export function buildScene(casters, origin) {
  return runToEnd(buildSceneInSteps(casters, origin))
}

/** The prisms of these groups whose boxes overlap `bounds`. */
export function prismsIn(groups, bounds) {
  const isInBounds = (box) => boundsOverlap(box, bounds)
  return groups.filter(isInBounds).flatMap((group) => group.prisms.filter(isInBounds))
}
