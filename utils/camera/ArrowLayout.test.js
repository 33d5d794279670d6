import * as fc from 'fast-check'
import { anyCamera, VIEWPORT } from '../../tests/support/cameras'
import { anyBetween } from '../../tests/support/random'
import { layOutArrows } from './ArrowLayout'

function tipOf(bearingDeg, angles) {
  return layOutArrows([{ bearingDeg }], { headingDeg: 0, tiltDeg: 0, ...angles }, VIEWPORT)[0].tip
}

const screenBearingDegOf = ({ x, y }) => (Math.atan2(x, -y) * 180) / Math.PI

test('an arrow to the east points right on a map with north up', () => {
  expect(screenBearingDegOf(tipOf(90))).toBeCloseTo(90)
})

test('an arrow to the east points up on a map that faces east', () => {
  expect(screenBearingDegOf(tipOf(90, { headingDeg: 90 }))).toBeCloseTo(0)
})

test('an arrow lies on the tilted ground: north-east flattens to 54.7° at a tilt of 45°', () => {
  expect(screenBearingDegOf(tipOf(45, { tiltDeg: 45 }))).toBeCloseTo(54.7, 1)
})

test('no two labels ever overlap', () => {
  const anyArrow = fc.record({ bearingDeg: anyBetween(0, 360) })
  const areApart = (a, b) => Math.abs(a.x - b.x) >= 60 || Math.abs(a.y - b.y) >= 20
  const apart = fc.property(fc.tuple(anyArrow, anyArrow, anyArrow), anyCamera, (arrows, camera) => {
    const [a, b, c] = layOutArrows(arrows, camera, VIEWPORT).map((arrow) => arrow.labelCenter)
    return areApart(a, b) && areApart(b, c) && areApart(a, c)
  })
  fc.assert(apart, { seed: 6, numRuns: 1000 })
})
