import * as fc from 'fast-check'
import { anyCamera, anyPosition, gapPt, VIEWPORT, viewWith } from '../../tests/support/cameras'
import { farEdgeYOf, toGround, toScreen } from './Projection'

test('screen to ground to screen returns within half a point, also across longitude 180', () => {
  const returns = fc.property(anyCamera, anyPosition, (camera, position) => {
    const back = toScreen(camera, VIEWPORT, toGround(camera, VIEWPORT, position))
    expect(gapPt(back, position)).toBeLessThan(0.5)
  })
  fc.assert(returns, { seed: 1, numRuns: 2000 })
})

test('Chicago lies on pixel 525, 761 of the Web Mercator world at zoom 3', () => {
  const wholeWorld = { widthPt: 2048, heightPt: 2048, focalLengthPt: 3000 }
  const { camera } = viewWith({ lat: 0, lon: 0, zoom: 3 })
  const { x, y } = toScreen(camera, wholeWorld, { lat: 41.85, lon: -87.65 })
  expect([Math.floor(x), Math.floor(y)]).toEqual([525, 761])
})

test('the ground east of longitude 180 has a western longitude', () => {
  const { camera } = viewWith({ lon: 180 })
  expect(toGround(camera, VIEWPORT, { x: 300, y: 333 }).lon).toBeCloseTo(-179.9989, 4)
})

test('a point behind a tilted camera has no place on screen', () => {
  const { camera } = viewWith({ tiltDeg: 55 })
  expect(toScreen(camera, VIEWPORT, { lat: 52.5, lon: 13.4 })).toBeNull()
})

test('a point in the far distance has no place on screen', () => {
  const { camera } = viewWith({ tiltDeg: 55 })
  expect(toScreen(camera, VIEWPORT, { lat: 52.6, lon: 13.4 })).toBeNull()
})

describe('under a lens wide enough to see the horizon', () => {
  const { camera } = viewWith({ tiltDeg: 45 })
  const wide = { ...VIEWPORT, focalLengthPt: 200 }
  const horizonY = 333 - 200

  test('drawing ends below the horizon', () => {
    expect(farEdgeYOf(camera, wide)).toBeGreaterThan(horizonY)
  })

  test('a touch on the sky means the ground ahead, not the ground behind', () => {
    expect(toGround(camera, wide, { x: 195, y: horizonY - 50 }).lat).toBeGreaterThan(camera.lat)
  })
})
