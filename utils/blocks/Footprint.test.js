import { BERLIN } from '../../tests/support/cameras'
import { boxCaster, boxCorners, polygonCaster } from '../../tests/support/casters'
import { signedAreaOf } from '../geo/Rings'
import { buildScene } from '../shadow/Scene'
import { footprintTrianglesOf, outlineStripOf } from './Footprint'

/** The area of the triangles that start at every `step`th point. */
function areaOf(points, step) {
  let areaM2 = 0
  for (let at = 0; at + 3 <= points.length; at += step) {
    areaM2 += Math.abs(signedAreaOf(points.slice(at, at + 3).flatMap(({ x, y }) => [x, y])))
  }
  return areaM2
}

test('a roof leaves its courtyard open', () => {
  const corners = boxCorners({ widthM: 30, depthM: 30 })
  const holes = [boxCorners({ widthM: 10, depthM: 10 })]
  const { prisms } = buildScene([polygonCaster({ center: BERLIN, corners, holes })], BERLIN)
  expect(areaOf(footprintTrianglesOf(prisms), 3)).toBeCloseTo(800, 1)
})

test('outlines cover each wall once, and nothing between two buildings', () => {
  const boxAt = (eastM) => boxCaster({ center: BERLIN, eastM, widthM: 10, depthM: 20 })
  const { prisms } = buildScene([boxAt(0), boxAt(50)], BERLIN)
  expect(areaOf(outlineStripOf(prisms, 0.5), 1)).toBeCloseTo(2 * 60 * 0.5, 1)
})

test('an inside outline covers no ground', () => {
  const { prisms } = buildScene([boxCaster({ center: BERLIN, widthM: 10 })], BERLIN)
  const strip = outlineStripOf(prisms, 0.5, { isInside: true })
  expect(Math.max(...strip.map(({ x }) => x))).toBeCloseTo(5)
})
