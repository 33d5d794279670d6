import * as fc from 'fast-check'
import { limitCamera } from '../../utils/camera/Limits'
import { anyBetween } from './random'

export const BERLIN = { lat: 52.52, lon: 13.4 }
export const VIEWPORT = { widthPt: 390, heightPt: 666, focalLengthPt: 900 }

/** A view straight down on Berlin at street zoom, but for the camera fields given. */
export function viewWith(fields) {
  const camera = { ...BERLIN, zoom: 17, headingDeg: 0, tiltDeg: 0, ...fields }
  return { camera, viewport: VIEWPORT }
}

export const anyCamera = fc
  .record({
    lat: anyBetween(-75, 75),
    lon: fc.oneof(anyBetween(-180, 180), fc.constantFrom(-180, 179.9999, 180)),
    zoom: anyBetween(8, 20),
    headingDeg: anyBetween(0, 360),
    tiltDeg: anyBetween(0, 60),
  })
  .map(limitCamera)

export const anyPosition = fc.record({
  x: anyBetween(0, VIEWPORT.widthPt),
  y: anyBetween(0, VIEWPORT.heightPt),
})

export const gapPt = (a, b) => Math.hypot(a.x - b.x, a.y - b.y)

/** Where a row-major 3×3 matrix takes a point, as Skia applies it. */
export function applyMatrix(matrix, { x, y }) {
  const row = (at) => matrix[at] * x + matrix[at + 1] * y + matrix[at + 2]
  return { x: row(0) / row(6), y: row(3) / row(6) }
}
