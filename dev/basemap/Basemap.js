// Chooses what the stand-in map shows for a camera. Its data is read, and each picture recorded,
// when first needed. There are only a few dozen pictures in all, so they are kept.

import { createPicture } from '@shopify/react-native-skia'
import { groundMatrixOf, metresPerPointAt } from '../../utils/camera/Ground'
import { toWorld, worldSizePtAt } from '../../utils/camera/Mercator'
import { chainMatrices, mapMatrixOf } from '../../utils/camera/Projection'
import { distanceBetweenM } from '../../utils/geo/Distance'
import { createLocalFrame } from '../../utils/geo/LocalFrame'
import { paintArea, paintWorld } from './Painting'
import { basemapColors } from './style'

// Any closer, and the coarse outline would put harbour towns in the sea.
const WORLD_UP_TO_ZOOM = 9
const AREA_WITHIN_M = 50000

export const BARE_LAND = {
  background: basemapColors.land,
  picture: createPicture(() => {}),
  matrix: [1, 0, 0, 0, 1, 0, 0, 0, 1],
}

const pictures = {}

function worldView(camera, viewport) {
  const sizePt = worldSizePtAt(camera.zoom)
  const { x, y } = toWorld(camera)
  const degreesToOffset = [sizePt / 360, 0, -x * sizePt, 0, sizePt / 360, -y * sizePt, 0, 0, 1]
  pictures.world ??= paintWorld(require('./data/world.json').countries)
  return {
    background: basemapColors.water,
    picture: pictures.world,
    matrix: chainMatrices(degreesToOffset, mapMatrixOf(camera, viewport)),
  }
}

function areaView(area, camera, viewport) {
  // A picture for each half zoom keeps the street names close to one size.
  const zoom = Math.round(camera.zoom * 2) / 2
  const key = `${area.origin.lat} ${zoom}`
  pictures[key] ??= paintArea(area, { zoom, metresPerPt: metresPerPointAt({ ...camera, zoom }) })
  return {
    background: basemapColors.land,
    picture: pictures[key],
    matrix: groundMatrixOf(camera, viewport, createLocalFrame(area.origin)),
  }
}

/** `{background, picture, matrix}`: a colour, and what to draw over it with which matrix. */
export function basemapViewOf(camera, viewport) {
  if (camera.zoom <= WORLD_UP_TO_ZOOM) return worldView(camera, viewport)
  const { areas } = require('./data/streets.json')
  const area = areas.find(({ origin }) => distanceBetweenM(origin, camera) < AREA_WITHIN_M)
  return area ? areaView(area, camera, viewport) : BARE_LAND
}
