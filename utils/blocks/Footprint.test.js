import { BERLIN } from '../../tests/support/cameras'
import { boxCaster, boxCorners, polygonCaster } from '../../tests/support/casters'
import { createLocalFrame } from '../geo/LocalFrame'
import { ringOf, signedAreaOf } from '../geo/Rings'
import { toPrism } from '../shadow/Prism'
import { footprintTrianglesOf } from './Footprint'
import { outlineStripOf } from './OutlineStrip'

const prismsOf = (...casters) => casters.map((caster) => toPrism(caster, createLocalFrame(BERLIN)))

/** The area of the triangles that start at every `step`th point. */
function areaOf(points, step) {
  let areaM2 = 0
  for (let at = 0; at + 3 <= points.length; at += step) {
    areaM2 += Math.abs(signedAreaOf(ringOf(points.slice(at, at + 3))))
  }
  return areaM2
}

test('a roof leaves its courtyard open', () => {
  const corners = boxCorners({ widthM: 30, depthM: 30 })
  const holes = [boxCorners({ widthM: 10, depthM: 10 })]
  const prisms = prismsOf(polygonCaster({ center: BERLIN, corners, holes }))
  expect(areaOf(footprintTrianglesOf(prisms), 3)).toBeCloseTo(800, 1)
})

test('outlines cover each wall once, and nothing between two buildings', () => {
  const boxAt = (eastM) => boxCaster({ center: BERLIN, eastM, widthM: 10, depthM: 20 })
  const prisms = prismsOf(boxAt(0), boxAt(50))
  expect(areaOf(outlineStripOf(prisms, 0.5), 1)).toBeCloseTo(2 * 60 * 0.5, 1)
})

test('an inside outline covers no ground', () => {
  const prisms = prismsOf(boxCaster({ center: BERLIN, widthM: 10 }))
  const strip = outlineStripOf(prisms, 0.5, { isInside: true })
  expect(Math.max(...strip.map(({ x }) => x))).toBeCloseTo(5)
})
