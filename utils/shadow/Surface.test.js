import { boxCaster, boxCorners, polygonCaster, treeCaster } from '../../tests/support/casters'
import { buildScene } from './Scene'
import { surfaceAt } from './Surface'

const center = { lat: 52.52, lon: 13.4 }

const surfaceAmong = (...casters) => surfaceAt(buildScene(casters, center), center)

test('a courtyard is ground', () => {
  const corners = boxCorners({ widthM: 30, depthM: 30 })
  const block = polygonCaster({ center, corners, holes: [boxCorners()] })

  expect(surfaceAmong(block)).toMatchObject({ kind: 'ground', heightM: 0 })
})

test('the highest of overlapping roofs counts', () => {
  const tiers = [10, 30, 20].map((heightM) => boxCaster({ center, heightM }))

  expect(surfaceAmong(...tiers)).toMatchObject({ kind: 'roof', heightM: 30 })
})

test.each([
  ['underTree', 3],
  ['roof', 12],
])('is %s where a 9 m tree overlaps a building of %d m', (kind, heightM) => {
  const surface = surfaceAmong(treeCaster({ center, heightM: 9 }), boxCaster({ center, heightM }))

  expect(surface).toMatchObject({ kind, heightM })
})
