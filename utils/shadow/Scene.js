// A scene is the casters around a place, projected once into local metres.

import { boundsOfBbox, EVERYWHERE } from '../geo/Bounds'
import { createLocalFrame } from '../geo/LocalFrame'
import { runToEnd } from '../jobs/Slices'
import { groupInSteps } from './Groups'
import { toPrism } from './Prism'

/** Whether two boxes in degrees are equal, or both missing. */
function isSameBbox(a, b) {
  return (
    a?.west === b?.west && a?.south === b?.south && a?.east === b?.east && a?.north === b?.north
  )
}

/** `buildScene` as a job for `runInSlices`. */
export function* buildSceneInSteps(casters, origin) {
  const frame = createLocalFrame(origin)
  const areas = []
  for (const caster of casters) {
    const prism = toPrism(caster, frame)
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
  return { origin: frame.origin, frame, groups, mappedGroups: groups, surveys }
}

/**
 * The casters in local metres about `origin`.
 * @returns `{origin, frame, groups, mappedGroups, surveys}`. `groups` hold the prisms that cast,
 *   `mappedGroups` those before `applyStructures`, and `surveys` are explained in Coverage.js.
 */
export function buildScene(casters, origin) {
  return runToEnd(buildSceneInSteps(casters, origin))
}
