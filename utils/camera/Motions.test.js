import { gapPt, VIEWPORT, viewWith } from '../../tests/support/cameras'
import { flightTo, glideFrom } from './Motions'
import { toScreen } from './Projection'

const TOKYO = { lat: 35.68, lon: 139.69 }

const flightBetween = (from, to) => flightTo(viewWith(from), viewWith(to).camera)

test('a long flight rises until both ends could be seen', () => {
  expect(flightBetween({}, TOKYO).cameraAt(0.5).zoom).toBeLessThan(3)
})

test('a flight comes down on its destination', () => {
  const camera = flightBetween({}, TOKYO).cameraAt(1)
  expect(gapPt(toScreen(camera, VIEWPORT, TOKYO), { x: 195, y: 333 })).toBeLessThan(1)
})

test('a flight crosses longitude 180 rather than going round the world', () => {
  expect(Math.abs(flightBetween({ lon: 179 }, { lon: -179 }).cameraAt(0.5).lon)).toBeCloseTo(180)
})

test('a flight turns the short way to its heading', () => {
  expect(flightBetween({ headingDeg: 340 }, {}).cameraAt(0.5).headingDeg).toBeCloseTo(350)
})

test('a change of tilt passes through the angles between, on the spot', () => {
  expect(flightBetween({}, { tiltDeg: 50 }).cameraAt(0.5)).toMatchObject({
    lat: expect.closeTo(52.52, 9),
    zoom: 17,
    tiltDeg: 25,
  })
})

test('a glide starts at the finger’s speed', () => {
  const view = viewWith({})
  const glide = glideFrom(view, { x: 1000, y: 0 })
  const afterOneMs = glide.cameraAt(1 / glide.durationMs)
  expect(toScreen(afterOneMs, VIEWPORT, view.camera).x - 195).toBeCloseTo(1, 2)
})
