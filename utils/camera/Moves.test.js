import * as fc from 'fast-check'
import { anyCamera, anyPosition, gapPt, VIEWPORT, viewWith } from '../../tests/support/cameras'
import { anyBetween } from '../../tests/support/random'
import { panBetween, turnAbout, zoomAbout } from './Moves'
import { toGround, toScreen } from './Projection'

/** Where the ground that was at `position` shows after a move. */
function positionAfter(move, camera, position, amount) {
  const moved = move({ camera, viewport: VIEWPORT }, position, amount)
  return toScreen(moved, VIEWPORT, toGround(camera, VIEWPORT, position))
}

test('a pan carries the ground along with the finger', () => {
  const carries = fc.property(anyCamera, anyPosition, anyPosition, (camera, from, to) => {
    expect(gapPt(positionAfter(panBetween, camera, from, to), to)).toBeLessThan(0.01)
  })
  fc.assert(carries, { seed: 3 })
})

test('a zoom keeps the ground under the fingers, also at its limits', () => {
  const keeps = fc.property(anyCamera, anyPosition, anyBetween(-1, 3), (camera, focus, levels) => {
    expect(gapPt(positionAfter(zoomAbout, camera, focus, levels), focus)).toBeLessThan(0.01)
  })
  fc.assert(keeps, { seed: 4 })
})

test('a turn keeps the ground under the fingers', () => {
  const keeps = fc.property(
    anyCamera,
    anyPosition,
    anyBetween(-90, 90),
    (camera, pivot, turnDeg) => {
      expect(gapPt(positionAfter(turnAbout, camera, pivot, turnDeg), pivot)).toBeLessThan(0.01)
    }
  )
  fc.assert(keeps, { seed: 5 })
})

test('a pan stops with the top of the world at the top of the screen', () => {
  const camera = panBetween(viewWith({ zoom: 2 }), { x: 195, y: 0 }, { x: 195, y: 666 })
  expect(toScreen(camera, VIEWPORT, { lat: 90, lon: camera.lon }).y).toBeCloseTo(0)
})
