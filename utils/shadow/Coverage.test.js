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

describe('an area whose north edge is 11 m short of the point', () => {
  const surveyedBbox = { west: 13.39, south: 52.51, east: 13.41, north: 52.5199 }
  const lastHouse = boxCaster({ center, northM: -50, surveyedBbox })

  test('does not cover it', () => {
    expect(coverageAmong(lastHouse)).toBe('none')
  })

  test('leaves the next area to cover it', () => {
    const nextArea = { ...surveyedBbox, south: 52.5199, north: 52.53 }

    expect(
      coverageAmong(lastHouse, boxCaster({ center, northM: 50, surveyedBbox: nextArea }))
    ).toBe('data')
  })
})

test.each([
  ['the whole world', center, { west: -180, south: -90, east: 180, north: 90 }],
  [
    'across longitude 180',
    { lat: 0, lon: -179.999 },
    { west: 179, south: -1, east: -179, north: 1 },
  ],
])('an area whose bounds are %s covers its ground', (_, point, surveyedBbox) => {
  const scene = buildScene([boxCaster({ center: point, surveyedBbox })], point)

  expect(coverageAt(scene, point)).toBe('data')
})
