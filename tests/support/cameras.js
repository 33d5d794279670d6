import * as fc from 'fast-check'
import { limitCamera } from '../../utils/camera/Limits'

export const BERLIN = { lat: 52.52, lon: 13.4 }
export const VIEWPORT = { widthPt: 390, heightPt: 666, focalLengthPt: 900 }

/** A view straight down on Berlin at street zoom, but for the camera fields given. */
export function viewWith(fields) {
  const camera = { ...BERLIN, zoom: 17, headingDeg: 0, tiltDeg: 0, ...fields }
  return { camera, viewport: VIEWPORT }
}

/** Numbers spread evenly over a range. fast-check's doubles crowd round zero. */
export const between = (min, max) =>
  fc.integer({ min: 0, max: 1e6 }).map((step) => min + ((max - min) * step) / 1e6)

export const anyCamera = fc
  .record({
    lat: between(-75, 75),
    lon: fc.oneof(between(-180, 180), fc.constantFrom(-180, 179.9999, 180)),
    zoom: between(8, 20),
    headingDeg: between(0, 360),
    tiltDeg: between(0, 60),
  })
  .map(limitCamera)

export const anyPosition = fc.record({
  x: between(0, VIEWPORT.widthPt),
  y: between(0, VIEWPORT.heightPt),
})

export const gapPt = (a, b) => Math.hypot(a.x - b.x, a.y - b.y)

/** Where a row-major 3×3 matrix takes a point, as Skia applies it. */
export function applyMatrix(matrix, { x, y }) {
  const row = (at) => matrix[at] * x + matrix[at + 1] * y + matrix[at + 2]
  return { x: row(0) / row(6), y: row(3) / row(6) }
}
