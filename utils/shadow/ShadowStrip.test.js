import * as fc from 'fast-check'
import { anySun, anyTown, TOWN_CENTER } from '../../tests/support/bruteForce'
import { boxCaster } from '../../tests/support/casters'
import { anyBetween } from '../../tests/support/random'
import { boundsAround } from '../geo/Bounds'
import { ringContains } from '../geo/Rings'
import { createBlockerLookup } from './PointShade'
import { roofShadeAt } from './RoofShade'
import { buildScene } from './Scene'
import { createShadowStrip } from './ShadowStrip'
import { surfaceAt } from './Surface'

const VIEW = boundsAround({ x: 0, y: 0 }, 80)
const SOUTH_AT_45 = { azimuthDeg: 180, elevationDeg: 45 }

const anyPoint = fc.record({ x: anyBetween(-80, 80), y: anyBetween(-80, 80) })
const anyPoints = fc.array(anyPoint, { minLength: 30 })

function stripCovers(strip, { x, y }) {
  return strip.slice(2).some((third, at) => {
    const triangle = [strip[at], strip[at + 1], third].flatMap((corner) => [corner.x, corner.y])
    return ringContains(triangle, x, y)
  })
}

function stripOfBox(fields, sun, options) {
  const scene = buildScene([boxCaster({ center: TOWN_CENTER, ...fields })], TOWN_CENTER)
  return createShadowStrip(scene, VIEW, options)(sun)
}

test('the drawn shadow and the badge agree on the ground', () => {
  const agree = (casters, points, sun) => {
    const scene = buildScene(casters, TOWN_CENTER)
    const { toLatLon } = scene.frame
    const strip = createShadowStrip(scene, VIEW)(sun)
    const onGround = points.filter((point) => surfaceAt(scene, toLatLon(point)).kind === 'ground')

    expect(onGround.map((point) => stripCovers(strip, point))).toEqual(
      onGround.map((point) => createBlockerLookup(scene, toLatLon(point))(sun) !== null)
    )
  }
  fc.assert(fc.property(anyTown, anyPoints, anySun, agree), { seed: 2, endOnFailure: true })
})

test('the drawn shadow and the badge agree on a roof', () => {
  const agree = (casters, points, sun) => {
    const scene = buildScene(casters, TOWN_CENTER)
    const { toLatLon } = scene.frame
    const isDrawn = (point) => stripCovers(roofShadeAt(scene, toLatLon(point)).stripAt(sun), point)
    const onRoofs = points.filter((point) => surfaceAt(scene, toLatLon(point)).kind === 'roof')

    expect(onRoofs.map(isDrawn)).toEqual(
      onRoofs.map((point) => createBlockerLookup(scene, toLatLon(point))(sun) !== null)
    )
  }
  fc.assert(fc.property(anyTown, anyPoints, anySun, agree), { seed: 2, endOnFailure: true })
})

test('a tower outside the view casts into it', () => {
  const strip = stripOfBox({ northM: -250, heightM: 300 }, SOUTH_AT_45)

  expect(stripCovers(strip, { x: 1, y: 0 })).toBe(true)
})

test.each([
  ['falls short of the view', { northM: -250, heightM: 100 }],
  ['passes beside the view', { eastM: 100, northM: -250, heightM: 300 }],
  ['points away from the view', { northM: 100, heightM: 300 }],
])('leaves out a shadow that %s', (_, fields) => {
  expect(stripOfBox(fields, SOUTH_AT_45)).toEqual([])
})

test('leaves out a caster too small to see', () => {
  expect(stripOfBox({ widthM: 2, depthM: 2, heightM: 2 }, SOUTH_AT_45, { minSizeM: 3 })).toEqual([])
})

test('is empty when the sun is down', () => {
  expect(stripOfBox({}, { azimuthDeg: 180, elevationDeg: 0 })).toEqual([])
})
