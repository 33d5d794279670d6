import { boxCaster, polygonCaster } from '../../tests/support/casters'
import { coverageAt } from './Coverage'
import { buildScene } from './Scene'

const center = { lat: 52.52, lon: 13.4 }

const coverageAmong = (...casters) => coverageAt(buildScene(casters, center), center)

test.each([
  ['data', 199],
  ['none', 201],
])('is %s with the nearest wall %d m away', (coverage, wallM) => {
  expect(coverageAmong(boxCaster({ center, eastM: wallM + 5, depthM: 400 }))).toBe(coverage)
})

test('a gap in the middle of an area is not covered', () => {
  const around = [-300, 300].map((farM) => boxCaster({ center, eastM: farM, northM: farM }))

  expect(coverageAmong(...around)).toBe('none')
})

test('the distance is to the walls, not to the box around them', () => {
  const corners = [
    [400, 0],
    [400, 400],
    [0, 400],
  ]

  expect(coverageAmong(polygonCaster({ center, corners }))).toBe('none')
})

test('the middle of a vast roof is covered', () => {
  expect(coverageAmong(boxCaster({ center, widthM: 500, depthM: 500 }))).toBe('data')
})
