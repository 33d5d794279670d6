import { createLocalFrame } from '../geo/LocalFrame'
import { viewOfOutline } from './OutlineView'

const EQUATOR_M = 40075017

function squareOf(sideM, center) {
  const signs = [
    { x: -1, y: -1 },
    { x: 1, y: -1 },
    { x: 1, y: 1 },
    { x: -1, y: 1 },
  ]
  const { toLatLon } = createLocalFrame(center)
  return signs.map(({ x, y }) => toLatLon({ x: (x * sideM) / 2, y: (y * sideM) / 2 }))
}

test('shows a 400 m site 160 points wide', () => {
  const { zoom } = viewOfOutline(squareOf(400, { lat: 0, lon: 0 }))
  expect((400 / EQUATOR_M) * 256 * 2 ** zoom).toBeCloseTo(160, 0)
})

test('keeps some street around a shed', () => {
  expect(viewOfOutline(squareOf(2, { lat: 0, lon: 0 })).zoom).toBe(19)
})

test('centres on an outline across longitude 180', () => {
  const { lon } = viewOfOutline(squareOf(50, { lat: -16.8, lon: 180 }))
  expect(Math.abs(lon)).toBeCloseTo(180, 5)
})
