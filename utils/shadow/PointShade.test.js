import * as fc from 'fast-check'
import shadePoints from '../../tests/fixtures/reference/shade-points.json'
import { anySun, anyTown, bruteForceShade, TOWN_CENTER } from '../../tests/support/bruteForce'
import { boxCaster, boxCorners, polygonCaster, treeCaster } from '../../tests/support/casters'
import { anyBetween } from '../../tests/support/random'
import { REFERENCE_CENTER, referenceCasters } from '../../tests/support/referenceScene'
import { sunSampleAt } from '../sun/SunSample'
import { createBlockerLookup } from './PointShade'
import { buildScene } from './Scene'

const PARIS = { lat: 48.8566, lon: 2.3522 }
const OSLO = { lat: 59.9139, lon: 10.7522 }
const SOUTH_AT_45 = { azimuthDeg: 180, elevationDeg: 45 }

const box = (fields) => boxCaster({ center: PARIS, ...fields })

function blockerAt(casters, sun, { center = PARIS, x = 0, y = 0, aboveGroundM } = {}) {
  const scene = buildScene(casters, center)
  return createBlockerLookup(scene, { ...scene.frame.toLatLon({ x, y }), aboveGroundM })(sun)
}

test('every reference point is in the shade or sun that Shapely found', () => {
  const scene = buildScene(referenceCasters, REFERENCE_CENTER)
  const isShaded = (point) => createBlockerLookup(scene, point)(point) !== null

  expect(shadePoints.cases.map(isShaded)).toEqual(shadePoints.cases.map(({ shaded }) => shaded))
})

test('agrees with a ray against every wall in random towns', () => {
  const anyPoint = fc.record({ x: anyBetween(-200, 200), y: anyBetween(-200, 200) })
  const agrees = (casters, points, sun) => {
    const expectedAt = bruteForceShade(casters, TOWN_CENTER)
    const isShaded = (point) => blockerAt(casters, sun, { center: TOWN_CENTER, ...point }) !== null
    expect(points.map(isShaded)).toEqual(points.map((point) => expectedAt(point)(sun)))
  }
  const anyPoints = fc.array(anyPoint, { minLength: 20 })
  fc.assert(fc.property(anyTown, anyPoints, anySun, agrees), { seed: 1, endOnFailure: true })
})

test('a 100 m tower 250 m to the south shades Paris at midwinter noon', () => {
  const tower = box({ northM: -250, widthM: 20, depthM: 20, heightM: 100 })
  const sun = sunSampleAt(Date.parse('2027-12-21T12:49+01:00'), PARIS)

  expect(blockerAt([tower], sun)).toBe(tower)
})

test.each([
  ['anticlockwise', boxCorners({ northM: -5 })],
  ['clockwise', boxCorners({ northM: -5 }).reverse()],
])('a 10 m box drawn %s casts 17.3 m at noon on Oslo’s equinox', (_, corners) => {
  const caster = polygonCaster({ center: OSLO, corners, heightM: 10 })
  const sun = sunSampleAt(Date.parse('2027-03-20T12:25+01:00'), OSLO)

  expect(blockerAt([caster], sun, { center: OSLO, y: 17.25 })).toBe(caster)
  expect(blockerAt([caster], sun, { center: OSLO, y: 17.35 })).toBeNull()
})

test('a shadow ends after 2 km', () => {
  const tower = box({ northM: -5, heightM: 300 })
  const sun = { azimuthDeg: 180, elevationDeg: 1 }

  expect(blockerAt([tower], sun, { y: 1999 })).toBe(tower)
  expect(blockerAt([tower], sun, { y: 2001 })).toBeNull()
})

test.each([
  [0, { northM: 10 }],
  [90, { eastM: 10 }],
  [180, { northM: -10 }],
  [270, { eastM: -10 }],
])('a sun at exactly %d° is hidden by the box on that side', (azimuthDeg, place) => {
  const caster = box(place)

  expect(blockerAt([caster], { azimuthDeg, elevationDeg: 45 })).toBe(caster)
})

test.each([
  [0, 1e-4],
  [180, -1e-4],
])(
  'a sun at exactly %d° does not shine along a wall that two houses share',
  (azimuthDeg, stepDeg) => {
    const { lat, lon } = PARIS
    const sharedWall = [
      [lon, lat + stepDeg],
      [lon, lat + 2 * stepDeg],
    ]
    const houses = [-stepDeg, stepDeg].map((eastDeg) => ({
      ...box({ heightM: 50 }),
      footprint: [[...sharedWall, [lon + eastDeg, lat + stepDeg], sharedWall[0]]],
    }))
    expect(blockerAt(houses, { azimuthDeg, elevationDeg: 45 })).not.toBeNull()
  }
)

test('names the nearest of several casters that hide the sun', () => {
  const far = box({ northM: -40, heightM: 100 })
  const near = box({ northM: -10 })

  expect(blockerAt([far, near], SOUTH_AT_45)).toBe(near)
})

test('nothing hides a sun that is down', () => {
  expect(blockerAt([box({ northM: -10 })], { azimuthDeg: 180, elevationDeg: 0 })).toBeNull()
})

test('a balcony is in sun once it is above the shadow', () => {
  const block = box({ northM: -15, heightM: 20 })

  expect(blockerAt([block], SOUTH_AT_45, { aboveGroundM: 9.9 })).toBe(block)
  expect(blockerAt([block], SOUTH_AT_45, { aboveGroundM: 10.1 })).toBeNull()
})

test('a point inside a building is judged on its roof', () => {
  const block = box({ northM: -15, heightM: 20 })

  expect(blockerAt([block, box({ heightM: 9.9 })], SOUTH_AT_45)).toBe(block)
  expect(blockerAt([block, box({ heightM: 10.1 })], SOUTH_AT_45)).toBeNull()
})

test('under a tree is shade, even with the sun overhead', () => {
  const tree = treeCaster({ center: PARIS })

  expect(blockerAt([tree], { azimuthDeg: 180, elevationDeg: 90 })).toBe(tree)
})

test('a point above a tree is not under it', () => {
  const tree = treeCaster({ center: PARIS, heightM: 9 })

  expect(blockerAt([tree], SOUTH_AT_45, { aboveGroundM: 10 })).toBeNull()
})

test.each([
  ['across longitude 180', { lat: -16.8, lon: 180 }],
  ['at the South Pole', { lat: -90, lon: 0 }],
])('casts a shadow %s', (_, center) => {
  const caster = boxCaster({ center, eastM: 10 })

  expect(blockerAt([caster], { azimuthDeg: 90, elevationDeg: 45 }, { center, x: -2 })).toBe(caster)
})
