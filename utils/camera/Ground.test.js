import * as fc from 'fast-check'
import {
  anyCamera,
  anyPosition,
  applyMatrix,
  BERLIN,
  gapPt,
  VIEWPORT,
  viewWith,
} from '../../tests/support/cameras'
import { screenPositionOf } from '../../tests/support/pinhole'
import { anyBetween } from '../../tests/support/random'
import { createLocalFrame } from '../geo/LocalFrame'
import { groundMatrixOf, metresPerPointAt, viewRadiusMOf, visibleBoundsOf } from './Ground'
import { toGround } from './Projection'

test('a scene built 3 km away sits on the map within a quarter of a point', () => {
  const streetCamera = anyCamera.filter(({ zoom }) => zoom >= 17)
  const anyShift = fc.record({ x: anyBetween(-3000, 3000), y: anyBetween(-3000, 3000) })
  const sits = fc.property(streetCamera, anyPosition, anyShift, (camera, position, shift) => {
    const frame = createLocalFrame(createLocalFrame(camera).toLatLon(shift))
    const local = frame.toLocal(toGround(camera, VIEWPORT, position))
    const drawn = applyMatrix(groundMatrixOf(camera, VIEWPORT, frame), local)
    expect(gapPt(drawn, position)).toBeLessThan(0.25)
  })
  fc.assert(sits, { seed: 2, numRuns: 500 })
})

test('the ground matrix agrees with a pinhole camera', () => {
  const { camera } = viewWith({ tiltDeg: 45, headingDeg: 70 })
  const matrix = groundMatrixOf(camera, VIEWPORT, createLocalFrame(BERLIN))
  const expected = screenPositionOf({ eastM: 200, northM: -40 }, camera, VIEWPORT)
  expect(gapPt(applyMatrix(matrix, { x: 200, y: -40 }), expected)).toBeLessThan(0.01)
})

test('a point covers 1.194 m on the equator at zoom 17', () => {
  expect(metresPerPointAt({ lat: 0, zoom: 17 })).toBeCloseTo(40075016.686 / 2 ** 25, 5)
})

test('a view that faces east is longest from west to east', () => {
  const { camera } = viewWith({ lat: 0, headingDeg: 90 })
  const { maxX, maxY } = visibleBoundsOf(camera, VIEWPORT, createLocalFrame(camera))
  expect(maxX / maxY).toBeCloseTo(666 / 390, 1)
})

test('a flat view’s radius is half its diagonal', () => {
  const { camera } = viewWith({ lat: 0 })
  expect(viewRadiusMOf(camera, VIEWPORT)).toBeCloseTo(Math.hypot(195, 333) * 1.1943, 1)
})

test.each([90, -90])('at latitude %d the frame’s origin is drawn in the middle', (lat) => {
  const { camera } = viewWith({ lat })
  const matrix = groundMatrixOf(camera, VIEWPORT, createLocalFrame(camera))
  expect(gapPt(applyMatrix(matrix, { x: 0, y: 0 }), { x: 195, y: 333 })).toBeLessThan(0.01)
})
