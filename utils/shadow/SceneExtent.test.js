import * as fc from 'fast-check'
import { anyBetween } from '../../tests/support/random'
import { bboxContains } from '../geo/Bbox'
import { createLocalFrame } from '../geo/LocalFrame'
import { sceneExtentAround } from './SceneExtent'

test('holds all the ground within 2 km of the view, anywhere on Earth', () => {
  const anyPoint = fc.record({
    lat: fc.oneof(anyBetween(-90, 90), fc.constantFrom(-90, 90)),
    lon: fc.oneof(anyBetween(-180, 180), fc.constantFrom(-180, 180)),
  })
  const holds = (point, viewRadiusM, angleRad) => {
    const farM = viewRadiusM + 2000
    const offset = { x: farM * Math.cos(angleRad), y: farM * Math.sin(angleRad) }
    const farthest = createLocalFrame(point).toLatLon(offset)
    return bboxContains(sceneExtentAround(point, viewRadiusM).bbox, farthest)
  }
  const anyRadiusM = fc.constantFrom(0, 1000, 1001, 3000)
  const anyAngleRad = anyBetween(0, 2 * Math.PI)
  fc.assert(fc.property(anyPoint, anyRadiusM, anyAngleRad, holds), { seed: 3, numRuns: 2000 })
})

test('a point keeps its origin at every zoom', () => {
  const point = { lat: 52.5188, lon: 13.3999 }

  expect(sceneExtentAround(point, 4000).origin).toEqual(sceneExtentAround(point, 0).origin)
})

test('a short pan keeps the extent', () => {
  expect(sceneExtentAround({ lat: 52.521, lon: 13.402 }, 300)).toEqual(
    sceneExtentAround({ lat: 52.5188, lon: 13.3999 }, 300)
  )
})
