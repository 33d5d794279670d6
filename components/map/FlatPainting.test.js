import { Skia } from '@shopify/react-native-skia'
import * as fc from 'fast-check'
import { VIEWPORT } from '../../tests/support/cameras'
import { pixelsDrawnBy } from '../../tests/support/pixels'
import { anyBetween } from '../../tests/support/random'
import { REFERENCE_CENTER, referenceCasters } from '../../tests/support/referenceScene'
import { sceneryIn } from '../../utils/blocks/Scenery'
import { groundMatrixOf } from '../../utils/camera/Ground'
import { toGround } from '../../utils/camera/Projection'
import { createRegionTracker } from '../../utils/camera/Region'
import { createBlockerLookup } from '../../utils/shadow/PointShade'
import { buildScene } from '../../utils/shadow/Scene'
import { surfaceAt } from '../../utils/shadow/Surface'
import { paintShadows } from './FlatPainting'

const scene = buildScene(referenceCasters, REFERENCE_CENTER)

const anyCameraOverTown = fc
  .record({
    x: anyBetween(-100, 100),
    y: anyBetween(-100, 100),
    zoom: anyBetween(17, 19),
    headingDeg: anyBetween(0, 360),
    tiltDeg: fc.oneof(fc.constant(0), anyBetween(0, 55)),
  })
  .map(({ x, y, ...fields }) => ({ ...scene.frame.toLatLon({ x, y }), ...fields }))
const anySun = fc.record({ azimuthDeg: anyBetween(0, 360), elevationDeg: anyBetween(0.2, 60) })
const anyPixel = fc.record({ x: fc.nat(VIEWPORT.widthPt - 1), y: fc.nat(VIEWPORT.heightPt - 1) })
const somePixels = fc.array(fc.noBias(anyPixel), { minLength: 40, maxLength: 40 })

function drawShadows(camera, sun) {
  const region = createRegionTracker(scene.frame)({ camera, viewport: VIEWPORT })
  return pixelsDrawnBy((canvas) => {
    canvas.concat(Skia.Matrix(groundMatrixOf(camera, VIEWPORT, scene.frame)))
    paintShadows(canvas, sceneryIn(scene, region).shadowStripAt(sun), 'map')
  })
}

/** Whether the badge's lookup finds shade at a pixel's middle, and just round it. */
function lookUpShadeIn({ x, y }, camera, sun) {
  const spots = [
    [0.5, 0.5],
    [0.4, 0.4],
    [0.6, 0.4],
    [0.5, 0.6],
  ]
  return spots.map(([right, down]) => {
    const point = toGround(camera, VIEWPORT, { x: x + right, y: y + down })
    return createBlockerLookup(scene, point)(sun) !== null
  })
}

test('on open ground, a pixel is drawn in shadow exactly where the badge finds shade', () => {
  const seen = { shaded: 0, sunny: 0 }
  const agrees = fc.property(anyCameraOverTown, anySun, somePixels, (camera, sun, pixels) => {
    const pixelAt = drawShadows(camera, sun)
    for (const { x, y } of pixels) {
      const point = toGround(camera, VIEWPORT, { x: x + 0.5, y: y + 0.5 })
      if (surfaceAt(scene, point).kind !== 'ground') continue
      const isDrawnShaded = pixelAt(x, y)[3] > 0
      expect(lookUpShadeIn({ x, y }, camera, sun)).toContain(isDrawnShaded)
      seen[isDrawnShaded ? 'shaded' : 'sunny'] += 1
    }
  })
  fc.assert(agrees, { seed: 7, numRuns: 60 })
  expect(Math.min(seen.shaded, seen.sunny)).toBeGreaterThan(300)
})
