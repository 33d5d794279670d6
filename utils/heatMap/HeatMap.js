// A heat map is made from a request `{period, point, areas, structures, scene, bounds,
// metresPerPoint}`, and keeps it, so that its legend and its figures always speak of what it shows.

import { boundsContain } from '../geo/Bounds'
import { coverageAt } from '../shadow/Coverage'
import { surfaceAt } from '../shadow/Surface'
import { gridHoursInSteps } from '../sunHours/GridHours'
import { buildGridInSteps } from '../sunHours/HeatGrid'
import { sunHoursAt } from '../sunHours/PointHours'
import { openSkyHours } from '../sunHours/SunSteps'
import { buildAtlasInSteps } from './Atlas'
import { traceBuildingsInSteps } from './Buildings'
import { isSamePeriod, sunStepsOf } from './Period'

const SIDES = ['minX', 'minY', 'maxX', 'maxY']
// Google rounds the camera that it is given, which is no reason to start again.
const SAME_VIEW_WITHIN_M = 1

/**
 * A job that returns the heat map `{request, steps, grid, atlas, buildings, hours, mostHours, isFinal}`.
 * It yields `{share, early}`: how much is done, and the latest early heat map or null.
 */
export function* heatMapInSteps(request) {
  const { period, point, scene, bounds, metresPerPoint } = request
  const steps = sunStepsOf(period, point)
  yield
  const grid = yield* buildGridInSteps(scene, bounds)
  const atlas = yield* buildAtlasInSteps(scene, grid)
  const buildings = yield* traceBuildingsInSteps(scene, grid, metresPerPoint)
  const base = { request, steps, grid, atlas, buildings, mostHours: openSkyHours(steps) }

  const counting = gridHoursInSteps(scene, grid, steps)
  let early = null
  let step = counting.next()
  while (!step.done) {
    const { share, hours } = step.value
    if (hours && hours !== early?.hours) early = { ...base, hours, isFinal: false }
    yield { share, early }
    step = counting.next()
  }
  return { ...base, hours: step.value, isFinal: true }
}

/** Names the areas and structures that cast, in a way that changes only when one of them does. */
function sourcesOf({ areas, structures }) {
  const versions = structures.map(({ id, updatedAt }) => `${id} ${updatedAt}`)
  return [...areas.map(({ id }) => id), ...versions].join()
}

/**
 * How a heat map falls short of a request: 'outdated' when its figures would differ, 'moved' when
 * they are right but for other ground than the view's, and null when it is current.
 */
export function stalenessOf({ request: made }, wanted) {
  if (!isSamePeriod(made.period, wanted.period) || sourcesOf(made) !== sourcesOf(wanted)) {
    return 'outdated'
  }
  const isSameSide = (side) =>
    Math.abs(made.bounds[side] - wanted.bounds[side]) <= SAME_VIEW_WITHIN_M
  const { lat, lon } = made.scene.origin
  const isSameOrigin = lat === wanted.scene?.origin.lat && lon === wanted.scene.origin.lon
  return isSameOrigin && SIDES.every(isSameSide) ? null : 'moved'
}

function isOnHeatMap({ request: { scene }, grid }, point) {
  return boundsContain(grid, scene.frame.toLocal(point))
}

/** False off the heat map, and on its uncovered ground. */
export function hasHoursAt(heatMap, point) {
  return isOnHeatMap(heatMap, point) && coverageAt(heatMap.request.scene, point) !== 'none'
}

/**
 * The figure for exactly this point, not for its cell; null off the heat map.
 * @returns `{point, surface, hours, yearHours}`. `hours` is null on uncovered ground, and only the
 *   annual map has `yearHours`.
 */
export function figureAt(heatMap, point) {
  const { steps } = heatMap
  const { scene } = heatMap.request
  if (!isOnHeatMap(heatMap, point)) return null
  if (!hasHoursAt(heatMap, point)) return { point, hours: null }
  const hours = sunHoursAt(scene, point, steps)
  const yearHours = steps.daysInYear ? hours * steps.daysInYear : null
  return { point, surface: surfaceAt(scene, point).kind, hours, yearHours }
}
