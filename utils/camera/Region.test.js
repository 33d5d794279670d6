import { BERLIN, viewWith } from '../../tests/support/cameras'
import { createLocalFrame } from '../geo/LocalFrame'
import { createRegionTracker } from './Region'

const FRAME = createLocalFrame(BERLIN)

/** The regions before and after the camera changes. */
function regionsAcross(change) {
  const regionFor = createRegionTracker(FRAME)
  return [regionFor(viewWith({})), regionFor(viewWith(change))]
}

test('a short pan keeps the region', () => {
  const [before, after] = regionsAcross(FRAME.toLatLon({ x: 50, y: 0 }))
  expect(after).toBe(before)
})

test('a long pan gets a region round the new view', () => {
  const [, { bounds }] = regionsAcross(FRAME.toLatLon({ x: 500, y: 0 }))
  expect((bounds.minX + bounds.maxX) / 2).toBeCloseTo(500)
})

test('zooming in a level gets a region twice as fine', () => {
  const [before, after] = regionsAcross({ zoom: 18 })
  expect(before.metresPerPoint / after.metresPerPoint).toBeCloseTo(2)
})

test('a whole city in view has no region', () => {
  expect(regionsAcross({ zoom: 12 })[1]).toBeNull()
})
