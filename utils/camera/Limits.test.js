import { viewWith } from '../../tests/support/cameras'
import { limitCamera } from './Limits'

const limited = (fields) => limitCamera(viewWith(fields).camera)

// Google's limits, from the documentation of its Android SDK.
test.each([
  [5, 30],
  [10, 30],
  [12, 37.5],
  [14, 45],
  [15.5, 67.5],
  [20, 67.5],
])('at zoom %d the tilt stays within Google’s %d°', (zoom, googleLimitDeg) => {
  expect(limited({ zoom, tiltDeg: 90 }).tiltDeg).toBeLessThanOrEqual(googleLimitDeg)
})

test('at street zoom the tilt stops at 55°', () => {
  expect(limited({ zoom: 17, tiltDeg: 90 }).tiltDeg).toBe(55)
})

test('the zoom stays between 2 and 20', () => {
  expect([limited({ zoom: -3 }).zoom, limited({ zoom: 99 }).zoom]).toEqual([2, 20])
})

test('heading and longitude wrap round', () => {
  expect(limited({ headingDeg: -10, lon: 190 })).toMatchObject({ headingDeg: 350, lon: -170 })
})
