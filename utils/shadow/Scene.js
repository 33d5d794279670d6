// A scene is the casters around a place, projected once into local metres. Neighbours are kept in
// groups, each with the box and the height that hold all its prisms, so that a search can pass
// over a whole city block with one test.

import { boundsOfBbox, boundsOverlap, EVERYWHERE } from '../geo/Bounds'
import { createLocalFrame } from '../geo/LocalFrame'
import { runToEnd } from '../jobs/Slices'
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

/** Whether two boxes in degrees are equal, or both missing. */
function isSameBbox(a, b) {
  return (
    a?.west === b?.west && a?.south === b?.south && a?.east === b?.east && a?.north === b?.north
  )
}

function* groupInSteps(prisms) {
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

/** `buildScene` as a job for `runInSlices`. */
export function* buildSceneInSteps(casters, origin) {
  const frame = createLocalFrame(origin)
  const prisms = []
  const areas = []
  for (const caster of casters) {
    const prism = toPrism(caster, frame)
    prisms.push(prism)
    const area = areas.find(({ bbox }) => isSameBbox(bbox, caster.surveyedBbox))
    if (area) area.prisms.push(prism)
    else areas.push({ bbox: caster.surveyedBbox, prisms: [prism] })
    yield
  }
  const surveys = []
  for (const area of areas) {
    const bounds = area.bbox ? boundsOfBbox(area.bbox, frame) : EVERYWHERE
    surveys.push({ coverage: 'data', bounds, groups: yield* groupInSteps(area.prisms) })
  }
  const groups = surveys.flatMap((survey) => survey.groups)
  return { origin: frame.origin, frame, prisms, groups, mappedGroups: groups, surveys }
}

/**
 * The casters in local metres about `origin`.
 * @returns `{origin, frame, prisms, groups, mappedGroups, surveys}`. `prisms` and `groups` are what
 *   casts, `mappedGroups` the data before `applyStructures`, and `surveys` are for Coverage.js.
 */
export function buildScene(casters, origin) {
  return runToEnd(buildSceneInSteps(casters, origin))
}

/** The prisms of these groups whose boxes overlap `bounds`. */
export function prismsIn(groups, bounds) {
  const isInBounds = (box) => boundsOverlap(box, bounds)
  return groups.filter(isInBounds).flatMap((group) => group.prisms.filter(isInBounds))
}
