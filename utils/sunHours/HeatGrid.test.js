import { boxCaster } from '../../tests/support/casters'
import { REFERENCE_CENTER as center, referenceCasters } from '../../tests/support/referenceScene'
import { bboxContains } from '../geo/Bbox'
import { bboxAround } from '../geo/Distance'
import { runToEnd } from '../jobs/Slices'
import { coverageAt } from '../shadow/Coverage'
import { buildScene } from '../shadow/Scene'
import { applyStructures } from '../shadow/Structures'
import { surfaceAt } from '../shadow/Surface'
import { cellCenterOf } from './Cells'
import { buildGridInSteps } from './HeatGrid'

const HELSINKI = buildScene(referenceCasters, center)
const PHONE_VIEW = { minX: -195, minY: -320, maxX: 190, maxY: 320 }

const gridOf = (scene, bounds) => runToEnd(buildGridInSteps(scene, bounds))
const centersOf = (grid) =>
  grid.roofs.map((_, cell) => HELSINKI.frame.toLatLon(cellCenterOf(grid, cell)))

test('lays 64 square cells along the longer side, and enough to hold the shorter', () => {
  expect(gridOf(HELSINKI, PHONE_VIEW)).toMatchObject({
    cellM: 10,
    columns: 39,
    rows: 64,
    minX: -197.5,
    minY: -320,
  })
})

test('notes the roof under each cell’s centre', () => {
  const grid = gridOf(HELSINKI, PHONE_VIEW)
  const idOf = (roof) => roof?.caster.id

  expect(grid.roofs.map(idOf)).toEqual(
    centersOf(grid).map((point) => idOf(surfaceAt(HELSINKI, point).roof))
  )
})

test('covers the same cells as the badge at the edge of the data', () => {
  const grid = gridOf(HELSINKI, { minX: 0, minY: -600, maxX: 730, maxY: 600 })
  const expected = centersOf(grid).map((point) => coverageAt(HELSINKI, point) === 'data')

  expect(new Set(expected)).toEqual(new Set([true, false]))
  expect(Array.from(grid.isCovered, Boolean)).toEqual(expected)
})

test('covers no cell past the cut edge of an area', () => {
  const surveyedBbox = bboxAround(center, 80)
  const grid = gridOf(buildScene([boxCaster({ center, surveyedBbox })], center), PHONE_VIEW)
  const expected = centersOf(grid).map((point) => bboxContains(surveyedBbox, point))

  expect(Array.from(grid.isCovered, Boolean)).toEqual(expected)
})

test('a drawing covers the cells that a building in its place would', () => {
  const building = boxCaster({ center })
  const vertices = building.footprint[0].slice(1).map(([lon, lat]) => ({ lat, lon }))
  const drawn = applyStructures(buildScene([], center), [{ id: 'drawn', vertices, heightM: 10 }])

  expect(gridOf(drawn, PHONE_VIEW).isCovered).toEqual(
    gridOf(buildScene([building], center), PHONE_VIEW).isCovered
  )
})
