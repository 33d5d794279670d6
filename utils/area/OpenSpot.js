import { bboxContains, middleOf } from '../geo/Bbox'
import { distanceBetweenM } from '../geo/Distance'
import { medianOf } from '../math/Median'
import { buildScene } from '../shadow/Scene'
import { surfaceAt } from '../shadow/Surface'
import { decodeTile } from './Tiles'

const CANDIDATE_COUNT = 300
const CANDIDATE_SPACING_M = 6
// Turning by the golden angle spreads the points of a spiral evenly.
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5))
const CLEARANCE_M = 4
const ELBOW_ROOM = [
  [0, 0],
  [CLEARANCE_M, 0],
  [-CLEARANCE_M, 0],
  [0, CLEARANCE_M],
  [0, -CLEARANCE_M],
]

/** The item nearest to the median of the items' points, which a few far-off ones don't move. */
function mostCentral(items, pointOf) {
  const points = items.map(pointOf)
  const median = {
    lat: medianOf(points.map(({ lat }) => lat)),
    lon: medianOf(points.map(({ lon }) => lon)),
  }
  const distancesM = points.map((point) => distanceBetweenM(point, median))
  return items[distancesM.indexOf(Math.min(...distancesM))]
}

function cornerOf({ footprint }) {
  const [lon, lat] = footprint[0][0]
  return { lat, lon }
}

/** A point on open, surveyed ground in the heart of an area, for the map to fly to. */
export function* findOpenSpot(tiles, surveyedBbox) {
  const casters = yield* decodeTile(mostCentral(tiles, ({ bbox }) => middleOf(bbox)).rows)
  const start = cornerOf(mostCentral(casters, cornerOf))
  const scene = buildScene(casters, start)

  function isGround(x, y) {
    const point = scene.frame.toLatLon({ x, y })
    if (surveyedBbox && !bboxContains(surveyedBbox, point)) return false
    return surfaceAt(scene, point).kind === 'ground'
  }

  for (let candidate = 0; candidate < CANDIDATE_COUNT; candidate++) {
    const radiusM = CANDIDATE_SPACING_M * Math.sqrt(candidate)
    const x = radiusM * Math.cos(candidate * GOLDEN_ANGLE_RAD)
    const y = radiusM * Math.sin(candidate * GOLDEN_ANGLE_RAD)
    const isOpen = ELBOW_ROOM.every(([eastM, northM]) => isGround(x + eastM, y + northM))
    if (isOpen) return scene.frame.toLatLon({ x, y })
    yield 1
  }
  return start
}
